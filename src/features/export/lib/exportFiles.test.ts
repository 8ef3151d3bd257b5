import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';

import { loadExportContent } from '@dev/testing/loadExportContent';
import { addCredential, createTestRuntime, type TestRuntime } from '@dev/testing/testRuntime';

import { startExportCleanup } from './exportCleanup';
import { writeExportFile } from './exportFiles';

async function writeTranscriptFile(runtime: TestRuntime): Promise<string> {
  const content = loadExportContent(runtime);
  const file = await writeExportFile(runtime.services, 'transcript', content, new Uint8Array(1));
  return fileURLToPath(file.uri);
}

it.each([
  [['Florida RN'], 'CE transcript Florida RN 2027-01-10.pdf'],
  [['../RN/APRN: #1 Nguyễn?'], 'CE transcript RN APRN 1 Nguyễn 2027-01-10.pdf'],
  [['看'.repeat(200)], `CE transcript ${'看'.repeat(48)} 2027-01-10.pdf`],
  [['Florida RN', 'Texas RN'], 'CE transcript 2027-01-10.pdf'],
])('names the file for credentials %j', async (names, expectedFileName) => {
  const runtime = await createTestRuntime();
  names.forEach((name) => addCredential(runtime, { name }));

  expect(path.basename(await writeTranscriptFile(runtime))).toBe(expectedFileName);
});

it('does not overwrite an earlier export with the same name', async () => {
  const runtime = await createTestRuntime();

  expect(await writeTranscriptFile(runtime)).not.toBe(await writeTranscriptFile(runtime));
});

it('deletes exports at launch', async () => {
  const runtime = await createTestRuntime();
  const filePath = await writeTranscriptFile(runtime);
  expect(existsSync(filePath)).toBe(true);

  startExportCleanup(runtime);

  await expect.poll(() => existsSync(filePath)).toBe(false);
});
