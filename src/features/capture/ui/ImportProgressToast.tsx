import { router } from 'expo-router';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

import { markSummarySeen, selectImportSummary } from '../lib/importSummary';
import { formatSummaryCounts, formatSummaryTitle } from '../lib/summaryText';
import { ImportProgress } from './ImportProgress';

const openReviewQueue = () => router.navigate('/review');

/** The progress of a bulk import, then its result until the user opens or dismisses it. */
export function ImportProgressToast() {
  const { store } = useRuntime();
  const summary = useDatabaseQuery(selectImportSummary);
  if (summary === null || summary.isSeen) {
    return null;
  }

  const title = formatSummaryTitle(summary);
  const counts = formatSummaryCounts(summary);
  if (summary.isRunning) {
    return (
      <Card accessibilityLabel={`${title}. ${counts}`} onPress={openReviewQueue}>
        <ImportProgress summary={summary} />
      </Card>
    );
  }
  return (
    <ActionList>
      <View aria-live="polite" style={styles.result}>
        <View style={styles.row}>
          <ListRow
            isEmphasized
            icon="check"
            title={title}
            subtitle={counts}
            accessory={null}
            onPress={openReviewQueue}
          />
        </View>
        <IconButton
          icon="close"
          iconSize={20}
          tone="secondary"
          accessibilityLabel="Dismiss the import result"
          onPress={() => store.write(markSummarySeen)}
        />
      </View>
    </ActionList>
  );
}

const styles = StyleSheet.create((theme) => ({
  result: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
  row: { flex: 1 },
}));
