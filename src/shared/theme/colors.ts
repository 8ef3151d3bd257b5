import { type AccentColors, type AccentName, ACCENTS } from './accents';

export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS = {
  background: '#F7F2E7',
  card: '#FFFDF8',
  inset: '#EFE8D8',
  text: '#1D2320',
  textSecondary: '#5E665F',
  separator: '#E6DECB',
  outline: '#7D857E',
  success: '#35702A',
  successContainer: '#E3F0D9',
  warning: '#935600',
  warningRing: '#DE8F12',
  warningContainer: '#FCEBC8',
  danger: '#B3382C',
  dangerContainer: '#FBE3DF',
  toast: '#1D2320',
  onToast: '#F7F2E7',
  leaf: '#7DB75B',
  paper: '#FFFFFF',
  scrim: 'rgba(17, 22, 20, 0.48)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#111614',
  card: '#1B2220',
  inset: '#27302D',
  text: '#EEF2EC',
  textSecondary: '#A0ABA3',
  separator: '#2B3431',
  outline: '#7F8A83',
  success: '#97D283',
  successContainer: '#21341C',
  warning: '#F5BE62',
  warningRing: '#F0AC3A',
  warningContainer: '#3B2C10',
  danger: '#FF9C8F',
  dangerContainer: '#40201C',
  toast: '#36413D',
  onToast: '#EEF2EC',
  leaf: '#8CC769',
  paper: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export type ThemeColors = AccentColors & typeof LIGHT_COLORS & { toastAction: string };

export type ColorRole = keyof ThemeColors;

export function getThemeColors(colorScheme: ColorScheme, accentName: AccentName): ThemeColors {
  const accent = ACCENTS[accentName];
  return {
    ...(colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    ...accent[colorScheme],
    // A toast is dark in both color schemes.
    toastAction: accent.dark.accent,
  };
}
