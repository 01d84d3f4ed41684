import { zodResolver } from '@hookform/resolvers/zod';
import {
  countSchema,
  createRequiredTextSchema,
  joinParts,
  MAX_NAME_LENGTH,
  MAX_POINTS_ADJUSTMENT,
  type Customer,
} from '@muselet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { recordPointsAdjustment } from '../../stores/moves';
import { createWholeNumberField } from '../../utils/formFields';
import { Button, FormChoice, FormSheet, FormTextField } from '../ui';

const pointsFormSchema = z.object({
  sign: z.literal([1, -1]),
  points: createWholeNumberField(countSchema.min(1).max(MAX_POINTS_ADJUSTMENT)),
  reason: createRequiredTextSchema(MAX_NAME_LENGTH),
});

export function PointsAdjustmentSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { sign: 1 as const, points: '', reason: '' },
    resolver: zodResolver(pointsFormSchema),
  });

  async function saveAdjustment({ sign, points, reason }: z.output<typeof pointsFormSchema>): Promise<void> {
    await recordPointsAdjustment(runtime, { customerId: customer.id, delta: sign * points, reason });
    onClose();
  }

  return (
    <FormSheet
      control={control}
      title={t('customers.adjustPoints')}
      subtitle={joinParts([customer.name, t('customers.pointCount', { count: customer.points })])}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="sign"
        label={t('customers.adjustment')}
        options={[
          { value: 1, label: t('common.add') },
          { value: -1, label: t('common.remove') },
        ]}
      />
      <FormTextField control={control} name="points" kind="integer" label={t('common.methods.points')} />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('customers.adjustmentExample')}
      />
      <Button label={t('common.save')} onPress={handleSubmit(saveAdjustment)} />
    </FormSheet>
  );
}
