import { formatItemName, stockQtySchema, type Item } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { buildCountEntry, getDraftQty, type StockDraft } from '../../stores/stockDraft';
import { createWholeNumberField } from '../../utils/formFields';
import { Button, PromptSheet } from '../ui';

export function CountSheet({
  item,
  draft,
  onClose,
}: {
  item: Item;
  draft: StockDraft;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const entry = useStore(draft.store, ({ entriesByItemId }) => entriesByItemId.get(item.id));
  // Confirming the same number is not a new count: it must not cancel the sales made since.
  const saveCount = (qty: number): Promise<void> =>
    draft.updateEntry(item.id, (previous) =>
      previous && getDraftQty(previous) === qty
        ? previous
        : buildCountEntry(runtime, item.id, qty, item.stockQty),
    );
  return (
    <PromptSheet
      title={formatItemName(item)}
      subtitle={t('register.inStock', { qty: format.integer(item.stockQty) })}
      field={{ label: t('stock.countedQty'), kind: 'integer' }}
      initialText={entry && String(getDraftQty(entry))}
      schema={createWholeNumberField(stockQtySchema)}
      submitLabel={t('common.save')}
      onSubmit={saveCount}
      onClose={onClose}
    >
      {entry && (
        <Button
          label={t('stock.markUncounted')}
          variant="plain"
          isCompact
          onPress={() => draft.updateEntry(item.id, () => null).then(onClose)}
        />
      )}
    </PromptSheet>
  );
}
