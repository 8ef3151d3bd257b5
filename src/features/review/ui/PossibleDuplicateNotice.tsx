import { selectActivity } from '@/entities/activity/lib/queries';
import type { Staged } from '@/entities/staged/model';
import { findPossibleDuplicateId } from '@/features/capture/lib/duplicates';
import { formatDate } from '@/shared/lib/formatDate';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Banner } from '@/shared/ui/Banner';

import { openActivity } from '../lib/navigation';

export function PossibleDuplicateNotice({ staged }: { staged: Staged }) {
  const activity = useRecordQuery((database) => {
    const id = findPossibleDuplicateId(database, staged);
    return id === null ? null : selectActivity(database, id);
  });
  if (activity === null || activity.id === staged.activityId) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      title="Possible duplicate"
      message={`You already have “${activity.title}” on ${formatDate(activity.completedOn)}. Save only if this is a different course.`}
      action={{ label: 'View it', onPress: () => openActivity(activity.id) }}
    />
  );
}
