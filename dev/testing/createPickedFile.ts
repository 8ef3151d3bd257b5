import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PickedFile } from '@/shared/services/filePicker';
import { type TemporaryFileServices, writeTemporaryFile } from '@dev/lib/writeTemporaryFile';

/** Copies the file at `filePath` into the cache, as the phone's pickers do. */
export async function createPickedFile(
  services: TemporaryFileServices,
  filePath: string,
): Promise<PickedFile> {
  const name = path.basename(filePath);
  return { name, uri: await writeTemporaryFile(services, name, await readFile(filePath)) };
}
