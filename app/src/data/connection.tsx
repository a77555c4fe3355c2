import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { usePorts } from '../ports/ports';
import { requiredContext } from '../required-context';
import { markStale } from './live';

interface Connection {
  /** Whether the server was reachable on the last request or network change. */
  online: boolean;
  setOnline: (online: boolean) => void;
}

const PROBE_INTERVAL_MS = 3000;

const [ConnectionContext, useConnection] = requiredContext<Connection>('connection');
export { useConnection };

export function ConnectionProvider({ children }: { children: ReactNode }): ReactElement {
  const { serverUrl, watchNetwork } = usePorts();
  const [online, setOnline] = useState(true);
  const wasOffline = useRef(false);

  useEffect(() => watchNetwork(setOnline), [watchNetwork]);

  useEffect(() => {
    if (online) return undefined;
    const probeTimer = setInterval(() => {
      fetch(`${serverUrl}/healthz`).then(
        ({ ok }) => ok && setOnline(true),
        () => undefined,
      );
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(probeTimer);
  }, [online, serverUrl]);

  // Refetches on reconnect even without a socket, as for a guest or a user with no store.
  useEffect(() => {
    if (online && wasOffline.current) markStale('everything');
    wasOffline.current = !online;
  }, [online]);

  return (
    <ConnectionContext value={useMemo(() => ({ online, setOnline }), [online])}>{children}</ConnectionContext>
  );
}
