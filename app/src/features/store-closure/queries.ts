import type { Page } from '@grocer/core/page';
import { type ClosureBlocker, storeClosureApi } from '@grocer/core/store-closure/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useClosureBlockers(): Query<Page<ClosureBlocker>> {
  return useQuery(storeClosureApi.listBlockers, {}, { refetchOn: ['wallet', 'orders', 'charges', 'runs'] });
}

export function useCloseStore(): Action<typeof storeClosureApi.close> {
  return useAction(storeClosureApi.close, ['store']);
}
