import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ContentTone } from '../../theme/tones';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { useIsLargeText } from '../useIsLargeText';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleTone?: ContentTone;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A decorative icon, omitted at large text sizes. */
  icon?: IconName;
  /** A ring or a thumbnail. */
  leading?: ReactNode;
  /** A badge or a figure; a button only if the row itself is not pressable. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  /** Sets the title in semibold, for a row that represents a record. */
  isEmphasized?: boolean;
  isDestructive?: boolean;
  /** Ignored at large text sizes. */
  titleLineCount?: number;
}

export function RowContent({
  children,
  icon,
  isDestructive = false,
  isEmphasized = false,
  leading,
  subtitle,
  subtitleTone = 'secondary',
  title,
  titleLineCount,
  trailing,
  value,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  styles.useVariants({ layout: isLargeText ? 'stacked' : 'inline' });

  return (
    <View style={styles.content}>
      {icon && !isLargeText && (
        <IconTile icon={icon} size={32} tone={isDestructive ? 'danger' : 'accent'} />
      )}
      {leading}
      <View style={styles.text}>
        <Text
          variant={isEmphasized ? 'bodyStrong' : 'body'}
          tone={isDestructive ? 'danger' : 'primary'}
          numberOfLines={isLargeText ? undefined : titleLineCount}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
        {children && <View style={styles.detail}>{children}</View>}
      </View>
      {value !== undefined && (
        <Text variant="callout" tone="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    flex: 1,
    variants: {
      layout: {
        inline: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
        stacked: { alignItems: 'flex-start', gap: theme.spacing.sm },
      },
    },
  },
  text: {
    gap: theme.spacing.xxs,
    variants: { layout: { inline: { flex: 1 }, stacked: { alignSelf: 'stretch' } } },
  },
  detail: { gap: theme.spacing.xs, paddingTop: theme.spacing.xxs },
  value: {
    variants: { layout: { inline: { maxWidth: '55%', textAlign: 'right' }, stacked: {} } },
  },
}));
