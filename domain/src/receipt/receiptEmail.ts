import { z } from 'zod';
import { emailSchema, idSchema } from '../common/fields';
import { languageSchema } from '../common/language';

/** A request to send the receipt of a sale. */
export const receiptEmailSchema = z.object({
  id: idSchema,
  saleId: idSchema,
  email: emailSchema,
  language: languageSchema,
  isDuplicate: z.boolean(),
});
export type ReceiptEmail = z.infer<typeof receiptEmailSchema>;
