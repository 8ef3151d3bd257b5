import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getProgressTone } from '@/entities/progress/lib/statusLabel';
import type { Progress } from '@/entities/progress/model';
import { CredentialRing } from '@/entities/progress/ui/CredentialRing';
import { StatusBadges } from '@/entities/progress/ui/StatusBadges';
import { formatHours } from '@/shared/lib/hours';
import { Icon } from '@/shared/ui/Icon';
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
  const { requiredHours } = progress.cycle;
  const figure = formatHours(progress.earnedHours);

  return (
    <View style={styles.summary}>
      <CredentialRing progress={progress} size={isLargeText ? EMPTY_RING_SIZE : RING_SIZE}>
        {requiredHours === 0 ? (
          !isLargeText && <Icon name="calendar" size={44} tone={getProgressTone(progress)} />
        ) : (
          <Text variant={figure.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{figure}</Text>
        )}
        <Text variant="caption" tone="secondary">
          {requiredHours === 0 ? 'no hours required' : `of ${formatHours(requiredHours)} required`}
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
