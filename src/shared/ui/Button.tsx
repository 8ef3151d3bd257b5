import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ContentTone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, PRESSED_OPACITY } from './touchTarget';
import { type PressHandler, useExclusivePress } from './useExclusivePress';

const CONTENT_TONES = {
  primary: 'onAccent',
  tonal: 'accent',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, ContentTone>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: PressHandler;
  variant?: keyof typeof CONTENT_TONES;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  accessibilityLabel,
  icon,
  isBusy = false,
  isDisabled = false,
  label,
  onPress,
  size = 'regular',
  style,
  variant = 'primary',
}: ButtonProps) {
  styles.useVariants({ size, variant });
  const { handlePress, isPending } = useExclusivePress(onPress);
  const isWaiting = isBusy || isPending;
  const tone = CONTENT_TONES[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isWaiting}
      disabled={isDisabled || isWaiting}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isWaiting && <Spinner tone={tone} />}
      {!isWaiting && icon && <Icon name={icon} size={isSmall ? 18 : 22} tone={tone} />}
      <Text
        variant={isSmall ? 'calloutStrong' : 'bodyStrong'}
        tone={tone}
        align="center"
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
    gap: theme.spacing.sm,
    maxWidth: '100%',
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.sheet,
    variants: {
      size: {
        regular: { minHeight: 52, paddingHorizontal: theme.spacing.xl },
        small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: theme.spacing.lg },
      },
      variant: {
        primary: { backgroundColor: theme.colors.accent },
        tonal: { backgroundColor: theme.colors.accentContainer },
        danger: { backgroundColor: theme.colors.dangerContainer },
        plain: { backgroundColor: 'transparent' },
      },
    },
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
