import { imagesApi } from '@grocer/core/images/api';
import { storesApi } from '@grocer/core/stores/api';
import type { Policies } from '@grocer/core/stores/store';
import { teamApi } from '@grocer/core/team/api';
import { type Action, useAction } from '../../data/use-action';
import { useApi } from '../../data/use-api';
import { type Query, useQuery } from '../../data/use-query';
import type { PickedFile } from '../../ports/pick-file';

export function useJoinStore(): Action<typeof storesApi.join> {
  return useAction(storesApi.join);
}

export function useAcceptInvitation(): Action<typeof teamApi.acceptInvitation> {
  return useAction(teamApi.acceptInvitation);
}

export function useCreateStore(): Action<typeof storesApi.create> {
  return useAction(storesApi.create);
}

/** Uploads and sets the logo of a store other than the open one. */
export function useSaveLogo(): (storeId: string, logo: PickedFile) => Promise<void> {
  const call = useApi();
  return async (storeId, logo) => {
    const { url } = await call(imagesApi.upload, { file: logo.upload }, { storeId });
    await call(storesApi.update, { logoUrl: url }, { storeId });
  };
}

export function useCreateBranch(): Action<typeof storesApi.createBranch> {
  return useAction(storesApi.createBranch, ['store']);
}

export function useUpdateBranch(): Action<typeof storesApi.updateBranch> {
  return useAction(storesApi.updateBranch, ['store']);
}

export function usePolicies(): Query<Policies> {
  return useQuery(storesApi.getPolicies, {}, { refetchOn: ['store'] });
}
