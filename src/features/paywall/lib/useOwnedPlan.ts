import { selectEntitlement } from '@/entities/entitlement/lib/queries';
import { useTier } from '@/entities/entitlement/lib/useTier';
import type { Entitlement } from '@/entities/entitlement/model';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';

/** Returns the cached entitlement while it grants Pro, and otherwise null. */
export function useOwnedPlan(): Entitlement | null {
  const tier = useTier();
  const entitlement = useDatabaseQuery(selectEntitlement);
  return tier === 'pro' ? entitlement : null;
}
