import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';

import { selectCredentialTotals } from './lib/queries';
import type { CredentialTotals } from './model';

const getTotalsCache = memoizeByRuntime(() => ({
  totalsRevision: -1,
  totalsList: [] as CredentialTotals[],
}));

/** `selectCredentialTotals`, run once for each change and shared by screens, reminders and widgets. */
export function loadCredentialTotals(runtime: Runtime): CredentialTotals[] {
  const cache = getTotalsCache(runtime);
  const { totalsRevision } = runtime.store.revisions.getState();
  if (cache.totalsRevision !== totalsRevision) {
    cache.totalsList = selectCredentialTotals(runtime.store.database);
    cache.totalsRevision = totalsRevision;
  }
  return cache.totalsList;
}
