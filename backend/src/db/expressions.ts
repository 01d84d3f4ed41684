import { sql, type RawBuilder } from 'kysely';

/** Builds the right side of `column = any($1)`. Unlike `in`, it takes one parameter and accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

/**
 * Like `matchAny`, for a frequent lookup on an indexed column. The subquery hides the length of `keys` from the planner,
 * which would otherwise plan the prepared statement again for each short list.
 */
export function matchKeys<Key>(keys: readonly Key[], keyType: 'uuid' | 'integer'): RawBuilder<Key> {
  const arrayType = sql.raw(`${keyType}[]`);
  return sql<Key>`any((select ${keys}::${arrayType})::${arrayType})`;
}

/** Returns the snake_case name of a field, for the places that Kysely's `CamelCasePlugin` does not reach. */
export function toSqlName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
