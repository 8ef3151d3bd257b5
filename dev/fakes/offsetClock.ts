import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { Clock } from '@/shared/services/clock';

export interface OffsetClock extends Clock {
  store: StoreApi<{ offsetMs: number }>;
  /** Moves the clock to noon on `date`, or to the system time when `date` is null. */
  setDate(date: CalendarDate | null): void;
}

/** Returns a clock that runs at a settable offset from the system time. */
export function createOffsetClock(): OffsetClock {
  const store = createStore(() => ({ offsetMs: 0 }));

  return {
    store,
    getTimeMs: () => Date.now() + store.getState().offsetMs,
    setDate: (date) =>
      store.setState({
        offsetMs: date === null ? 0 : toLocalDate(date, 12).getTime() - Date.now(),
      }),
  };
}
