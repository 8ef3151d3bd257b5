import { afterAll, afterEach, beforeEach, vi } from 'vitest';

import { toastStore } from '@/shared/ui/toast/toastStore';
import { deleteTemporaryDirectories } from '@dev/node/temporaryDirectory';

import { closeDocumentReaders, releaseDocumentReaders } from './testDocumentReader';

// Test files share a module registry, so no test may leave global state to the next.
beforeEach(() => toastStore.setState(toastStore.getInitialState()));
afterEach(closeDocumentReaders);
afterAll(async () => {
  vi.useRealTimers();
  await releaseDocumentReaders();
  deleteTemporaryDirectories();
});
