import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import { selectCredentials } from '@/entities/credential/lib/queries';
import { useReviewCount } from '@/entities/staged/lib/useReviewCount';
import { markSummarySeen, selectImportSummary } from '@/features/capture/lib/importSummary';
import { ImportProgress } from '@/features/capture/ui/ImportProgress';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useDatabaseQuery, useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Card } from '@/shared/ui/Card';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';

import { getQueueEntries } from '../lib/queueEntries';
import { selectReviewQueue } from '../lib/reviewQueue';
import { QueueEntryView } from './QueueEntryView';

const TITLE = 'Review queue';
const ESTIMATED_ROW_HEIGHT = 72;

export function ReviewQueueScreen() {
  const { store } = useRuntime();
  const summary = useDatabaseQuery(selectImportSummary);
  const credentials = useRecordQuery(selectCredentials);
  const entries = getQueueEntries(useDatabaseQuery(selectReviewQueue), credentials);
  const reviewCount = useReviewCount();
  const isRunning = summary?.isRunning ?? false;

  const isShowingNewResult = useIsFocused() && summary !== null && !isRunning && !summary.isSeen;
  useEffect(() => {
    if (isShowingNewResult) {
      store.write(markSummarySeen);
    }
  }, [isShowingNewResult, store]);

  const summaryCard = summary !== null && (
    <Card>
      <ImportProgress summary={summary} />
    </Card>
  );

  if (entries.length === 0 && isRunning) {
    return (
      <StackScreen title={TITLE}>
        {summaryCard}
        <StateView
          illustration="reading"
          title="Reading your certificates"
          message="You can keep using the app. Results appear here as they’re ready."
        />
      </StackScreen>
    );
  }
  if (entries.length === 0) {
    return (
      <StackScreen title={TITLE}>
        <StateView
          illustration="nothingToReview"
          title="Nothing to review"
          message="When a certificate needs a second look, it waits for you here."
          primaryAction={{ label: 'Add CE', onPress: () => router.navigate('/capture') }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={TITLE} isScrollable={false}>
      <ScreenList
        data={entries}
        extraData={credentials}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={
          <View>
            {summaryCard}
            {!isRunning && reviewCount === 0 && (
              <StateView isCompact illustration="nothingToReview" title="Nothing to review" />
            )}
          </View>
        }
        renderItem={({ item }) => <QueueEntryView entry={item} credentials={credentials} />}
      />
    </StackScreen>
  );
}
