import { useEffect, useState } from 'react';

/** Suits text that is sent to the server as it is typed. */
const TYPING_DELAY_MS = 200;

/** Follows `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = TYPING_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
