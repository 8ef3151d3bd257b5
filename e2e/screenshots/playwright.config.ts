import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../../dev/node/chromium';
import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  timeout: 300_000,
  // The headless shell's hinting rounds each glyph's width, which a phone does not.
  use: { launchOptions: getLaunchOptions(['--font-render-hinting=none']) },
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
