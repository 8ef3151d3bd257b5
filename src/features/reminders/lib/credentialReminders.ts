import { isInCycle } from '@/entities/credential/lib/cycleDates';
import { getPace } from '@/entities/progress/lib/pace';
import type { AnnualRequirement, CredentialTotals, CycleTotals } from '@/entities/progress/model';
import { DEADLINE_OFFSETS, type ReminderSetting } from '@/entities/reminderSetting/model';
import { addDays, type CalendarDate } from '@/shared/lib/calendarDate';

import { getNextOccurrence } from './cadence';

export const RENEWAL_OFFSETS = [30, 7];

type ReminderTopic =
  { kind: 'annualMinimum'; year: AnnualRequirement } | { kind: 'deadline' | 'pace' | 'renewal' };

export type Reminder = ReminderTopic & {
  date: CalendarDate;
  totals: CredentialTotals;
  cycleIndex: number;
};

export interface ReminderSource {
  totals: CredentialTotals;
  /** Its `cadence` is the one that the tier allows. */
  setting: ReminderSetting;
}

interface DueDate {
  topic: ReminderTopic;
  dueDate: CalendarDate;
  offsets: number[];
}

function listDueDates(
  { setting, totals }: ReminderSource,
  { cycle, deficitHours, years }: CycleTotals,
): DueDate[] {
  const dueDate = cycle.cycleEnd;
  if (deficitHours === 0) {
    const needsRenewal = setting.renewalOn && cycle.cycleIndex === totals.credential.cycleIndex;
    return needsRenewal ? [{ topic: { kind: 'renewal' }, dueDate, offsets: RENEWAL_OFFSETS }] : [];
  }
  const offsets = DEADLINE_OFFSETS.filter((offset) => setting.deadlineOffsets.includes(offset));
  // A year that ends with the cycle is covered by the cycle's own reminders.
  const owedYears = years.filter((year) => year.deficitHours > 0 && year.endDate < dueDate);
  return [
    ...owedYears.map((year): DueDate => ({
      topic: { kind: 'annualMinimum', year },
      dueDate: year.endDate,
      offsets,
    })),
    { topic: { kind: 'deadline' }, dueDate, offsets },
  ];
}

/** Lists the deadline, annual minimum and renewal reminders of every cycle from `firstDate` on. */
export function listDueDateReminders(source: ReminderSource, firstDate: CalendarDate): Reminder[] {
  const { totals } = source;
  return totals.cycleTotals
    .filter(({ cycle }) => cycle.cycleEnd >= firstDate)
    .flatMap((cycleTotals) => {
      const { cycleIndex, cycleStart } = cycleTotals.cycle;
      return listDueDates(source, cycleTotals)
        .flatMap(({ topic, dueDate, offsets }) =>
          offsets.map((offset) => ({
            ...topic,
            date: addDays(dueDate, -offset),
            totals,
            cycleIndex,
          })),
        )
        .filter(({ date }) => date >= firstDate && date >= cycleStart);
    });
}

/**
 * Judges pace at the next occurrence. A credential that is behind then gets every occurrence up to
 * the end of that cycle, at most `maxCount`; any other gets none.
 */
export function listPaceReminders(
  { setting, totals }: ReminderSource,
  firstDate: CalendarDate,
  maxCount: number,
): Reminder[] {
  if (!setting.paceOn || maxCount === 0) {
    return [];
  }
  let date = getNextOccurrence(setting.cadence, firstDate);
  const cycleTotals = totals.cycleTotals.find(({ cycle }) => isInCycle(cycle, date));
  if (!cycleTotals || getPace(cycleTotals.cycle, cycleTotals.earnedHours, date).behindHours === 0) {
    return [];
  }
  const { cycleEnd, cycleIndex } = cycleTotals.cycle;
  const reminders: Reminder[] = [];
  while (date <= cycleEnd && reminders.length < maxCount) {
    reminders.push({ kind: 'pace', date, totals, cycleIndex });
    date = getNextOccurrence(setting.cadence, addDays(date, 1));
  }
  return reminders;
}
