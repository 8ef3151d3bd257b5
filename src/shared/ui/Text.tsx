import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CONTENT_TONE_ROLES, type ContentTone } from '../theme/tones';
import type { TextVariant } from '../theme/typography';

// Headings start large, so they scale less than body text and their words still fit a 320 pt line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  headline: 1.5,
  section: 1.75,
};

/** For text in pinned bars, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

// Inter's tabular set also widens the hyphen, which makes "audit-ready" read as two words.
const HYPHENATED_WORD_PATTERN = /[a-z]-|-[a-z]/i;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ContentTone;
  align?: 'center' | 'left' | 'right';
}

const UNBREAKABLE_SPACE_PATTERN =
  /\d h\b|\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d/g;

/** A no-break space keeps "8 h" and "Apr 30" on one line. */
const insertNoBreakSpaces = (text: string) =>
  text.replace(UNBREAKABLE_SPACE_PATTERN, (match) => match.replace(' ', '\u00a0'));

export function Text({
  align,
  children,
  style,
  tone = 'primary',
  variant = 'body',
  ...props
}: TextProps) {
  const isTabular = typeof children !== 'string' || !HYPHENATED_WORD_PATTERN.test(children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.text(variant, tone, align), isTabular && styles.tabular, style]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: ContentTone, textAlign: TextProps['align']) => ({
    ...theme.typography[variant],
    color: theme.colors[CONTENT_TONE_ROLES[tone]],
    textAlign,
  }),
  tabular: { fontVariant: ['tabular-nums'] },
}));
