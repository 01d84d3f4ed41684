import { z } from 'zod';
import { scaleRounded } from '../money/rounding';
import { VAT_RATES } from '../money/vat';
import { PAYMENT_METHODS, paymentMethodSchema, type Payment } from '../payment/payment';
import { isBelowListPrice } from '../pricing/linePricing';
import type { SaleDraft } from '../sale/buildSale';
import { isRefund, type SaleLine } from '../sale/sale';
import { getLineNetCents, type VatRow } from '../sale/saleTotals';

/** The maps hold only the rates and methods that occur. A rate's key is its decimal text: `20`, `5.5`. */
export const totalsSchema = z.object({
  /** Excludes refunds. */
  salesCount: z.int(),
  refundCount: z.int(),
  /** Includes refunds. */
  grossCents: z.int(),
  netCents: z.int(),
  marginCents: z.int(),
  /** Zero or negative. */
  refundsCents: z.int(),
  /** The amount taken off list prices by discounts and price edits, net of refunds. */
  discountsCents: z.int(),
  vatByRate: z.record(z.string(), z.int()),
  netByRate: z.record(z.string(), z.int()),
  paymentsByMethod: z.partialRecord(paymentMethodSchema, z.int()),
});
export type Totals = z.infer<typeof totalsSchema>;

export function createEmptyTotals(): Totals {
  return {
    salesCount: 0,
    refundCount: 0,
    grossCents: 0,
    netCents: 0,
    marginCents: 0,
    refundsCents: 0,
    discountsCents: 0,
    vatByRate: {},
    netByRate: {},
    paymentsByMethod: {},
  };
}

function addAmount(amounts: Partial<Record<string, number>>, key: string | number, cents: number): void {
  amounts[key] = (amounts[key] ?? 0) + cents;
}

function mergeAmounts(left: Record<string, number>, right: Record<string, number>): Record<string, number> {
  const amounts = { ...left };
  for (const [key, cents] of Object.entries(right)) addAmount(amounts, key, cents);
  return amounts;
}

/** A price raised above the list price is not a negative discount. */
function getLineDiscountCents(line: SaleLine): number {
  return isBelowListPrice(line, 0) ? line.listPriceCents * line.qty - line.lineTotalCents : 0;
}

export function getSaleTotals(sale: SaleDraft): Totals {
  const totals: Totals = {
    ...createEmptyTotals(),
    ...(isRefund(sale) ? { refundCount: 1, refundsCents: sale.grossCents } : { salesCount: 1 }),
    grossCents: sale.grossCents,
    netCents: sale.grossCents - sale.vatCents,
    marginCents: sale.marginCents,
  };
  for (const line of sale.lines) {
    totals.discountsCents += getLineDiscountCents(line);
    addAmount(totals.vatByRate, line.vatRate, line.vatCents);
    addAmount(totals.netByRate, line.vatRate, getLineNetCents(line));
  }
  for (const payment of sale.payments)
    addAmount(totals.paymentsByMethod, payment.method, payment.amountCents);
  return totals;
}

export function addTotals(left: Totals, right: Totals): Totals {
  return {
    salesCount: left.salesCount + right.salesCount,
    refundCount: left.refundCount + right.refundCount,
    grossCents: left.grossCents + right.grossCents,
    netCents: left.netCents + right.netCents,
    marginCents: left.marginCents + right.marginCents,
    refundsCents: left.refundsCents + right.refundsCents,
    discountsCents: left.discountsCents + right.discountsCents,
    vatByRate: mergeAmounts(left.vatByRate, right.vatByRate),
    netByRate: mergeAmounts(left.netByRate, right.netByRate),
    paymentsByMethod: mergeAmounts(left.paymentsByMethod, right.paymentsByMethod),
  };
}

/** Returns one row for each rate in `totals`, highest rate first. */
export function listVatRows({ vatByRate, netByRate }: Totals): VatRow[] {
  return VAT_RATES.flatMap((vatRate) => {
    const vatCents = vatByRate[vatRate];
    const netCents = netByRate[vatRate];
    if (vatCents === undefined || netCents === undefined) return [];
    return { vatRate, netCents, vatCents, grossCents: netCents + vatCents };
  });
}

/** Returns one row for each method in `totals`, largest amount first. */
export function listPaymentRows({
  paymentsByMethod,
}: Pick<Totals, 'paymentsByMethod'>): Pick<Payment, 'method' | 'amountCents'>[] {
  return PAYMENT_METHODS.flatMap((method) => {
    const amountCents = paymentsByMethod[method];
    return amountCents === undefined ? [] : { method, amountCents };
  }).sort((left, right) => right.amountCents - left.amountCents);
}

/** Returns the average amount of a sale, refunds excluded. */
export function computeAverageSaleCents({
  grossCents,
  refundsCents,
  salesCount,
}: Pick<Totals, 'grossCents' | 'refundsCents' | 'salesCount'>): number {
  return salesCount === 0 ? 0 : scaleRounded(grossCents - refundsCents, 1, salesCount);
}
