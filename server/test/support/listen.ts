import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a store's live socket, and gathers what it is sent. */
export async function connect({ url }: { url: string }, storeId: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/stores/${storeId}/live`);
  const messages: Record<string, any>[] = [];
  socket.on('message', (data: Buffer) => messages.push(...[JSON.parse(data.toString())].flat()));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  return {
    socket,
    messages,
    closeCode,
    from: (table: string) => messages.filter((message) => message.table === table),
  };
}

export async function listen(site: { url: string }, storeId: string, { token }: { token: string }) {
  const listener = await connect(site, storeId, token);
  await expect.poll(() => listener.messages).toContainEqual({ type: 'ready' });
  return listener;
}
