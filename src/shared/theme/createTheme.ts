import type { AccentName } from './accents';
import { type ColorScheme, getThemeColors } from './colors';
import { TYPE_SCALE } from './typography';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

const RADII = { small: 8, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export function createTheme(colorScheme: ColorScheme, accentName: AccentName) {
  return {
    isDark: colorScheme === 'dark',
    colors: getThemeColors(colorScheme, accentName),
    typography: TYPE_SCALE,
    spacing: SPACING,
    radii: RADII,
    floatingShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  };
}

export type Theme = ReturnType<typeof createTheme>;
