import { expect, it } from 'vitest';
import { buildCashSale, buildPricedLine, buildTender, refundUnits } from '../../test/ledgerBuilders';
import type { Language } from '../common/language';
import { buildPayment } from '../payment/payment';
import { buildReceiptContext, type Sale } from '../sale/sale';
import { buildNumberedSale, buildSaleDraft, TEST_SHOP } from '../testing';
import { buildReceiptTicket } from './receiptTicket';
import { renderTicketText } from './ticket';
import { renderTicketHtml } from './ticketHtml';

const shop = { ...TEST_SHOP, address: '1 rue du Port', vatNumber: 'FR32123456789', footer: 'Merci !' };
const sale = buildNumberedSale(
  buildSaleDraft({
    lines: [
      buildPricedLine(995, { qty: 6, discountPct: 10 }),
      buildPricedLine(650, { name: 'Rillettes', vintage: null, vatRate: 5.5 }),
    ],
    payments: [buildTender('card', 5000), buildPayment('cash', 2000, 1023)],
  }),
  { number: 42, receiptContext: buildReceiptContext(shop, 'Counter', 'Owner') },
);

function renderLines(printedSale: Sale, language: Language, isDuplicate = false) {
  const text = renderTicketText(buildReceiptTicket(printedSale, { language, isDuplicate }));
  return text.replaceAll('\u00A0', ' ').split(/\n+/);
}

it('prints the shop, lines, VAT per rate, tenders, change and footer', () => {
  expect(renderLines(sale, 'en')).toEqual([
    'La Cave',
    '1 rue du Port',
    'SIRET 123 456 789 00012',
    'VAT no. FR32123456789',
    'Receipt no. 42  08/01/2027 18:42',
    'Counter · Served by Owner',
    'Morgon 2022  53.73 €',
    '6 × 9.95 € · discount 10 %',
    'Rillettes  6.50 €',
    '1 × 6.50 €',
    'Total incl. VAT  60.23 €',
    'Net  50.94 €',
    'VAT 20 % on 44.78 €  8.95 €',
    'VAT 5.5 % on 6.16 €  0.34 €',
    'Card  50.00 €',
    'Cash  20.00 €',
    'Change  9.77 €',
    'Merci !',
  ]);
});

it('adds only a stamp to a reprint', () => {
  const lines = renderLines(sale, 'fr', true);

  expect(lines).toContain('DUPLICATA');
  expect(lines.filter((line) => line !== 'DUPLICATA')).toEqual(renderLines(sale, 'fr'));
});

it('prints a refund with its reason and negative amounts', () => {
  const refund = buildNumberedSale(refundUnits(sale, [1], { reason: 'corked' }), { number: 43 });

  expect(renderLines(refund, 'fr')).toEqual(
    expect.arrayContaining([
      'Remboursement n° 43  08/01/2027 18:42',
      'Counter · Servi par Owner · Bouchonné',
      'Total TTC  −8,96 €',
      'Carte  −8,96 €',
    ]),
  );
});

it('keeps markup in every user field as text', () => {
  const markup = '</title><img src="x">';
  const fields = { name: markup, legalId: markup, address: markup, vatNumber: markup, footer: markup };
  const markupSale = buildNumberedSale(buildCashSale(1200, { name: markup }), {
    receiptContext: buildReceiptContext({ ...shop, ...fields }, markup, markup),
  });

  const html = renderTicketHtml(buildReceiptTicket(markupSale, { language: 'en', isDuplicate: false }));

  expect(html).not.toContain('<img');
  expect(html.match(/&lt;\/title&gt;&lt;img src=&quot;x&quot;&gt;/g)).toHaveLength(8);
});

it('names the points of a refund as returned and taken back', () => {
  const refund = { ...sale, pointsEarned: -14, pointsRedeemed: -100 };

  expect(renderLines(refund, 'fr').filter((line) => line.startsWith('Points'))).toEqual([
    'Points rendus  100',
    'Points repris  14',
  ]);
});
