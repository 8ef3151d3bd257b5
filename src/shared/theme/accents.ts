export const ACCENT_NAMES = ['teal', 'blue', 'violet', 'plum', 'slate'] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];

export const DEFAULT_ACCENT: AccentName = 'teal';

export interface AccentColors {
  accent: string;
  onAccent: string;
  accentContainer: string;
}

interface Accent {
  label: string;
  light: AccentColors;
  dark: AccentColors;
}

export const ACCENTS: Record<AccentName, Accent> = {
  teal: {
    label: 'Teal',
    light: { accent: '#0B7268', onAccent: '#FFFFFF', accentContainer: '#D9EFEA' },
    dark: { accent: '#5AD1C1', onAccent: '#04241F', accentContainer: '#153833' },
  },
  blue: {
    label: 'Blue',
    light: { accent: '#1D5FB0', onAccent: '#FFFFFF', accentContainer: '#DEE9F8' },
    dark: { accent: '#8DBDFA', onAccent: '#071D39', accentContainer: '#192F4B' },
  },
  violet: {
    label: 'Violet',
    light: { accent: '#5B4BBA', onAccent: '#FFFFFF', accentContainer: '#E8E4F8' },
    dark: { accent: '#BAB0FB', onAccent: '#1B1342', accentContainer: '#2C284D' },
  },
  plum: {
    label: 'Plum',
    light: { accent: '#86388E', onAccent: '#FFFFFF', accentContainer: '#F3E1F3' },
    dark: { accent: '#E3A6EA', onAccent: '#310D36', accentContainer: '#3C2340' },
  },
  slate: {
    label: 'Slate',
    light: { accent: '#3C4F60', onAccent: '#FFFFFF', accentContainer: '#E0E6EB' },
    dark: { accent: '#B7C9D9', onAccent: '#121D27', accentContainer: '#28343F' },
  },
};
