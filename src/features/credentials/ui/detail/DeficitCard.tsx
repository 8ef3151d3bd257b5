import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Progress } from '@/entities/progress/model';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { getDeficitSummary } from '../../lib/detailText';

export function DeficitCard({ progress }: { progress: Progress }) {
  const summary = getDeficitSummary(progress);
  if (summary === null) {
    return null;
  }
  const { details, title } = summary;

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{details.length > 0 ? `${title}, including:` : title}</Text>
      {details.map((detail) => (
        <View key={detail} style={styles.detail}>
          <Text aria-hidden variant="callout" tone="secondary">
            •
          </Text>
          <Text variant="callout" style={styles.detailText}>
            {detail}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xs },
  detail: { flexDirection: 'row', gap: theme.spacing.sm },
  detailText: { flex: 1 },
}));
