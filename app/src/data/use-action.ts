import type { Args, Endpoint, Output } from '@grocer/core/endpoint';
import { nanoid } from 'nanoid/non-secure';
import { useRef } from 'react';
import { markStale, type Subject } from './live';
import { NoAnswer } from './send';
import { useApi } from './use-api';

export type Action<E extends Endpoint> = (args: Args<E>) => Promise<Output<E>>;

/** Writes through an endpoint. Queries that follow `changes` refetch without waiting for the socket. */
export function useAction<E extends Endpoint>(endpoint: E, changes: Subject[] = []): Action<E> {
  const call = useApi();
  // A request that went unanswered keeps its key, so that trying it again cannot do it twice.
  const unanswered = useRef(new Map<string, string>());

  return async (args) => {
    const request = JSON.stringify(args);
    const idempotencyKey = unanswered.current.get(request) ?? nanoid();
    unanswered.current.delete(request);
    try {
      return await call(endpoint, args, endpoint.idempotent && { idempotencyKey });
    } catch (error) {
      if (error instanceof NoAnswer) unanswered.current.set(request, idempotencyKey);
      throw error;
    } finally {
      // A refusal, too, often means that the screen was out of date.
      changes.forEach(markStale);
    }
  };
}
