import { authApi } from '@grocer/core/auth/api';
import { type Action, useAction } from '../../data/use-action';

export function useUpdateAccount(): Action<typeof authApi.updateAccount> {
  return useAction(authApi.updateAccount, ['team']);
}
