import {
  formatDate,
  formatDecimalAmount,
  formatInteger,
  formatInvoiceNumber,
  formatItemName,
  formatMoney,
  formatPercent,
  getLineNetCents,
  groupBy,
  groupVatByRate,
  listIdentityLines,
  PAYMENT_METHOD_LABELS,
  removePercent,
  sumPayments,
  toLocalTime,
  type Invoice,
  type Language,
  type Sale,
  type SaleLine,
} from '@muselet/domain';

const ENGLISH_TEXTS = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  issuedOn: 'Issued on',
  soldOn: 'Date of sale',
  refundedOn: 'Date of refund',
  receipt: 'Receipt no.',
  creditedInvoice: 'Credits invoice',
  buyer: 'Billed to',
  lineHeaders: ['Description', 'Qty', 'Net unit price', 'Discount', 'VAT', 'Net total'],
  net: 'Net total',
  vat: 'VAT',
  vatBase: 'on',
  gross: 'Total incl. VAT',
  paid: 'Paid in full on',
  refunded: 'Refunded on',
  terms:
    'No discount for early payment. Late payment incurs interest at three times the legal rate and, for businesses, a fixed recovery fee of 40\u00A0€.',
  attachment: 'Please find this document attached:',
};

const TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  fr: {
    invoice: 'Facture',
    creditNote: 'Avoir',
    issuedOn: 'Date d’émission',
    soldOn: 'Date de la vente',
    refundedOn: 'Date du remboursement',
    receipt: 'Ticket n°',
    creditedInvoice: 'Avoir sur la facture',
    buyer: 'Facturé à',
    lineHeaders: ['Désignation', 'Qté', 'Prix unitaire HT', 'Remise', 'TVA', 'Total HT'],
    net: 'Total HT',
    vat: 'TVA',
    vatBase: 'sur',
    gross: 'Total TTC',
    paid: 'Facture acquittée le',
    refunded: 'Remboursé le',
    terms:
      'Pas d’escompte pour paiement anticipé. En cas de retard, pénalités de trois fois le taux d’intérêt légal et, pour les professionnels, indemnité forfaitaire de 40\u00A0€ pour frais de recouvrement.',
    attachment: 'Veuillez trouver ce document en pièce jointe :',
  },
};

/** Every text of an invoice, in its language. A row is a list of cells. */
export interface InvoiceContent {
  title: string;
  sellerLines: string[];
  buyerHeading: string;
  buyerLines: string[];
  referenceRows: string[][];
  lineHeaders: string[];
  lineRows: string[][];
  subtotalRows: string[][];
  totalRow: string[];
  paymentHeading: string;
  /** One for each payment method. */
  paymentLines: string[];
  terms: string;
  mailText: string;
}

/** Shows up to four decimals, so that quantity × price gives the line's net total. */
function formatNetUnitPrice({ unitPriceCents, vatRate }: SaleLine, language: Language): string {
  const hundredthsOfCent = removePercent(unitPriceCents * 100, vatRate);
  const extraDigits = String(hundredthsOfCent % 100)
    .padStart(2, '0')
    .replace(/0+$/, '');
  return `${formatDecimalAmount(Math.trunc(hundredthsOfCent / 100), language)}${extraDigits}\u00A0€`;
}

function buildLineRow(line: SaleLine, language: Language): string[] {
  return [
    formatItemName(line),
    formatInteger(line.qty, language),
    formatNetUnitPrice(line, language),
    line.discountPct > 0 ? formatPercent(line.discountPct, language) : '',
    formatPercent(line.vatRate, language),
    formatMoney(getLineNetCents(line), language),
  ];
}

export function buildInvoiceContent(invoice: Invoice, sale: Sale): InvoiceContent {
  const { language, creditedNumber } = invoice;
  const texts = TEXTS[language];
  const isCreditNote = creditedNumber !== null;
  const formatAmount = (cents: number): string => formatMoney(cents, language);
  const formatDay = (timestamp: string): string =>
    formatDate(toLocalTime(timestamp, sale.receiptContext.shop.timeZone).date, 'numeric', language);
  const title = `${isCreditNote ? texts.creditNote : texts.invoice} ${formatInvoiceNumber(invoice.number)}`;
  return {
    title,
    sellerLines: listIdentityLines(invoice.seller, language),
    buyerHeading: texts.buyer,
    buyerLines: listIdentityLines(invoice.buyer, language),
    referenceRows: [
      [texts.issuedOn, formatDay(invoice.issuedAt)],
      [isCreditNote ? texts.refundedOn : texts.soldOn, formatDay(sale.createdAt)],
      [texts.receipt, String(sale.number)],
      ...(isCreditNote ? [[texts.creditedInvoice, formatInvoiceNumber(creditedNumber)]] : []),
    ],
    lineHeaders: texts.lineHeaders,
    lineRows: sale.lines.map((line) => buildLineRow(line, language)),
    subtotalRows: [
      [texts.net, formatAmount(sale.grossCents - sale.vatCents)],
      ...groupVatByRate(sale.lines).map(({ vatRate, netCents, vatCents }) => [
        `${texts.vat} ${formatPercent(vatRate, language)} ${texts.vatBase} ${formatAmount(netCents)}`,
        formatAmount(vatCents),
      ]),
    ],
    totalRow: [texts.gross, formatAmount(sale.grossCents)],
    paymentHeading: `${isCreditNote ? texts.refunded : texts.paid} ${formatDay(sale.createdAt)}`,
    paymentLines: [...groupBy(sale.payments, (payment) => payment.method)].map(
      ([method, payments]) =>
        `${PAYMENT_METHOD_LABELS[language][method]} ${formatAmount(sumPayments(payments))}`,
    ),
    terms: isCreditNote ? '' : texts.terms,
    mailText: `${texts.attachment} ${title} (${formatAmount(sale.grossCents)}).`,
  };
}
