import { deriveMemberName, type Member, type Membership } from '@muselet/domain';
import type { Database } from '../db/database';
import { getShopRow, toShop } from './shopQueries';

export const MEMBER_COLUMNS = ['id', 'shopId', 'userId', 'email', 'name', 'role'] as const;

/** Includes removed members, since their sales can still arrive and be read. */
export function listAllMembers(db: Database, shopId: string): Promise<Member[]> {
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('shopId', '=', shopId).execute();
}

export async function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  const members = await db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .execute();
  const memberships = await Promise.all(
    members.map(async (member) => ({ member, shop: toShop(await getShopRow(db, member.shopId)) })),
  );
  return memberships.toSorted((left, right) => left.shop.name.localeCompare(right.shop.name));
}

/** Adds a member. A removed member who returns keeps the same id. */
export function upsertMember(db: Database, fields: Omit<Member, 'id' | 'name'>): Promise<Member> {
  return db
    .insertInto('members')
    .values({ ...fields, name: deriveMemberName(fields.email) })
    .onConflict((conflict) =>
      conflict.columns(['shopId', 'userId']).doUpdateSet({ role: fields.role, removedAt: null }),
    )
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}
