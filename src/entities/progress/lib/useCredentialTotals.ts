import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { type QueryOptions, useRevisionQuery } from '@/shared/runtime/useDatabaseQuery';

import type { CredentialTotals } from '../model';
import { loadCredentialTotals } from '../service';
import { selectCredentialTotals } from './queries';

/** Includes archived credentials. Sorted by name. */
export function useCredentialTotals(options?: QueryOptions): CredentialTotals[] {
  const runtime = useRuntime();
  return useRevisionQuery(() => loadCredentialTotals(runtime), 'totalsRevision', options);
}

/** Reads only this credential's activities. Returns undefined for an unknown or deleted `id`. */
export function useTotalsOfCredential(
  id: string,
  options?: QueryOptions,
): CredentialTotals | undefined {
  return useRevisionQuery(
    (database) => selectCredentialTotals(database, id),
    'totalsRevision',
    options,
  )[0];
}
