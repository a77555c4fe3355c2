import { useRef, useState } from 'react';
import { showFailure } from '../data/toast';

/** Wraps a press handler. Calls are ignored while `task` is pending, and an error is shown as a toast. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => unknown,
): [startTask: (...args: Args) => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state has been rendered.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  // A synchronous error is caught too, because an uncaught one terminates a release build on a phone.
  async function runTask(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    try {
      const result = task(...args);
      if (!(result instanceof Promise)) return;
      updatePending(true);
      await result.finally(() => updatePending(false));
    } catch (error) {
      showFailure(error, () => runTask(...args));
    }
  }
  return [(...args) => void runTask(...args), isPending];
}
