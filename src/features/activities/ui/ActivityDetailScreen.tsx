import { router } from 'expo-router';
import { useState } from 'react';

import type { LinkedActivity } from '@/entities/activity/model';
import { deleteActivity, restoreActivity } from '@/entities/activity/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Card } from '@/shared/ui/Card';
import { DeferredContent } from '@/shared/ui/DeferredContent';
import { IconButton } from '@/shared/ui/IconButton';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { writeWithUndo } from '@/shared/ui/toast/writeWithUndo';

import { useRouteActivity } from '../lib/useRouteActivity';
import { ActivitySummary } from './detail/ActivitySummary';
import { CertificateSection } from './detail/CertificateSection';
import { LinkSections } from './detail/LinkSections';

export function ActivityDetailScreen() {
  const { store } = useRuntime();
  // Stays on screen during the exit transition, in place of the not-found state.
  const [deletedActivity, setDeletedActivity] = useState<LinkedActivity | null>(null);
  const activity = useRouteActivity() ?? deletedActivity;
  if (activity === null) {
    return <NotFoundScreen title="We can’t find that activity" />;
  }

  const deleteWithUndo = () => {
    const isDeleted = writeWithUndo(store, {
      message: 'Activity deleted',
      write: (transaction) => deleteActivity(transaction, activity.id),
      undo: (transaction) => restoreActivity(transaction, activity),
    });
    if (isDeleted) {
      setDeletedActivity(activity);
      navigateBack();
    }
  };

  return (
    <StackScreen
      title="Activity"
      trailing={
        <>
          {/* At the bottom, the second tap of a double tap on the form's Save would press it. */}
          <IconButton
            icon="trash"
            iconSize={22}
            tone="danger"
            accessibilityLabel="Delete activity"
            isDisabled={deletedActivity !== null}
            onPress={deleteWithUndo}
          />
          <TextButton
            label="Edit"
            onPress={() =>
              router.navigate({ pathname: '/activities/[id]/edit', params: { id: activity.id } })
            }
          />
        </>
      }
    >
      <ActivitySummary activity={activity} />
      <DeferredContent>
        <LinkSections activity={activity} />
        <CertificateSection activity={activity} />
        {activity.notes ? (
          <Section title="Notes">
            <Card>
              <Text selectable>{activity.notes}</Text>
            </Card>
          </Section>
        ) : null}
      </DeferredContent>
    </StackScreen>
  );
}
