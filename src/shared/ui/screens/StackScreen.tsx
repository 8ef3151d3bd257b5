import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useDoubleTapGuardOnFocus } from '../DoubleTapGuard';
import { ToastOutlet } from '../toast/ToastOutlet';
import { BackInterceptor } from './BackInterceptor';
import { ScreenBodyContext, useIsScrolled } from './ScreenBodyContext';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface StackScreenProps extends StackHeaderProps {
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when the children scroll by themselves, as a `ScreenList` does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  children,
  footer,
  isScrollable = true,
  toolbar,
  ...headerProps
}: StackScreenProps) {
  const insets = useSafeAreaInsets();
  const [isScrolled, onScroll] = useIsScrolled();
  useDoubleTapGuardOnFocus();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  // The keyboard covers the home bar, so pinned content rises by that much less.
  const keyboardOffset = { opened: insets.bottom };

  return (
    <ScreenFrame
      header={<StackHeader {...headerProps} />}
      toolbar={toolbar}
      isScrolled={isScrolled}
    >
      <ScreenBodyContext
        value={{ bottomInset: footer ? 0 : insets.bottom, footerHeight, onScroll }}
      >
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
      </ScreenBodyContext>
      {footer && (
        <KeyboardStickyView offset={keyboardOffset} style={{ paddingBottom: insets.bottom }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      <KeyboardStickyView
        offset={keyboardOffset}
        style={{ position: 'absolute', right: 0, bottom: insets.bottom + footerHeight, left: 0 }}
      >
        <ToastOutlet />
      </KeyboardStickyView>
      {headerProps.onBack && <BackInterceptor onBack={headerProps.onBack} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    backgroundColor: theme.colors.background,
  },
}));
