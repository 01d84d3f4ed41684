import { parseAmountCents, parsePercent, parseWholeNumber } from '@muselet/domain';
import { z } from 'zod';

// These schemas turn typed text into a value and pass it to the domain's schema, which holds the rule and the message.

function createTypedField<Output>(
  schema: z.ZodType<Output>,
  parseText: (text: string) => unknown,
  blankValue: unknown,
): z.ZodType<Output, string> {
  // NaN stands for unreadable text, since null would pass a nullable schema.
  return z
    .string()
    .transform((text): unknown => (text.trim() === '' ? blankValue : (parseText(text) ?? NaN)))
    .pipe(schema);
}

/** Without `blankValue`, the field is required. */
export function createAmountField<Output>(
  schema: z.ZodType<Output>,
  blankValue?: Output,
): z.ZodType<Output, string> {
  return createTypedField(schema, parseAmountCents, blankValue);
}

export function createWholeNumberField<Output>(
  schema: z.ZodType<Output>,
  blankValue?: Output,
): z.ZodType<Output, string> {
  return createTypedField(schema, parseWholeNumber, blankValue);
}

export function createPercentField(schema: z.ZodType<number>): z.ZodType<number, string> {
  return createTypedField(schema, parsePercent, 0);
}

/** Blank text becomes null. */
export function createOptionalTextField(
  schema: z.ZodType<string | null>,
  normalizeText: (text: string) => string = (text) => text,
): z.ZodType<string | null, string> {
  return createTypedField(schema, normalizeText, null);
}
