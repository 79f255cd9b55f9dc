import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// A test file holds up to 20 of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;
const ISOLATED_TESTS = 'apps/server/src/**/*.isolated.test.ts';

export default defineConfig({
  test: {
    reporters: ['dot'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // A worker imports the server once. Its modules hold no state, and each file has its own database.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'], env: { TZ: 'America/New_York' } },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: [ISOLATED_TESTS, '**/node_modules/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/matchers.ts',
          env: { TZ: 'UTC' },
        },
      },
      // A module mock needs a worker that has not loaded the module yet.
      { extends: true, test: { name: 'isolated', include: [ISOLATED_TESTS], isolate: true } },
    ],
  },
});
