import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  globalSetup: './support/build-web.ts',
  fullyParallel: true,
  // Each worker runs a server with 13 database connections.
  workers: Math.min(availableParallelism(), 4),
  // The timeouts only end a test that hangs. They allow for a busy machine with software WebGL.
  timeout: 240_000,
  expect: { timeout: 60_000, toPass: { timeout: 60_000 } },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    // Precaching would download the whole app for every test. Tests of the service worker allow it.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    // A test runs at tablet size too if it is tagged so.
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, hasTouch: true }, grep: /@tablet/ },
  ],
});
