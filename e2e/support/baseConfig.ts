import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { getLaunchOptions } from '../../dev/node/chromium';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const runningServerUrl = process.env.E2E_BASE_URL;
const staticServerPort = process.env.E2E_PORT ?? '8090';
const staticServerUrl = `http://127.0.0.1:${staticServerPort}`;

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: runningServerUrl ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: runningServerUrl ?? staticServerUrl,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `node dev/commands/serveWebExport.mjs ${staticServerPort}`,
        cwd: PROJECT_DIRECTORY,
        url: staticServerUrl,
        timeout: 600_000,
      },
};
