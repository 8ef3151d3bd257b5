// Exports the preview in production mode and serves it on loopback.
// Usage: node serveWebExport.mjs PORT
import './copyVendorFiles.mjs';

import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { handlePrintRequest } from '../node/printEndpoint.js';

const port = Number(process.argv[2] ?? 8090);
const projectDirectory = path.resolve(import.meta.dirname, '../..');

// Metro caches under TMPDIR, and its cache key omits the migrations that Babel inlines. A
// directory of this checkout keeps out the entries of other checkouts.
const cacheDirectory = path.join(projectDirectory, '.expo/web-export');
mkdirSync(cacheDirectory, { recursive: true });

execSync('npx expo export --platform web --no-minify --output-dir dist dev', {
  cwd: projectDirectory,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    TMPDIR: cacheDirectory,
  },
  stdio: 'inherit',
});

const serveFile = sirv(path.join(projectDirectory, 'dev/dist'), { single: true, etag: true });
createServer((request, response) =>
  handlePrintRequest(request, response, () => serveFile(request, response)),
).listen(port, '127.0.0.1', () => console.log(`Serving http://127.0.0.1:${port}`));
