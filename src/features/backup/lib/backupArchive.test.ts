import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test, vi } from 'vitest';

import { selectRecordSet } from '@/features/sync/lib/recordStorage';
import { writeTemporaryFile } from '@dev/lib/writeTemporaryFile';
import { addActivityWithFile, readCertificateTexts } from '@dev/testing/syncHelpers';
import { createTestRuntime, type TestRuntime } from '@dev/testing/testRuntime';

import { MAX_ENTRY_BYTE_COUNT } from './backupFormat';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

/** Holds the signatures of a data descriptor and a local header, as a PDF with an attachment can. */
const CERTIFICATE_TEXT = 'original PK\x07\x08 PK\x03\x04 certificate';

let source: TestRuntime;
let archiveBytes: Uint8Array;

beforeAll(async () => {
  source = await createTestRuntime();
  await addActivityWithFile(source, CERTIFICATE_TEXT);
  archiveBytes = await source.services.fileStore.readBytes((await writeBackup(source)).uri);
});

const changeEntries = (entries: Record<string, Uint8Array>) =>
  zipSync({ ...unzipSync(archiveBytes), ...entries });

const getCertificateEntryName = () => Object.keys(unzipSync(archiveBytes)).at(-1) ?? '';

async function openArchive({ services }: TestRuntime, bytes: Uint8Array) {
  return openBackup(services, await writeTemporaryFile(services, 'backup.zip', bytes));
}

async function restoreOnNewDevice(bytes: Uint8Array) {
  const target = await createTestRuntime();
  return { target, result: await restoreBackup(target, await openArchive(target, bytes)) };
}

/** Returns a copy whose last central directory header declares `byteCount` uncompressed bytes. */
function setLastEntryByteCount(bytes: Uint8Array, byteCount: number): Uint8Array {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(byteCount, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

test('a backup is a standard zip of a manifest, the snapshot and the original files', () => {
  const entries = unzipSync(archiveBytes);

  expect(Object.keys(entries)).toEqual([
    'backup.json',
    'snapshot.jsonl',
    expect.stringMatching(/^certificates\/[0-9a-f]{64}\.pdf$/),
  ]);
  expect(entries[getCertificateEntryName()]).toEqual(strToU8(CERTIFICATE_TEXT));
});

test('a backup restores every record and file on a new device', async () => {
  const { target } = await restoreOnNewDevice(archiveBytes);

  expect(selectRecordSet(target.store.database)).toEqual(selectRecordSet(source.store.database));
  expect(await readCertificateTexts(target)).toEqual([CERTIFICATE_TEXT]);
});

test('a backup that was extracted and compressed again inside a directory restores', async () => {
  const { target } = await restoreOnNewDevice(zipSync({ 'My backup': unzipSync(archiveBytes) }));

  expect(await readCertificateTexts(target)).toEqual([CERTIFICATE_TEXT]);
});

test('a backup that was compressed again with backslashes in its names restores', async () => {
  const entries = Object.entries(unzipSync(archiveBytes)).map(([name, bytes]) => [
    name.replace('/', '\\'),
    bytes,
  ]);

  const { target } = await restoreOnNewDevice(zipSync(Object.fromEntries(entries)));

  expect(await readCertificateTexts(target)).toEqual([CERTIFICATE_TEXT]);
});

test('a backup is appended in chunks of at most 257 KiB', async () => {
  const runtime = await createTestRuntime();
  await addActivityWithFile(runtime, new Uint8Array(2_000_000));
  const appendSpy = vi.spyOn(runtime.services.fileStore.cache, 'appendToFile');

  await writeBackup(runtime);

  const chunkByteCounts = appendSpy.mock.calls.map(([, bytes]) => bytes.length);
  expect(Math.max(...chunkByteCounts)).toBeLessThan(257 * 1024);
});

test('an archive that is truncated at any offset is refused as truncated', async () => {
  for (let byteCount = 30; byteCount < archiveBytes.length; byteCount += 23) {
    await expect(openArchive(source, archiveBytes.slice(0, byteCount))).rejects.toMatchObject({
      reason: 'truncated',
    });
  }
});

test.each([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a PDF', 'foreign', () => strToU8(`%PDF-1.7${' '.repeat(100)}`)],
  ['another zip', 'foreign', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['another app’s manifest', 'foreign', () => changeEntries({ 'backup.json': strToU8('{}') })],
  ['a damaged snapshot', 'damaged', () => changeEntries({ 'snapshot.jsonl': strToU8('{') })],
  [
    'a newer manifest',
    'newerFormat',
    () => {
      const manifest = {
        format: 'perennial-backup',
        version: 2,
        createdAt: '2028-01-01T00:00:00Z',
      };
      return zipSync({ 'backup.json': strToU8(JSON.stringify(manifest)) });
    },
  ],
  [
    'a newer snapshot',
    'newerFormat',
    () =>
      changeEntries({ 'snapshot.jsonl': strToU8('{"format":"perennial-snapshot","version":2}\n') }),
  ],
  [
    'an entry past the file limit',
    'entryTooLarge',
    () => setLastEntryByteCount(archiveBytes, MAX_ENTRY_BYTE_COUNT + 1),
  ],
])('%s is refused as %s', async (_description, reason, createBytes) => {
  await expect(openArchive(source, createBytes())).rejects.toMatchObject({ reason });
});

test('an entry that inflates past its declared size is not restored', async () => {
  const { result } = await restoreOnNewDevice(setLastEntryByteCount(changeEntries({}), 4));

  expect(result.missingCertificateCount).toBe(1);
});

test('an entry name never becomes a path', async () => {
  const target = await createTestRuntime();
  const writeSpy = vi.spyOn(target.services.fileStore.documents, 'writeFile');
  const bytes = changeEntries({ 'certificates/../other.pdf': strToU8('other') });

  await restoreBackup(target, await openArchive(target, bytes));

  expect(writeSpy.mock.calls.map(([path]) => path)).toEqual([getCertificateEntryName()]);
});

test('a certificate that fails its hash is reported, and its record is restored', async () => {
  const bytes = changeEntries({ [getCertificateEntryName()]: strToU8('changed') });

  const { result, target } = await restoreOnNewDevice(bytes);

  expect(result).toMatchObject({ added: { activityCount: 1 }, missingCertificateCount: 1 });
  expect(await readCertificateTexts(target)).toEqual([]);
});
