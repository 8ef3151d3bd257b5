// Fails when an exported phone bundle contains a module that only development may use.
// Usage: node checkReleaseBundles.mjs EXPORT_DIRECTORY
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?dev\/|node_modules\/(sql\.js|@?tesseract[^/]*|pdfjs-dist|react-native-web)\//;

function readSourcePaths(platform) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .map((sourcePath) => sourcePath.replace(process.cwd(), ''));
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  // Also proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN assumes.
  if (!sourcePaths.includes('/src/index.tsx')) {
    throw new Error(`The ${platform} source maps do not list /src/index.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenPaths.join('\n')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none development-only`);
}
