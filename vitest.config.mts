import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 30_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // Uses both cores of a small machine, and stays within PostgreSQL's default of 100 connections on a large one.
    maxWorkers: 2,
    projects: [
      { test: { ...timeouts, name: 'unit', include: ['{core,routing}/test/**/*.test.ts'], isolate: false } },
      {
        test: {
          ...timeouts,
          name: 'integration',
          include: ['{backend,dev}/test/**/*.test.ts'],
          globalSetup: 'backend/test/support/globalSetup.ts',
          isolate: false,
        },
      },
    ],
  },
});
