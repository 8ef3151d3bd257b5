import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { concatBytes } from '@/shared/lib/concatBytes';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';

import { BackupError, MAX_ENTRY_BYTE_COUNT } from './backupFormat';

/** The CRC and compression of one chunk block the JavaScript thread. */
const CHUNK_BYTE_COUNT = 256 * 1024;

// fflate writes no ZIP64 records, so offsets have 32 bits and the entry count has 16.
const MAX_ARCHIVE_BYTE_COUNT = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;

/** Passes the archive to `appendBytes` chunk by chunk. Calls must not overlap. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => Promise<void>, timeMs: number) {
  const outputChunks: Uint8Array[] = [];
  let archiveByteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  async function flushOutput() {
    const bytes = concatBytes(outputChunks.splice(0));
    archiveByteCount += bytes.length;
    if (archiveByteCount > MAX_ARCHIVE_BYTE_COUNT || entryCount > MAX_ENTRY_COUNT) {
      throw new BackupError(
        'archiveTooLarge',
        `archiveByteCount (${archiveByteCount}) or entryCount (${entryCount}) needs ZIP64`,
      );
    }
    await appendBytes(bytes);
    await yieldToEventLoop();
  }

  return {
    async addEntry(name: string, bytes: Uint8Array, method: 'deflate' | 'store') {
      if (bytes.length > MAX_ENTRY_BYTE_COUNT) {
        throw new BackupError('entryTooLarge', `entry (${name}) has ${bytes.length} bytes`);
      }
      const entry = method === 'deflate' ? new ZipDeflate(name) : new ZipPassThrough(name);
      entry.mtime = timeMs;
      zip.add(entry);
      entryCount += 1;
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        const endOffset = offset + CHUNK_BYTE_COUNT;
        entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
        await flushOutput();
      }
    },
    async finishArchive() {
      zip.end();
      await flushOutput();
    },
  };
}
