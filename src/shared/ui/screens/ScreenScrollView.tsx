import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/createTheme';
import { ScreenBodyContext } from './ScreenBodyContext';

/** Keeps the rest of the focused field's card and its error message above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const { bottomInset, footerHeight, onScroll } = use(ScreenBodyContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.md,
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomInset + SPACING.lg,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
