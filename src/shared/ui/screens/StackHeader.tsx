import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../IconButton';
import { MAX_BAR_FONT_SCALE, Text } from '../Text';
import { MIN_TOUCH_TARGET } from '../touchTarget';
import { navigateBack } from './navigateBack';

export interface StackHeaderProps {
  /** Text, or a control such as a cycle selector. */
  title?: ReactElement | string;
  /** A back chevron by default, a close button, or a control such as "Discard". */
  leading?: 'back' | 'close' | ReactElement;
  trailing?: ReactNode;
  /** Replaces closing the screen, for the header's button and the system's back gesture. */
  onBack?: () => void;
}

export function StackHeader({
  leading = 'back',
  onBack = navigateBack,
  title,
  trailing,
}: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side('flex-start')}>
        {leading === 'back' && (
          <IconButton icon="chevronLeft" accessibilityLabel="Back" onPress={onBack} />
        )}
        {leading === 'close' && (
          <IconButton icon="close" accessibilityLabel="Close" onPress={onBack} />
        )}
        {typeof leading !== 'string' && leading}
      </View>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side('flex-end')}>{trailing || <View style={styles.spacer} />}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    minHeight: 52,
    paddingHorizontal: theme.spacing.md,
  },
  side: (justifyContent: 'flex-end' | 'flex-start') => ({
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent,
    // Equal minimum widths center the title beside any short action.
    minWidth: MIN_TOUCH_TARGET + theme.spacing.xxl,
  }),
  center: { flexShrink: 1 },
  spacer: { width: MIN_TOUCH_TARGET },
}));
