import { createServer, type Server as HttpServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Server } from '../create-server';

const API_PATHS = /^\/(api\/|(healthz|livez)\b)/;
// Longer than a proxy's idle timeout (Caddy's is 120 s), so that it never reuses a connection as it closes.
export const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const DRAIN_INTERVAL_MS = 100;

/** The two apps have separate routers, so that API requests run none of the web app's middleware. */
export function createHttpServer(api: Server, webApp: Hono): HttpServer {
  const listener = getRequestListener((request, bindings) =>
    API_PATHS.test(bindings.incoming.url ?? '') ? api.app.fetch(request, bindings) : webApp.fetch(request),
  );
  return createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void listener(request, response),
  ).on('upgrade', api.upgrade);
}

/** Stops accepting connections, and resolves once every request in progress has its response. */
export async function drainHttpServer(http: HttpServer): Promise<void> {
  // `close` ends only the connections that are idle when it is called. The others would stay alive.
  http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => http.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(timer);
}
