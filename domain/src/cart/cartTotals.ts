import { sumBy } from '../common/collections';
import { sumPayments } from '../payment/payment';
import { computeLineAmounts } from '../pricing/linePricing';
import { groupVatByRate, type VatRow } from '../sale/saleTotals';
import type { Cart } from './cart';

export interface CartTotals {
  unitCount: number;
  grossCents: number;
  netCents: number;
  dueCents: number;
  vatRows: VatRow[];
}

export function computeCartTotals(cart: Cart): CartTotals {
  const vatRows = groupVatByRate(
    cart.lines.map((line) => ({ vatRate: line.vatRate, ...computeLineAmounts(line) })),
  );
  const grossCents = sumBy(vatRows, (row) => row.grossCents);
  return {
    unitCount: sumBy(cart.lines, (line) => line.qty),
    grossCents,
    netCents: sumBy(vatRows, (row) => row.netCents),
    dueCents: grossCents - sumPayments(cart.payments),
    vatRows,
  };
}
