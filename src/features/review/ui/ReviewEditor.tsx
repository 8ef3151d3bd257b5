import { router } from 'expo-router';
import { useState } from 'react';

import { openActivity } from '@/entities/activity/lib/openActivity';
import type { ActivityDraft } from '@/entities/activity/model';
import type { Staged } from '@/entities/staged/model';
import { ActivityForm } from '@/features/activities/ui/ActivityForm';
import { findActivityWithCertificate } from '@/features/capture/lib/duplicates';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { IconButton } from '@/shared/ui/IconButton';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { CheckboxRow } from '@/shared/ui/lists/CheckboxRow';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast/toastStore';

import { dismissWithUndo } from '../lib/dismissWithUndo';
import { saveReviewedItem } from '../lib/reviewActions';
import { mayListSeveralCourses, stageNextCourse } from '../lib/severalCourses';
import { useReviewSequence } from '../lib/useReviewSequence';
import { UnreadableFileView } from './UnreadableFileView';

const MAX_POSITION_FONT_SCALE = 1.2;

interface ReviewEditorProps {
  staged: Staged;
  reviewedCount: null | number;
}

export function ReviewEditor({ reviewedCount, staged }: ReviewEditorProps) {
  const { certificateId } = staged;
  const runtime = useRuntime();
  const { nextItemId, openItem, positionText } = useReviewSequence(staged.id, reviewedCount);
  const [isEnteringManually, setIsEnteringManually] = useState(false);
  const [hasNextCourse, setHasNextCourse] = useState(false);
  const [previousCourse] = useState(() =>
    certificateId === null
      ? null
      : findActivityWithCertificate(runtime.store.database, certificateId),
  );

  const discardItem = () => {
    // The screen accepts a second press during its exit transition.
    if (staged.status === 'dismissed') {
      return;
    }
    dismissWithUndo(runtime, staged, previousCourse ? 'Draft discarded' : 'Certificate discarded');
    if (nextItemId === null) {
      navigateBack();
    } else {
      openItem(nextItemId);
    }
  };
  const continueAfterSave = (activityId: string, itemId: null | string) => {
    if (itemId === null) {
      router.replace({ pathname: '/activities/[id]', params: { id: activityId } });
    } else {
      openItem(itemId);
      showToast({
        message: 'Activity saved',
        action: { label: 'View', onPress: () => openActivity(activityId) },
      });
    }
  };
  const saveDraft = (draft: ActivityDraft) => {
    const activityId = saveReviewedItem(runtime, staged.id, draft);
    const itemId = hasNextCourse ? stageNextCourse(runtime, staged) : nextItemId;
    return () => continueAfterSave(activityId, itemId);
  };
  const position = positionText !== null && (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_POSITION_FONT_SCALE}>
      {positionText}
    </Text>
  );

  if (staged.error !== null && !isEnteringManually) {
    return (
      <StackScreen title="Review" trailing={position}>
        <UnreadableFileView
          staged={staged}
          onEnterManually={() => setIsEnteringManually(true)}
          onDiscard={discardItem}
        />
      </StackScreen>
    );
  }

  return (
    <ActivityForm
      title="Review"
      trailing={
        <>
          {position}
          <IconButton
            icon="close"
            iconSize={20}
            tone="secondary"
            accessibilityLabel="Review later"
            onPress={navigateBack}
          />
        </>
      }
      notices={
        mayListSeveralCourses(staged) && (
          <ActionList>
            <CheckboxRow
              title="Add another course from this file"
              isChecked={hasNextCourse}
              onChange={setHasNextCourse}
            />
          </ActionList>
        )
      }
      initialValues={previousCourse ? { provider: previousCourse.provider } : undefined}
      stagedFields={staged.fields}
      certificateId={certificateId}
      saveLabel={hasNextCourse ? 'Save and add another' : undefined}
      onSave={saveDraft}
      onDiscard={discardItem}
    />
  );
}
