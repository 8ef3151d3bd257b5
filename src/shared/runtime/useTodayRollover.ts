import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, toLocalDate } from '../lib/calendarDate';
import { useRuntime } from './RuntimeContext';

/** Advances today at local midnight and on each return to the foreground. */
export function useTodayRollover(): void {
  const runtime = useRuntime();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function restartMidnightTimer() {
      clearTimeout(midnightTimer);
      runtime.refreshToday();
      const midnightMs = toLocalDate(addDays(runtime.todayStore.getState(), 1)).getTime();
      midnightTimer = setTimeout(
        restartMidnightTimer,
        midnightMs - runtime.services.clock.getTimeMs(),
      );
    }

    restartMidnightTimer();
    const unsubscribeFromForeground = runtime.subscribeToForeground(restartMidnightTimer);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runtime.notifyForeground();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      unsubscribeFromForeground();
      appStateSubscription.remove();
    };
  }, [runtime]);
}
