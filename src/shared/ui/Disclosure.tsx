import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from './touchTarget';

interface DisclosureProps {
  title: string;
  /** Describes the content while it is collapsed. */
  summary?: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content when it becomes true, so that a field error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  children,
  hasError = false,
  isInitiallyExpanded = false,
  summary,
  title,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong" tone="accent">
            {title}
          </Text>
          {summary !== undefined && !isExpanded && (
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} tone="accent" />
      </Pressable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.sm,
    paddingRight: theme.spacing.lg,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
