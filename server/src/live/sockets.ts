import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { API_BASE } from '@grocer/core/endpoint';
import { WebSocketServer } from 'ws';
import { readClientAddress } from '../access/client-address';
import type { Services } from '../context';
import { admit } from './admit';
import { startRelay } from './relay';

export type UpgradeListener = (request: IncomingMessage, connection: Duplex, head: Buffer) => void;

interface LiveSockets {
  upgrade: UpgradeListener;
  close: () => Promise<void>;
}

const LIVE_PATH = new RegExp(`^${API_BASE}/stores/([\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12})/live$`);

export function createLiveSockets(services: Services): LiveSockets {
  const relay = startRelay(services);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 2000 });

  return {
    upgrade(request, connection, head) {
      const storeId = LIVE_PATH.exec(request.url ?? '')?.[1];
      if (!storeId) return void connection.destroy();
      const clientAddress = readClientAddress(request, services.settings.proxyHops);
      sockets.handleUpgrade(
        request,
        connection,
        head,
        (socket) => void admit(services, relay, socket, { storeId, clientAddress }),
      );
    },
    async close() {
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
      await relay.stop();
    },
  };
}
