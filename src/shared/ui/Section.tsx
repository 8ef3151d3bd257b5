import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import { MIN_TOUCH_TARGET } from './touchTarget';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  /** An `IconButton` or a `TextButton`. */
  action?: ReactNode;
}

/** A section's title on its own, for the header items of a virtualized list. */
export function SectionHeader({ action, title, trailingText }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {trailingText !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {trailingText}
        </Text>
      )}
      {action}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  footnote?: string;
}

export function Section({ children, footnote, ...headerProps }: SectionProps) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>
        {children}
        {footnote !== undefined && (
          <Text variant="caption" tone="secondary" style={styles.note}>
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_TARGET,
  },
  title: { flexShrink: 1, paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  content: { gap: theme.spacing.sm },
  note: { paddingHorizontal: theme.spacing.sm },
}));
