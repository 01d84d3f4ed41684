import { useRef, useState } from 'react';
import { showToast } from '../components/ui/toast';
import { useLocale } from '../context/LocaleContext';
import { describeError } from '../utils/descriptions';

export type Action = () => unknown;

/** Returns the promise of an asynchronous `action`, or null. A failure goes to `onError` either way. */
function startAction(action: Action, onError: (error: unknown) => void): Promise<unknown> | null {
  try {
    const result = action();
    return result instanceof Promise ? result.catch(onError) : null;
  } catch (error) {
    onError(error);
    return null;
  }
}

/** Runs a press handler. While its promise is pending, further calls are ignored. A failure is shown as a toast. */
export function useAction(action: Action): { runAction: () => void; isPending: boolean } {
  const { t } = useLocale();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that follows the first.
  const isPendingRef = useRef(false);

  function runAction(): void {
    if (isPendingRef.current) return;
    const promise = startAction(action, (error) =>
      showToast({ message: describeError(error, t), tone: 'danger' }),
    );
    if (promise === null) return;
    isPendingRef.current = true;
    setIsPending(true);
    void promise.then(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { runAction, isPending };
}
