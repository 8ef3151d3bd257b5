import { countActivities } from '@/entities/activity/lib/queries';
import { countCredentials } from '@/entities/credential/lib/queries';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';

export function useRecordCounts() {
  return {
    credentialCount: useRecordQuery(countCredentials),
    activityCount: useRecordQuery(countActivities),
  };
}
