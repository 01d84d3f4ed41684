import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import type { Database } from '../src/db/database';
import { PROCESS_WAIT_OPTIONS } from './backendProcess';

/** Blocks writes to `table` until `releaseLock`, which holds a request in the middle of its transaction. */
export async function lockTable(db: Database, table: string) {
  const transaction = await db.startTransaction().execute();
  await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);

  async function releaseLock() {
    if (!transaction.isRolledBack) await transaction.rollback().execute();
  }
  async function waitForBlockedQueries(queryCount: number) {
    const query = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await query.execute(db)).rows.length >= queryCount, PROCESS_WAIT_OPTIONS);
  }
  onTestFinished(releaseLock);
  return { releaseLock, waitForBlockedQueries };
}
