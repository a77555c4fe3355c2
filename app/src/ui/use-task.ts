import { useRef, useState } from 'react';
import { showFailure } from '../data/toast';

/** Runs what a tap starts: never twice at once, and with a toast if it fails. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => unknown,
): [start: (...args: Args) => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function mark(isRunning: boolean): void {
    running.current = isRunning;
    setBusy(isRunning);
  }

  function start(...args: Args): void {
    if (running.current) return;
    const outcome = task(...args);
    if (!(outcome instanceof Promise)) return;
    mark(true);
    outcome.finally(() => mark(false)).catch((error: unknown) => showFailure(error, () => start(...args)));
  }
  return [start, busy];
}
