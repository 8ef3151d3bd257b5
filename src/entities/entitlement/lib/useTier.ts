import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';

import type { Tier } from '../model';
import { selectTier } from './queries';

export function useTier(): Tier {
  const { clock } = useRuntime().services;
  return useDatabaseQuery((database) => selectTier(database, clock.getTimeMs()));
}
