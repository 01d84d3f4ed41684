import { connectDatabase, type Database, type DatabaseConnection } from '@muselet/backend/db/database';
import { migrateDatabase } from '@muselet/backend/db/migrate';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

/** Returns the address of the database `name` on the server at `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function runOnServer(run: (db: Database) => Promise<unknown>): Promise<void> {
  const { db } = await connectDatabase(SERVER_URL);
  try {
    await run(db);
  } finally {
    await db.destroy();
  }
}

/** Creates the database `name` if it is missing, and migrates it. */
export async function openDatabase(name: string): Promise<DatabaseConnection> {
  await runOnServer(async (db) => {
    const { rows } = await sql`select 1 from pg_database where datname = ${name}`.execute(db);
    if (rows.length === 0)
      await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(db);
  });
  const connection = await connectDatabase(getDatabaseUrl(name));
  await migrateDatabase(connection);
  return connection;
}

export function dropDatabase(name: string): Promise<void> {
  return runOnServer((db) => sql`drop database if exists ${sql.id(name)} with (force)`.execute(db));
}

export interface TemporaryDatabase extends DatabaseConnection {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `muselet_test_${randomBytes(6).toString('hex')}`;
  const connection = await openDatabase(name);
  return {
    ...connection,
    url: getDatabaseUrl(name),
    async drop() {
      await connection.db.destroy();
      await dropDatabase(name);
    },
  };
}
