import { zodResolver } from '@hookform/resolvers/zod';
import { formatItemName, lineQtySchema, priceCentsSchema, type Item } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { buildDeliveryEntry, type DraftEntry, type StockDraft } from '../../stores/stockDraft';
import { createAmountField, createWholeNumberField } from '../../utils/formFields';
import { AmountRow, Button, FormChoice, FormSheet, FormTextField, Row } from '../ui';

const PACK_SIZES = [1, 6, 12, 24];

const deliveryLineSchema = z.object({
  packSize: z.int(),
  packCount: createWholeNumberField(lineQtySchema),
  costCents: createAmountField(priceCentsSchema.nullable(), null),
});

interface DeliveryLineSheetProps {
  item: Item;
  draft: StockDraft;
  onClose: () => void;
}

export function DeliveryLineSheet({ item, draft, onClose }: DeliveryLineSheetProps): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const move = useStore(draft.store, ({ entriesByItemId }) => entriesByItemId.get(item.id)?.move);
  const initialCostCents = move?.costCents ?? item.costCents;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      packSize: 1,
      packCount: String(move?.delta ?? 1),
      costCents: initialCostCents === 0 ? '' : format.amountInput(initialCostCents),
    },
    resolver: zodResolver(deliveryLineSchema),
  });
  const values = useWatch({ control });
  const line = deliveryLineSchema.safeParse(values).data;
  const qty = line === undefined ? 0 : line.packSize * line.packCount;

  async function saveEntry(entry: DraftEntry | null): Promise<void> {
    await draft.updateEntry(item.id, () => entry);
    onClose();
  }

  return (
    <FormSheet
      control={control}
      title={formatItemName(item)}
      subtitle={t('register.inStock', { qty: format.integer(item.stockQty) })}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="packSize"
        label={t('stock.receivedAs')}
        options={PACK_SIZES.map((value) => ({
          value,
          label: value === 1 ? t('stock.units') : t('stock.casesOf', { size: value }),
        }))}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="packCount"
          kind="integer"
          unit={values.packSize === 1 ? undefined : `× ${values.packSize}`}
          label={t('common.quantity')}
          isFlexible
        />
        <FormTextField
          control={control}
          name="costCents"
          kind="decimal"
          unit="€"
          label={t('stock.unitCostLabel')}
          isFlexible
        />
      </Row>
      <AmountRow
        label={t('stock.unitCount', { count: qty })}
        value={format.money(qty * (line?.costCents ?? 0))}
        isStrong
      />
      <Row>
        {move !== undefined && (
          <Button label={t('common.remove')} variant="tinted" tone="danger" onPress={() => saveEntry(null)} />
        )}
        <Button
          label={move === undefined ? t('stock.addToDelivery') : t('common.apply')}
          isFlexible
          onPress={handleSubmit(({ packSize, packCount, costCents }) =>
            saveEntry(buildDeliveryEntry(runtime, item.id, packSize * packCount, costCents)),
          )}
        />
      </Row>
    </FormSheet>
  );
}
