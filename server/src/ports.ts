import type { Place, Point } from '@grocer/core/addresses/point';
import type { Clock } from '@grocer/core/clock';
import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

export interface Geocoder {
  /** Places that match what was typed, best first, favouring those near the store's branches. */
  search: (text: string, branches: Place[]) => Promise<Place[]>;
}

/** Seconds by `[from][to]` index. Null where no road connects the pair. */
export type DurationMatrix = (number | null)[][];

export interface RoadRouter {
  getDurations: (points: Point[]) => Promise<DurationMatrix>;
}

/** Everything outside the server and its database. An entry point chooses each one. */
export interface Ports {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  /** Without one, people drop a pin. */
  geocoder?: Geocoder | undefined;
  /** If undefined, travel times are straight-line estimates. */
  roadRouter?: RoadRouter | undefined;
}
