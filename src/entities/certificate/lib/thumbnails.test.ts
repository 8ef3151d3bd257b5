import { describe, expect, it, vi } from 'vitest';

import { createPickedFile } from '@dev/testing/createPickedFile';
import { createTestRuntime } from '@dev/testing/testRuntime';

import { certificateTable } from '../model';
import { storeCertificate } from '../service';
import { inspectCertificateFile } from './inspectCertificateFile';
import { deleteUnusedThumbnails, loadThumbnailUri } from './thumbnails';

async function createFixture() {
  const runtime = await createTestRuntime();
  const { name, uri } = await createPickedFile(
    runtime.services,
    'dev/certificates/acceptance/clean-1.pdf',
  );
  const file = { ...(await inspectCertificateFile(runtime.services, uri)), fileName: name };
  const certificate = await storeCertificate(runtime, file, (_transaction, row) => row);
  return {
    runtime,
    renderPage: vi.spyOn(runtime.services.documentReader, 'renderPage').mockClear(),
    loadUri: (signal = new AbortController().signal) =>
      loadThumbnailUri(runtime, certificate, signal),
  };
}

describe('thumbnails', () => {
  it('renders a certificate once for concurrent and later requests', async () => {
    const { loadUri, renderPage } = await createFixture();
    const uris = [...(await Promise.all([loadUri(), loadUri()])), await loadUri()];
    expect(new Set(uris).size).toBe(1);
    expect(renderPage).toHaveBeenCalledTimes(1);
  });

  it('does not render for an aborted request', async () => {
    const { loadUri, renderPage } = await createFixture();
    expect(await loadUri(AbortSignal.abort())).toBeNull();
    expect(renderPage).not.toHaveBeenCalled();
  });

  it('deletes a thumbnail only after its certificate is gone', async () => {
    const { loadUri, runtime } = await createFixture();
    const listThumbnails = () => runtime.services.fileStore.cache.listFiles('thumbnails');
    await loadUri();
    await deleteUnusedThumbnails(runtime);
    expect(await listThumbnails()).toHaveLength(1);

    runtime.store.write(({ database }) => void database.delete(certificateTable).run());
    await deleteUnusedThumbnails(runtime);
    expect(await listThumbnails()).toEqual([]);
  });
});
