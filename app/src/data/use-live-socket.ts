import { API_BASE } from '@grocer/core/endpoint';
import { CLOSE_ACCESS_ENDED, HEARTBEAT_MS, type LiveMessage } from '@grocer/core/live/messages';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePorts } from '../ports/ports';
import { useConnection } from './connection';
import { markStale, receive } from './live';
import { useSession } from './session';

/** Keeps the store's WebSocket connected, and passes each message to `receive`. */
export function useLiveSocket(storeId: string | undefined): void {
  const { serverUrl } = usePorts();
  const { online } = useConnection();
  const token = useSession().session?.token;

  useEffect(() => {
    if (!storeId || !online) return undefined;
    const url = `${serverUrl.replace(/^http/, 'ws')}${API_BASE}/stores/${storeId}/live`;
    const socket = new ReconnectingWebSocket(url, [], { minReconnectionDelay: 500 + Math.random() * 1500 });
    let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

    socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
    socket.addEventListener('message', ({ data }) => {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(() => socket.reconnect(), 2 * HEARTBEAT_MS);
      const messages: LiveMessage | LiveMessage[] = JSON.parse(data);
      [messages].flat().forEach(receive);
    });
    // Refetching the account distinguishes an ended session or role from a lost connection.
    const handleClose = ({ code }: { code: number }): void =>
      markStale(code === CLOSE_ACCESS_ENDED ? 'everything' : 'team');
    socket.addEventListener('close', handleClose);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active' && socket.readyState !== socket.OPEN) socket.reconnect();
    });

    return () => {
      clearTimeout(heartbeatTimer);
      foreground.remove();
      // `close()` dispatches its event synchronously, which would refetch into an unmounted cache.
      socket.removeEventListener('close', handleClose);
      socket.close();
    };
  }, [serverUrl, storeId, token, online]);
}
