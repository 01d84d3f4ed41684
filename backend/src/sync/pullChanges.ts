import {
  buildPullPage,
  customerSchema,
  itemSchema,
  priceListSchema,
  PULL_PAGE_SIZE,
  type ParsedRouteInput,
  type PullPage,
  type RouteOutput,
  type ShopProfile,
} from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { CUSTOM_PLAN } from '../db/preparedStatements';
import type { Tables } from '../db/tables';
import type { ShopContext } from '../http/handlerTypes';
import { listAllMembers } from '../shops/memberQueries';
import { getShopRow, toShop, type ShopRow } from '../shops/shopQueries';

/** Needs no lock: a row that changes meanwhile moves above `shop.revision`, and the next pull returns it. */
async function loadPullPage(db: Database, shop: ShopRow, since: number): Promise<PullPage> {
  if (since >= shop.revision)
    return buildPullPage({ items: [], customers: [], priceLists: [] }, shop.revision);
  const isChanged = sql<boolean>`shop_id = ${shop.id} and revision > ${since} and revision <= ${shop.revision}`;
  const selectChanged = <Table extends 'items' | 'customers' | 'priceLists'>(
    table: Table,
    columns: readonly string[],
  ): Promise<{ rows: Tables[Table][] }> =>
    sql<Tables[Table]>`
      select ${sql.join(columns.map((column) => sql.ref(column)))} from ${sql.table(table)}
      where ${isChanged} order by revision limit ${PULL_PAGE_SIZE + 1} ${CUSTOM_PLAN}
    `.execute(db);
  const [items, customers, priceLists] = await Promise.all([
    selectChanged('items', itemSchema.keyof().options),
    selectChanged('customers', customerSchema.keyof().options),
    selectChanged('priceLists', priceListSchema.keyof().options),
  ]);
  return buildPullPage(
    { items: items.rows, customers: customers.rows, priceLists: priceLists.rows },
    shop.revision,
  );
}

async function loadShopProfile({ db, member }: ShopContext, shop: ShopRow): Promise<ShopProfile> {
  const members = await listAllMembers(db, shop.id);
  return {
    shop: toShop(shop),
    // The member in the context was read before `shop`, so it can be older than `shop.revision`.
    member: members.find(({ id }) => id === member.id) ?? member,
    memberNames: Object.fromEntries(members.map(({ id, name }) => [id, name])),
    earliestOpenDay: shop.earliestOpenDay,
    loyaltyRule: shop.loyaltyRule,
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
