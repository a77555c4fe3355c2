import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweeps';

/** What one folder under `features/` adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
}
