import type { Credential } from '@/entities/credential/model';
import type { Tier } from '@/entities/entitlement/model';
import { getCredentialTotals } from '@/entities/progress/lib/cycleTotals';
import type { CredentialTotals } from '@/entities/progress/model';
import { createDefaultReminderSetting } from '@/entities/reminderSetting/model';
import type { ReminderSettingChanges } from '@/entities/reminderSetting/service';
import { planNotifications } from '@/features/reminders/lib/reminderPlan';
import { type CalendarDate, toCalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { LocalNotification } from '@/shared/services/notifier';

import { twoYearCredential } from './factories';
import { createCredit, toCredential } from './progressFactories';

/** The halfway day of `twoYearCredential`. */
export const HALFWAY_DATE = '2028-01-16';

interface PlanOptions {
  setting?: ReminderSettingChanges;
  tier?: Tier;
  hour?: number;
}

export function createTotals(credential: Credential, hoursByCategory: Record<string, number> = {}) {
  const completedOn = credential.cycles[0]?.cycleStart ?? credential.cycleStart;
  return getCredentialTotals(
    credential,
    Object.entries(hoursByCategory).map(([category, hours]) =>
      createCredit(hours, completedOn, { category }),
    ),
  );
}

export const createTwoYearTotals = (hours: number, name = twoYearCredential.name) =>
  createTotals(toCredential({ ...twoYearCredential, name }), { general: hours });

export function createPlan(
  totalsList: CredentialTotals[],
  today: CalendarDate,
  options: PlanOptions = {},
) {
  const { hour = 12, setting, tier = 'pro' } = options;
  const settingsById = new Map(
    totalsList.map(({ credential: { id } }) => [
      id,
      { ...createDefaultReminderSetting(id), ...setting },
    ]),
  );
  const nowMs = toLocalDate(today, hour).getTime();
  return planNotifications({ totalsList, settingsById, tier, nowMs });
}

export const filterByKind = (plan: LocalNotification[], kind: string) =>
  plan.filter(({ id }) => id.startsWith(`${kind}:`));

export const listDates = (plan: LocalNotification[], kind: string) =>
  filterByKind(plan, kind).map(({ fireAtMs }) => toCalendarDate(fireAtMs));
