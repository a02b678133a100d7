import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT } from './dev/browser/phoneContext.mts';
import { getChromiumLaunchOptions } from './dev/server/chromium.mts';

const port = Number(process.env.E2E_PORT ?? 5199);

export default defineConfig({
  testDir: '__tests__/e2e',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    ...PHONE_CONTEXT,
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `npm run preview -- --port ${port} --strictPort`, port, timeout: 180_000 },
});
