import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { TextVariant } from '@/shared/theme/typography';

import { closeDevMenu } from './devMenuStore';

interface MenuTextProps {
  variant?: TextVariant;
  isInverted?: boolean;
  children: ReactNode;
}

export function MenuText({ children, isInverted = false, variant = 'caption' }: MenuTextProps) {
  return (
    <Text allowFontScaling={false} style={styles.text(variant, isInverted)}>
      {children}
    </Text>
  );
}

export function MenuSection({ children, title }: { title: string; children: ReactNode }) {
  return (
    <View aria-label={title} role="group" style={styles.section}>
      <MenuText variant="bodyStrong">{title}</MenuText>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

/** A button that closes the menu, so that its effect on the app is visible. */
export function MenuAction({ label, onPress }: { label: string; onPress?: () => void }) {
  function handlePress() {
    closeDevMenu();
    onPress?.();
  }

  return (
    <Pressable onPress={handlePress} role="button" style={styles.pill(false)}>
      <MenuText>{label}</MenuText>
    </Pressable>
  );
}

interface MenuChoiceProps<Value> {
  label: string;
  /** Maps each option's label to its value. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function MenuChoice<Value>({ label, onChange, options, value }: MenuChoiceProps<Value>) {
  return (
    <View aria-label={label} role="radiogroup" style={styles.choice}>
      <MenuText variant="captionStrong">{label}</MenuText>
      <View style={styles.row}>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <Pressable
            aria-checked={optionValue === value}
            key={optionLabel}
            onPress={() => onChange(optionValue)}
            role="radio"
            style={styles.pill(optionValue === value)}
          >
            <MenuText isInverted={optionValue === value}>{optionLabel}</MenuText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing, typography }) => ({
  text: (variant: TextVariant, isInverted: boolean) => ({
    ...typography[variant],
    color: isInverted ? colors.background : colors.text,
  }),
  section: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  choice: { width: '100%', gap: spacing.xs },
  pill: (isSelected: boolean) => ({
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: isSelected ? colors.text : colors.inset,
  }),
}));
