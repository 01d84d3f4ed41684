import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { FormTextField } from './FormFields';
import { FormSheet } from './FormSheet';
import type { TextFieldProps } from './TextField';

interface PromptSheetProps<Value> {
  title: string;
  subtitle?: string;
  field: TextFieldProps;
  initialText?: string;
  schema: z.ZodType<Value, string>;
  /** Shown under the field while its text is valid. */
  renderPreview?: (value: Value) => ReactNode;
  submitLabel: string;
  /** The sheet closes once this resolves. If it rejects, the text is kept. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
  /** Secondary actions. */
  children?: ReactNode;
}

/** A sheet that asks for one value. */
export function PromptSheet<Value>({
  title,
  subtitle,
  field,
  initialText = '',
  schema,
  renderPreview,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: PromptSheetProps<Value>): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema }), undefined, { raw: true }),
  });
  const parsed = schema.safeParse(useWatch({ control, name: 'text' }));
  const { runAction: submitForm, isPending } = useAction(
    handleSubmit(async ({ text }) => {
      await onSubmit(schema.parse(text));
      onClose();
    }),
  );
  return (
    <FormSheet control={control} title={title} subtitle={subtitle} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        {...field}
      />
      {parsed.success && renderPreview?.(parsed.data)}
      <Button label={submitLabel} isBusy={isPending} onPress={submitForm} />
      {children}
    </FormSheet>
  );
}
