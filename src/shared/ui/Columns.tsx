import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from './useIsLargeText';

interface ColumnsProps {
  children: ReactNode;
  /** The relative width of each child; 1 by default. */
  weights?: number[];
}

/** Lays out its children side by side, or stacked at large text sizes. */
export function Columns({ children, weights = [] }: ColumnsProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container(isLargeText)}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={!isLargeText && { flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    gap: theme.spacing.sm,
  }),
}));
