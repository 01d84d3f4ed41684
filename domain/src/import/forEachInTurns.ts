import type { ImportContext } from './importTypes';

/** Planning or indexing this many rows takes a few milliseconds. */
const VALUES_PER_TURN = 50;

/** Calls `visitValue` on each of `values` in order, and lets other requests run in between. */
export async function forEachInTurns<Value>(
  { yieldToEventLoop }: ImportContext,
  values: readonly Value[],
  visitValue: (value: Value) => void,
): Promise<void> {
  for (const [index, value] of values.entries()) {
    if (index % VALUES_PER_TURN === 0) await yieldToEventLoop?.();
    visitValue(value);
  }
}
