import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { useTodayRollover } from '@/shared/runtime/useTodayRollover';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { FailureScreen } from '@/shared/ui/screens/FailureScreen';
import { ToastHost } from '@/shared/ui/toast/ToastHost';

/** A deep link opens its screen above the tabs, so Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your licenses and certificates are safe."
      onRetry={retry}
    />
  );
}

export default function RootLayout() {
  const { theme } = useUnistyles();
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: theme.colors.background },
  };
  useTodayRollover();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
        </ThemeProvider>
        <ToastHost />
        <DoubleTapGuard />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
