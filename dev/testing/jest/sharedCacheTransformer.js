const babelJest = require('babel-jest').default;
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

// Libraries load a module on first use, and Reanimated's mock runs no worklet. The preset compiles
// worklets unless both of its options are false.
const LIBRARY_OVERRIDE = {
  test: /node_modules/,
  presets: [['babel-preset-expo', { lazyImports: () => true, reanimated: false, worklets: false }]],
};

const createBabelTransformer = (platform) =>
  babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    overrides: [LIBRARY_OVERRIDE],
  });

const neutralTransformer = createBabelTransformer();

function getSharedCacheKey(source, sourcePath, options) {
  return neutralTransformer.getCacheKey(source, sourcePath, {
    ...options,
    configString: options.config.rootDir,
  });
}

/**
 * babel-jest with one cache for the iOS and the Android project. Jest's own cache is separate for
 * each project, so a cold run would transform each module twice.
 */
function createTransformer({ platform }) {
  const babelTransformer = createBabelTransformer(platform);

  function transformSource(source, sourcePath, options) {
    // Babel inlines this variable, so the output depends on the platform.
    if (source.includes('EXPO_OS')) {
      return babelTransformer.process(source, sourcePath, options);
    }
    const cacheKey = getSharedCacheKey(source, sourcePath, options);
    const cachePath = path.join(options.config.cacheDirectory, 'shared-transforms', cacheKey);
    if (existsSync(cachePath)) {
      return JSON.parse(readFileSync(cachePath, 'utf8'));
    }
    const { code, map } = babelTransformer.process(source, sourcePath, options);
    // The rename keeps another Jest process from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ code, map }));
    renameSync(temporaryPath, cachePath);
    return { code, map };
  }

  return { ...babelTransformer, process: transformSource };
}

module.exports = { createTransformer };
