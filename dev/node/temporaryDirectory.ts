import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let rootDirectory: null | string = null;

export function deleteTemporaryDirectories(): void {
  if (rootDirectory !== null) {
    rmSync(rootDirectory, { force: true, recursive: true, maxRetries: 3 });
    rootDirectory = null;
  }
}

// Test workers end without an `exit` event, so the runners' setup files also call this function.
process.once('exit', deleteTemporaryDirectories);

/** Creates an empty directory that is deleted when the test file or the process ends. */
export function createTemporaryDirectory(): string {
  rootDirectory ??= mkdtempSync(path.join(tmpdir(), 'perennial-'));
  return mkdtempSync(rootDirectory + path.sep);
}
