import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { FormTextField } from '../ui';

interface BusinessIdFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  isLegalIdRequired?: boolean;
}

/** The `legalId` and `vatNumber` fields of a shop, a customer or an invoice's buyer. */
export function BusinessIdFields<Values extends { legalId: string; vatNumber: string }, Output>({
  control,
  isLegalIdRequired,
}: BusinessIdFieldsProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  return (['legalId', 'vatNumber'] as const).map((name) => (
    <FormTextField
      key={name}
      control={control}
      name={name as FieldPath<Values>}
      kind="code"
      label={t(`shop.${name}`)}
      placeholder={name === 'legalId' && isLegalIdRequired ? undefined : t('common.optional')}
    />
  ));
}
