import { authApi } from '@grocer/core/auth/api';
import type { Args } from '@grocer/core/endpoint';
import { use } from 'react';
import { StoreContext } from '../../data/current-store';
import { useSession } from '../../data/session';
import { type Action, useAction } from '../../data/use-action';
import { useApi } from '../../data/use-api';
import { usePorts } from '../../ports/ports';

type SignIn = typeof authApi.signInWithCode | typeof authApi.signInWithPassword;

export function useRequestCode(): Action<typeof authApi.requestCode> {
  // In a guest shop, `storeCode` gives the mail that store's branding.
  const storeCode = use(StoreContext)?.store.code;
  const requestCode = useAction(authApi.requestCode);
  return (args) => requestCode({ ...args, storeCode });
}

export function useSignIn<E extends SignIn>(endpoint: E): (args: Args<E>) => Promise<void> {
  const call = useApi();
  const { begin } = useSession();
  return async (args) => begin(await call(endpoint, args));
}

export function useSignOut(): () => Promise<void> {
  const call = useApi();
  const { end } = useSession();
  const { push } = usePorts();
  return async () => {
    // Failures are ignored, because the device must be cleared even when it is offline.
    await Promise.allSettled([call(authApi.signOut, {}), push?.unsubscribe()]);
    await end();
  };
}
