import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/shared/ui/progress/ProgressBar';
import { Text } from '@/shared/ui/Text';

import type { ImportSummary } from '../lib/importSummary';
import { formatSummaryCounts, formatSummaryTitle } from '../lib/summaryText';

export function ImportProgress({ summary }: { summary: ImportSummary }) {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="calloutStrong">{formatSummaryTitle(summary)}</Text>
        <Text variant="caption" tone="secondary">
          {formatSummaryCounts(summary)}
        </Text>
      </View>
      {summary.isRunning && (
        <ProgressBar
          fraction={summary.readCount / summary.fileCount}
          accessibilityLabel="Certificates read"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
}));
