import { zodResolver } from '@hookform/resolvers/zod';
import { cashAmountSchema, cashMoveFieldsSchema, type CashMove, type CashMoveFields } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { recordCashMove } from '../../stores/moves';
import { createAmountField } from '../../utils/formFields';
import { Button, FormSheet, FormTextField } from '../ui';

const cashMoveFormSchema = z
  .object({ ...cashMoveFieldsSchema.shape, amountCents: createAmountField(cashAmountSchema) })
  .pipe(cashMoveFieldsSchema);

export function CashMoveSheet({ kind, onClose }: { kind: CashMove['kind']; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const runtime = useShopRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { kind, amountCents: '', reason: '' },
    resolver: zodResolver(cashMoveFormSchema),
  });

  async function saveMove(fields: CashMoveFields): Promise<void> {
    await recordCashMove(runtime, fields);
    onClose();
  }

  return (
    <FormSheet
      control={control}
      title={t(`cash.kinds.${kind}`)}
      subtitle={t(`cash.hints.${kind}`)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amountCents"
        kind="decimal"
        unit="€"
        label={t('common.amount')}
        autoFocus
      />
      {kind !== 'float' && (
        <FormTextField
          control={control}
          name="reason"
          label={t('common.reason')}
          placeholder={t(`cash.reasonExamples.${kind}`)}
        />
      )}
      <Button label={t('common.save')} onPress={handleSubmit(saveMove)} />
    </FormSheet>
  );
}
