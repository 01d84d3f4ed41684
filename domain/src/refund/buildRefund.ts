import { sumBy } from '../common/collections';
import { negate, scaleRounded } from '../money/rounding';
import type { LineAmounts } from '../pricing/linePricing';
import type { SaleDraft } from '../sale/buildSale';
import type { RefundReason, SaleLine } from '../sale/sale';
import { sumEligibleNetCents, sumSaleLines } from '../sale/saleTotals';
import type { SaleStockMove } from '../stock/stockMove';
import { findRefundLines, getRefundableQty, type RefundHistory } from './refundable';
import { allocateRefundPayments, type RefundMethod } from './refundPayments';

export interface RefundRequest {
  /** The positive number of units to refund, by the id of the original line. */
  qtyByLineId: Readonly<Record<string, number>>;
  reason: RefundReason;
  shouldRestock: boolean;
  /** Null refunds to the original's methods. */
  method: RefundMethod | null;
}

/**
 * Prorates cumulatively, so that partial refunds add up to the exact original amounts. It subtracts the amounts
 * stored in `refunds`, which can be a cent off their share if two registers refunded concurrently.
 */
function buildRefundLine(id: string, line: SaleLine, qty: number, refunds: readonly SaleDraft[]): SaleLine {
  const refundableQty = getRefundableQty(line, refunds);
  if (!Number.isInteger(qty) || qty < 1 || qty > refundableQty) {
    throw new RangeError(`qty must be an integer from 1 to ${refundableQty}, received ${qty}`);
  }
  const cumulativeQty = line.qty - refundableQty + qty;
  const earlierLines = findRefundLines(line, refunds);
  const prorateCents = (field: keyof LineAmounts): number => {
    const cumulativeCents = scaleRounded(line[field], -cumulativeQty, line.qty);
    return Math.min(0, cumulativeCents - sumBy(earlierLines, (earlierLine) => earlierLine[field]));
  };
  return {
    ...line,
    id,
    originalLineId: line.id,
    qty: -qty,
    lineTotalCents: prorateCents('lineTotalCents'),
    vatCents: prorateCents('vatCents'),
  };
}

/** Returns the earned points to reverse, zero or negative, by the share of the eligible net refunded so far. */
function computeReversedPoints({ original, refunds }: RefundHistory, newLines: readonly SaleLine[]): number {
  const eligibleNetCents = sumEligibleNetCents(original.lines);
  if (eligibleNetCents <= 0) return 0;
  const refundedNetCents = sumEligibleNetCents([...refunds.flatMap((refund) => refund.lines), ...newLines]);
  const cumulativePoints = scaleRounded(
    original.pointsEarned,
    Math.max(refundedNetCents, -eligibleNetCents),
    eligibleNetCents,
  );
  return Math.min(0, cumulativePoints - sumBy(refunds, (refund) => refund.pointsEarned));
}

function buildRefundStockMoves(
  { itemId, qty }: SaleLine,
  shouldRestock: boolean,
  createId: () => string,
): SaleStockMove[] {
  const refundMove: SaleStockMove = {
    id: createId(),
    itemId,
    delta: -qty,
    reason: 'refund',
    adjustmentReason: null,
  };
  if (shouldRestock) return [refundMove];
  return [refundMove, { id: createId(), itemId, delta: qty, reason: 'adjust', adjustmentReason: 'breakage' }];
}

/** Returns false for a line of an open-price item. */
export function hasMovedStock(sale: SaleDraft, line: SaleLine): boolean {
  return sale.stockMoves.some((move) => move.itemId === line.itemId);
}

export function buildRefund(
  history: RefundHistory,
  request: RefundRequest,
  createId: () => string,
): SaleDraft {
  const { original, refunds } = history;
  const lines = original.lines.flatMap((line) => {
    const qty = request.qtyByLineId[line.id] ?? 0;
    return qty === 0 ? [] : buildRefundLine(createId(), line, qty, refunds);
  });
  const totals = sumSaleLines(lines);
  return {
    id: createId(),
    customerId: original.customerId,
    originalSaleId: original.id,
    refundReason: request.reason,
    ...totals,
    ...allocateRefundPayments(history, negate(totals.grossCents), request.method),
    pointsEarned: computeReversedPoints(history, lines),
    lines,
    stockMoves: lines
      .filter((line) => hasMovedStock(original, line))
      .flatMap((line) => buildRefundStockMoves(line, request.shouldRestock, createId)),
  };
}
