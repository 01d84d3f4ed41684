import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError, isConnectionLoss } from './connectionErrors';
import { createStatementRunner } from './preparedStatements';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_CONNECTIONS = 20;

/** A database handle or a transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  db: Database;
  pool: pg.Pool;
}

/** Makes rows use the domain's types: numbers for amounts, and ISO 8601 text for dates and times. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  return types;
}

/** Makes Kysely run prepared statements, and reject with a `DatabaseUnavailableError` without a connection. */
function adaptPool(pool: pg.Pool): PostgresPool {
  const runStatement = createStatementRunner();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      // Kysely calls the cursor overload of `query` only if its dialect is given a cursor class.
      return {
        query: (text: string, values: unknown[]) =>
          runStatement(client, text, values).catch((error: unknown) => {
            throw isConnectionLoss(error) ? new DatabaseUnavailableError(error) : error;
          }),
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      } as unknown as PostgresPoolClient;
    },
  };
}

/** Throws an error with the server's address, and no password, if PostgreSQL does not answer. */
export async function connectDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a query to a server that vanished without closing its connections would wait forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An unhandled 'error' event would end the process when PostgreSQL restarts. The pool replaces the connection,
  // and a query that was running on it rejects by itself.
  const ignoreConnectionError = (): void => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    const { user, host, port, database } = new pg.Client(databaseUrl);
    const { message } = error as Error;
    throw new Error(
      `Cannot connect to PostgreSQL at postgres://${user}@${host}:${port}/${database} (${message}).\n` +
        'Start PostgreSQL and create the role as the README shows, or set DATABASE_URL to your server.',
      { cause: error },
    );
  }
  return { db, pool };
}

/** Runs `readRows` on one snapshot, so that its queries agree with each other without taking a lock. */
export function readSnapshot<Result>(
  db: Database,
  readRows: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(readRows);
}
