import { z } from 'zod';
import { withError } from '../common/fields';
import { MAX_LABEL_LENGTH } from '../limits';

export const phoneSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, { ...withError('too_long'), abort: true })
  .regex(/^[\s().+/-]*(\d[\s()./-]*){4,}$/, withError('invalid_phone'));

/** Returns the digits of `phone` as dialled in France, so that `+33 6 12…` and `06 12…` compare equal. */
export function normalizePhone(phone: string): string {
  return phone
    .replace('(0)', '')
    .replace('+', '00')
    .replace(/\D/g, '')
    .replace(/^(00330?|33(?=\d{9}$))/, '0');
}
