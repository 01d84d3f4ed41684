import {
  computeUnitMargin,
  formatItemName,
  joinParts,
  priceCentsSchema,
  resolveUnitPrice,
  type Item,
  type PriceList,
} from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { createAmountField } from '../../utils/formFields';
import { MarginNotice } from '../items/MarginNotice';
import { Button, PromptSheet } from '../ui';

export function OverrideSheet({
  item,
  priceList,
  onClose,
}: {
  item: Item;
  priceList: PriceList;
  onClose: () => void;
}): ReactNode {
  const { t, format } = useLocale();
  const sendMutation = useRouteMutation();
  const saveOverride = (priceCents: number | null): Promise<void> =>
    sendMutation('setPriceOverride', { id: priceList.id, itemId: item.id, priceCents });
  return (
    <PromptSheet
      title={formatItemName(item)}
      subtitle={joinParts([
        t('priceLists.basePrice', { amount: format.money(item.basePriceCents) }),
        `${t('items.cost')} ${format.money(item.costCents)}`,
      ])}
      field={{ label: t('items.price'), kind: 'decimal', unit: '€' }}
      initialText={format.amountInput(resolveUnitPrice(item, priceList))}
      schema={createAmountField(priceCentsSchema)}
      renderPreview={(priceCents) => <MarginNotice margin={computeUnitMargin(priceCents, item)} />}
      submitLabel={t('priceLists.fixPrice')}
      onSubmit={saveOverride}
      onClose={onClose}
    >
      {item.id in priceList.overrides && (
        <Button
          label={t('priceLists.useRule')}
          variant="plain"
          isCompact
          onPress={() => saveOverride(null).then(onClose)}
        />
      )}
    </PromptSheet>
  );
}
