import { Semaphore } from 'es-toolkit';
import { RateLimitRefusal } from './rate-limit-refusal';

/** Runs `task` once `callerKey` has a free permit. Refuses it at once if that caller's queue is full. */
type ConcurrencyLimit = <Result>(callerKey: string, task: () => Promise<Result>) => Promise<Result>;

/** Counts a caller's running and queued tasks. */
export const MAX_TASKS_PER_CALLER = 2500;
const RETRY_AFTER_MS = 1000;

// The connection pool and the worker pools are FIFO. A caller's backlog waits here instead of in them,
// so that it delays another caller by no more than this many tasks.
export const REQUEST_CONCURRENCY = 16;
export const EXPENSIVE_CONCURRENCY = 4;

export const runRequest = createConcurrencyLimit(REQUEST_CONCURRENCY);
export const runExpensiveTask = createConcurrencyLimit(EXPENSIVE_CONCURRENCY);

function createConcurrencyLimit(concurrency: number): ConcurrencyLimit {
  const queuesByCaller = new Map<string, { semaphore: Semaphore; taskCount: number }>();

  return async (callerKey, task) => {
    const queue = queuesByCaller.get(callerKey) ?? { semaphore: new Semaphore(concurrency), taskCount: 0 };
    if (queue.taskCount >= MAX_TASKS_PER_CALLER) {
      throw new RateLimitRefusal('Too many requests at once. Try again in a moment.', RETRY_AFTER_MS);
    }
    queuesByCaller.set(callerKey, queue);
    queue.taskCount += 1;
    await queue.semaphore.acquire();
    try {
      return await task();
    } finally {
      queue.semaphore.release();
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByCaller.delete(callerKey);
    }
  };
}
