import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';

import type { CredentialTotals } from '../model';
import { loadCredentialTotals } from '../service';

/** Includes archived credentials. Sorted by name. */
export function useCredentialTotals(): CredentialTotals[] {
  const runtime = useRuntime();
  return useRecordQuery(() => loadCredentialTotals(runtime));
}
