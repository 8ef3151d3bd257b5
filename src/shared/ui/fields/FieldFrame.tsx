import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '../Badge';
import { Text } from '../Text';
import { useIsLargeText } from '../useIsLargeText';

export interface FieldProps {
  label: string;
  /** Takes precedence over `warning` and `hint`. */
  error?: string;
  hint?: string;
  /** Marks a doubtful value, with a badge such as "Check this · 62%". */
  warning?: { badge: string; reason?: string };
  /** Called when the field gains focus or its picker opens. */
  onFocus?: () => void;
}

type FieldMessages = Pick<FieldProps, 'error' | 'hint' | 'warning'>;

export function getFieldMessage({ error, hint, warning }: FieldMessages): string | undefined {
  return error ?? warning?.reason ?? hint;
}

function getFieldStatus({ error, warning }: FieldMessages) {
  if (error) {
    return 'danger';
  }
  return warning ? 'warning' : undefined;
}

interface FieldFrameProps extends FieldMessages {
  isFocused: boolean;
  children: ReactNode;
}

/** A field's card, with its outline and the message under it. */
export function FieldFrame({ children, error, hint, isFocused, warning }: FieldFrameProps) {
  const status = getFieldStatus({ error, warning });
  const message = getFieldMessage({ error, hint, warning });
  styles.useVariants({ outline: status ?? (isFocused ? 'focused' : undefined) });

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.container}>
      <View style={styles.card}>{children}</View>
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={status ?? 'secondary'}
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

interface FieldContentProps extends Pick<FieldProps, 'label' | 'warning'> {
  children: ReactNode;
}

/** A field's label, value and warning badge. */
export function FieldContent({ children, label, warning }: FieldContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.content}>
      <View style={styles.labelRow(isLargeText)}>
        <Text variant="caption" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {warning && <Badge label={warning.badge} tone="warning" />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.card,
    variants: {
      outline: {
        focused: { borderColor: theme.colors.accent },
        warning: { borderColor: theme.colors.warningRing },
        danger: { borderColor: theme.colors.danger },
      },
    },
  },
  content: { flex: 1, paddingHorizontal: 14, paddingVertical: theme.spacing.sm },
  labelRow: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    flexWrap: isStacked ? 'nowrap' : 'wrap',
    alignItems: isStacked ? 'stretch' : 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  }),
  label: { flexShrink: 1 },
  message: { paddingHorizontal: theme.spacing.lg },
}));
