import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/harness/environment';
import { variant } from './e2e/harness/variants';

/** The port of the `serve:preview` script. */
const PREVIEW_PORT = 8095;

const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'bench/screens', timeout: 900_000 },
  ],
  // Concurrent runs would otherwise delete each other's results. Workers inherit the variable.
  outputDir: `test-results/${(process.env.RESULTS_ID ??= String(process.pid))}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: 'npm run build:preview && npm run serve:preview',
        port: PREVIEW_PORT,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        timeout: 600_000,
      },
});
