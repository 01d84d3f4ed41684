import { getShopIdentity, type Shop } from '@muselet/domain';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type ShopRow = Selectable<Tables['shops']>;

/** Makes PostgreSQL end the transaction of an instance that freezes or loses its network while it holds a lock. */
const SET_IDLE_TIMEOUT = sql`set_config('idle_in_transaction_session_timeout', '1min', true)`;

export function toShop(row: ShopRow): Shop {
  const { id, defaultVatRate, footer, replyEmail, businessType, zCounter } = row;
  return { id, ...getShopIdentity(row), defaultVatRate, footer, replyEmail, businessType, zCounter };
}

export function getShopRow(db: Database, shopId: string): Promise<ShopRow> {
  return db.selectFrom('shops').selectAll().where('id', '=', shopId).executeTakeFirstOrThrow();
}

/**
 * Takes the shop's row lock until `transaction` ends. Every write to a shop takes this lock, which keeps its
 * revisions, sequences and hash chain in one gapless order across instances.
 */
export async function lockShopRow(transaction: Database, shopId: string): Promise<ShopRow> {
  const { idleTimeout: _idleTimeout, ...shop } = await transaction
    .selectFrom('shops')
    .selectAll()
    .select(SET_IDLE_TIMEOUT.as('idleTimeout'))
    .where('id', '=', shopId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return shop;
}

export function runWithShopLock<Result>(
  { db, shopId }: { db: Database; shopId: string },
  writeRows: (transaction: Database, shop: ShopRow) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute(async (transaction) => writeRows(transaction, await lockShopRow(transaction, shopId)));
}

/** Applies `changes` to the shop row, and makes every device download the `ShopProfile` at its next pull. */
export function updateShopProfile(
  db: Database,
  shopId: string,
  changes: Updateable<Tables['shops']> = {},
): Promise<ShopRow> {
  return db
    .updateTable('shops')
    .set({ ...changes, revision: sql`revision + 1`, profileRevision: sql`revision + 1` })
    .where('id', '=', shopId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Applies `changes` to the shop row and returns its next revision. `transaction` must hold the row's lock. */
export async function allocateShopRevision(
  transaction: Database,
  shop: ShopRow,
  changes: Updateable<Tables['shops']> = {},
): Promise<number> {
  const { revision } = await transaction
    .updateTable('shops')
    .set({ ...changes, revision: sql`revision + 1` })
    .where('id', '=', shop.id)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
