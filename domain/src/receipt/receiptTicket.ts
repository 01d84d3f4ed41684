import type { Language } from '../common/language';
import { compactParts, joinParts } from '../common/text';
import { PAYMENT_METHOD_LABELS, REFUND_REASON_LABELS } from '../common/vocabulary';
import { formatInteger, formatMoney, formatPercent } from '../money/formatting';
import { computeChangeCents } from '../payment/payment';
import { isRefund, type Sale, type SaleLine } from '../sale/sale';
import { groupVatByRate } from '../sale/saleTotals';
import { formatDateTime } from '../time/dateFormatting';
import type { Ticket, TicketRow } from './ticket';

const ENGLISH_TEXTS = {
  receipt: 'Receipt no.',
  refund: 'Refund no.',
  duplicate: 'DUPLICATE',
  legalId: 'SIRET',
  vatNumber: 'VAT no.',
  servedBy: 'Served by',
  discount: 'discount',
  total: 'Total incl. VAT',
  net: 'Net',
  vat: 'VAT',
  vatBase: 'on',
  change: 'Change',
  pointsEarned: 'Points earned',
  pointsRedeemed: 'Points used',
  pointsTakenBack: 'Points taken back',
  pointsReturned: 'Points returned',
  pointsBalance: 'Points balance',
};

const TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  fr: {
    receipt: 'Ticket n°',
    refund: 'Remboursement n°',
    duplicate: 'DUPLICATA',
    legalId: 'SIRET',
    vatNumber: 'TVA',
    servedBy: 'Servi par',
    discount: 'remise',
    total: 'Total TTC',
    net: 'Total HT',
    vat: 'TVA',
    vatBase: 'sur',
    change: 'Rendu',
    pointsEarned: 'Points gagnés',
    pointsRedeemed: 'Points utilisés',
    pointsTakenBack: 'Points repris',
    pointsReturned: 'Points rendus',
    pointsBalance: 'Solde de points',
  },
};

export function listIdentityLines(
  party: Record<'address' | 'legalId' | 'vatNumber', string | null>,
  language: Language,
): string[] {
  const texts = TEXTS[language];
  const { address, legalId, vatNumber } = party;
  return compactParts([
    address,
    legalId && `${texts.legalId} ${legalId}`,
    vatNumber && `${texts.vatNumber} ${vatNumber}`,
  ]);
}

export function formatItemName({ name, vintage }: Pick<SaleLine, 'name' | 'vintage'>): string {
  return joinParts([name, vintage], ' ');
}

function buildLineRow(line: SaleLine, language: Language): TicketRow {
  const discount =
    line.discountPct > 0 && `${TEXTS[language].discount} ${formatPercent(line.discountPct, language)}`;
  return {
    label: formatItemName(line),
    value: formatMoney(line.lineTotalCents, language),
    detail: joinParts([
      `${formatInteger(line.qty, language)} × ${formatMoney(line.unitPriceCents, language)}`,
      discount,
    ]),
  };
}

function buildTotalRows(sale: Sale, language: Language): TicketRow[] {
  const texts = TEXTS[language];
  return [
    { label: texts.total, value: formatMoney(sale.grossCents, language), emphasis: 'total' },
    { label: texts.net, value: formatMoney(sale.grossCents - sale.vatCents, language) },
    ...groupVatByRate(sale.lines).map(({ vatRate, netCents, vatCents }) => ({
      label: `${texts.vat} ${formatPercent(vatRate, language)} ${texts.vatBase} ${formatMoney(netCents, language)}`,
      value: formatMoney(vatCents, language),
    })),
  ];
}

function buildPaymentRows({ payments }: Sale, language: Language): TicketRow[] {
  const rows = payments.map(({ method, amountCents, tenderedCents }) => ({
    label: PAYMENT_METHOD_LABELS[language][method],
    value: formatMoney(tenderedCents ?? amountCents, language),
  }));
  const changeCents = computeChangeCents(payments);
  return changeCents > 0
    ? [...rows, { label: TEXTS[language].change, value: formatMoney(changeCents, language) }]
    : rows;
}

function buildPointsRows(
  { pointsEarned, pointsRedeemed, receiptContext }: Sale,
  language: Language,
): TicketRow[] {
  // A refund has negative counts, which read as positive ones under the opposite label.
  const counts = {
    pointsRedeemed,
    pointsReturned: -pointsRedeemed,
    pointsEarned,
    pointsTakenBack: -pointsEarned,
    pointsBalance: receiptContext.pointsBalance ?? 0,
  };
  return (['pointsRedeemed', 'pointsReturned', 'pointsEarned', 'pointsTakenBack', 'pointsBalance'] as const)
    .filter((name) => (name === 'pointsBalance' ? counts[name] !== 0 : counts[name] > 0))
    .map((name) => ({ label: TEXTS[language][name], value: formatInteger(counts[name], language) }));
}

/** Uses only what is stored with `sale`, so a reprint has the original's content. */
export function buildReceiptTicket(
  sale: Sale,
  { language, isDuplicate }: { language: Language; isDuplicate: boolean },
): Ticket {
  const texts = TEXTS[language];
  const { shop, footer, registerName, sellerName } = sale.receiptContext;
  const name = `${isRefund(sale) ? texts.refund : texts.receipt} ${sale.number}`;
  const reason = sale.refundReason && REFUND_REASON_LABELS[language][sale.refundReason];
  const headerRow: TicketRow = {
    label: name,
    value: formatDateTime(sale.createdAt, shop.timeZone, language),
    detail: joinParts([registerName, `${texts.servedBy} ${sellerName}`, reason]),
    emphasis: 'strong',
  };
  return {
    language,
    name,
    title: shop.name,
    subtitleLines: listIdentityLines(shop, language),
    stamp: isDuplicate ? texts.duplicate : undefined,
    sections: [
      { rows: [headerRow] },
      { rows: sale.lines.map((line) => buildLineRow(line, language)) },
      { rows: buildTotalRows(sale, language) },
      { rows: buildPaymentRows(sale, language) },
      { rows: buildPointsRows(sale, language) },
    ],
    footerLines: compactParts([footer]),
  };
}
