import { CLOSE_ACCESS_ENDED } from '@grocer/core/live/messages';
import type { Role } from '@grocer/core/team/roles';
import type { WebSocket } from 'ws';
import type { SessionClaims } from '../access/session-tokens';
import { isInAudience } from './audience';
import type { Disconnection, LiveEvent } from './outbox';

export interface Listener extends SessionClaims {
  socket: WebSocket;
  storeId: string;
  /** Unset, so that nothing is sent, until the membership has been checked. */
  role?: Role;
}

const MAX_UNSENT_BYTES = 4_000_000;

/** Sends each listener their share of the events, as one array. */
export function deliver(listeners: Iterable<Listener>, events: LiveEvent[]): void {
  const disconnections = events.flatMap((event) => ('disconnect' in event ? [event.disconnect] : []));
  const messages = events.flatMap((event) =>
    'message' in event ? [{ audience: event.audience, json: JSON.stringify(event.message) }] : [],
  );

  for (const listener of listeners) {
    const { socket, storeId, userId, role } = listener;
    if (disconnections.some((whose) => covers(whose, listener))) {
      socket.close(CLOSE_ACCESS_ENDED);
    } else if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      // It fetches everything afresh when it reconnects.
      socket.terminate();
    } else if (role) {
      const share = messages.filter(
        ({ audience }) => audience.storeId === storeId && isInAudience(audience, { userId, role }),
      );
      if (share.length > 0) socket.send(`[${share.map(({ json }) => json).join()}]`);
    }
  }
}

function covers(whose: Disconnection, listener: Listener): boolean {
  const { userId, storeId = listener.storeId, sessionId = listener.sessionId } = whose;
  return userId === listener.userId && storeId === listener.storeId && sessionId === listener.sessionId;
}
