import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      metadata: { fontScale: 2 },
      use: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
    },
  ],
});
