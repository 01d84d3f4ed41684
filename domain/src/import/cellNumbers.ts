import { z } from 'zod';
import { itemFieldsSchema } from '../catalogue/item';
import { foldText } from '../common/text';
import { MAX_STOCK_DELTA, MAX_UNIT_PRICE_CENTS } from '../limits';
import { toBasisPoints } from '../money/rounding';
import { vatRateSchema, type VatRate } from '../money/vat';
import type { Cell, RefusalCode } from './importTypes';

/** A cell's value, or the reason for refusing it. */
export type CellResult<Value> = { value: Value } | { code: RefusalCode };

/** `1,250` and `1.250` can be a thousand or one and a quarter. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** Loyverse writes whole quantities with three decimals. */
const PADDED_INTEGER = /^-?\d+\.000$/;
const GROUPED_THOUSANDS = /^-?\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d+$/;
/** Prices are read to four decimals, so that converting one without VAT rounds only once. */
export const PRICE_UNITS_PER_CENT = 100;

const MILLILITRES_BY_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000, litre: 1000, litres: 1000 };
const MILLILITRES_BY_FORMAT = new Map([
  ['demi', 375],
  ['demie', 375],
  ['demi-bouteille', 375],
  ['bouteille', 750],
  ['bottle', 750],
  ['magnum', 1500],
  ['jeroboam', 3000],
]);

/** Drops the currency and the spaces or apostrophes between thousands. `12 50` keeps its space, and is no number. */
function toCompactText(cell: Cell): string {
  return String(cell)
    .replace(/€|euros?|eur/gi, '')
    .replace(/[\s'’](?=\d{3}(?!\d))|^'/g, '')
    .trim()
    .replace(/^[-−]\s*/, '-');
}

function parseDecimal(text: string): number | null {
  const ungroupedText = GROUPED_THOUSANDS.test(text) ? text.replace(/[.,](?=.*[.,])/g, '') : text;
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}

export function checkCellValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  code: RefusalCode,
): CellResult<Value> {
  const result = schema.safeParse(value);
  return result.success ? { value: result.data } : { code };
}

/** Returns the price in hundredths of a cent. The cell may repeat its column's `taxSuffix`, but not contradict it. */
export function parsePriceCell(cell: Cell, taxSuffix: 'HT' | 'TTC'): CellResult<number> {
  const text = toCompactText(
    String(cell)
      .toUpperCase()
      .replace(taxSuffix, '')
      .replace(/(\d)\s?€\s?(\d)/, '$1,$2'),
  );
  if (typeof cell === 'string' && AMBIGUOUS_NUMBER.test(text)) return { code: 'ambiguous_number' };
  const euros = parseDecimal(text);
  if (euros === null || euros < 0 || euros * 100 > MAX_UNIT_PRICE_CENTS) return { code: 'invalid_price' };
  return { value: Math.round(euros * 100 * PRICE_UNITS_PER_CENT) };
}

/** Reads a stock or a points balance, which may be negative. */
export function parseIntegerCell(cell: Cell): CellResult<number> {
  const text = toCompactText(cell);
  if (typeof cell === 'string' && AMBIGUOUS_NUMBER.test(text) && !PADDED_INTEGER.test(text))
    return { code: 'ambiguous_number' };
  const value = parseDecimal(text);
  return value !== null && Number.isInteger(value) && Math.abs(value) <= MAX_STOCK_DELTA
    ? { value }
    : { code: 'invalid_count' };
}

/** Reads `20`, `20 %`, `TVA 5,5` or the `0.2` of a cell formatted as a percentage. */
export function parseVatCell(cell: Cell): CellResult<VatRate> {
  const text = String(cell).replace(/^(tva|vat)\s*/i, '');
  const number = parseDecimal(text.replace(/\s*%$/, '')) ?? NaN;
  const percent = number < 1 && !text.endsWith('%') ? number * 100 : number;
  return checkCellValue(vatRateSchema, toBasisPoints(percent) / 100, 'invalid_vat');
}

/** Returns the only unit in which `size` is a plausible bottle, or null. */
function inferVolumeUnit(size: number): string | null {
  if (size < 4 || size === 4.5) return 'l';
  if (size >= 18 && size <= 175) return 'cl';
  return size > 175 && size !== 300 && size !== 600 ? 'ml' : null;
}

/** Returns millilitres. The unit comes from the cell, else from `header`, else from the size itself. */
export function parseVolumeCell(cell: Cell, header: string): CellResult<number | null> {
  const text = foldText(String(cell));
  const formatVolume = MILLILITRES_BY_FORMAT.get(text);
  if (formatVolume !== undefined) return { value: formatVolume };

  const [, sizeText = '', cellUnit] =
    /^[a-z\s(-]*([\d.,][\d.,\s]*)(ml|cl|l|litres?|k?g)?[.)]?$/.exec(text) ?? [];
  const size = parseDecimal(toCompactText(sizeText));
  if (size === null) return { code: 'invalid_volume' };
  // A deli item has a weight or a size of 0, and no volume.
  if (size === 0 || cellUnit?.endsWith('g')) return { value: null };

  const unit = cellUnit ?? /\b(ml|cl|l|litres?)\W*$/.exec(foldText(header))?.[1] ?? inferVolumeUnit(size);
  if (unit === null || (unit === 'ml' && AMBIGUOUS_NUMBER.test(sizeText.trim())))
    return { code: 'ambiguous_number' };
  return checkCellValue(
    itemFieldsSchema.shape.volumeMl,
    Math.round(size * (MILLILITRES_BY_UNIT[unit] ?? NaN)),
    'invalid_volume',
  );
}
