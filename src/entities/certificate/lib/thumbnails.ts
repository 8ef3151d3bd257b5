import { createSerialQueue } from '@/shared/lib/serialQueue';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import type { Certificate } from '../model';
import { selectCertificates } from './queries';
import { renderCertificatePage } from './renderCertificatePage';

const THUMBNAIL_DIRECTORY = 'thumbnails';
const THUMBNAIL_LONG_EDGE_PX = 240;

const getThumbnailQueue = memoizeByRuntime(createSerialQueue);

const getThumbnailPath = (sha256: string) => `${THUMBNAIL_DIRECTORY}/${sha256}.jpg`;

async function writeThumbnail({ services }: Runtime, certificate: Certificate): Promise<void> {
  const { fileStore } = services;
  const { uri } = await renderCertificatePage(services, certificate, 0, THUMBNAIL_LONG_EDGE_PX);
  await fileStore.cache.writeFile(
    getThumbnailPath(certificate.sha256),
    await fileStore.readBytes(uri),
  );
  await fileStore.deleteTemporaryFile(uri);
}

/**
 * Returns the URI of the cached first page, rendering one certificate at a time. Returns null when
 * `signal` aborts before rendering starts, so rows that scrolled away cost nothing.
 */
export async function loadThumbnailUri(
  runtime: Runtime,
  certificate: Certificate,
  signal: AbortSignal,
): Promise<null | string> {
  const { cache } = runtime.services.fileStore;
  const path = getThumbnailPath(certificate.sha256);
  if (await cache.hasFile(path)) {
    return cache.getUri(path);
  }
  return getThumbnailQueue(runtime)(async () => {
    if (signal.aborted) {
      return null;
    }
    // An earlier task in the queue can have rendered the same certificate.
    if (!(await cache.hasFile(path))) {
      await writeThumbnail(runtime, certificate);
    }
    return cache.getUri(path);
  });
}

/** A thumbnail shows personal data, so it must not outlive its certificate. */
export async function deleteUnusedThumbnails({ services, store }: Runtime): Promise<void> {
  const { cache } = services.fileStore;
  const storedPaths = await cache.listFiles(THUMBNAIL_DIRECTORY);
  const usedPaths = new Set(
    selectCertificates(store.database).map(({ sha256 }) => getThumbnailPath(sha256)),
  );
  for (const path of storedPaths.filter((storedPath) => !usedPaths.has(storedPath))) {
    await cache.deleteFile(path);
  }
}
