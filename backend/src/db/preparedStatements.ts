import { sql } from 'kysely';
import pg from 'pg';

/** Bounds the memory that a connection holds. Further statements are planned on each execution. */
const MAX_PREPARED_STATEMENTS = 1000;
/** PostgreSQL raises `feature_not_supported` when a migration has changed the result columns of a prepared statement. */
const STALE_STATEMENT_CODE = '0A000';
const CUSTOM_PLAN_COMMENT = '/* custom plan */';

/**
 * Keeps the statement that contains it from being prepared. A range needs it: a plan made without the bounds
 * assumes that the range holds 0.5 % of the rows.
 */
export const CUSTOM_PLAN = sql.raw(CUSTOM_PLAN_COMMENT);

type StatementRunner = (client: pg.PoolClient, text: string, values: unknown[]) => Promise<pg.QueryResult>;

/** With the result, each connection parses and plans a statement once. pg does that only for a named statement. */
export function createStatementRunner(): StatementRunner {
  const namesByText = new Map<string, string>();
  let nameCount = 0;

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && nameCount < MAX_PREPARED_STATEMENTS) {
      nameCount += 1;
      namesByText.set(text, `muselet_${nameCount}`);
    }
    return namesByText.get(text);
  }

  return async (client, text, values) => {
    // Text without parameters may hold several statements, which cannot be prepared.
    const canPrepare = values.length > 0 && !text.includes(CUSTOM_PLAN_COMMENT);
    const name = canPrepare ? getStatementName(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.code === STALE_STATEMENT_CODE) namesByText.delete(text);
      throw error;
    }
  };
}
