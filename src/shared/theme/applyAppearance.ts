import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, type NativeEventSubscription } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { logError } from '../lib/logError';
import type { AccentName } from './accents';
import { type ColorScheme, getThemeColors } from './colors';
import { createTheme } from './createTheme';

export interface AppearanceSettings {
  theme: 'system' | ColorScheme;
  accent: AccentName;
}

let colorSchemeSubscription: NativeEventSubscription | undefined;

export function applyAppearance({ accent, theme }: AppearanceSettings): void {
  // Alerts, pickers, the keyboard and the native tab bar follow the system appearance.
  Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme);

  UnistylesRuntime.updateTheme('light', () => createTheme('light', accent));
  UnistylesRuntime.updateTheme('dark', () => createTheme('dark', accent));
  UnistylesRuntime.setAdaptiveThemes(theme === 'system');
  if (theme !== 'system') {
    UnistylesRuntime.setTheme(theme);
  }

  // The root view is visible during screen transitions and keyboard animations.
  const applyRootBackground = () => {
    const systemScheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
    const { background } = getThemeColors(theme === 'system' ? systemScheme : theme, accent);
    setBackgroundColorAsync(background).catch(logError);
  };
  applyRootBackground();
  colorSchemeSubscription?.remove();
  colorSchemeSubscription = Appearance.addChangeListener(applyRootBackground);
}
