import { openActivity } from '@/entities/activity/lib/openActivity';
import { CertificateThumbnail } from '@/entities/certificate/ui/CertificateThumbnail';
import type { Staged } from '@/entities/staged/model';
import {
  findActivityWithCertificate,
  findOpenItemWithCertificate,
} from '@/features/capture/lib/duplicates';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';
import type { Database } from '@/shared/services/database';
import { Button } from '@/shared/ui/Button';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';

import { openReview } from '../lib/openReview';
import { reuseDuplicate } from '../lib/reviewActions';
import { getItemTitle } from '../lib/reviewText';

/** Returns the row that links to the record with the same file, or null once that record is gone. */
function selectOriginalRow(database: Database, certificateId: string) {
  const activity = findActivityWithCertificate(database, certificateId);
  if (activity !== null) {
    return {
      title: activity.title,
      subtitle: `${formatHours(activity.hours)} · ${formatDate(activity.completedOn)}`,
      onPress: () => openActivity(activity.id),
    };
  }
  const item = findOpenItemWithCertificate(database, certificateId);
  return (
    item && {
      title: getItemTitle(item),
      subtitle: 'Waiting in your review queue',
      onPress: () => openReview(item.id),
    }
  );
}

export function DuplicateWarning({ staged: { certificateId, id } }: { staged: Staged }) {
  const runtime = useRuntime();
  const originalRow = useDatabaseQuery((database) =>
    certificateId === null ? null : selectOriginalRow(database, certificateId),
  );

  return (
    <StackScreen
      title="Review"
      footer={
        <>
          <Button label="Skip" onPress={navigateBack} />
          {certificateId !== null && (
            <Button
              variant="plain"
              label="Use for another activity"
              onPress={() => reuseDuplicate(runtime, id)}
            />
          )}
        </>
      }
    >
      <StateView
        isCompact
        illustration="noActivities"
        title="You’ve already added this file"
        message="Skip it so its hours count once. If it lists several courses, use it again for the next one."
      >
        {originalRow && (
          <ActionList>
            <ListRow
              isEmphasized
              leading={<CertificateThumbnail certificateId={certificateId} />}
              {...originalRow}
            />
          </ActionList>
        )}
      </StateView>
    </StackScreen>
  );
}
