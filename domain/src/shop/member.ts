import { z } from 'zod';
import { emailSchema, idSchema } from '../common/fields';
import { capitalize } from '../common/text';
import { MAX_LABEL_LENGTH } from '../limits';
import { shopSchema } from './shop';

const roleSchema = z.enum(['owner', 'cashier']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  userId: idSchema,
  email: emailSchema,
  name: z.string(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const membershipSchema = z.object({ shop: shopSchema, member: memberSchema });
export type Membership = z.infer<typeof membershipSchema>;

/** Returns the first word of `email`, capitalized, so that receipts name the seller without the address. */
export function deriveMemberName(email: string): string {
  const firstWord = /[^@._+]+/.exec(email)?.[0] ?? email;
  return capitalize(firstWord.slice(0, MAX_LABEL_LENGTH));
}
