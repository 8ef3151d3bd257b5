// fflate's streaming reader finds the end of an entry by searching for a signature, which a stored
// PDF can contain. The central directory gives exact offsets, and is absent from a truncated file.
import { Inflate } from 'fflate';

import { concatBytes } from '@/shared/lib/concatBytes';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type { FileStore } from '@/shared/services/fileStore';

import { BackupError, MAX_ENTRY_BYTE_COUNT } from './backupFormat';

// Signatures, sizes and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const STORE_METHOD = 0;

/** Deflate expands its input at most about 1,000 times, so this bounds the output of one step. */
const INFLATE_CHUNK_BYTE_COUNT = 16 * 1024;

export interface ZipEntry {
  name: string;
  isStored: boolean;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

const createView = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const hasSignature = (view: DataView, offset: number, record: typeof END_RECORD) =>
  offset + record.byteCount <= view.byteLength && view.getUint32(offset, true) === record.signature;

async function readEndRecord(fileStore: FileStore, uri: string) {
  const fileByteCount = await fileStore.getByteCount(uri);
  const tailByteCount = Math.min(fileByteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tail = createView(
    await fileStore.readByteRange(uri, fileByteCount - tailByteCount, tailByteCount),
  );
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset--) {
    const commentByteCount = tail.byteLength - END_RECORD.byteCount - offset;
    if (
      hasSignature(tail, offset, END_RECORD) &&
      tail.getUint16(offset + 20, true) === commentByteCount
    ) {
      return {
        directoryByteCount: tail.getUint32(offset + 12, true),
        directoryOffset: tail.getUint32(offset + 16, true),
      };
    }
  }
  const head = createView(await fileStore.readByteRange(uri, 0, LOCAL_HEADER.byteCount));
  const reason = hasSignature(head, 0, LOCAL_HEADER) ? 'truncated' : 'foreign';
  throw new BackupError(reason, 'file has no end of central directory record');
}

export async function listZipEntries(fileStore: FileStore, uri: string): Promise<ZipEntry[]> {
  const { directoryByteCount, directoryOffset } = await readEndRecord(fileStore, uri);
  if (directoryByteCount > MAX_ENTRY_BYTE_COUNT) {
    throw new BackupError('foreign', `directoryByteCount (${directoryByteCount}) is too large`);
  }
  const bytes = await fileStore.readByteRange(uri, directoryOffset, directoryByteCount);
  const view = createView(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];

  for (let offset = 0; offset < directoryByteCount;) {
    if (!hasSignature(view, offset, DIRECTORY_HEADER)) {
      throw new BackupError('damaged', `central directory has no header at offset (${offset})`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraFieldOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraFieldOffset + view.getUint16(offset + 30, true);
    entries.push({
      name: decoder.decode(bytes.subarray(nameOffset, extraFieldOffset)),
      isStored: view.getUint16(offset + 10, true) === STORE_METHOD,
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

async function inflateEntry(entry: ZipEntry, bytes: Uint8Array): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let outputByteCount = 0;
  const inflater = new Inflate((chunk) => {
    outputByteCount += chunk.length;
    if (outputByteCount > entry.byteCount) {
      throw new RangeError(`output exceeds the declared byteCount (${entry.byteCount})`);
    }
    outputChunks.push(chunk);
  });
  try {
    for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
      const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
      inflater.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
      await yieldToEventLoop();
    }
  } catch (cause) {
    throw new BackupError('damaged', `entry (${entry.name}) failed to inflate`, { cause });
  }
  return concatBytes(outputChunks);
}

/** Does not check the CRC: the caller verifies the content by its SHA-256. */
export async function readZipEntry(
  fileStore: FileStore,
  uri: string,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = createView(
    await fileStore.readByteRange(uri, entry.headerOffset, LOCAL_HEADER.byteCount),
  );
  if (!hasSignature(header, 0, LOCAL_HEADER)) {
    throw new BackupError('damaged', `entry (${entry.name}) has no local header`);
  }
  const nameAndExtraByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.byteCount + nameAndExtraByteCount;
  const bytes = await fileStore.readByteRange(uri, dataOffset, entry.compressedByteCount);
  return entry.isStored ? bytes : inflateEntry(entry, bytes);
}
