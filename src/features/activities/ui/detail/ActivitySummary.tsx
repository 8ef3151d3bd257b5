import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import type { Activity } from '@/entities/activity/model';
import { getCategoryName } from '@/entities/category/lib/categoryName';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

export function ActivitySummary({ activity }: { activity: Activity }) {
  const { completedOn, hours, provider, title } = activity;
  const parts = getCategoryHours(activity);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="section" selectable>
          {title}
        </Text>
        {provider !== '' && <Text tone="secondary">{provider}</Text>}
      </View>
      <View style={styles.figures}>
        <Text variant="headline" tone="accent">
          {formatHours(hours)}
        </Text>
        <Text variant="callout" tone="secondary" style={styles.date}>
          {`Completed ${formatDate(completedOn)}`}
        </Text>
      </View>
      <View style={styles.badges}>
        {parts.map((part) => (
          <Badge
            key={part.category}
            tone="accent"
            label={
              parts.length > 1
                ? `${getCategoryName(part.category)} · ${formatHours(part.hours)}`
                : getCategoryName(part.category)
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  heading: { gap: theme.spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.spacing.md,
  },
  date: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
}));
