import type { Services } from '@/shared/services/services';

export type TemporaryFileServices = Pick<Services, 'cryptography' | 'fileStore'>;

/** Writes `bytes` to a unique directory in the cache and returns the file's URI. */
export async function writeTemporaryFile(
  { cryptography, fileStore }: TemporaryFileServices,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const path = `temporary/${cryptography.createUuid()}/${fileName}`;
  await fileStore.cache.writeFile(path, bytes);
  return fileStore.cache.getUri(path);
}
