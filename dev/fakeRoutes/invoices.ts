import {
  buildCreditNote,
  buildInvoice,
  buildInvoiceSearchWords,
  INVOICES_PAGE_SIZE,
  paginateRows,
  toSearchWords,
  type Invoice,
  type LedgerSale,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { getSaleDetail } from './sales';
import { requireRow, type ShopState } from './state';

function findSaleInvoice({ invoices }: ShopState, saleId: string | null): Invoice | undefined {
  return invoices.find((invoice) => invoice.saleId === saleId);
}

/** Issues a credit note for each of `sales` that refunds an invoiced sale. */
export function issueCreditNotes(state: ShopState, sales: readonly LedgerSale[], issuedAt: string): void {
  for (const sale of sales) {
    const invoice = findSaleInvoice(state, sale.originalSaleId);
    const number = state.invoices.length + 1;
    if (invoice !== undefined) state.invoices.push(buildCreditNote(invoice, sale, { number, issuedAt }));
  }
}

export const invoiceHandlers = {
  issueInvoice({ state, now }, { saleId, buyer, language }) {
    const existing = findSaleInvoice(state, saleId);
    if (existing !== undefined) return existing;

    const sale = getSaleDetail(state, saleId);
    const number = state.invoices.length + 1;
    const invoice = buildInvoice(state.shop, sale, { number, issuedAt: now, buyer, language });
    state.invoices.push(invoice);
    issueCreditNotes(state, sale.refunds, now);
    return invoice;
  },

  listInvoices({ state }, { q, saleId, before = Infinity }) {
    const matches = state.invoices
      .slice(0, before - 1)
      .filter((invoice) => saleId === undefined || invoice.saleId === saleId)
      .filter((invoice) =>
        toSearchWords(q).every((word) => buildInvoiceSearchWords(invoice).includes(` ${word}`)),
      );
    const { rows, nextCursor } = paginateRows(matches.reverse(), INVOICES_PAGE_SIZE, ({ number }) => number);
    return { invoices: rows, nextCursor };
  },

  getInvoice({ state }, { number }) {
    const invoice = requireRow(state.invoices[number - 1], `invoice ${number}`);
    return { invoice, sale: getSaleDetail(state, invoice.saleId) };
  },
} satisfies Partial<FakeHandlers>;
