import { z } from 'zod';
import { withError } from '../common/fields';
import { MAX_LABEL_LENGTH } from '../limits';

/** Zero-width spaces and text direction marks. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;
/** The country codes of France, Réunion and Mayotte, Guadeloupe, French Guiana and Martinique. */
const FRENCH_COUNTRY_PREFIX = /^(00(33|262|590|594|596)0?|33(?=\d{9}$))/;

/** Removes the formatting that a number carries when it is pasted from a contact card or a web page. */
export function cleanPastedPhone(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(TYPOGRAPHIC_HYPHENS, '-');
}

export const phoneSchema = z
  .string()
  .overwrite(cleanPastedPhone)
  .trim()
  .max(MAX_LABEL_LENGTH, { ...withError('too_long'), abort: true })
  .regex(/^[\s().+/-]*(\d[\s()./-]*){4,}$/, withError('invalid_phone'));

/** Returns the digits of `phone` as dialled in France, so that `+33 6 12…` and `06 12…` compare equal. */
export function normalizePhone(phone: string): string {
  return phone.replace('(0)', '').replace('+', '00').replace(/\D/g, '').replace(FRENCH_COUNTRY_PREFIX, '0');
}
