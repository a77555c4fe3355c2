import type { Hono } from 'hono';
import type { Services } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweeps';

/** What one folder under `features/` adds to the server. */
export interface Feature {
  routes: Route[];
  /** Routes under `API_BASE` for outside services, which sign the raw request body instead of sending a token. */
  createWebhookRoutes?: (services: Services) => Hono;
  jobs?: Job<never>[];
  sweeps?: Sweep[];
}
