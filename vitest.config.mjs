import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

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
    include: ['{src,dev,plugins,modules}/**/*.test.ts'],
    setupFiles: ['dev/testing/vitestSetup.ts'],
    env: { TZ: 'America/New_York' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    unstubEnvs: true,
  },
});
