import { openActivity } from '@/entities/activity/lib/openActivity';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Banner } from '@/shared/ui/Banner';

import { findDuplicateActivity } from '../../lib/findDuplicateActivity';

interface DuplicateNoticeProps {
  title: string;
  completedOn: string;
  activityId?: string;
}

export function DuplicateNotice({ activityId, completedOn, title }: DuplicateNoticeProps) {
  const duplicate = useRecordQuery((database) =>
    findDuplicateActivity(database, { completedOn, title }, activityId),
  );

  return (
    duplicate && (
      <Banner
        tone="warning"
        title="Possible duplicate"
        message={`You already have this course on ${formatDate(completedOn)}, for ${formatHours(duplicate.hours)}. Saving both counts it twice.`}
        action={{
          label: 'View it',
          onPress: () => openActivity(duplicate.id),
        }}
      />
    )
  );
}
