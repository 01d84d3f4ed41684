import { createTemporaryDatabase } from '@muselet/dev/databases';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { connectDatabase } from './database';
import { migrateDatabase } from './migrate';

let database;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  return database.drop;
});

const listMigrations = async () =>
  (await sql`select name from kysely_migration order by name`.execute(database.db)).rows;

it('applies each migration once when four instances start together', async () => {
  const expectedMigrations = await listMigrations();
  await sql`drop schema public, graphile_worker cascade; create schema public`.execute(database.db);
  const connections = await Promise.all([1, 2, 3, 4].map(() => connectDatabase(database.url)));

  await Promise.all(
    connections.map((connection) => migrateDatabase(connection).finally(() => connection.db.destroy())),
  );

  expect(await listMigrations()).toEqual(expectedMigrations);
});

it('refuses a database that a later version has migrated', async () => {
  await sql`insert into kysely_migration values ('9999_later', '2999-01-01T00:00:00.000Z')`.execute(
    database.db,
  );

  await expect(migrateDatabase(database)).rejects.toThrow(/^Migration failed: .*9999_later/);
});
