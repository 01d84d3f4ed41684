import { z } from 'zod';
import { ApiError } from '../api/errors';
import { buildSearchWords } from '../catalogue/search';
import {
  centsSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  serialNumberSchema,
  timestampSchema,
} from '../common/fields';
import { languageSchema } from '../common/language';
import { joinParts } from '../common/text';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { isRefund, type LedgerSale } from '../sale/sale';
import type { Shop } from '../shop/shop';

export const invoicePartySchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  address: createRequiredTextSchema(MAX_NOTE_LENGTH),
  legalId: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  vatNumber: createTextSchema(MAX_LABEL_LENGTH).nullable(),
});

export const invoiceSellerSchema = invoicePartySchema.extend({
  vatNumber: createRequiredTextSchema(MAX_LABEL_LENGTH),
});

/** The lines and totals are those of the sale `saleId`, which never changes. */
export const invoiceSchema = z.object({
  shopId: idSchema,
  /** Invoices and credit notes share one gapless sequence. */
  number: serialNumberSchema,
  saleId: idSchema,
  saleNumber: serialNumberSchema,
  /** On a credit note, the number of the invoice that it credits. Null on an invoice. */
  creditedNumber: serialNumberSchema.nullable(),
  issuedAt: timestampSchema,
  language: languageSchema,
  seller: invoiceSellerSchema,
  buyer: invoicePartySchema,
  grossCents: centsSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

type InvoiceHeading = Pick<Invoice, 'number' | 'issuedAt'>;

function getSaleFields({
  shopId,
  id,
  number,
  grossCents,
}: LedgerSale): Pick<Invoice, 'shopId' | 'saleId' | 'saleNumber' | 'grossCents'> {
  return { shopId, saleId: id, saleNumber: number, grossCents };
}

export function buildInvoice(
  shop: Shop,
  sale: LedgerSale,
  details: InvoiceHeading & Pick<Invoice, 'buyer' | 'language'>,
): Invoice {
  if (isRefund(sale)) throw new ApiError('invalid_request', 'saleId is a refund; invoice its original sale');
  const seller = invoiceSellerSchema.safeParse(shop).data;
  if (seller === undefined)
    throw new ApiError('shop_details_missing', "An invoice needs the shop's address and vatNumber");
  return { ...getSaleFields(sale), ...details, seller, creditedNumber: null };
}

export function buildCreditNote(invoice: Invoice, refund: LedgerSale, heading: InvoiceHeading): Invoice {
  return { ...invoice, ...getSaleFields(refund), ...heading, creditedNumber: invoice.number };
}

export function formatInvoiceNumber(number: number): string {
  return `F${String(number).padStart(5, '0')}`;
}

export function buildInvoiceSearchWords({ buyer, number, saleNumber }: Invoice): string {
  return buildSearchWords(
    joinParts(
      [buyer.name, formatInvoiceNumber(number), formatInvoiceNumber(number).slice(1), number, saleNumber],
      ' ',
    ),
  );
}
