import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import { selectCredentialTotals } from './lib/queries';
import type { CredentialTotals } from './model';

const getTotalsCache = memoizeByRuntime(() => ({
  recordRevision: -1,
  totalsList: [] as CredentialTotals[],
}));

/** `selectCredentialTotals`, run once for each change and shared by screens, reminders and widgets. */
export function loadCredentialTotals(runtime: Runtime): CredentialTotals[] {
  const cache = getTotalsCache(runtime);
  const { recordRevision } = runtime.store.revisions.getState();
  if (cache.recordRevision !== recordRevision) {
    cache.totalsList = selectCredentialTotals(runtime.store.database);
    cache.recordRevision = recordRevision;
  }
  return cache.totalsList;
}
