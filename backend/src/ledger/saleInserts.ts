import type { LedgerSale } from '@muselet/domain';
import { buildInsert, type Write } from '../db/bulkWrite';
import type { SalePart } from '../db/tables';

function toPartRows<Part>(
  { shopId, ledgerSequence, id }: LedgerSale,
  parts: readonly Part[],
): (Part & SalePart)[] {
  return parts.map((part, position) => ({ shopId, ledgerSequence, position, saleId: id, ...part }));
}

/** The transaction that runs the writes must hold the shop's row lock. */
export function buildSaleInserts(sales: readonly LedgerSale[]): Write[] {
  const saleRows = sales.map(
    ({ lines: _lines, payments: _payments, stockMoves: _stockMoves, ...row }) => row,
  );
  const lineRows = sales.flatMap((sale) => toPartRows(sale, sale.lines));
  const paymentRows = sales.flatMap((sale) => toPartRows(sale, sale.payments));
  const stockMoveRows = sales.flatMap((sale) => {
    const { createdAt: at, memberId, revision } = sale;
    return toPartRows(sale, sale.stockMoves).map((row) => ({ at, memberId, revision, ...row }));
  });
  return [
    buildInsert('sales', saleRows),
    buildInsert('saleLines', lineRows),
    buildInsert('payments', paymentRows),
    buildInsert('stockMoves', stockMoveRows),
  ];
}
