import { useDeferredValue } from 'react';

/** Returns the first `initialCount` items at mount, and all of them in an interruptible second render. */
export function useDeferredItems<Item>(items: readonly Item[], initialCount: number): Item[] {
  return items.slice(0, useDeferredValue(Infinity, items.length > initialCount ? initialCount : undefined));
}
