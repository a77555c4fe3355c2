import type { Args, Endpoint, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { RequestOptions } from '@grocer/core/request';
import { use, useCallback } from 'react';
import { usePorts } from '../ports/ports';
import { useConnection } from './connection';
import { StoreIdContext } from './current-store';
import { NoAnswer, sendRequest } from './send';
import { useSession } from './session';

export type Call = <E extends Endpoint>(
  endpoint: E,
  args: Args<E>,
  options?: RequestOptions,
) => Promise<Output<E>>;

/** Calls an endpoint as the signed-in user, in the open store. */
export function useApi(): Call {
  const { serverUrl } = usePorts();
  const { setOnline } = useConnection();
  const { session, end } = useSession();
  const storeId = use(StoreIdContext);

  return useCallback(
    async <E extends Endpoint>(endpoint: E, args: Args<E>, options?: RequestOptions) => {
      try {
        const body = await sendRequest(serverUrl, endpoint, args, {
          token: session?.token,
          storeId,
          ...options,
        });
        setOnline(true);
        return body as Output<E>;
      } catch (error) {
        if (error instanceof NoAnswer && error.kind === 'unreachable') setOnline(false);
        if (error instanceof Refusal && error.code === 'not_signed_in' && session) await end();
        throw error;
      }
    },
    [serverUrl, session, storeId, setOnline, end],
  );
}
