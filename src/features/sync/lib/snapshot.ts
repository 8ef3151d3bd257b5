import { z } from 'zod';

import { concatBytes } from '@/shared/lib/concatBytes';
import { decodeUtf8 } from '@/shared/lib/decodeUtf8';
import type { Cryptography } from '@/shared/services/cryptography';
import type { RemoteSnapshot } from '@/shared/services/syncStore';

import { parseRecordSet } from './parseRecordSet';
import { getLastUpdatedAt, type RecordSet } from './recordSet';

const SNAPSHOT_VERSION = 1;
const SNAPSHOT_FORMAT = 'perennial-snapshot';
const LINE_FEED = 0x0a;
const ID_CHECKSUM_LENGTH = 32;

/** Every later version keeps `format` and `version`, so that this one can recognize it. */
const headerSchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  version: z.int().positive(),
  checksum: z.unknown().optional(),
});

export class SnapshotError extends Error {
  constructor(
    readonly reason: 'damaged' | 'newerFormat',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'SnapshotError';
  }
}

const createSnapshotId = (records: RecordSet, checksum: string) =>
  `${getLastUpdatedAt(records)}-${checksum.slice(0, ID_CHECKSUM_LENGTH)}`;

/** Returns the greatest `updatedAt` in the snapshot that `id` names. */
export const getSnapshotUpdatedAt = (id: string) => Number.parseInt(id, 10);

const parseJson = async (bytes: Uint8Array): Promise<unknown> =>
  JSON.parse(await decodeUtf8(bytes));

/** Validates `records` first, so that no device writes a snapshot that another would refuse. */
export async function encodeSnapshot(
  cryptography: Cryptography,
  records: RecordSet,
): Promise<RemoteSnapshot> {
  const body = new TextEncoder().encode(`${JSON.stringify(await parseRecordSet(records))}\n`);
  const checksum = await cryptography.computeSha256(body);
  const header = new TextEncoder().encode(
    `${JSON.stringify({ format: SNAPSHOT_FORMAT, version: SNAPSHOT_VERSION, checksum })}\n`,
  );
  return { id: createSnapshotId(records, checksum), bytes: concatBytes([header, body]) };
}

async function parseSnapshot(cryptography: Cryptography, bytes: Uint8Array): Promise<RecordSet> {
  const bodyOffset = bytes.indexOf(LINE_FEED) + 1;
  const header = headerSchema.parse(await parseJson(bytes.subarray(0, bodyOffset)));
  if (header.version > SNAPSHOT_VERSION) {
    throw new SnapshotError(
      'newerFormat',
      `version (${header.version}) exceeds SNAPSHOT_VERSION (${SNAPSHOT_VERSION})`,
    );
  }
  const body = bytes.slice(bodyOffset);
  const checksum = await cryptography.computeSha256(body);
  if (checksum !== header.checksum) {
    throw new SnapshotError('damaged', `checksum (${checksum}) differs from the header's`);
  }
  return parseRecordSet(await parseJson(body));
}

/** Rejects with `SnapshotError`. */
export async function decodeSnapshot(
  cryptography: Cryptography,
  bytes: Uint8Array,
): Promise<RecordSet> {
  try {
    return await parseSnapshot(cryptography, bytes);
  } catch (cause) {
    throw cause instanceof SnapshotError
      ? cause
      : new SnapshotError('damaged', 'snapshot failed validation', { cause });
  }
}
