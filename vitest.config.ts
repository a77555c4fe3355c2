import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker holds up to 40 connections while it runs several servers and 14 otherwise, of PostgreSQL's default 100.
    maxWorkers: Math.min(availableParallelism(), 4),
    // A worker imports each module once. Test files still get a server and a database each.
    isolate: false,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          setupFiles: ['server/test/support/setup.ts'],
        },
      },
    ],
  },
});
