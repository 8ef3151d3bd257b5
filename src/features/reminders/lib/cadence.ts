import { canUseFeature } from '@/entities/entitlement/lib/tier';
import type { Tier } from '@/entities/entitlement/model';
import type { Cadence } from '@/entities/reminderSetting/model';
import {
  addMonths,
  type CalendarDate,
  createCalendarDate,
  fromEpochDay,
  getDateParts,
  toEpochDay,
} from '@/shared/lib/calendarDate';

/** A Monday. Counting from a fixed day keeps an edit from moving the biweekly reminders. */
const ANCHOR_EPOCH_DAY = toEpochDay('1970-01-05');
const PERIOD_DAYS = { weekly: 7, biweekly: 14 };

export function canUseCadence(tier: Tier, cadence: Cadence): boolean {
  return cadence === 'monthly' || canUseFeature(tier, 'customCadence');
}

/** A downgrade leaves the stored cadence unchanged, so that an upgrade restores it. */
export function getEffectiveCadence(tier: Tier, cadence: Cadence): Cadence {
  return canUseCadence(tier, cadence) ? cadence : 'monthly';
}

/** Returns the first occurrence on or after `date`. */
export function getNextOccurrence(cadence: Cadence, date: CalendarDate): CalendarDate {
  if (cadence === 'monthly') {
    const { year, month, day } = getDateParts(date);
    return day === 1 ? date : addMonths(createCalendarDate(year, month, 1), 1);
  }
  const periodDays = PERIOD_DAYS[cadence];
  const periodCount = Math.ceil((toEpochDay(date) - ANCHOR_EPOCH_DAY) / periodDays);
  return fromEpochDay(ANCHOR_EPOCH_DAY + periodCount * periodDays);
}
