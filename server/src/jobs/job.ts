import type { Services } from '../context';
import type { Tx } from '../db/transact';

/** Work that calls outside the database. It is retried until it succeeds, so it must be safe to repeat. */
export interface Job<Payload extends object> {
  name: string;
  /** How many of these jobs one server runs in parallel. Defaults to 1. */
  concurrency?: number;
  /** Limits a server to two batches a second, so that a backlog does not take CPU time from requests. */
  isThrottled?: boolean;
  run: (services: Services, payload: Payload) => Promise<void>;
}

/** A job without its handler, for a feature that enqueues work which a feature that imports it will run. */
export type Queue<Payload extends object> = Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>;

export interface JobQueue {
  /** The job exists only if the transaction commits. */
  enqueue: <Payload extends object>(tx: Tx, job: Queue<Payload>, payload: Payload) => Promise<void>;
  /** Enqueues one job per payload, with a single statement. */
  enqueueBatch: <Payload extends object>(tx: Tx, job: Job<Payload>, payloads: Payload[]) => Promise<void>;
  /** Deletes the jobs, in any state, whose payload contains `fields`. */
  deleteMatching: <Payload extends object>(
    tx: Tx,
    job: Job<Payload>,
    fields: Partial<Payload>,
  ) => Promise<void>;
}
