import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { ToastOutlet } from '../toast/ToastOutlet';
import { ScreenBodyContext, useIsScrolled } from './ScreenBodyContext';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { TabHeader } from './TabHeader';

interface TabScreenProps {
  title: string;
  /** Beside the title: a `TextButton`, an `IconButton` or a `Chip`. */
  trailing?: ReactNode;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass false when the children scroll by themselves, as a `ScreenList` does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  children,
  floatingButton,
  isScrollable = true,
  title,
  toolbar,
  trailing,
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const [isScrolled, onScroll] = useIsScrolled();
  const isFocused = useIsFocused();
  // Every tab mounts at launch. A hidden one renders its content after the first paint.
  const isContentMounted = useDeferredValue(true, isFocused);
  const [buttonHeight, setButtonHeight] = useState(0);

  // On iOS a tab's content extends under the tab bar, which its safe area includes.
  // On Android the navigator ends the content above the tab bar.
  const tabBarInset = Platform.OS === 'ios' ? insets.bottom : 0;
  const bottomInset = tabBarInset + (floatingButton ? buttonHeight : 0);

  return (
    <ScreenFrame
      header={<TabHeader title={title} trailing={trailing} isCollapsed={isScrolled} />}
      toolbar={isContentMounted && toolbar}
      isScrolled={isScrolled}
    >
      <ScreenBodyContext value={{ bottomInset, footerHeight: 0, onScroll }}>
        {isContentMounted &&
          (isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children)}
      </ScreenBodyContext>
      <View style={styles.toastSlot(bottomInset)}>
        <ToastOutlet />
      </View>
      {floatingButton && (
        <View
          onLayout={(event) => setButtonHeight(event.nativeEvent.layout.height)}
          style={styles.buttonSlot(tabBarInset)}
        >
          {floatingButton}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  toastSlot: (bottom: number) => ({ position: 'absolute', right: 0, bottom, left: 0 }),
  buttonSlot: (bottom: number) => ({
    position: 'absolute',
    right: theme.spacing.lg,
    bottom,
    paddingBottom: theme.spacing.lg,
  }),
}));
