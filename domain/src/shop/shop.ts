import { z } from 'zod';
import {
  countSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
} from '../common/fields';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { vatRateSchema } from '../money/vat';
import { isTimeZone } from '../time/localTime';

export const BUSINESS_TYPES = ['wine_shop', 'wine_bar', 'beer_bar', 'winemaker'] as const;

/** The fields that receipts and Z reports copy, so that later edits leave them unchanged. */
export const shopIdentitySchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  legalId: createRequiredTextSchema(MAX_LABEL_LENGTH),
  address: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
  vatNumber: createTextSchema(MAX_LABEL_LENGTH).nullable().default(null),
  currency: z.literal('EUR'),
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZone must be an IANA time zone name'),
});
export type ShopIdentity = z.infer<typeof shopIdentitySchema>;

export const shopFieldsSchema = shopIdentitySchema.extend({
  defaultVatRate: vatRateSchema,
  footer: createTextSchema(MAX_NOTE_LENGTH),
  /** Where customers' replies to receipts, invoices and campaigns go. */
  replyEmail: emailSchema.nullable().default(null),
  businessType: z.enum(BUSINESS_TYPES),
});
export type ShopFields = z.infer<typeof shopFieldsSchema>;

export const shopSchema = shopFieldsSchema.extend({ id: idSchema, zCounter: countSchema });
export type Shop = z.infer<typeof shopSchema>;

export function getShopIdentity(shop: ShopIdentity): ShopIdentity {
  const { name, legalId, address, vatNumber, currency, timeZone } = shop;
  return { name, legalId, address, vatNumber, currency, timeZone };
}
