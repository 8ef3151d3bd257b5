const { buildSync } = require('esbuild');
const path = require('node:path');

/** Bundles hostModules.ts, which setupTests.ts loads outside the Jest sandbox. */
module.exports = function buildHostBundle({ rootDir }) {
  process.env.JEST_HOST_BUNDLE_PATH = path.join(rootDir, '.expo/jest/hostModules.cjs');
  buildSync({
    entryPoints: [path.join(__dirname, 'hostModules.ts')],
    outfile: process.env.JEST_HOST_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    packages: 'external',
    tsconfig: path.join(rootDir, 'tsconfig.json'),
  });
};
