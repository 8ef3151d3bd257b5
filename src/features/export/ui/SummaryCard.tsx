import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import type { ExportSummary } from '../lib/exportSummary';

export function SummaryCard({ summary }: { summary: ExportSummary }) {
  return (
    <Card tone="accent">
      <View accessible aria-live="polite" style={styles.content}>
        <Text variant="captionStrong" tone="accent">
          {summary.subject}
        </Text>
        <Text variant="title">{summary.title}</Text>
        <Text variant="callout">{summary.detail}</Text>
        {summary.note !== null && <Text variant="callout">{summary.note}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.xs },
}));
