import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/chromiumPath';

const TEST_SERVERS = {
  command: 'node --import tsx support/startServers.ts',
  // Playwright stores the named group in the PREVIEW_URL environment variable.
  wait: { stdout: /Preview ready at (?<preview_url>\S+)/ },
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  timeout: 480_000,
};

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
  // With PREVIEW_URL set, such as http://localhost:8082/?apiPort=3000, the tests use servers that already run.
  webServer: process.env.PREVIEW_URL ? undefined : TEST_SERVERS,
});
