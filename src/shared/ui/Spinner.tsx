import { ActivityIndicator, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { CONTENT_TONE_ROLES, type ContentTone } from '../theme/tones';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  accessibilityLabel?: string;
  size?: 'large' | 'small';
  tone?: ContentTone;
}

export function Spinner({ accessibilityLabel, size = 'small', tone = 'accent' }: SpinnerProps) {
  const { theme } = useUnistyles();
  const hasLabel = accessibilityLabel !== undefined;
  return (
    // The native ActivityIndicator ignores `aria-*` props, so the wrapper carries them.
    <View
      accessible={hasLabel}
      role={hasLabel ? 'progressbar' : undefined}
      aria-hidden={!hasLabel}
      aria-label={accessibilityLabel}
    >
      <ActivityIndicator aria-hidden color={theme.colors[CONTENT_TONE_ROLES[tone]]} size={size} />
    </View>
  );
}
