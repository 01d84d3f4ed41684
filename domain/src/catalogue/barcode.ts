import { z } from 'zod';
import { withError } from '../common/fields';

const BARCODE_PATTERN = /^\d{8,14}$/;
/** EAN-13, UPC-A, ITF-14 and EAN-8, most common first. */
const GTIN_LENGTHS = [13, 12, 14, 8];

export const barcodeSchema = z.string().regex(BARCODE_PATTERN, withError('invalid_barcode'));

export function isBarcode(text: string): boolean {
  return BARCODE_PATTERN.test(text);
}

/** Pads to GTIN-14, so that the UPC-A, EAN-13 and ITF-14 spellings of one code compare equal. */
export function normalizeBarcode(barcode: string): string {
  return barcode.padStart(14, '0');
}

/** Removes the spaces and hyphens with which labels print a barcode. */
export function stripBarcodeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/** Returns the barcode that a hardware scanner typed at the end of `text`, or null. */
export function findTrailingBarcode(text: string): string | null {
  const digits = /\d*$/.exec(text.trim())?.[0] ?? '';
  if (isBarcode(digits)) return digits;
  // A scan that follows a typed vintage makes `digits` too long. The check digit shows where the barcode starts.
  const suffixes = GTIN_LENGTHS.map((length) => digits.slice(-length));
  return suffixes.find((suffix) => isBarcode(suffix) && hasValidCheckDigit(suffix)) ?? null;
}

/** Returns the GS1 check digit that follows `digits`. */
export function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(barcode: string): boolean {
  return computeCheckDigit(barcode.slice(0, -1)) === Number(barcode.slice(-1));
}
