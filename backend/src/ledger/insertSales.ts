import type { LedgerSale } from '@muselet/domain';
import { insertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import type { SalePart } from '../db/tables';

function toPartRows<Part>(
  { shopId, ledgerSequence, id }: LedgerSale,
  parts: readonly Part[],
): (Part & SalePart)[] {
  return parts.map((part, position) => ({ ...part, shopId, ledgerSequence, position, saleId: id }));
}

/** `transaction` must hold the shop's row lock. */
export async function insertSales(transaction: Database, sales: readonly LedgerSale[]): Promise<void> {
  const saleRows = sales.map(
    ({ lines: _lines, payments: _payments, stockMoves: _stockMoves, ...row }) => row,
  );
  const lineRows = sales.flatMap((sale) => toPartRows(sale, sale.lines));
  const paymentRows = sales.flatMap((sale) => toPartRows(sale, sale.payments));
  const stockMoveRows = sales.flatMap((sale) => {
    const { createdAt: at, memberId, revision } = sale;
    return toPartRows(sale, sale.stockMoves).map((row) => ({ ...row, at, memberId, revision }));
  });
  await insertRows(transaction, 'sales', saleRows);
  await insertRows(transaction, 'saleLines', lineRows);
  await insertRows(transaction, 'payments', paymentRows);
  await insertRows(transaction, 'stockMoves', stockMoveRows);
}
