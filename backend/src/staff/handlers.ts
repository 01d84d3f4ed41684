import { assertMemberChangeAllowed, assertNotYetMember, type Member, type Role } from '@muselet/domain';
import { consumeRateLimit } from '../auth/rateLimits';
import { upsertUser } from '../auth/users';
import type { Database } from '../db/database';
import type { Handlers, ShopContext } from '../http/handlerTypes';
import { sendMailNow } from '../mail/shopMail';
import { MEMBER_COLUMNS, upsertMember } from '../shops/memberQueries';
import { getShopRow, runWithShopLock, updateShopProfile } from '../shops/shopQueries';
import { buildInvitationMessage } from './invitationMessage';

/** Bounds the mail that one shop can send to arbitrary addresses. */
const INVITATION_LIMIT = { max: 50, windowMs: 24 * 60 * 60_000 };

function listCurrentMembers(db: Database, shopId: string): Promise<Member[]> {
  return db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('shopId', '=', shopId)
    .where('removedAt', 'is', null)
    .orderBy('role', 'desc')
    .orderBy('name')
    .execute();
}

/** `newRole` is null for a removal. The lock keeps two owners from removing each other at the same time. */
function changeMember(
  context: ShopContext,
  id: string,
  newRole: Role | null,
  changes: { name: string; role: Role } | { removedAt: string },
): Promise<void> {
  return runWithShopLock(context, async (transaction, shop) => {
    assertMemberChangeAllowed(await listCurrentMembers(transaction, shop.id), id, newRole);
    await transaction.updateTable('members').set(changes).where('id', '=', id).execute();
    await updateShopProfile(transaction, shop.id);
  });
}

export const staffHandlers = {
  async listMembers({ db, shopId }) {
    return { members: await listCurrentMembers(db, shopId) };
  },

  // The message goes first, outside the lock: if it fails, the owner is told, nobody is added, and a retry works.
  async inviteMember(context, { email, role, language }) {
    const { db, shopId, member: inviter } = context;
    assertNotYetMember(await listCurrentMembers(db, shopId), email);
    await consumeRateLimit(context, `invitations:${shopId}`, INVITATION_LIMIT);
    const { name: shopName } = await getShopRow(db, shopId);
    await sendMailNow(
      context,
      buildInvitationMessage({ member: { email, role }, shopName, inviter, language }),
    );

    return runWithShopLock(context, async (transaction) => {
      assertNotYetMember(await listCurrentMembers(transaction, shopId), email);
      await updateShopProfile(transaction, shopId);
      return upsertMember(transaction, { shopId, userId: await upsertUser(transaction, email), email, role });
    });
  },

  updateMember: (context, { id, name, role }) => changeMember(context, id, role, { name, role }),

  removeMember: (context, { id }) =>
    changeMember(context, id, null, { removedAt: context.clock.now().toISOString() }),
} satisfies Partial<Handlers>;
