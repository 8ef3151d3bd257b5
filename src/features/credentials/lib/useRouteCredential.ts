import { useLocalSearchParams } from 'expo-router';

import { useTotalsOfCredential } from '@/entities/progress/lib/useCredentialTotals';
import type { CredentialTotals } from '@/entities/progress/model';

interface RouteCredential {
  /** Undefined when the credential does not exist or was deleted. */
  totals: CredentialTotals | undefined;
  cycleIndex: number | undefined;
}

export function useRouteCredential(): RouteCredential {
  const { cycleIndex, id } = useLocalSearchParams<{ cycleIndex?: string; id: string }>();
  return {
    totals: useTotalsOfCredential(id),
    cycleIndex: cycleIndex ? Number(cycleIndex) : undefined,
  };
}
