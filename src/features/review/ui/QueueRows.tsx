import { openActivity } from '@/entities/activity/lib/openActivity';
import { CertificateThumbnail } from '@/entities/certificate/ui/CertificateThumbnail';
import type { Credential } from '@/entities/credential/model';
import type { Staged } from '@/entities/staged/model';
import { MAX_ATTEMPT_COUNT } from '@/features/capture/lib/importSteps';
import { formatHours } from '@/shared/lib/hours';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Badge } from '@/shared/ui/Badge';
import { ListRow, type ListRowProps } from '@/shared/ui/lists/ListRow';
import { SwipeableRow } from '@/shared/ui/lists/SwipeableRow';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast/toastStore';

import { dismissWithUndo } from '../lib/dismissWithUndo';
import { openReview } from '../lib/openReview';
import { canUndoFiling, undoFiling } from '../lib/reviewActions';
import type { FiledItem, ReviewItem } from '../lib/reviewQueue';
import { describeItem, describeLinks, getItemTitle } from '../lib/reviewText';

const TITLE_LINE_COUNT = 2;

export function ReviewRow({ item }: { item: ReviewItem }) {
  const runtime = useRuntime();
  const { staged } = item;
  const title = getItemTitle(staged);
  const { reason, scoreText } = describeItem(item);
  // Rendering a file that killed the process would kill it again each time the queue opens.
  const canRender = staged.status !== 'failed' || staged.attemptCount < MAX_ATTEMPT_COUNT;

  return (
    <SwipeableRow
      isEmphasized
      title={title}
      titleLineCount={TITLE_LINE_COUNT}
      subtitle={reason}
      subtitleTone={staged.status === 'failed' ? 'danger' : 'secondary'}
      leading={<CertificateThumbnail certificateId={canRender ? staged.certificateId : null} />}
      trailing={scoreText !== null && <Badge tone="warning" label={scoreText} />}
      onPress={() => openReview(staged.id)}
      action={{
        label: 'Dismiss',
        accessibilityLabel: `Dismiss ${title}`,
        onPress: () => dismissWithUndo(runtime, staged, 'Certificate dismissed'),
      }}
    />
  );
}

export function FiledRow({ credentials, item }: { credentials: Credential[]; item: FiledItem }) {
  const runtime = useRuntime();
  const { activity, staged } = item;
  const rowProps: ListRowProps = {
    isEmphasized: true,
    title: activity.title,
    titleLineCount: TITLE_LINE_COUNT,
    subtitle: describeLinks(activity, credentials),
    subtitleTone: activity.links.length === 0 ? 'warning' : 'secondary',
    leading: <CertificateThumbnail certificateId={activity.certificateId} />,
    trailing: <Text variant="bodyStrong">{formatHours(activity.hours)}</Text>,
    onPress: () => openActivity(activity.id),
  };
  if (!canUndoFiling(staged, activity)) {
    return <ListRow {...rowProps} />;
  }

  return (
    <SwipeableRow
      {...rowProps}
      action={{
        icon: 'undo',
        label: 'Undo',
        accessibilityLabel: `Undo filing ${activity.title}`,
        onPress: () => {
          undoFiling(runtime, [staged.id]);
          showToast({ message: 'Moved to “Needs a look”' });
        },
      }}
    />
  );
}

export function SkippedRow({ staged }: { staged: Staged }) {
  return (
    <ListRow
      isEmphasized
      title={staged.fileName}
      titleLineCount={TITLE_LINE_COUNT}
      subtitle="You’ve already added this file"
      leading={<CertificateThumbnail certificateId={staged.certificateId} />}
      onPress={() => openReview(staged.id)}
    />
  );
}
