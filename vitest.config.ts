import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// A test file holds up to 20 of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;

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
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/matchers.ts',
          env: { TZ: 'UTC' },
        },
      },
    ],
  },
});
