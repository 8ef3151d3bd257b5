import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Progress } from '@/entities/progress/model';
import { CredentialRing } from '@/entities/progress/ui/CredentialRing';
import { StatusBadges } from '@/entities/progress/ui/StatusBadges';
import { formatMonthDay } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { describeCycleDates } from '../../lib/detailText';

const RING_SIZE = 188;
/** At large text sizes the label is under the ring. */
const EMPTY_RING_SIZE = 120;
/** A longer figure would touch the ring in the display size. */
const MAX_DISPLAY_LENGTH = 5;

export function ProgressSummary({ progress }: { progress: Progress }) {
  const isLargeText = useIsLargeText();
  const { cycleEnd, requiredHours } = progress.cycle;
  const [figure, caption] =
    requiredHours === 0
      ? [formatMonthDay(cycleEnd), 'no hours required']
      : [formatHours(progress.earnedHours), `of ${formatHours(requiredHours)} required`];

  return (
    <View style={styles.summary}>
      <CredentialRing progress={progress} size={isLargeText ? EMPTY_RING_SIZE : RING_SIZE}>
        <Text variant={figure.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{figure}</Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </CredentialRing>
      <StatusBadges isCentered progress={progress} />
      <Text variant="caption" tone="secondary" align="center">
        {describeCycleDates(progress)}
      </Text>
      {progress.status === 'complete' && (
        <Text variant="caption" tone="secondary" align="center">
          Your board may require more than hours.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { alignItems: 'center', gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
}));
