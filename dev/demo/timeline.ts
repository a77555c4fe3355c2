import type { DateTime } from 'luxon';
import type { MovableClock } from '../server/movable-clock';

type Action = () => Promise<unknown>;

/** Collects the actions of every step, and replays them in chronological order on the server's clock. */
export interface Timeline {
  /** Actions with the same `instant` run concurrently. */
  schedule: (instant: DateTime, action: Action) => void;
  replay: () => Promise<void>;
}

export function createTimeline(clock: MovableClock): Timeline {
  const actionsByTime = new Map<number, Action[]>();
  return {
    schedule(instant, action) {
      const time = instant.toMillis();
      actionsByTime.set(time, [...(actionsByTime.get(time) ?? []), action]);
    },
    async replay() {
      for (const [time, actions] of [...actionsByTime].sort(([a], [b]) => a - b)) {
        clock.set(new Date(time));
        await Promise.all(actions.map((action) => action()));
      }
    },
  };
}
