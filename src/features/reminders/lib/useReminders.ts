import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useTier } from '@/entities/entitlement/lib/useTier';
import { useCredentialTotals } from '@/entities/progress/lib/useCredentialTotals';
import { selectReminderSettings } from '@/entities/reminderSetting/lib/queries';
import { countDaysBetween } from '@/shared/lib/calendarDate';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { useToday } from '@/shared/runtime/useToday';

import type { ReminderSource } from './credentialReminders';
import { getPermissionStore, refreshPermission } from './notificationPermission';
import type { ReminderSchedule } from './reminderOverview';
import { getFirstReminderDate, listReminderSources, planReminders } from './reminderPlan';

const compareByCycleEnd = (first: ReminderSource, second: ReminderSource) =>
  countDaysBetween(second.totals.credential.cycleEnd, first.totals.credential.cycleEnd);

/** Reads the permission again on foreground, because the user changes it in the system settings. */
export function useNotificationPermission() {
  const runtime = useRuntime();

  useEffect(() => {
    const readPermission = () => void refreshPermission(runtime).catch(logError);
    readPermission();
    return runtime.subscribeToForeground(readPermission);
  }, [runtime]);

  return useStore(getPermissionStore(runtime));
}

/** Returns the active credentials, earliest cycle end first, and the plan that the scheduler makes for them. */
export function useReminders() {
  const { services, subscribeToForeground } = useRuntime();
  const totalsList = useCredentialTotals();
  const settingsById = useRecordQuery(selectReminderSettings);
  const tier = useTier();
  const today = useToday();
  const firstDate = useSyncExternalStore(subscribeToForeground, () =>
    getFirstReminderDate(services.clock.getTimeMs()),
  );

  const sources = listReminderSources({ totalsList, settingsById, tier });
  const schedule: ReminderSchedule = { plan: planReminders(sources, firstDate), firstDate, today };
  return { schedule, sources: [...sources].sort(compareByCycleEnd), tier };
}
