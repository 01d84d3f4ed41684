import type { FieldErrorCode } from '@muselet/domain';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { ChipChoice, type Option } from './Chip';
import { SelectField } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

// The fields of the design system, bound to react-hook-form. Each re-renders alone when its value changes.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useErrorMessage(error: FieldError | undefined): string | undefined {
  const { t } = useLocale();
  return (
    error && t(`fieldErrors.${error.message as FieldErrorCode}`, { defaultValue: t('fieldErrors.required') })
  );
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={useErrorMessage(fieldState.error)}
      {...props}
    />
  );
}

interface FormChoiceProps {
  label: string;
  options: readonly Option<unknown>[];
  /** Uses the platform's picker instead of chips. */
  isPicker?: boolean;
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  isPicker,
  ...props
}: Binding<Values, Output> & FormChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const Choice = isPicker ? SelectField : ChipChoice;
  return (
    <Choice
      value={field.value}
      onChange={field.onChange}
      error={useErrorMessage(fieldState.error)}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Pick<SwitchFieldProps, 'label' | 'hint'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchField value={field.value} onChange={field.onChange} {...props} />;
}
