import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { DatabaseConnection } from './database';
import * as accounts from './migrations/0001_accounts';
import * as catalogue from './migrations/0002_catalogue';
import * as ledger from './migrations/0003_ledger';
import * as backOffice from './migrations/0004_back_office';

/** A released migration is never edited: a change is a new entry. */
export const MIGRATIONS = {
  '0001_accounts': accounts,
  '0002_catalogue': catalogue,
  '0003_ledger': ledger,
  '0004_back_office': backOffice,
};

/** Applies the missing migrations of the app and of the job queue, one instance at a time. */
export async function migrateDatabase({ db, pool }: DatabaseConnection): Promise<void> {
  await db.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('muselet_migrations'))`.execute(lockHolder);
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
    const { error } = await migrator.migrateToLatest();
    if (error !== undefined)
      throw new Error(`Migration failed: ${(error as Error).message}`, { cause: error });
  });
}
