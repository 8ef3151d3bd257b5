import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, { testDir: 'e2e', testMatch: '*.spec.ts' });
