import { router } from 'expo-router';
import { useState } from 'react';

import { openActivity } from '@/entities/activity/lib/openActivity';
import type { Staged } from '@/entities/staged/model';
import { ActivityForm } from '@/features/activities/ui/ActivityForm';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { IconButton } from '@/shared/ui/IconButton';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast/toastStore';

import { dismissWithUndo } from '../lib/dismissWithUndo';
import { saveReviewedItem } from '../lib/reviewActions';
import { useReviewSequence } from '../lib/useReviewSequence';

const MAX_POSITION_FONT_SCALE = 1.2;

export function ReviewEditor({ reviewedCount, staged }: { staged: Staged; reviewedCount: number }) {
  const runtime = useRuntime();
  const { openNextItem, positionText } = useReviewSequence(staged.id, reviewedCount);
  const [isEnteringManually, setIsEnteringManually] = useState(false);

  const discardItem = () => {
    // The screen accepts a second press during its exit transition.
    if (staged.status !== 'dismissed') {
      dismissWithUndo(runtime, staged, 'Certificate discarded');
      if (!openNextItem()) {
        navigateBack();
      }
    }
  };
  const continueAfterSave = (id: string) => {
    if (openNextItem()) {
      showToast({
        message: 'Activity saved',
        action: { label: 'View', onPress: () => openActivity(id) },
      });
    } else {
      router.replace({ pathname: '/activities/[id]', params: { id } });
    }
  };
  const position = positionText !== null && (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_POSITION_FONT_SCALE}>
      {positionText}
    </Text>
  );

  if (staged.error !== null && !isEnteringManually) {
    return (
      <StackScreen title="Review" trailing={position}>
        <StateView
          illustration="error"
          title="We couldn’t read this file"
          message={staged.error}
          primaryAction={{ label: 'Enter manually', onPress: () => setIsEnteringManually(true) }}
          secondaryAction={{ label: 'Discard', onPress: discardItem }}
        >
          <Text variant="caption" tone="secondary" align="center">
            {staged.certificateId === null
              ? `${staged.fileName} can’t be attached.`
              : `${staged.fileName} stays attached if you enter the details.`}
          </Text>
        </StateView>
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
      stagedFields={staged.fields}
      certificateId={staged.certificateId}
      onSave={(draft) => saveReviewedItem(runtime, staged.id, draft)}
      onSaved={continueAfterSave}
      onDiscard={discardItem}
    />
  );
}
