import { router } from 'expo-router';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useReviewCount } from '@/entities/staged/lib/useReviewCount';
import { formatHours } from '@/shared/lib/hours';
import { Card } from '@/shared/ui/Card';
import { Columns } from '@/shared/ui/Columns';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';

function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <View style={styles.statistic}>
      <Text variant="headline">{value}</Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

export function StatCards({ uniqueHours }: { uniqueHours: number }) {
  const reviewCount = useReviewCount();
  const hoursText = formatHours(uniqueHours);
  return (
    <Columns>
      <Card
        style={styles.card}
        accessibilityLabel={`${hoursText} earned this cycle`}
        onPress={() => router.navigate('/activities')}
      >
        <Statistic value={hoursText} label="earned this cycle" />
      </Card>
      <Card
        style={styles.card}
        accessibilityLabel={`${reviewCount} to review`}
        onPress={() => router.navigate('/review')}
      >
        <Statistic value={String(reviewCount)} label="to review" />
        <IconTile icon="inbox" tone={reviewCount > 0 ? 'warning' : 'accent'} />
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.spacing.md,
  },
  statistic: { flex: 1 },
}));
