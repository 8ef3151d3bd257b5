import { ActivityIndicator } from 'react-native';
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
  return (
    <ActivityIndicator
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      color={theme.colors[CONTENT_TONE_ROLES[tone]]}
      size={size}
    />
  );
}
