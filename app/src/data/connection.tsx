import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { usePorts } from '../ports/ports';
import { requiredContext } from '../required-context';

interface Connection {
  /** Whether the server can be reached, as far as we last saw. */
  online: boolean;
  setOnline: (online: boolean) => void;
}

const PROBE_MS = 3000;

const [ConnectionContext, useConnection] = requiredContext<Connection>('connection');
export { useConnection };

export function ConnectionProvider({ children }: { children: ReactNode }): ReactElement {
  const { serverUrl, watchNetwork } = usePorts();
  const [online, setOnline] = useState(true);

  useEffect(() => watchNetwork(setOnline), [watchNetwork]);

  useEffect(() => {
    if (online) return undefined;
    const probe = setInterval(() => {
      fetch(`${serverUrl}/healthz`).then(
        ({ ok }) => ok && setOnline(true),
        () => undefined,
      );
    }, PROBE_MS);
    return () => clearInterval(probe);
  }, [online, serverUrl]);

  return (
    <ConnectionContext value={useMemo(() => ({ online, setOnline }), [online])}>{children}</ConnectionContext>
  );
}
