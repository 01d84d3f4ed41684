import { z } from 'zod';
import { MAX_AMOUNT_CENTS, MAX_SERIAL_NUMBER, MAX_UNIT_PRICE_CENTS } from '../limits';
import { hasTwoDecimalsAtMost } from '../money/rounding';

/** The messages of field schemas. Forms translate them; the API reports them with the field's path. */
export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'invalid_text'
  | 'invalid_email'
  | 'invalid_price'
  | 'invalid_amount'
  | 'invalid_barcode'
  | 'invalid_vintage'
  | 'invalid_volume'
  | 'invalid_count'
  | 'invalid_quantity'
  | 'invalid_percent'
  | 'invalid_phone'
  | 'invalid_points_rate'
  | 'invalid_point_value'
  | 'unfinished_link'
  | 'discount_limit';

export function withError(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE = /[\uD800-\uDFFF]/;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !SURROGATE.test(text.replace(SURROGATE_PAIR, ''));
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, withError('too_long'))
    .refine(isStorableText, withError('invalid_text'));
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, withError('required'));
}

/** A percentage or a rate. It has two decimals at most, so `toBasisPoints` converts it exactly. */
export function createDecimalSchema(min: number, max: number, code: FieldErrorCode): z.ZodNumber {
  return z.number(withError(code)).min(min).max(max).refine(hasTwoDecimalsAtMost, withError(code));
}

// Ids and timestamps are normalized to the spelling that PostgreSQL returns, so stored rows hash to the same value.
export const idSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(/^(19|2)/, 'year must be from 1900 to 2999');

export const dateSchema = z.iso.date().regex(/^(19|2)/, 'year must be from 1900 to 2999');
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { ...withError('invalid_email'), abort: true })
  .regex(z.regexes.email, withError('invalid_email'));

export const centsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const priceCentsSchema = z.int(withError('invalid_price')).min(0).max(MAX_UNIT_PRICE_CENTS);
export const countSchema = z.int(withError('invalid_count')).min(0).max(MAX_SERIAL_NUMBER);
export const serialNumberSchema = z.int().min(1).max(MAX_SERIAL_NUMBER);
export const hashSchema = z.hash('sha256');
