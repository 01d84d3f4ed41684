import { sumBy } from '../common/collections';
import type { SaleDraft } from '../sale/buildSale';
import { isRefund, type SaleDetail, type SaleLine } from '../sale/sale';

/** A sale with every refund made against it so far. */
export interface RefundHistory {
  original: SaleDraft;
  refunds: readonly SaleDraft[];
}

export function findRefundLines(line: SaleLine, refunds: readonly SaleDraft[]): SaleLine[] {
  return refunds.flatMap((refund) => refund.lines.filter(({ originalLineId }) => originalLineId === line.id));
}

export function getRefundableQty(line: SaleLine, refunds: readonly SaleDraft[]): number {
  return Math.max(0, line.qty + sumBy(findRefundLines(line, refunds), ({ qty }) => qty));
}

export function getSaleStatus({ original, refunds }: RefundHistory): SaleDetail['status'] {
  const isFullyRefunded =
    !isRefund(original) && original.lines.every((line) => getRefundableQty(line, refunds) === 0);
  return isFullyRefunded ? 'refunded' : 'paid';
}

/** Returns true if `refund` returns units, money or VAT that the original sale does not have left. */
export function isOverRefund(refund: SaleDraft, { original, refunds }: RefundHistory): boolean {
  return refund.lines.some((refundLine) => {
    const line = original.lines.find(({ id }) => id === refundLine.originalLineId);
    if (line === undefined || line.itemId !== refundLine.itemId || line.vatRate !== refundLine.vatRate)
      return true;
    const lines = [line, ...findRefundLines(line, [...refunds, refund])];
    return (
      sumBy(lines, ({ qty }) => qty) < 0 ||
      sumBy(lines, ({ lineTotalCents }) => lineTotalCents) < 0 ||
      sumBy(lines, ({ vatCents }) => vatCents) < 0
    );
  });
}
