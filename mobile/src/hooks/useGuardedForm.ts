import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { useDiscardGuard } from './useDiscardGuard';

interface GuardedForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Call it before navigating away after a save. */
  liftGuard: () => void;
}

/** The form of a whole screen. It validates with `schema` and asks before it is left with edits. */
export function useGuardedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): GuardedForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isDirty } = useFormState({ control: form.control });
  return { ...form, liftGuard: useDiscardGuard(isDirty) };
}
