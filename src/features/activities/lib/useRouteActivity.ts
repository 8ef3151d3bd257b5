import { useLocalSearchParams } from 'expo-router';

import { selectActivity } from '@/entities/activity/lib/queries';
import type { LinkedActivity } from '@/entities/activity/model';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';

/** Returns null when the route's `id` is unknown or deleted. */
export function useRouteActivity(): LinkedActivity | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecordQuery((database) => selectActivity(database, id));
}
