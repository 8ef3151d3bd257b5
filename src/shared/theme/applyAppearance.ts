import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import type { AccentName } from './accents';
import type { ColorScheme } from './colors';
import { createTheme } from './createTheme';

export interface AppearanceSettings {
  theme: 'system' | ColorScheme;
  accent: AccentName;
}

export function applyAppearance({ accent, theme }: AppearanceSettings): void {
  // Alerts, pickers, the keyboard and the native tab bar follow the system appearance.
  Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme);

  UnistylesRuntime.updateTheme('light', () => createTheme('light', accent));
  UnistylesRuntime.updateTheme('dark', () => createTheme('dark', accent));
  UnistylesRuntime.setAdaptiveThemes(theme === 'system');
  if (theme !== 'system') {
    UnistylesRuntime.setTheme(theme);
  }
  void setBackgroundColorAsync(UnistylesRuntime.getTheme().colors.background);
}
