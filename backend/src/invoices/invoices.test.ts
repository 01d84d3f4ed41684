import { Random } from '@muselet/dev/seed/random';
import { buildRandomRefund } from '@muselet/dev/seed/randomSales';
import { ShopClient } from '@muselet/dev/shopClient';
import { buildPayment } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft, TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { beforeEach, expect, it } from 'vitest';
import { downloadDocument } from '../../test/documentDownloads';
import { setUpSmtpBackend } from '../../test/scriptedSmtpServer';
import { buildInvoiceContent } from './invoiceContent';

const SELLER_FIELDS = { address: '12 rue Mercière\n69002 Lyon', vatNumber: 'FR12123456789' };
const BUYER = { name: 'Café de l’Église', address: '3 quai Saint-Antoine', legalId: null, vatNumber: null };
const { backend, smtp } = setUpSmtpBackend();
let owner;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend, SELLER_FIELDS);
});

/** 6 × 9.95 € less 10 % at 20 % VAT, and 3 × 3.20 € at 5.5 %. */
function recordMixedSale() {
  const lines = [
    buildCartLine(buildItem({ basePriceCents: 995 }), { qty: 6, discountPct: 10 }),
    buildCartLine(buildItem({ name: 'Jus', vintage: null, basePriceCents: 320, vatRate: 5.5 }), { qty: 3 }),
  ];
  return owner.recordSale(buildSaleDraft({ lines, payments: [buildPayment('card', 5000, 6333)] }));
}

function recordRefund(sale) {
  return owner.recordSale(buildRandomRefund(new Random(1), sale));
}

function issueInvoice(sale, buyer = BUYER) {
  return owner.request('issueInvoice', { saleId: sale.id, buyer, language: 'fr' });
}

async function listInvoices(q = '') {
  return (await owner.request('listInvoices', { q })).invoices;
}

it("shows the sale's net prices, VAT per rate, total and payments", async () => {
  await issueInvoice(await recordMixedSale());
  const { invoice, sale } = await owner.request('getInvoice', { number: 1 });

  const { lineRows, subtotalRows, totalRow, paymentLines } = buildInvoiceContent(invoice, sale);

  expect(
    [...lineRows, ...subtotalRows, totalRow, paymentLines].map((cells) =>
      cells.join('|').replace(/\s/g, ' '),
    ),
  ).toEqual([
    'Morgon 2022|6|8,2917 €|10 %|20 %|44,78 €',
    'Jus|3|3,0332 €||5,5 %|9,10 €',
    'Total HT|53,88 €',
    'TVA 20 % sur 44,78 €|8,95 €',
    'TVA 5,5 % sur 9,10 €|0,50 €',
    'Total TTC|63,33 €',
    'Carte 50,00 €|Espèces 13,33 €',
  ]);
});

it('gives each sale one gapless number under concurrent requests', async () => {
  const sales = [];
  for (let index = 0; index < 6; index += 1) sales.push(await owner.recordSale());

  const invoices = await Promise.all([...sales, ...sales].map((sale) => issueInvoice(sale)));

  expect(invoices.slice(6)).toEqual(invoices.slice(0, 6));
  expect((await listInvoices()).map(({ number }) => number)).toEqual([6, 5, 4, 3, 2, 1]);
});

it('issues one credit note for each refund, made before or after the invoice', async () => {
  const sale = await recordMixedSale();
  await recordRefund(sale);
  await issueInvoice(sale);
  const replayedRefund = await recordRefund(sale);
  await owner.pushAll([{ type: 'sale', data: replayedRefund }]);

  expect(await listInvoices()).toMatchObject([
    { number: 3, creditedNumber: 1, grossCents: -896, buyer: BUYER },
    { number: 2, creditedNumber: 1, grossCents: -896 },
    { number: 1, creditedNumber: null, grossCents: 6333 },
  ]);
});

it('keeps the same PDF after the shop changes and another buyer is sent', async () => {
  const sale = await recordMixedSale();
  await issueInvoice(sale);
  const original = await downloadDocument(owner, 'downloadInvoice', { number: 1 });
  await owner.request('updateShop', { ...TEST_SHOP_FIELDS, name: 'Le Cellier' });
  await issueInvoice(sale, { ...BUYER, name: 'Bistrot' });

  const { bytes, fileName } = await downloadDocument(owner, 'downloadInvoice', { number: 1 });

  expect(fileName).toBe('la-cave-facture-f00001.pdf');
  expect(bytes.equals(original.bytes)).toBe(true);
});

it('refuses UPDATE and DELETE in the database', async () => {
  await issueInvoice(await owner.recordSale());

  await expect(backend.db.updateTable('invoices').set({ grossCents: 0 }).execute()).rejects.toThrow(
    /append-only/,
  );
  await expect(backend.db.deleteFrom('invoices').execute()).rejects.toThrow(/append-only/);
});

it('lays 60 lines out on three A4 pages', async () => {
  await issueInvoice(
    await owner.recordSale(buildSaleDraft({ lines: Array.from({ length: 60 }, () => buildCartLine()) })),
  );

  const { bytes } = await downloadDocument(owner, 'downloadInvoice', { number: 1 });

  expect(bytes.toString('latin1').match(/MediaBox \[0 0 595.28 841.89\]/g)).toHaveLength(3);
});

it("asks for the shop's missing details without using a number", async () => {
  owner = await ShopClient.createShop(backend);
  const sale = await owner.recordSale();
  await expect(issueInvoice(sale)).rejects.toMatchObject({ code: 'shop_details_missing' });

  await owner.request('updateShop', { ...TEST_SHOP_FIELDS, ...SELLER_FIELDS });

  expect((await issueInvoice(sale)).number).toBe(1);
});

it('does not invoice a refund', async () => {
  const refund = await recordRefund(await owner.recordSale());

  await expect(issueInvoice(refund)).rejects.toMatchObject({ code: 'invalid_request' });
});

it("does not find another shop's sale", async () => {
  const foreignSale = await (await ShopClient.createShop(backend)).recordSale();

  await expect(issueInvoice(foreignSale)).rejects.toMatchObject({ code: 'not_found' });
});

it.each(['eglise cafe', 'F00001', '1'])('finds an invoice by %j', async (query) => {
  await issueInvoice(await owner.recordSale());
  await issueInvoice(await owner.recordSale(), { ...BUYER, name: 'Bistrot' });

  expect(await listInvoices(query)).toMatchObject([{ number: 1 }]);
});

it('emails the PDF, with markup in the shop name as text', async () => {
  owner = await ShopClient.createShop(backend, { ...SELLER_FIELDS, name: '<i>Cave' });
  await issueInvoice(await owner.recordSale());
  await owner.request('emailInvoice', { number: 1, email: 'cafe@example.com' });

  const [{ attachments, html }] = smtp.messages;
  expect(attachments).toMatchObject([
    { filename: 'i-cave-facture-f00001.pdf', contentType: 'application/pdf' },
  ]);
  expect(html).not.toContain('<i>');
});

it('reports a refused email', async () => {
  await issueInvoice(await owner.recordSale());
  smtp.getReply = () => '550 Refused';

  await expect(owner.request('emailInvoice', { number: 1, email: 'cafe@example.com' })).rejects.toMatchObject(
    { code: 'mail_failed' },
  );
});
