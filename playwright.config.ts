import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/server/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  globalSetup: './test/browser/support/buildPreview.ts',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-CA',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/browser', testMatch: 'screenshots.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks/browser',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
  webServer: {
    command: `npm run dev -- --no-dev --minify --port ${port}`,
    port,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
