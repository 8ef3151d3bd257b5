import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { use } from 'react';

import { SPACING } from '../../theme/createTheme';
import { ScreenBodyContext } from './ScreenBodyContext';

/** A virtualized body for a `TabScreen` or `StackScreen` with `isScrollable={false}`. */
export function ScreenList<Item>(props: LegendListProps<Item>) {
  const { bottomInset, onScroll } = use(ScreenBodyContext);
  return (
    <LegendList
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
      style={{ flex: 1 }}
      contentContainerStyle={{
        paddingTop: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.lg,
        paddingBottom: bottomInset + SPACING.lg,
      }}
      {...props}
    />
  );
}
