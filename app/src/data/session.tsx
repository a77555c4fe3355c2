import type { Session } from '@grocer/core/auth/api';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { SWRConfig } from 'swr';
import { usePorts } from '../ports/ports';
import { requiredContext } from '../required-context';
import { openSavedCache, type SavedCache } from './saved-cache';

interface SessionControl {
  session: Session | undefined;
  begin: (session: Session) => Promise<void>;
  /** Forgets the token, and everything that was saved for its user. */
  end: () => Promise<void>;
}

const [SessionContext, useSession] = requiredContext<SessionControl>('session');
export { useSession };

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { secret, storage } = usePorts();
  const [state, setState] = useState<{ session?: Session; cache?: SavedCache }>();

  const resume = useCallback(
    async (session: Session) => setState({ session, cache: await openSavedCache(storage, session.user.id) }),
    [storage],
  );

  useEffect(() => {
    secret
      .read()
      .then((json) => (json ? resume(JSON.parse(json)) : setState({})))
      .catch(() => setState({}));
  }, [secret, resume]);

  const control = useMemo<SessionControl>(
    () => ({
      session: state?.session,
      async begin(session) {
        state?.cache?.close();
        await secret.write(JSON.stringify(session));
        await resume(session);
      },
      async end() {
        state?.cache?.close();
        await Promise.all([secret.clear(), storage.clear()]);
        setState({});
      },
    }),
    [state, secret, storage, resume],
  );

  if (!state) return null;
  return (
    <SessionContext value={control}>
      <SWRConfig key={state.session?.token} value={{ provider: () => state.cache ?? new Map() }}>
        {children}
      </SWRConfig>
    </SessionContext>
  );
}
