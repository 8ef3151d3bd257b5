import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ContentTone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET } from './touchTarget';
import { type PressHandler, useExclusivePress } from './useExclusivePress';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  tone?: ContentTone;
  iconSize?: number;
  /** Draws a circular background, for use over an image. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  accessibilityLabel,
  icon,
  iconSize = 24,
  isDisabled = false,
  isFilled = false,
  onPress,
  tone = 'accent',
}: IconButtonProps) {
  const { handlePress, isPending } = useExclusivePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filled,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
  filled: { backgroundColor: theme.colors.card },
  pressed: { backgroundColor: theme.colors.inset },
  disabled: { opacity: DISABLED_OPACITY },
}));
