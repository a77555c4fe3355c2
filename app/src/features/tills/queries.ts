import type { Page } from '@grocer/core/page';
import { type TillKey, tillsApi } from '@grocer/core/tills/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useTillKeys(): Query<Page<TillKey>> {
  return useQuery(tillsApi.listKeys, {}, { refetchOn: ['store'] });
}

export function useCreateTillKey(): Action<typeof tillsApi.createKey> {
  return useAction(tillsApi.createKey, ['store']);
}

export function useRevokeTillKey(): Action<typeof tillsApi.revokeKey> {
  return useAction(tillsApi.revokeKey, ['store']);
}
