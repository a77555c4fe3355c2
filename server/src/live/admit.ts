import { once } from 'node:events';
import {
  CLOSE_ACCESS_ENDED,
  CLOSE_TRY_AGAIN_LATER,
  HEARTBEAT_MS,
  type LiveMessage,
} from '@grocer/core/live/messages';
import { Refusal } from '@grocer/core/refusal';
import { MEMBERS } from '@grocer/core/team/roles';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { checkMembership, requireClaims } from '../access/check-access';
import { runRequest } from '../access/concurrency-limit';
import { limitPublicRequests } from '../access/public-rate-limit';
import { RateLimitRefusal } from '../access/rate-limit-refusal';
import type { Services } from '../context';
import type { Listener } from './listeners';
import type { Relay } from './relay';
import { registerSocket } from './socket-limit';

const GREETING_TIMEOUT_MS = 10_000;
const greeting = z.object({ token: z.string() });

/** Waits for a new socket's token, and lets it listen if that is a member's. */
export async function admit(
  services: Services,
  relay: Relay,
  socket: WebSocket,
  { storeId, clientAddress }: { storeId: string; clientAddress: string },
): Promise<void> {
  socket.on('error', () => socket.terminate());
  try {
    await limitPublicRequests(clientAddress);
    const [data] = await once(socket, 'message', { signal: AbortSignal.timeout(GREETING_TIMEOUT_MS) });
    const { token } = greeting.parse(JSON.parse(String(data)));
    const claims = requireClaims(services.tokens.verify(token));
    if (!registerSocket(claims.userId, socket))
      return socket.close(CLOSE_TRY_AGAIN_LATER, 'Too many connections.');
    // Joined before the check, so that a removal which commits in between still closes the socket.
    const listener: Listener = { ...claims, socket, storeId };
    await relay.add(listener);
    const { role, expiresAt } = await runRequest(claims.userId, () =>
      checkMembership(services, claims, storeId, MEMBERS),
    );
    if (socket.readyState !== socket.OPEN) return;
    listener.role = role;
    send(socket, { type: 'ready' });
    keepAlive(socket, () => services.clock.now() < expiresAt);
  } catch (error) {
    if (error instanceof RateLimitRefusal) socket.close(CLOSE_TRY_AGAIN_LATER, error.message);
    else if (error instanceof Refusal) socket.close(CLOSE_ACCESS_ENDED, error.message);
    else socket.terminate();
  }
}

/** Pings find a dead client. The heartbeat lets a client, which cannot see pings, find a dead line. */
function keepAlive(socket: WebSocket, isSessionCurrent: () => boolean): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    if (!isSessionCurrent()) return socket.close(CLOSE_ACCESS_ENDED);
    answered = false;
    socket.ping();
    send(socket, { type: 'heartbeat' });
  }, HEARTBEAT_MS);
  socket.once('close', () => clearInterval(timer));
}

function send(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}
