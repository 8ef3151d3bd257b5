import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '../../theme/tones';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  fraction: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({ accessibilityLabel, fraction, tone = 'accent' }: ProgressBarProps) {
  // Rounding down keeps an incomplete bar from reporting 100%.
  const percentage = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill(tone), { width: `${percentage}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: theme.radii.pill,
    minHeight: BAR_HEIGHT,
    backgroundColor: theme.colors.inset,
  },
  fill: (tone: Tone) => ({
    minWidth: BAR_HEIGHT,
    minHeight: BAR_HEIGHT,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[TONE_ROLES[tone].graphic],
  }),
}));
