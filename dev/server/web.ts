import type { RequestListener, Server as HttpServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { build, createServer, type InlineConfig } from 'vite';

const outDir = fileURLToPath(new URL('../dist', import.meta.url));

/** The app's own Vite settings, pointed at the dev entry. */
const config: InlineConfig = {
  configFile: fileURLToPath(new URL('../../app/vite.config.mts', import.meta.url)),
  root: fileURLToPath(new URL('../web', import.meta.url)),
  build: { outDir },
  logLevel: 'warn',
};

export async function liveReloadingWeb(http: HttpServer): Promise<RequestListener> {
  const vite = await createServer({ ...config, server: { middlewareMode: true, ws: { server: http } } });
  return vite.middlewares;
}

export async function buildWeb(): Promise<void> {
  await build(config);
}

export function builtWeb(): RequestListener {
  const files = new Hono().use(
    serveStatic({ root: outDir }),
    serveStatic({ root: outDir, path: 'index.html' }),
  );
  const answer = getRequestListener(files.fetch);
  return (request, response) => void answer(request, response);
}
