import type { ShopClient } from '@muselet/dev/shopClient';
import { hasErrorCode, type CloseBlocker, type DeviceStatus, type RouteInput } from '@muselet/domain';
import { sql } from 'kysely';
import type { Database } from '../src/db/database';

export function buildDeviceStatus(overrides: Partial<DeviceStatus> = {}): DeviceStatus {
  return { parkedOrderCount: 0, pendingRecordCount: 0, lastSaleNumber: null, ...overrides };
}

/** Pushes one record of `type` for each of `entries`. Returns `accepted` or the rejection code of each. */
export async function pushRecords(
  client: ShopClient,
  type: string,
  ...entries: unknown[]
): Promise<string[]> {
  const results = await client.push(entries.map((data) => ({ type, data })));
  return results.map((result) => (result.status === 'accepted' ? result.status : result.code));
}

/** Tries to close the day. Returns the blockers, or none if the day closed. */
export async function attemptClose(
  client: ShopClient,
  overrides: Partial<RouteInput<'closeDay'>> = {},
): Promise<CloseBlocker[] | undefined> {
  try {
    await client.closeDay(overrides);
    return [];
  } catch (error) {
    if (hasErrorCode(error, 'close_blocked')) return error.blockers;
    throw error;
  }
}

/** Runs `statement` as the owner of the tables could: with the triggers of `table` disabled. */
export function runWithoutTriggers(db: Database, table: string, statement: string): Promise<unknown> {
  return db.transaction().execute(async (transaction) => {
    await sql`alter table ${sql.table(table)} disable trigger user`.execute(transaction);
    await sql.raw(statement).execute(transaction);
    await sql`alter table ${sql.table(table)} enable trigger user`.execute(transaction);
  });
}
