import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Database } from './database';
import { toSqlName } from './expressions';
import type { Tables } from './tables';

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** A statement that writes to one table, or null if there is no row to write. */
export type Write = RawBuilder<unknown> | null;

/**
 * Sends `rows` as one JSON parameter. The statement is the same for any number of rows, has no parameter limit,
 * and stores arrays and objects in jsonb columns as they are. Every row must have the fields of the first.
 */
function buildRowSource(
  table: keyof Tables,
  rows: readonly object[],
): { columns: string[]; select: RawBuilder<unknown> } {
  const fields = Object.keys(rows[0] ?? {}).map((field) => ({ field, column: toSqlName(field) }));
  const records = (rows as Record<string, unknown>[]).map((row) => {
    const record: Record<string, unknown> = {};
    for (const { field, column } of fields) record[column] = row[field];
    return record;
  });
  const columns = fields.map(({ column }) => `"${column}"`).sort();
  const recordset = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
  return { columns, select: sql`select ${sql.raw(columns.join(', '))} from ${recordset}` };
}

function buildAssignments(columns: readonly string[], sourceName: string): string {
  return columns.map((column) => `${column} = ${sourceName}.${column}`).join(', ');
}

/** With a `conflictKey`, each of `rows` replaces the stored row that has the same key. */
export function buildInsert<Table extends keyof Tables>(
  table: Table,
  rows: readonly Row<Table>[],
  conflictKey?: readonly Column<Table>[],
): Write {
  if (rows.length === 0) return null;
  const { columns, select } = buildRowSource(table, rows);
  const onConflict =
    conflictKey === undefined
      ? ''
      : `on conflict (${conflictKey.map(toSqlName).join(', ')}) do update set ${buildAssignments(columns, 'excluded')}`;
  return sql`insert into ${sql.table(table)} (${sql.raw(columns.join(', '))}) ${select} ${sql.raw(onConflict)}`;
}

/** Sets the fields of each of `rows` on the stored row that has the same `id`. */
export function buildUpdate<Table extends 'items' | 'shops'>(
  table: Table,
  rows: readonly (Updateable<Tables[Table]> & { id: string })[],
): Write {
  if (rows.length === 0) return null;
  const { columns, select } = buildRowSource(table, rows);
  // The planner assumes 100 JSON rows, and would scan the table without the second condition.
  return sql`
    with changed as (${select})
    update ${sql.table(table)} stored set ${sql.raw(buildAssignments(columns, 'changed'))} from changed
    where stored.id = changed.id and stored.id = any(array(select id from changed))
  `;
}

/** Runs `writes` as one statement, in no defined order. No two of them may write the same row. */
export async function executeWrites(db: Database, writes: readonly Write[]): Promise<void> {
  const clauses = writes
    .filter((write) => write !== null)
    .map((write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`);
  if (clauses.length > 0) await sql`with ${sql.join(clauses)} select`.execute(db);
}

export function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  return executeWrites(db, [buildInsert(table, rows)]);
}

/** Inserts `rows`, replacing each stored row that has the same `conflictKey`. */
export function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  conflictKey: readonly Column<Table>[],
  rows: readonly Row<Table>[],
): Promise<void> {
  return executeWrites(db, [buildInsert(table, rows, conflictKey)]);
}
