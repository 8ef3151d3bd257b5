import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

const DEVICE_TEST_PATTERN = 'src/device/**/*.test.ts';
// These directories hold a copy of dev/certificates, with its test.
const GENERATED_PATTERNS = ['dev/dist/**', 'dev/public/**'];

const resolveDirectory = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

const sqlAsTextPlugin = {
  name: 'sql-as-text',
  transform: (source, id) =>
    id.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
};

export default defineConfig({
  plugins: [sqlAsTextPlugin],
  resolve: {
    alias: {
      '@': resolveDirectory('src'),
      '@dev': resolveDirectory('dev'),
      '@modules': resolveDirectory('modules'),
    },
  },
  test: {
    projects: [
      // These tests replace native modules with `vi.mock`, which needs a new module registry.
      { extends: true, test: { name: 'device', include: [DEVICE_TEST_PATTERN] } },
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{src,dev,plugins,modules}/**/*.test.ts'],
          exclude: [...defaultExclude, ...GENERATED_PATTERNS, DEVICE_TEST_PATTERN],
          // A worker then loads SQLite, Drizzle and PDF.js once instead of once for each file.
          isolate: false,
        },
      },
    ],
    maxWorkers: 2,
    setupFiles: ['dev/testing/vitestSetup.ts'],
    env: { TZ: 'America/New_York' },
    testTimeout: 300_000,
    hookTimeout: 300_000,
    unstubEnvs: true,
  },
});
