import type { Place, Point } from '@grocer/core/addresses/point';
import type { Clock } from '@grocer/core/clock';
import type { DeviceToken } from '@grocer/core/notices/api';
import type { PushMessage } from '@grocer/core/notices/notice';
import type { RoutingProblem, RoutingResult } from '@grocer/core/routing/problem';
import type { Logger } from 'pino';
import type { ParsedFile, ParseRequest } from './catalog-file/parsed-file';
import type { PaymentGateway } from './payment-gateway';

export interface Mail {
  to: string;
  /** Display name in `From`. The address is always the operator's, so that SPF and DKIM hold. */
  senderName?: string | undefined;
  replyTo?: string | undefined;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves to `rejected` if the recipient is permanently refused, and throws on any other failure. */
  send: (mail: Mail) => Promise<'accepted' | 'rejected'>;
  close: () => void;
}

export interface PushSender {
  /** The VAPID public key that browsers subscribe with. */
  publicKey: string;
  isAllowedEndpoint: (endpoint: string) => boolean;
  /** Resolves to `expired` if the subscription no longer exists, and throws on any other failure. */
  send: (token: DeviceToken, message: PushMessage) => Promise<'accepted' | 'expired'>;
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

export interface RouteSolver {
  /** Runs `solveRoutes` off the request thread. */
  solve: (problem: RoutingProblem) => Promise<RoutingResult>;
}

export interface RequestObservation {
  /** The method and path template, which contain no ids and no personal data. */
  route: string;
  status: number;
  durationMs: number;
}

export interface Metrics {
  observeRequest: (request: RequestObservation) => void;
}

export interface CatalogParser {
  /** Runs `parseCatalogFile` off the request thread. */
  parse: (request: ParseRequest) => Promise<ParsedFile>;
}

export interface ImageFetcher {
  /** Downloads an untrusted `url`, never from a private address. Rejects with a `Refusal` on any failure. */
  fetch: (url: string) => Promise<Uint8Array>;
}

/** Everything outside the server and its database. An entry point chooses each one. */
export interface Ports {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  routeSolver: RouteSolver;
  catalogParser: CatalogParser;
  imageFetcher: ImageFetcher;
  metrics?: Metrics;
  /** Without one, notices are shown only while the app is open. */
  pushSender?: PushSender | undefined;
  /** Without one, people drop a pin. */
  geocoder?: Geocoder | undefined;
  /** If undefined, stores cannot take cards. */
  paymentGateway?: PaymentGateway | undefined;
  /** If undefined, travel times are straight-line estimates. */
  roadRouter?: RoadRouter | undefined;
}
