import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../Icon';

interface SelectionIndicatorProps {
  shape: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function SelectionIndicator({ isChecked, shape }: SelectionIndicatorProps) {
  styles.useVariants({ isChecked, shape });
  return (
    <View style={styles.indicator}>
      {isChecked && shape === 'checkbox' && <Icon name="check" size={18} tone="onAccent" />}
      {isChecked && shape === 'radio' && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.colors.outline,
    variants: {
      shape: {
        checkbox: { borderRadius: theme.radii.small },
        radio: { borderRadius: theme.radii.pill },
      },
      isChecked: {
        true: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
      },
    },
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.onAccent,
  },
}));
