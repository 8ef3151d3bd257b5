// Fails when an exported phone bundle contains a module that only development may use or exceeds
// its size limit, or when start-up would evaluate a library that must load on demand.
// Usage: node checkReleaseBundles.mjs EXPORT_DIRECTORY
import { buildSync } from 'esbuild';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?dev\/|node_modules\/(sql\.js|@?tesseract[^/]*|pdfjs-dist|react-native-web)\//;

const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const ON_DEMAND_PACKAGE_NAMES = ['pdf-lib', 'fflate'];

function listBundleFiles(platform) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  return readdirSync(bundleDirectory).map((fileName) => path.join(bundleDirectory, fileName));
}

function checkSources(platform) {
  const sourcePaths = listBundleFiles(platform)
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => JSON.parse(readFileSync(filePath)).sources)
    .map((sourcePath) => sourcePath.replace(process.cwd(), ''));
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

function checkBytecodeSize(platform) {
  const bytecodePath = listBundleFiles(platform).find((filePath) => filePath.endsWith('.hbc'));
  if (bytecodePath === undefined) {
    console.log(`${platform}: size not checked, because the export has no bytecode`);
    return;
  }
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bytecode (${byteCount} bytes) exceeds ${MAX_BUNDLE_BYTE_COUNT}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

/** Returns the packages that the entry and the routes import, with or without `import()`. */
function listImportedPackages({ followsDynamicImports }) {
  const { inputs, outputs } = buildSync({
    entryPoints: ['src/index.tsx', 'src/app/**/*.tsx', 'src/app/*.ts'],
    outdir: 'dist',
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.sql': 'empty' },
  }).metafile;
  // Iteration also visits the paths that the loop adds.
  const modulePaths = new Set(Object.values(outputs).map((output) => output.entryPoint));
  for (const modulePath of modulePaths) {
    (inputs[modulePath]?.imports ?? [])
      .filter(({ kind }) => followsDynamicImports || kind !== 'dynamic-import')
      .forEach((imported) => modulePaths.add(imported.path));
  }
  return [...modulePaths].map((modulePath) => modulePath.split('/')[0]);
}

function checkOnDemandPackages() {
  const allNames = listImportedPackages({ followsDynamicImports: true });
  const startUpNames = listImportedPackages({ followsDynamicImports: false });
  for (const name of ON_DEMAND_PACKAGE_NAMES) {
    if (!allNames.includes(name) || startUpNames.includes(name)) {
      throw new Error(`package (${name}) must be imported, and only behind import()`);
    }
    console.log(`${name}: evaluated on demand`);
  }
}

checkOnDemandPackages();
for (const platform of ['ios', 'android']) {
  checkSources(platform);
  checkBytecodeSize(platform);
}
