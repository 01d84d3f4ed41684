import {
  buildCreditNote,
  buildInvoiceSearchWords,
  invoiceSchema,
  type Invoice,
  type LedgerSale,
} from '@muselet/domain';
import type { SelectQueryBuilder } from 'kysely';
import { insertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';
import type { Tables } from '../db/tables';
import type { RecordOrigin } from '../sync/applyRecords';

export function selectInvoices(
  db: Database,
  shopId: string,
): SelectQueryBuilder<Tables, 'invoices', Invoice> {
  return db.selectFrom('invoices').select(invoiceSchema.keyof().options).where('shopId', '=', shopId);
}

/** `transaction` must hold the shop's row lock, which keeps the numbers gapless. */
export async function getNextInvoiceNumber(transaction: Database, shopId: string): Promise<number> {
  const last = await selectInvoices(transaction, shopId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.number ?? 0) + 1;
}

export function insertInvoice(transaction: Database, invoice: Invoice): Promise<void> {
  return insertRows(transaction, 'invoices', [{ ...invoice, searchWords: buildInvoiceSearchWords(invoice) }]);
}

/** Issues a credit note for each of `sales` that refunds an invoiced sale. `transaction` must hold the shop's row lock. */
export async function issueCreditNotes(
  transaction: Database,
  { shopId, clock }: RecordOrigin,
  sales: readonly LedgerSale[],
): Promise<void> {
  const originalIds = sales.flatMap((sale) => sale.originalSaleId ?? []);
  if (originalIds.length === 0) return;
  const invoices = await selectInvoices(transaction, shopId)
    .where('saleId', '=', matchAny(originalIds))
    .execute();
  for (const refund of sales) {
    const invoice = invoices.find(({ saleId }) => saleId === refund.originalSaleId);
    if (invoice === undefined) continue;
    const heading = {
      number: await getNextInvoiceNumber(transaction, shopId),
      issuedAt: clock.now().toISOString(),
    };
    await insertInvoice(transaction, buildCreditNote(invoice, refund, heading));
  }
}
