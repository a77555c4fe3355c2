import { storesApi } from '@grocer/core/stores/api';
import { type Action, useAction } from '../../data/use-action';

export function useUpdateStore(): Action<typeof storesApi.update> {
  return useAction(storesApi.update, ['store']);
}

export function useUpdatePolicies(): Action<typeof storesApi.updatePolicies> {
  return useAction(storesApi.updatePolicies, ['store']);
}
