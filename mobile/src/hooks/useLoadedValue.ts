import { useEffect, useEffectEvent, useState } from 'react';

/** Runs `load` once, on mount. Returns null until it resolves, and throws its failure to the error boundary. */
export function useLoadedValue<Value>(load: () => Promise<Value>): Value | null {
  const [result, setResult] = useState<{ value: Value | null } | { error: unknown }>({ value: null });
  const startLoading = useEffectEvent(load);

  useEffect(() => {
    startLoading().then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  if ('error' in result) throw result.error;
  return result.value;
}
