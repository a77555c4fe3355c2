import { useEffect } from 'react';
import type { Destinations } from './destinations';
import { loadScreen } from './ScreenHost';

const START_DELAY_MS = 2000;
/** Longer than a frame, so that the gaps between the frames of a scroll do not count. */
const MIN_IDLE_MS = 30;

/** Loads every screen's code once the first screen is up, so that each opens at once and without a network. */
export function usePreloadScreens({ tabs, screens }: Destinations): void {
  useEffect(() => {
    let isCancelled = false;

    async function preloadScreens(): Promise<void> {
      for (const definition of [...tabs, ...screens]) {
        await waitUntilIdle();
        if (isCancelled) return;
        // One at a time, so that a tap waits for one at most. A screen that fails loads again when opened.
        await loadScreen(definition).catch(() => undefined);
      }
    }
    const timer = setTimeout(() => void preloadScreens(), START_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [tabs, screens]);
}

async function waitUntilIdle(): Promise<void> {
  // Safari has no `requestIdleCallback`.
  if (typeof requestIdleCallback === 'undefined') {
    await new Promise<void>((resolve) => setTimeout(resolve, MIN_IDLE_MS));
    return;
  }
  let idleMs = 0;
  while (idleMs < MIN_IDLE_MS) {
    idleMs = await new Promise<number>((resolve) =>
      requestIdleCallback((deadline) => resolve(deadline.timeRemaining())),
    );
  }
}
