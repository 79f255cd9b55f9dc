import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'], env: { TZ: 'America/New_York' } } },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/{bench,database,fake-api,seed,server}/**/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/matchers.ts',
          env: { TZ: 'UTC' },
          restoreMocks: true,
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
