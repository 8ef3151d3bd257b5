import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from './touchTarget';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` and `radio` report `isSelected` as the checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  accessibilityLabel,
  icon,
  isSelected = false,
  label,
  onPress,
  role = 'button',
  trailingIcon,
}: ChipProps) {
  styles.useVariants({ isSelected });
  const tone = isSelected ? 'accent' : 'secondary';
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked ? 'check' : icon;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={styles.pill}>
        {leadingIcon && <Icon name={leadingIcon} size={16} tone={tone} />}
        <Text
          variant="captionStrong"
          tone={tone}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      label={label}
      accessibilityLabel={`Remove ${label}`}
      isSelected
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: theme.spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.inset,
    variants: { isSelected: { true: { backgroundColor: theme.colors.accentContainer } } },
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
