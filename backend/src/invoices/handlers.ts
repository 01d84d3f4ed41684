import {
  ApiError,
  buildFileName,
  buildInvoice,
  CONTENT_TYPES,
  html,
  INVOICES_PAGE_SIZE,
  joinParts,
  MAX_SERIAL_NUMBER,
  paginateRows,
  toSearchWords,
  type Invoice,
  type RouteOutput,
} from '@muselet/domain';
import { sql } from 'kysely';
import type { Handlers, ShopContext } from '../http/handlerTypes';
import { getSaleDetail } from '../ledger/saleDetails';
import { renderMailLayout } from '../mail/mailLayout';
import { getShopSender, sendMailNow } from '../mail/shopMail';
import { runWithShopLock, toShop } from '../shops/shopQueries';
import { buildInvoiceContent, type InvoiceContent } from './invoiceContent';
import { renderInvoicePdf } from './invoicePdf';
import { getNextInvoiceNumber, insertInvoice, issueCreditNotes, selectInvoices } from './invoiceQueries';

async function getInvoice(
  { db, shopId }: ShopContext,
  { number }: { number: number },
): Promise<RouteOutput<'getInvoice'>> {
  const invoice = await selectInvoices(db, shopId).where('number', '=', number).executeTakeFirst();
  if (invoice === undefined) throw new ApiError('not_found', `No invoice has number ${number}`);
  return { invoice, sale: await getSaleDetail(db, shopId, invoice.saleId) };
}

async function renderInvoice(
  context: ShopContext,
  number: number,
): Promise<{ invoice: Invoice; content: InvoiceContent; fileName: string; pdf: Buffer }> {
  const { invoice, sale } = await getInvoice(context, { number });
  const content = buildInvoiceContent(invoice, sale);
  return {
    invoice,
    content,
    fileName: buildFileName([invoice.seller.name, content.title], 'pdf'),
    pdf: await renderInvoicePdf(invoice, content),
  };
}

export const invoiceHandlers = {
  getInvoice,

  issueInvoice: (context, { saleId, buyer, language }) =>
    runWithShopLock(context, async (transaction, shop) => {
      const existing = await selectInvoices(transaction, shop.id)
        .where('saleId', '=', saleId)
        .executeTakeFirst();
      if (existing !== undefined) return existing;

      const sale = await getSaleDetail(transaction, shop.id, saleId);
      const number = await getNextInvoiceNumber(transaction, shop.id);
      const invoice = buildInvoice(toShop(shop), sale, {
        number,
        issuedAt: context.clock.now().toISOString(),
        buyer,
        language,
      });
      await insertInvoice(transaction, invoice);
      await issueCreditNotes(transaction, context, sale.refunds);
      return invoice;
    }),

  async listInvoices({ db, shopId }, { q, before = MAX_SERIAL_NUMBER, ...filter }) {
    const matches = await selectInvoices(db, shopId)
      .where((where) => where.and(filter))
      .where((where) =>
        where.and(toSearchWords(q).map((word) => sql<boolean>`strpos(search_words, ${` ${word}`}) > 0`)),
      )
      .where('number', '<', before)
      .orderBy('number', 'desc')
      .limit(INVOICES_PAGE_SIZE + 1)
      .execute();
    const { rows: invoices, nextCursor } = paginateRows(
      matches,
      INVOICES_PAGE_SIZE,
      (invoice) => invoice.number,
    );
    return { invoices, nextCursor };
  },

  async downloadInvoice(context, { number }) {
    const { fileName, pdf } = await renderInvoice(context, number);
    return { contentType: CONTENT_TYPES.pdf, fileName, body: pdf };
  },

  async emailInvoice(context, { number, email }) {
    const { invoice, content, fileName, pdf } = await renderInvoice(context, number);
    await sendMailNow(context, {
      to: email,
      ...(await getShopSender(context.db, context.shopId)),
      subject: `${invoice.seller.name} – ${content.title}`,
      text: content.mailText,
      html: renderMailLayout({
        language: invoice.language,
        title: invoice.seller.name,
        body: html`<p>${content.mailText}</p>`,
        footer: html`<p>${joinParts(content.sellerLines)}</p>`,
      }),
      attachments: [{ filename: fileName, content: pdf }],
    });
  },
} satisfies Partial<Handlers>;
