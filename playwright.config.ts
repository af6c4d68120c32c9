import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'npm run dev:server -- --reset',
      env: { DATABASE_URL, PAPERBARK_DEV_PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: `expo export --platform web --no-minify && serve dist --single --no-compression --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
