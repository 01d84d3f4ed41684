import { sql, type RawBuilder } from 'kysely';

/** Builds the right side of `column = any($1)`. Unlike `in`, it takes one parameter and accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
