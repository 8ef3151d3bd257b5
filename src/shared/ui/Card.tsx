import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '../theme/tones';
import { PRESSED_OPACITY } from './touchTarget';

interface CardProps {
  children: ReactNode;
  /** Tints the background. */
  tone?: Tone;
  /** Makes the card one button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ accessibilityLabel, children, onPress, style, tone }: CardProps) {
  if (!onPress) {
    return <View style={[styles.card(tone), style]}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card(tone), pressed && styles.pressed, style]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (tone: Tone | undefined) => ({
    padding: theme.spacing.lg,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors[tone ? TONE_ROLES[tone].container : 'card'],
  }),
  pressed: { opacity: PRESSED_OPACITY },
}));
