import { once } from 'node:events';
import { CLOSE_ACCESS_ENDED, HEARTBEAT_MS, type LiveMessage } from '@grocer/core/live/messages';
import { Refusal } from '@grocer/core/refusal';
import { MEMBERS } from '@grocer/core/team/roles';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { checkMembership, readToken } from '../access/check-access';
import type { Services } from '../context';
import type { Listener } from './listeners';
import type { Relay } from './relay';

const GREETING_TIMEOUT_MS = 10_000;
const greeting = z.object({ token: z.string() });

/** Waits for a new socket's token, and lets it listen if that is a member's. */
export async function admit(
  services: Services,
  relay: Relay,
  socket: WebSocket,
  storeId: string,
): Promise<void> {
  socket.on('error', () => socket.terminate());
  try {
    const [data] = await once(socket, 'message', { signal: AbortSignal.timeout(GREETING_TIMEOUT_MS) });
    const claims = readToken(services, greeting.parse(JSON.parse(String(data))).token);
    // Joined before the check, so that a removal which commits in between still closes the socket.
    const listener: Listener = { ...claims, socket, storeId };
    await relay.add(listener);
    const { role, expiresAt } = await checkMembership(services, claims, storeId, MEMBERS);
    if (socket.readyState !== socket.OPEN) return;
    listener.role = role;
    send(socket, { type: 'ready' });
    keepAlive(socket, () => services.clock.now() < expiresAt);
  } catch (error) {
    if (error instanceof Refusal) socket.close(CLOSE_ACCESS_ENDED, error.message);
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
