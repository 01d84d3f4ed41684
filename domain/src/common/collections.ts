export function sumBy<T>(values: readonly T[], getAmount: (value: T) => number): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}

export function indexById<T extends { id: string }>(values: readonly T[]): Map<string, T> {
  return new Map(values.map((value) => [value.id, value]));
}

export function addToGroup<T, Key>(groups: Map<Key, T[]>, key: Key, value: T): void {
  const group = groups.get(key);
  if (group === undefined) groups.set(key, [value]);
  else group.push(value);
}

/** Hermes and Node 20 have no `Map.groupBy`. */
export function groupBy<T, Key>(values: readonly T[], getKey: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) addToGroup(groups, getKey(value), value);
  return groups;
}

export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

/** Returns the entries of `fields` that differ from `previous`. */
export function pickChangedFields<Fields extends object>(fields: Fields, previous: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== previous[name as keyof Fields]),
  ) as Partial<Fields>;
}

/** Returns the first `pageSize` of `rows` and, if more follow, the cursor of the last one returned. */
export function paginateRows<T>(
  rows: readonly T[],
  pageSize: number,
  getCursor: (row: T) => number,
): { rows: T[]; nextCursor: number | null } {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { rows: rows.slice(0, pageSize), nextCursor: lastRow === undefined ? null : getCursor(lastRow) };
}
