import type { Args, Endpoint, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { use, useLayoutEffect } from 'react';
import useSWR, {
  type MutatorCallback,
  type MutatorOptions,
  type SWRConfiguration,
  type SWRResponse,
  useSWRConfig,
} from 'swr';
import { useThrottledCallback } from 'use-debounce';
import { StoreIdContext } from './current-store';
import { markStale, type Subject, useWhenStale } from './live';
import { NoAnswer } from './send';
import { showFailure } from './toast';
import { type Call, useApi } from './use-api';

export interface Query<Data> {
  data: Data | undefined;
  error: Error | undefined;
  refetch: () => Promise<unknown>;
}

export interface QueryOptions {
  /** Live changes that make the answer out of date. */
  refetchOn?: Subject[];
  /** Shows the last answer while new arguments load, as a search does. */
  keepPrevious?: boolean;
  /** Also polls, for a response that changes with time alone. */
  refetchIntervalMs?: number;
  /** The minimum time between the refetches that `refetchOn` causes. Raise it for an expensive query. */
  throttleMs?: number;
}

export type QueryKey = [path: string, storeId: string | undefined, args: object];

const DEFAULT_THROTTLE_MS = 500;

/**
 * Reads an endpoint, through the cache. Null arguments mean that there is nothing to ask yet.
 * `options.fallbackData` is returned while the cache has no response.
 */
export function useQuery<E extends Endpoint>(
  endpoint: E,
  args: Args<E> | null,
  options?: QueryOptions & { fallbackData?: Output<E> | undefined },
): Query<Output<E>> {
  const call = useDeferredApi();
  const storeId = use(StoreIdContext);
  const key: QueryKey | null = args && [endpoint.path, storeId, args];
  const response = useSWR<Output<E>, Error>(key, args && (() => call(endpoint, args)), {
    ...swrOptions(options),
    fallbackData: options?.fallbackData,
  });
  return useFreshQuery(response, options);
}

/** Returns a function that replaces the cached response of `useQuery(endpoint, args)`, without subscribing to it. */
export function useQueryMutator<E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
): (
  update: Promise<Output<E>> | MutatorCallback<Output<E>>,
  options?: MutatorOptions<Output<E>>,
) => Promise<unknown> {
  const { mutate } = useSWRConfig();
  const key: QueryKey = [endpoint.path, use(StoreIdContext), args];
  return (update, options) => mutate<Output<E>>(key, update, options);
}

/** Sends each request in a task of its own, so that a screen's queries do not delay its first frame. */
export function useDeferredApi(): Call {
  const call = useApi();
  return async (endpoint, args) => {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    return call(endpoint, args);
  };
}

export function swrOptions(options: QueryOptions | undefined): SWRConfiguration {
  return {
    keepPreviousData: options?.keepPrevious,
    refreshInterval: options?.refetchIntervalMs,
    dedupingInterval: 0,
    // The socket says when to look again.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    shouldRetryOnError: (error) => !(error instanceof Refusal),
    onError(error) {
      if (error instanceof NoAnswer && error.kind === 'timeout')
        showFailure(error, () => markStale('everything'));
    },
  };
}

/** Refetches after a change named in `options.refetchOn`, and after a reconnect. */
export function useFreshQuery<Data>(
  {
    data,
    error,
    mutate,
  }: Pick<SWRResponse<Data, Error>, 'data' | 'error'> & { mutate: () => Promise<unknown> },
  options: QueryOptions | undefined,
): Query<Data> {
  const refetch = (): Promise<unknown> => mutate();
  const throttledRefetch = useThrottledCallback(refetch, options?.throttleMs ?? DEFAULT_THROTTLE_MS);
  useWhenStale(options?.refetchOn, () => void throttledRefetch());
  useLayoutEffect(() => () => throttledRefetch.cancel(), [throttledRefetch]);
  // After a `Refusal`, the cached data must not be shown either.
  return { data: error instanceof Refusal ? undefined : data, error, refetch };
}
