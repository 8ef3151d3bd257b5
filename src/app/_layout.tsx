import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { useTodayRollover } from '@/shared/runtime/useTodayRollover';

/** A deep link opens its screen above the tabs, so Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { theme } = useUnistyles();
  useTodayRollover();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: theme.colors.background },
          }}
        />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
