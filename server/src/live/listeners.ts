import { CLOSE_ACCESS_ENDED } from '@grocer/core/live/messages';
import type { Role } from '@grocer/core/team/roles';
import type { WebSocket } from 'ws';
import type { SessionClaims } from '../access/session-tokens';
import { createFrameEncoder } from './frames';
import type { Disconnection, LiveEvent } from './outbox';

export interface Listener extends SessionClaims {
  socket: WebSocket;
  storeId: string;
  /** Unset, so that nothing is sent, until the membership has been checked. */
  role?: Role;
}

const MAX_UNSENT_BYTES = 4_000_000;

/** Sends each listener one frame with the messages it may see. It never waits for a socket to drain. */
export function deliverEvents(listeners: Iterable<Listener>, events: LiveEvent[]): void {
  const disconnections = events.flatMap((event) => ('disconnect' in event ? [event.disconnect] : []));
  const encodeFrame = createFrameEncoder(events);

  for (const listener of listeners) {
    const { socket, storeId, userId, role } = listener;
    if (disconnections.some((disconnection) => covers(disconnection, listener))) {
      socket.close(CLOSE_ACCESS_ENDED);
    } else if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      // The client refetches its queries when it reconnects.
      socket.terminate();
    } else if (role) {
      const frame = encodeFrame({ storeId, userId, role });
      if (frame) socket.send(frame, { binary: false });
    }
  }
}

function covers(whose: Disconnection, listener: Listener): boolean {
  const { userId, storeId = listener.storeId, sessionId = listener.sessionId } = whose;
  return userId === listener.userId && storeId === listener.storeId && sessionId === listener.sessionId;
}
