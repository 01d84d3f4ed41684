import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../common/fields';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { phoneSchema } from './phone';

export const customerFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
  marketingConsent: z.boolean(),
  priceListId: idSchema.nullable(),
  notes: createTextSchema(MAX_NOTE_LENGTH),
  company: createTextSchema(MAX_NAME_LENGTH).nullable(),
  billingAddress: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  legalId: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  vatNumber: createTextSchema(MAX_LABEL_LENGTH).nullable(),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export const customerEditSchema = customerFieldsSchema
  .partial()
  .extend({ id: idSchema, updatedAt: timestampSchema, deleted: z.boolean().optional() });
export type CustomerEdit = z.infer<typeof customerEditSchema>;

export const customerSchema = customerFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  /** Empty once deleted. */
  name: z.string(),
  /** When consent was last given or withdrawn. Null if it never was. */
  consentUpdatedAt: timestampSchema.nullable(),
  points: z.int(),
  totalSpentCents: z.int(),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
  revision: z.int(),
});
export type Customer = z.infer<typeof customerSchema>;
export type CustomerBalance = Pick<Customer, 'points' | 'totalSpentCents'>;

export const EMPTY_CUSTOMER_FIELDS: CustomerFields = {
  name: '',
  email: null,
  phone: null,
  marketingConsent: false,
  priceListId: null,
  notes: '',
  company: null,
  billingAddress: null,
  legalId: null,
  vatNumber: null,
};

/** Returns the blank customer to which a first `edit` applies, or null if `edit` lacks `name`. */
export function createBlankCustomer({ id, name, updatedAt }: CustomerEdit, shopId: string): Customer | null {
  if (name === undefined) return null;
  return {
    ...EMPTY_CUSTOMER_FIELDS,
    id,
    shopId,
    consentUpdatedAt: null,
    points: 0,
    totalSpentCents: 0,
    deleted: false,
    updatedAt,
    revision: 0,
  };
}

/** Dates a change of consent, and erases the personal fields of a deleted customer. */
export function finishCustomerEdit(previous: Customer, edited: Customer): Customer {
  if (edited.deleted) return { ...edited, ...EMPTY_CUSTOMER_FIELDS, consentUpdatedAt: null };
  return edited.marketingConsent === previous.marketingConsent
    ? edited
    : { ...edited, consentUpdatedAt: edited.updatedAt };
}

export function hasWithdrawnConsent(customer: Customer): boolean {
  return !customer.marketingConsent && customer.consentUpdatedAt !== null;
}
