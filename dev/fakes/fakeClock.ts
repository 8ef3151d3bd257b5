import { type CalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { Clock } from '@/shared/services/clock';

export interface FakeClock extends Clock {
  setTimeMs(timeMs: number): void;
  /** Sets the clock to `hour` o'clock local time on `date`; noon by default. */
  setDate(date: CalendarDate, hour?: number): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that is constant between calls of its setters. */
export function createFakeClock(initialDate: CalendarDate = '2027-01-10'): FakeClock {
  let currentTimeMs = toLocalDate(initialDate, 12).getTime();

  return {
    getTimeMs: () => currentTimeMs,
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
    setDate(date, hour = 12) {
      currentTimeMs = toLocalDate(date, hour).getTime();
    },
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}
