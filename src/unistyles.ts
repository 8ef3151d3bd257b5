import { StyleSheet } from 'react-native-unistyles';

import { DEFAULT_ACCENT } from './shared/theme/accents';
import { createTheme, type Theme } from './shared/theme/createTheme';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: {
    light: createTheme('light', DEFAULT_ACCENT),
    dark: createTheme('dark', DEFAULT_ACCENT),
  },
  settings: { adaptiveThemes: true },
});
