import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/shared/ui/Badge';

import { getStatusLabel, hasRegistryProblem, STATUS_TONES } from '../lib/statusLabel';
import type { Progress } from '../model';

export function StatusBadges({
  progress,
  isCentered = false,
}: {
  progress: Progress;
  isCentered?: boolean;
}) {
  return (
    <View style={styles.row(isCentered)}>
      {hasRegistryProblem(progress) && (
        <Badge label="Registry problem" tone="danger" icon="warning" />
      )}
      <Badge
        label={getStatusLabel(progress)}
        tone={STATUS_TONES[progress.status]}
        icon={progress.status === 'complete' ? 'check' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isCentered: boolean) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: isCentered ? 'center' : 'flex-start',
    gap: theme.spacing.xs,
    maxWidth: '100%',
  }),
}));
