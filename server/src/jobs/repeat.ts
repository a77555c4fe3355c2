export interface Repeating {
  /** Takes an extra turn, after any that is under way. */
  runNow: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Runs a task again and again with a pause between turns, never two turns at once. */
export function repeat(
  task: () => Promise<void>,
  pauseMs: number,
  onError: (error: unknown) => void,
): Repeating {
  let turn = Promise.resolve();
  const runNow = (): Promise<void> => (turn = turn.then(task).catch(onError));
  const timer = setTimeout(() => void runNow().then(() => timer.refresh()), pauseMs);
  return {
    runNow,
    stop() {
      clearTimeout(timer);
      return turn;
    },
  };
}
