import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from './touchTarget';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends number | string>({
  accessibilityLabel,
  onChange,
  options,
  value,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track(isLargeText)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="calloutStrong"
              tone={isSelected ? 'onAccent' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    padding: theme.spacing.xs,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.inset,
  }),
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.sheet - theme.spacing.xs,
  },
  selected: { backgroundColor: theme.colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
