import type { WebSocket } from 'ws';

/** On each server. It leaves room for a load test that uses one account. */
export const MAX_SOCKETS_PER_USER = 2500;

const socketsByUser = new Map<string, Set<WebSocket>>();

/** Counts `socket` for `userId` until it closes. Returns false if that user is already at the limit. */
export function registerSocket(userId: string, socket: WebSocket): boolean {
  const sockets = socketsByUser.get(userId) ?? new Set();
  if (sockets.size >= MAX_SOCKETS_PER_USER) return false;

  socketsByUser.set(userId, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) socketsByUser.delete(userId);
  });
  return true;
}
