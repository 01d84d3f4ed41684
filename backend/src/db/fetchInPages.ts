import { sql, type Expression } from 'kysely';
import type { Database } from './database';
import { CUSTOM_PLAN } from './preparedStatements';

/** A page is parsed without yielding, so its size bounds the delay of other requests. */
const PAGE_SIZE = 250;

/** Returns every row of `query`. It reads them through a cursor, which needs a transaction. */
export async function fetchInPages<Row>(transaction: Database, query: Expression<Row>): Promise<Row[]> {
  await sql`declare pages no scroll cursor for ${query} ${CUSTOM_PLAN}`.execute(transaction);
  const rows: Row[] = [];
  let page: Row[];
  do {
    page = (await sql<Row>`fetch ${sql.lit(PAGE_SIZE)} from pages`.execute(transaction)).rows;
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  await sql`close pages`.execute(transaction);
  return rows;
}
