import type { Cycle } from '@/entities/credential/model';
import { type CalendarDate, countDaysBetween } from '@/shared/lib/calendarDate';
import { toHundredths } from '@/shared/lib/hours';

import type { Progress } from '../model';

const PACE_TOLERANCE_HUNDREDTHS = 50;

export function getPace(
  cycle: Cycle,
  earnedHours: number,
  today: CalendarDate,
): Pick<Progress, 'behindHours' | 'expectedFraction'> {
  const cycleDays = countDaysBetween(cycle.cycleStart, cycle.cycleEnd);
  const elapsedDays = Math.min(Math.max(countDaysBetween(cycle.cycleStart, today), 0), cycleDays);
  const expectedHundredths = (toHundredths(cycle.requiredHours) * elapsedDays) / cycleDays;
  const gapHundredths = expectedHundredths - toHundredths(earnedHours);
  return {
    expectedFraction: elapsedDays / cycleDays,
    behindHours: gapHundredths > PACE_TOLERANCE_HUNDREDTHS ? Math.ceil(gapHundredths / 10) / 10 : 0,
  };
}
