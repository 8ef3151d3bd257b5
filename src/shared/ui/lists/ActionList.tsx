import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A rounded group of rows with a separator between its direct children. */
export function ActionList({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.surface(true, true)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ActionListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives one row of a virtualized list its part of an `ActionList`'s shape. */
export function ActionListItem({ children, isFirst, isLast }: ActionListItemProps) {
  return (
    <View style={styles.surface(isFirst, isLast)}>
      {children}
      {!isFirst && <View style={[styles.separator, styles.overlaid]} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: (isTopRounded: boolean, isBottomRounded: boolean) => ({
    overflow: 'hidden',
    borderTopLeftRadius: isTopRounded ? theme.radii.card : 0,
    borderTopRightRadius: isTopRounded ? theme.radii.card : 0,
    borderBottomLeftRadius: isBottomRounded ? theme.radii.card : 0,
    borderBottomRightRadius: isBottomRounded ? theme.radii.card : 0,
    backgroundColor: theme.colors.card,
  }),
  separator: {
    height: 1,
    marginHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.separator,
  },
  // Keeps an item's height independent of its index.
  overlaid: { position: 'absolute', top: 0, right: 0, left: 0 },
}));
