import { z } from 'zod';
import { ApiError } from '../api/errors';
import { createRequiredTextSchema, emailSchema, idSchema } from '../common/fields';
import { capitalize } from '../common/text';
import { MAX_LABEL_LENGTH } from '../limits';
import { shopSchema } from './shop';

export const roleSchema = z.enum(['owner', 'cashier']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  userId: idSchema,
  email: emailSchema,
  /** Printed on receipts. */
  name: createRequiredTextSchema(MAX_LABEL_LENGTH),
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

export function assertNotYetMember(members: readonly Member[], email: string): void {
  if (members.some((member) => member.email === email))
    throw new ApiError('already_a_member', 'email is already a member of the shop');
}

/** Throws unless member `id` exists and the shop keeps an owner. `newRole` is null for a removal. */
export function assertMemberChangeAllowed(
  members: readonly Member[],
  id: string,
  newRole: Role | null,
): void {
  if (!members.some((member) => member.id === id)) throw new ApiError('not_found', `No member has id ${id}`);
  const keepsOwner = members.some((member) => (member.id === id ? newRole : member.role) === 'owner');
  if (!keepsOwner) throw new ApiError('last_owner', 'The last owner cannot be removed or demoted');
}
