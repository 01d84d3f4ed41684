import { zodResolver } from '@hookform/resolvers/zod';
import { formatItemName, negate, stockQtySchema, type Item } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { recordStockMove } from '../../stores/moves';
import { createWholeNumberField } from '../../utils/formFields';
import { AmountRow, Button, FormChoice, FormSheet, FormTextField } from '../ui';

const ADJUSTMENT_REASONS = ['breakage', 'tasting', 'count'] as const;
const adjustmentFormSchema = z.object({
  reason: z.enum(ADJUSTMENT_REASONS),
  qty: createWholeNumberField(stockQtySchema),
});
type Adjustment = z.output<typeof adjustmentFormSchema>;

/** For a count, `qty` is what is on the shelf. Otherwise it is what was lost. */
function computeDelta({ reason, qty }: Adjustment, stockQty: number): number {
  return reason === 'count' ? qty - stockQty : negate(qty);
}

export function AdjustmentSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: 'breakage' as const, qty: '1' },
    resolver: zodResolver(adjustmentFormSchema),
  });
  const values = useWatch({ control });
  const adjustment = adjustmentFormSchema.safeParse(values).data;

  async function saveAdjustment({ reason, qty }: Adjustment): Promise<void> {
    const delta = computeDelta({ reason, qty }, item.stockQty);
    const reasons = reason === 'count' ? { reason } : { reason: 'adjust' as const, adjustmentReason: reason };
    if (delta !== 0) await recordStockMove(runtime, { itemId: item.id, delta, ...reasons });
    onClose();
  }

  return (
    <FormSheet
      control={control}
      title={t('stock.adjustTitle')}
      subtitle={formatItemName(item)}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="reason"
        label={t('common.reason')}
        options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.reasons.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="qty"
        kind="integer"
        label={values.reason === 'count' ? t('stock.countedQty') : t('stock.removedQty')}
      />
      <AmountRow
        label={t('stock.newStock')}
        value={adjustment ? format.integer(item.stockQty + computeDelta(adjustment, item.stockQty)) : '–'}
        isStrong
      />
      <Button label={t('common.save')} onPress={handleSubmit(saveAdjustment)} />
    </FormSheet>
  );
}
