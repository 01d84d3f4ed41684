import {
  formatItemName,
  getLineNetCents,
  PAYMENT_METHOD_LABELS,
  type Language,
  type VatRow,
} from '@muselet/domain';
import {
  readJournalRows,
  readPaymentRows,
  type ExportedLine,
  type ExportedPayment,
  type ExportedSale,
  type ExportSource,
} from './accountingRows';
import type { ExportColumn, ExportTable } from './workbook';

const ENGLISH_HEADERS = {
  businessDay: 'Business day',
  time: 'Date and time',
  receipt: 'Receipt no.',
  z: 'Z no.',
  type: 'Type',
  sale: 'Sale',
  refund: 'Refund',
  register: 'Register',
  item: 'Item',
  category: 'Category',
  qty: 'Quantity',
  unitPrice: 'Unit price incl. VAT',
  discount: 'Discount',
  vatRate: 'VAT rate',
  net: 'Net',
  vat: 'VAT',
  gross: 'Gross',
  method: 'Payment method',
  amount: 'Amount',
  reference: 'Reference',
};

const HEADERS: Record<Language, typeof ENGLISH_HEADERS> = {
  en: ENGLISH_HEADERS,
  fr: {
    businessDay: 'Journée',
    time: 'Date et heure',
    receipt: 'N° de ticket',
    z: 'N° de Z',
    type: 'Type',
    sale: 'Vente',
    refund: 'Remboursement',
    register: 'Caisse',
    item: 'Article',
    category: 'Catégorie',
    qty: 'Quantité',
    unitPrice: 'Prix unitaire TTC',
    discount: 'Remise',
    vatRate: 'Taux de TVA',
    net: 'Total HT',
    vat: 'TVA',
    gross: 'Total TTC',
    method: 'Mode de règlement',
    amount: 'Montant',
    reference: 'Référence',
  },
};

function buildSaleColumns(language: Language): ExportColumn<{ sale: ExportedSale }>[] {
  const headers = HEADERS[language];
  return [
    { header: headers.businessDay, kind: 'date', getValue: ({ sale }) => sale.businessDay },
    { header: headers.time, kind: 'localTime', getValue: ({ sale }) => sale.localTime },
    { header: headers.receipt, kind: 'integer', getValue: ({ sale }) => sale.number },
    { header: headers.z, kind: 'integer', getValue: ({ sale }) => sale.zNumber },
    {
      header: headers.type,
      kind: 'text',
      getValue: ({ sale }) => (sale.isRefund ? headers.refund : headers.sale),
    },
    { header: headers.register, kind: 'text', getValue: ({ sale }) => sale.registerName },
  ];
}

/** One row for each line of each sale. */
export function buildJournalTable(
  source: ExportSource,
  language: Language,
): ExportTable<{ sale: ExportedSale; part: ExportedLine }> {
  const headers = HEADERS[language];
  return {
    pages: readJournalRows(source),
    columns: [
      ...buildSaleColumns(language),
      { header: headers.item, kind: 'longText', getValue: ({ part }) => formatItemName(part) },
      { header: headers.category, kind: 'text', getValue: ({ part }) => part.category },
      { header: headers.qty, kind: 'integer', getValue: ({ part }) => part.qty },
      { header: headers.unitPrice, kind: 'cents', getValue: ({ part }) => part.unitPriceCents },
      { header: headers.discount, kind: 'percent', getValue: ({ part }) => part.discountPct || null },
      { header: headers.vatRate, kind: 'percent', getValue: ({ part }) => part.vatRate },
      { header: headers.net, kind: 'cents', getValue: ({ part }) => getLineNetCents(part) },
      { header: headers.vat, kind: 'cents', getValue: ({ part }) => part.vatCents },
      { header: headers.gross, kind: 'cents', getValue: ({ part }) => part.lineTotalCents },
    ],
  };
}

/** One row for each tender. */
export function buildPaymentTable(
  source: ExportSource,
  language: Language,
): ExportTable<{ sale: ExportedSale; part: ExportedPayment }> {
  const headers = HEADERS[language];
  return {
    pages: readPaymentRows(source),
    columns: [
      ...buildSaleColumns(language),
      {
        header: headers.method,
        kind: 'text',
        getValue: ({ part }) => PAYMENT_METHOD_LABELS[language][part.method],
      },
      { header: headers.amount, kind: 'cents', getValue: ({ part }) => part.amountCents },
      { header: headers.reference, kind: 'text', getValue: ({ part }) => part.externalRef },
    ],
  };
}

/** One row for each rate. */
export function buildVatTable(rows: readonly VatRow[], language: Language): ExportTable<VatRow> {
  const headers = HEADERS[language];
  return {
    pages: [rows],
    columns: [
      { header: headers.vatRate, kind: 'percent', getValue: (row) => row.vatRate },
      { header: headers.net, kind: 'cents', getValue: (row) => row.netCents },
      { header: headers.vat, kind: 'cents', getValue: (row) => row.vatCents },
      { header: headers.gross, kind: 'cents', getValue: (row) => row.grossCents },
    ],
  };
}
