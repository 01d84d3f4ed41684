import { ApiError, DEFAULT_LOYALTY_RULE, type Membership } from '@muselet/domain';
import { canCreateShop } from '../auth/users';
import type { Handlers, UserContext } from '../http/handlerTypes';
import { listMemberships, upsertMember } from './memberQueries';
import { toShop, updateShopProfile } from './shopQueries';

async function getCreatedMembership(
  { db, user }: UserContext,
  requestId: string | null,
): Promise<Membership> {
  const { id } = await db
    .selectFrom('shops')
    .select('id')
    .where('createdByUserId', '=', user.id)
    .where('creationRequestId', '=', requestId)
    .executeTakeFirstOrThrow();
  const membership = (await listMemberships(db, user.id)).find(({ shop }) => shop.id === id);
  if (membership === undefined)
    throw new ApiError('not_a_member', 'The user has left the shop that requestId created');
  return membership;
}

export const shopHandlers = {
  async listMyShops({ db, user }) {
    return { shops: await listMemberships(db, user.id) };
  },

  async createShop(context, { requestId = null, ...fields }) {
    const { db, user } = context;
    if (!canCreateShop(context, user.email))
      throw new ApiError('signup_not_allowed', 'The user is not in SIGNUP_ALLOWLIST');
    const membership = await db.transaction().execute(async (transaction) => {
      const row = await transaction
        .insertInto('shops')
        .values({
          ...fields,
          loyaltyRule: DEFAULT_LOYALTY_RULE,
          createdByUserId: user.id,
          creationRequestId: requestId,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (row === undefined) return null;
      const member = await upsertMember(transaction, {
        shopId: row.id,
        userId: user.id,
        email: user.email,
        role: 'owner',
      });
      return { shop: toShop(row), member };
    });
    return membership ?? getCreatedMembership(context, requestId);
  },

  async updateShop({ db, shopId }, fields) {
    return toShop(await updateShopProfile(db, shopId, fields));
  },
} satisfies Partial<Handlers>;
