import type { Args, Endpoint, Output } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { use, useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import { StoreIdContext } from './current-store';
import {
  type Query,
  type QueryKey,
  type QueryOptions,
  swrOptions,
  useDeferredApi,
  useFreshQuery,
} from './use-query';

export interface PagedQuery<Item> extends Query<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

type ItemOf<E extends Endpoint> = Output<E> extends Page<infer Item> ? Item : never;

/** Reads a list a page at a time. `data` holds the items of every page so far. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  args: Args<E> | null,
  options?: QueryOptions,
): PagedQuery<ItemOf<E>> {
  const call = useDeferredApi();
  const storeId = use(StoreIdContext);
  const keyOf = (_index: number, previous: Page<unknown> | null): QueryKey | null =>
    args && previous?.nextCursor !== null
      ? [endpoint.path, storeId, { ...args, cursor: previous?.nextCursor }]
      : null;

  const response = useSWRInfinite<Page<ItemOf<E>>, Error>(
    keyOf,
    (key: QueryKey) => call(endpoint, key[2] as Args<E>) as Promise<Page<ItemOf<E>>>,
    { ...swrOptions(options), revalidateOnMount: true, revalidateFirstPage: false },
  );
  const { data: pages, ...query } = useFreshQuery(response, options);
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  const isLoadingMore = hasMore && pages?.length !== response.size && !query.error;

  return {
    ...query,
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    hasMore,
    isLoadingMore,
    loadMore() {
      if (hasMore && pages && !isLoadingMore) void response.setSize(pages.length + 1);
    },
  };
}
