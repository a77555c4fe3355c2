import { serveStatic } from '@hono/node-server/serve-static';
import { type Context, Hono, type Next } from 'hono';
import { createSecurityHeaders, type SecurityOptions } from './security-headers';

// Only these files have a content hash in their name.
const HASHED_PREFIX = '/assets/';

/** Serves the built web app from `directory`. Any path that is not a file is a screen, and gets index.html. */
export function createWebApp(directory: string, securityOptions: SecurityOptions): Hono {
  const staticOptions = { root: directory, precompressed: true };
  return new Hono()
    .use(createSecurityHeaders(securityOptions), setCacheHeaders, serveStatic(staticOptions))
    .get(`${HASHED_PREFIX}*`, (c) => c.notFound())
    .get('*', serveStatic({ ...staticOptions, path: 'index.html' }));
}

async function setCacheHeaders(c: Context, next: Next): Promise<void> {
  await next();
  const isImmutable = c.res.ok && c.req.path.startsWith(HASHED_PREFIX);
  c.res.headers.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  c.res.headers.set('Vary', 'Accept-Encoding');
}
