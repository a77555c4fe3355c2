import type { Clock } from '@grocer/core/clock';

export interface MovableClock extends Clock {
  /** Jumps to an instant, and runs on from there. */
  set: (instant: Date | string) => void;
  advance: (milliseconds: number) => void;
}

export function movableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
