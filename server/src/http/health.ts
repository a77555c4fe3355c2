import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import { Hono } from 'hono';
import type { Services } from '../context';

const DATABASE_TIMEOUT_MS = 5000;
const HEADERS = { 'Cache-Control': 'no-store' };

/** `/livez` reports that the process responds, and `/healthz` that it can also query the database. */
export function createHealthRoutes({ db, log }: Services): Hono {
  return new Hono()
    .get('/livez', (c) => c.text('ok', 200, HEADERS))
    .get('/healthz', async (c) => {
      try {
        await withTimeout(() => db.execute(sql`select 1`), DATABASE_TIMEOUT_MS);
        return c.text('ok', 200, HEADERS);
      } catch (err) {
        log.warn({ err }, 'The health check could not query the database');
        return c.text('database unavailable', 503, HEADERS);
      }
    });
}
