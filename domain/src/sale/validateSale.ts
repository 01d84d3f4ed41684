import { sumPayments, type Payment } from '../payment/payment';
import { computeLineAmounts } from '../pricing/linePricing';
import type { SaleStockMove } from '../stock/stockMove';
import type { SaleDraft } from './buildSale';
import { isRefund, type SaleLine } from './sale';
import { sumSaleLines } from './saleTotals';

export type SaleErrorCode = 'malformed' | 'totals_mismatch';

function isWellFormedSale(sale: SaleDraft): boolean {
  return (
    sale.refundReason === null &&
    sale.pointsEarned >= 0 &&
    sale.pointsRedeemed >= 0 &&
    sale.lines.every((line) => line.qty > 0 && line.originalLineId === null) &&
    sale.payments.every((payment) => payment.amountCents >= 0) &&
    sale.stockMoves.every((move) => move.reason === 'sale' && move.delta < 0)
  );
}

function isRefundStockMove({ reason, delta }: SaleStockMove): boolean {
  return (reason === 'refund' && delta > 0) || (reason === 'adjust' && delta < 0);
}

function isWellFormedRefund(refund: SaleDraft): boolean {
  return (
    refund.refundReason !== null &&
    refund.originalSaleId !== refund.id &&
    refund.pointsEarned <= 0 &&
    refund.pointsRedeemed <= 0 &&
    refund.lines.every(
      (line) =>
        line.qty < 0 && line.originalLineId !== null && line.lineTotalCents <= 0 && line.vatCents <= 0,
    ) &&
    refund.payments.every((payment) => payment.amountCents <= 0) &&
    refund.stockMoves.every(isRefundStockMove)
  );
}

function hasUniqueIds(values: readonly { id: string }[]): boolean {
  return new Set(values.map((value) => value.id)).size === values.length;
}

/** For each reason, a sale moves no more units of an item than its lines hold. */
function areStockMovesWithinLines({ lines, stockMoves }: SaleDraft): boolean {
  const lineQtyByItemId = new Map<string, number>();
  for (const { itemId, qty } of lines) {
    lineQtyByItemId.set(itemId, (lineQtyByItemId.get(itemId) ?? 0) + Math.abs(qty));
  }
  const movedQtyByKey = new Map<string, number>();
  for (const { itemId, reason, delta } of stockMoves) {
    const movedQty = (movedQtyByKey.get(reason + itemId) ?? 0) + Math.abs(delta);
    if (movedQty > (lineQtyByItemId.get(itemId) ?? 0)) return false;
    movedQtyByKey.set(reason + itemId, movedQty);
  }
  return true;
}

function matchesLineFormulas(line: SaleLine): boolean {
  const expected = computeLineAmounts(line);
  return line.lineTotalCents === expected.lineTotalCents && line.vatCents === expected.vatCents;
}

function hasValidChange({ method, amountCents, tenderedCents }: Payment): boolean {
  if (tenderedCents === null || tenderedCents === amountCents) return true;
  return method === 'cash' && amountCents >= 0 && tenderedCents > amountCents;
}

function hasConsistentAmounts(sale: SaleDraft): boolean {
  const expected = sumSaleLines(sale.lines);
  return (
    // A prorated refund line can be a cent off the formulas, so refunds are checked by their sums only.
    (isRefund(sale) || sale.lines.every(matchesLineFormulas)) &&
    sale.grossCents === expected.grossCents &&
    sale.vatCents === expected.vatCents &&
    sale.marginCents === expected.marginCents &&
    sale.grossCents === sumPayments(sale.payments) &&
    sale.payments.every(hasValidChange) &&
    areStockMovesWithinLines(sale)
  );
}

/** Checks `sale` against itself. Returns null if it is valid. */
export function validateSale(sale: SaleDraft): SaleErrorCode | null {
  const isWellFormed = isRefund(sale) ? isWellFormedRefund(sale) : isWellFormedSale(sale);
  if (!isWellFormed || sale.lines.length === 0) return 'malformed';
  if (!hasUniqueIds(sale.lines) || !hasUniqueIds(sale.stockMoves)) return 'malformed';
  return hasConsistentAmounts(sale) ? null : 'totals_mismatch';
}
