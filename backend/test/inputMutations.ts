/** Values at and past the limits of JSON, JavaScript and PostgreSQL. `undefined` omits the field. */
export const BOUNDARY_VALUES: unknown[] = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e300,
  '',
  'a\0b',
  '\uD800',
  `%_\\'"<é🍷\r\n`,
  '__proto__',
  'x'.repeat(11_000),
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01',
  '2027-02-30',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  [],
  [null, null],
  {},
  { toString: 1, valueOf: 1, length: 1e9 },
];

/** Returns the path of every field and array element in `value`, at any depth. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `source` that has `value` at `path`. */
export function replaceField<Source>(source: Source, path: readonly string[], value: unknown): Source {
  const copy = structuredClone(source);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}
