import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { PRESSED_OPACITY } from './touchTarget';
import { useIsLargeText } from './useIsLargeText';

const MIN_SIZE = 56;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Positioned by `TabScreen`. At large text sizes it shows a plus, since its label would cover the list. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button(isLargeText), pressed && styles.pressed]}
    >
      <Icon name={isLargeText ? 'plus' : icon} size={isLargeText ? 32 : 22} tone="onAccent" />
      {!isLargeText && (
        <Text variant="bodyStrong" tone="onAccent">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isLargeText: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minWidth: MIN_SIZE,
    minHeight: MIN_SIZE,
    paddingHorizontal: isLargeText ? 0 : theme.spacing.xl,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.floatingShadow,
  }),
  pressed: { opacity: PRESSED_OPACITY },
}));
