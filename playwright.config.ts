import { defineConfig } from '@playwright/test';
import { HEALTH_CHECK_URL } from './functions/dev/emulatorUrls';
import { findChromiumPath } from './scripts/findChromiumPath';

/** An already running app. Without it, the tests serve dist/web on `E2E_PORT`. */
const E2E_BASE_URL = process.env.E2E_BASE_URL;
const E2E_PORT = process.env.E2E_PORT ?? '8181';

export const APP_SERVERS = E2E_BASE_URL
  ? []
  : [
      {
        command: `serve dist/web --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${E2E_PORT}`,
        url: `http://127.0.0.1:${E2E_PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
      },
    ];

export const EMULATOR_SERVER = {
  command: 'npm run emulator:functions',
  url: HEALTH_CHECK_URL,
  // Its port is fixed, and `npm run dev` may already have started it.
  reuseExistingServer: true,
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: E2E_BASE_URL ?? `http://127.0.0.1:${E2E_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'id-ID',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [...APP_SERVERS, EMULATOR_SERVER],
});
