import { z } from 'zod';
import { withError } from '../common/fields';

const BARCODE_PATTERN = /^\d{8,14}$/;

export const barcodeSchema = z.string().regex(BARCODE_PATTERN, withError('invalid_barcode'));

export function isBarcode(text: string): boolean {
  return BARCODE_PATTERN.test(text);
}

/** Pads to GTIN-14, so that the UPC-A, EAN-13 and ITF-14 spellings of one code compare equal. */
export function normalizeBarcode(barcode: string): string {
  return barcode.padStart(14, '0');
}
