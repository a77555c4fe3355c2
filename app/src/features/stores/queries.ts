import { storesApi } from '@grocer/core/stores/api';
import { teamApi } from '@grocer/core/team/api';
import { type Action, useAction } from '../../data/use-action';

export function useJoinStore(): Action<typeof storesApi.join> {
  return useAction(storesApi.join);
}

export function useAcceptInvitation(): Action<typeof teamApi.acceptInvitation> {
  return useAction(teamApi.acceptInvitation);
}
