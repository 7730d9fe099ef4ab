import { defineConfig } from '@playwright/test';

import { APP_URL, EXTERNAL_APP_URL } from './e2e/harness/environment';
import { DEFAULT_LOCALE, DEFAULT_PHONE_WIDTH, getPhoneMetrics } from './e2e/harness/phoneEmulation';
import type { PhoneOptions } from './e2e/harness/test';
import { findChromiumPath } from './scripts/findChromiumPath';

const PREVIEW_EXPORT_TIMEOUT_MILLISECONDS = 900_000;

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: EXTERNAL_APP_URL ? 1 : 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: getPhoneMetrics(DEFAULT_PHONE_WIDTH).viewport,
    isMobile: true,
    hasTouch: true,
    locale: DEFAULT_LOCALE,
    timezoneId: 'Atlantic/Azores',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      // scripts/captureScreenshots.ts sets these variables from its options.
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {
        deviceScaleFactor: 2,
        viewport: getPhoneMetrics(Number(process.env.SCREENSHOT_WIDTH ?? DEFAULT_PHONE_WIDTH)).viewport,
        locale: process.env.SCREENSHOT_LANGUAGE ?? DEFAULT_LOCALE,
        fontScale: Number(process.env.SCREENSHOT_FONT_SCALE ?? 1),
      },
    },
  ],
  webServer: EXTERNAL_APP_URL
    ? undefined
    : {
        command: 'tsx e2e/harness/servePreview.ts',
        url: APP_URL,
        timeout: PREVIEW_EXPORT_TIMEOUT_MILLISECONDS,
      },
});
