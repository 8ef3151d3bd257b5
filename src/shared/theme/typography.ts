export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { bold, regular, semibold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.7 },
  headline: { fontFamily: bold, fontSize: 23, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: semibold, fontSize: 19, lineHeight: 26, letterSpacing: -0.25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  callout: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  calloutStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
