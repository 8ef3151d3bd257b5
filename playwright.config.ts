import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/node/chromium';
import { baseConfig } from './e2e/support/baseConfig';

// A test ends before optimized code saves the CPU time that its compilation costs.
const V8_FLAGS = '--no-maglev --no-turbofan --liftoff-only --min-semi-space-size=64';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  use: { launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS}`]) },
});
