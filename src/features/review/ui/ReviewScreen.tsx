import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { selectStaged } from '@/entities/staged/lib/queries';
import { REVIEW_STATUSES } from '@/entities/staged/model';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Spinner } from '@/shared/ui/Spinner';
import { StateView } from '@/shared/ui/StateView';

import { DuplicateWarning } from './DuplicateWarning';
import { ReviewEditor } from './ReviewEditor';

function ReadingState() {
  return (
    <StackScreen title="Review">
      <StateView
        illustration="reading"
        title="Reading your certificate"
        message="This happens on your phone. If you leave, it waits in your review queue."
      >
        <Spinner size="large" accessibilityLabel="Reading" />
      </StateView>
    </StackScreen>
  );
}

function ReviewItemScreen({ id, reviewedCount }: { id: string; reviewedCount: null | number }) {
  const staged = useDatabaseQuery((database) => selectStaged(database, id));
  // Once open, the editor stays through a save or a discard, so the exit transition shows no other state.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  if (!isEditorOpen && staged !== null && REVIEW_STATUSES.includes(staged.status)) {
    setIsEditorOpen(true);
  }

  if (staged !== null && isEditorOpen) {
    return <ReviewEditor staged={staged} reviewedCount={reviewedCount} />;
  }
  if (staged?.status === 'parsing') {
    return <ReadingState />;
  }
  if (staged?.status === 'duplicate') {
    return <DuplicateWarning staged={staged} />;
  }
  if (staged?.activityId) {
    return <Redirect href={{ pathname: '/activities/[id]', params: { id: staged.activityId } }} />;
  }
  return (
    <NotFoundScreen
      title="We can’t find that certificate"
      message="It’s no longer in your review queue."
    />
  );
}

export function ReviewScreen() {
  const { id, reviewedCount } = useLocalSearchParams<{ id: string; reviewedCount?: string }>();
  const parsedCount = reviewedCount === undefined ? null : Number(reviewedCount) || 0;
  return <ReviewItemScreen key={id} id={id} reviewedCount={parsedCount} />;
}
