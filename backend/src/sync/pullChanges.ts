import {
  buildPullPage,
  PULL_PAGE_SIZE,
  type ParsedRouteInput,
  type PullPage,
  type RouteOutput,
  type ShopProfile,
} from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { ShopContext } from '../http/handlerTypes';
import { listAllMembers } from '../shops/memberQueries';
import { getShopRow, toShop, type ShopRow } from '../shops/shopQueries';

function omitEditHistory<Row extends { editHistory: unknown }>({
  editHistory: _editHistory,
  ...entity
}: Row): Omit<Row, 'editHistory'> {
  return entity;
}

/** Needs no lock: a row that changes meanwhile moves above `shop.revision`, and the next pull returns it. */
async function loadPullPage(db: Database, shop: ShopRow, since: number): Promise<PullPage> {
  if (since >= shop.revision) return buildPullPage([], [], shop.revision);
  const isChanged = sql<boolean>`shop_id = ${shop.id} and revision > ${since} and revision <= ${shop.revision}`;
  const [items, customers] = await Promise.all([
    db
      .selectFrom('items')
      .selectAll()
      .where(isChanged)
      .orderBy('revision')
      .limit(PULL_PAGE_SIZE + 1)
      .execute(),
    db
      .selectFrom('customers')
      .selectAll()
      .where(isChanged)
      .orderBy('revision')
      .limit(PULL_PAGE_SIZE + 1)
      .execute(),
  ]);
  return buildPullPage(items.map(omitEditHistory), customers.map(omitEditHistory), shop.revision);
}

async function loadShopProfile({ db, member }: ShopContext, shop: ShopRow): Promise<ShopProfile> {
  const members = await listAllMembers(db, shop.id);
  return {
    shop: toShop(shop),
    // The member in the context was read before `shop`, so it can be older than `shop.revision`.
    member: members.find(({ id }) => id === member.id) ?? member,
    memberNames: Object.fromEntries(members.map(({ id, name }) => [id, name])),
    earliestOpenDay: shop.earliestOpenDay,
  };
}

export async function pullChanges(
  context: ShopContext,
  { since, profile }: ParsedRouteInput<'pullChanges'>,
): Promise<RouteOutput<'pullChanges'>> {
  const shop = await getShopRow(context.db, context.shopId);
  return {
    ...(await loadPullPage(context.db, shop, since)),
    profile:
      profile === 'always' || shop.profileRevision > since ? await loadShopProfile(context, shop) : null,
    rowCount: shop.itemCount + shop.customerCount,
    serverTime: context.clock.now().toISOString(),
  };
}
