import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../common/fields';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';

const customerFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  email: emailSchema.nullable(),
  phone: createTextSchema(MAX_LABEL_LENGTH).nullable(),
  marketingConsent: z.boolean(),
  notes: createTextSchema(MAX_NOTE_LENGTH),
  deleted: z.boolean(),
});

export const customerEditSchema = customerFieldsSchema
  .partial()
  .extend({ id: idSchema, updatedAt: timestampSchema });
export type CustomerEdit = z.infer<typeof customerEditSchema>;

export const customerSchema = customerFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  name: z.string(),
  points: z.int(),
  totalSpentCents: z.int(),
  updatedAt: timestampSchema,
  revision: z.int(),
});
export type Customer = z.infer<typeof customerSchema>;

const EMPTY_PERSONAL_FIELDS = { name: '', email: null, phone: null, marketingConsent: false, notes: '' };

/** Returns the customer that a first `edit` creates, or null if `edit` lacks `name`. */
export function createCustomer(edit: CustomerEdit, shopId: string): Customer | null {
  if (edit.name === undefined) return null;
  return {
    ...EMPTY_PERSONAL_FIELDS,
    deleted: false,
    ...edit,
    shopId,
    points: 0,
    totalSpentCents: 0,
    revision: 0,
  };
}

export function anonymizeCustomer(customer: Customer): Customer {
  return { ...customer, ...EMPTY_PERSONAL_FIELDS, deleted: true };
}
