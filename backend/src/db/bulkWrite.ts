import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Sends `rows` as one JSON parameter. The statement is the same for any number of rows, has no parameter limit,
 * and stores arrays and objects in jsonb columns as they are. Every row must have the fields of the first.
 */
function buildInsert(
  table: keyof Tables,
  rows: readonly object[],
  conflictKey: readonly string[],
): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {}).map((field) => ({ field, column: toColumnName(field) }));
  const json = JSON.stringify(
    (rows as Record<string, unknown>[]).map((row) =>
      Object.fromEntries(fields.map(({ field, column }) => [column, row[field]])),
    ),
  );
  const tableName = toColumnName(table);
  const columnList = fields.map(({ column }) => `"${column}"`).join(', ');
  const assignments = fields.map(({ column }) => `"${column}" = excluded."${column}"`).join(', ');
  const onConflict =
    conflictKey.length === 0
      ? ''
      : `on conflict (${conflictKey.map(toColumnName).join(', ')}) do update set ${assignments}`;
  const insert = `insert into ${tableName} (${columnList}) select ${columnList} from json_populate_recordset(null::${tableName},`;
  return sql`${sql.raw(insert)} ${json}) ${sql.raw(onConflict)}`;
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length > 0) await buildInsert(table, rows, []).execute(db);
}

/** Inserts `rows`, replacing each stored row that has the same `conflictKey`. */
export async function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  conflictKey: readonly Column<Table>[],
  rows: readonly Row<Table>[],
): Promise<void> {
  if (rows.length > 0) await buildInsert(table, rows, conflictKey).execute(db);
}
