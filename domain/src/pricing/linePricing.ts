import { z } from 'zod';
import { createDecimalSchema, withError } from '../common/fields';
import { MAX_LINE_QTY } from '../limits';
import { applyPercent, toBasisPoints } from '../money/rounding';
import { computeVatCents, type VatRate } from '../money/vat';

const CASHIER_DISCOUNT_LIMIT_PCT = 20;

export const lineQtySchema = z.int(withError('invalid_quantity')).min(1).max(MAX_LINE_QTY);
export const discountPctSchema = createDecimalSchema(0, 100, 'invalid_percent');

export interface LinePrice {
  listPriceCents: number;
  unitPriceCents: number;
  discountPct: number;
}

export interface LineAmounts {
  lineTotalCents: number;
  vatCents: number;
}

export function computeLineAmounts(
  line: Omit<LinePrice, 'listPriceCents'> & { qty: number; vatRate: VatRate },
): LineAmounts {
  const lineTotalCents = applyPercent(line.unitPriceCents * line.qty, -line.discountPct);
  return { lineTotalCents, vatCents: computeVatCents(lineTotalCents, line.vatRate) };
}

/**
 * Returns true if the final, unrounded unit price is more than `thresholdPct` below the list price.
 * A price edit therefore counts like a discount.
 */
export function isBelowListPrice(line: LinePrice, thresholdPct: number): boolean {
  const finalPrice = line.unitPriceCents * toBasisPoints(100 - line.discountPct);
  return finalPrice < line.listPriceCents * toBasisPoints(100 - thresholdPct);
}

export function exceedsCashierDiscount(line: LinePrice): boolean {
  return isBelowListPrice(line, CASHIER_DISCOUNT_LIMIT_PCT);
}
