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

/** Calls `run` with a connection to `DATABASE_URL` itself, for statements that create or drop databases. */
export async function runOnServer(run: (db: Database) => Promise<unknown>): Promise<void> {
  const { db } = await connectDatabase(SERVER_URL);
  try {
    await run(db);
  } finally {
    await db.destroy();
  }
}

export async function hasDatabase(db: Database, name: string): Promise<boolean> {
  const { rows } = await sql`select 1 from pg_database where datname = ${name}`.execute(db);
  return rows.length > 0;
}

/** Creates the database `name` if it is missing, and migrates it. */
export async function openDatabase(name: string): Promise<DatabaseConnection> {
  await runOnServer(async (db) => {
    if (!(await hasDatabase(db, name)))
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
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function openTemporaryDatabase(name: string): Promise<TemporaryDatabase> {
  const connection = await openDatabase(name);
  return {
    ...connection,
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await connection.db.destroy();
      await dropDatabase(name);
    },
  };
}

export function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  return openTemporaryDatabase(`muselet_test_${randomBytes(6).toString('hex')}`);
}
