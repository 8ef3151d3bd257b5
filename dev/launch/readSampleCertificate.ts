import type { PickedFile } from '@/shared/services/filePicker';
import { type TemporaryFileServices, writeTemporaryFile } from '@dev/lib/writeTemporaryFile';

/** Downloads dev/certificates/`relativePath` from the dev server at `origin` into the cache. */
export async function readSampleCertificate(
  services: TemporaryFileServices,
  origin: string,
  relativePath: string,
): Promise<PickedFile> {
  const url = `${origin}/vendor/certificates/${relativePath}`;
  const response = await fetch(url);
  // The dev server answers an unknown path with index.html.
  if (!response.ok || response.headers.get('Content-Type')?.startsWith('text/html')) {
    throw new Error(`url (${url}) is not a sample certificate`);
  }
  const name = relativePath.slice(relativePath.lastIndexOf('/') + 1);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { name, uri: await writeTemporaryFile(services, name, bytes) };
}
