const babelJest = require('babel-jest').default;
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Matches source whose output depends on the platform, or on a migration that Babel inlines. */
const UNSHAREABLE_PATTERN = /EXPO_OS|\.sql'/;

const neutralTransformer = babelJest.createTransformer();

function getSharedCacheKey(source, sourcePath, options) {
  return neutralTransformer.getCacheKey(source, sourcePath, {
    ...options,
    configString: options.config.rootDir,
  });
}

/**
 * babel-jest with one cache for the iOS and the Android project. Jest's own cache is separate for
 * each project, so a cold run would transform about 1,800 modules twice.
 */
function createTransformer({ platform }) {
  const babelTransformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  function transformSource(source, sourcePath, options) {
    if (UNSHAREABLE_PATTERN.test(source)) {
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
