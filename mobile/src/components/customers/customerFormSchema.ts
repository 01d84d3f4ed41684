import { customerFieldsSchema, type CustomerFields } from '@muselet/domain';
import { z } from 'zod';
import { createOptionalTextField } from '../../utils/formFields';

const { shape } = customerFieldsSchema;

export const customerFormSchema = customerFieldsSchema.extend({
  email: createOptionalTextField(shape.email),
  phone: createOptionalTextField(shape.phone),
  company: createOptionalTextField(shape.company),
  billingAddress: createOptionalTextField(shape.billingAddress),
  legalId: createOptionalTextField(shape.legalId),
  vatNumber: createOptionalTextField(shape.vatNumber),
});

export type CustomerFormValues = z.input<typeof customerFormSchema>;

export function toCustomerFormValues({
  name,
  marketingConsent,
  priceListId,
  notes,
  ...customer
}: CustomerFields): CustomerFormValues {
  return {
    name,
    marketingConsent,
    priceListId,
    notes,
    email: customer.email ?? '',
    phone: customer.phone ?? '',
    company: customer.company ?? '',
    billingAddress: customer.billingAddress ?? '',
    legalId: customer.legalId ?? '',
    vatNumber: customer.vatNumber ?? '',
  };
}
