import { NO_FAULTS } from '@grocer/dev/server/fake-gateway/faults';
import { afterAll, afterEach } from 'vitest';
import { site, startTestSite } from './site';

// Vitest runs this module for every test file, and any other support module only once for each worker.
await startTestSite();

afterEach(() => {
  site.clock.set(new Date());
  Object.assign(site.gateway.faults, NO_FAULTS);
});
afterAll(() => site.close());
