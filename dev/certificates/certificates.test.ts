import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

import { extractFile } from '@dev/documentReader/extractFile';
import { createNodeFileStore } from '@dev/node/nodeFileStore';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';
import { closeDocumentReaders, createTestDocumentReader } from '@dev/testing/testDocumentReader';

const TODAY = '2027-01-10';
const TIMEOUT_MS = 600_000;
const SCORER_PATH = path.join(import.meta.dirname, '../commands/scoreExtraction.mjs');

const rootDirectory = createTemporaryDirectory();
const services = { fileStore: createNodeFileStore(rootDirectory), documentReader: createTestDocumentReader(rootDirectory) };

async function scoreDirectory(directory: string) {
  const manifestPath = path.join(directory, 'manifest.json');
  const entries: { file: string }[] = JSON.parse(readFileSync(manifestPath, 'utf8'));
  let input = '';
  for (const { file } of entries) {
    input += `${JSON.stringify(await extractFile(services, path.join(directory, file), TODAY))}\n`;
  }
  return JSON.parse(execFileSync(process.execPath, [SCORER_PATH, manifestPath], { input, encoding: 'utf8' }));
}

afterAll(closeDocumentReaders);

describe('extraction from real files', { timeout: TIMEOUT_MS }, () => {
  it('meets the targets on the samples', async () => {
    const totals = await scoreDirectory(import.meta.dirname);
    expect(totals.fieldAccuracy).toBeGreaterThanOrEqual(0.95);
    expect(totals.autoFileRate).toBeGreaterThanOrEqual(0.8);
    expect(totals.falseAutoFileCount).toBe(0);
  });

  it('files the clean acceptance files and no blurred or smudged one', async () => {
    const totals = await scoreDirectory(path.join(import.meta.dirname, 'acceptance'));
    expect(totals).toMatchObject({ autoFileRate: 1, falseAutoFileCount: 0 });
  });
});
