import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ContentTone } from '../theme/tones';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from './touchTarget';
import { type PressHandler, useExclusivePress } from './useExclusivePress';

interface TextButtonProps {
  label: string;
  onPress: PressHandler;
  tone?: ContentTone;
  accessibilityLabel?: string;
}

/** A compact text action for a header, a section title, a banner or a toast. */
export function TextButton({
  accessibilityLabel,
  label,
  onPress,
  tone = 'accent',
}: TextButtonProps) {
  const { handlePress, isPending } = useExclusivePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isPending}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        variant="bodyStrong"
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: theme.spacing.sm,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
