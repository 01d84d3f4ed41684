import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from './Sheet';

/** The sheet of a form. Once a field of `control` is edited, it asks before it closes. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  ...props
}: Omit<SheetProps, 'isEdited'> & { control: Control<Values, unknown, Output> }): ReactNode {
  const { isDirty } = useFormState({ control });
  return <Sheet {...props} isEdited={isDirty} />;
}
