import { createECDH, randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';
import { generateVAPIDKeys } from 'web-push';
import { createWebPushSender } from '../../adapters/web-push-sender';
import { listen } from '../../src/http/listen';

export const vapidDetails = { subject: 'mailto:operator@grocer.example', ...generateVAPIDKeys() };

const devices: ReturnType<typeof createDevice>[] = [];

/** The path of each endpoint is the index of its device. */
async function receiveMessage(request, response) {
  const device = devices[Number(request.url.slice(1))];
  const body = ece.decrypt(await buffer(request), {
    version: 'aes128gcm',
    privateKey: device.keyPair,
    authSecret: device.token.keys.auth,
  });
  device.requestHeaders.push(request.headers);
  device.messages.push(JSON.parse(body));
  response.writeHead(device.responseStatus, device.responseHeaders).end();
}

// Shared by the test files of a worker, and closed when the worker exits.
const server = createServer((request, response) => void receiveMessage(request, response)).unref();
const origin = `http://127.0.0.1:${await listen(server, 0, '127.0.0.1')}`;

/** The real adapter, restricted to the loopback push service. */
export const loopbackPushSender = createWebPushSender(
  vapidDetails,
  (endpoint) => new URL(endpoint).origin === origin,
);

/** Subscribes as a browser does. `messages` collects the decrypted payloads. */
export function createDevice(responseStatus = 201, responseHeaders = {}) {
  const keyPair = createECDH('prime256v1');
  const keys = { p256dh: keyPair.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const token = { endpoint: `${origin}/${devices.length}`, keys };
  const device = { token, keyPair, responseStatus, responseHeaders, requestHeaders: [], messages: [] };
  devices.push(device);
  return device;
}
