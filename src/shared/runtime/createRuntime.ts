import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDataStore, type DataStore } from '../database/dataStore';
import { migrateDatabase } from '../database/migrateDatabase';
import { type CalendarDate, toCalendarDate } from '../lib/calendarDate';
import type { Services } from '../services/services';

/** The state of one running app, usable with or without React. */
export interface Runtime {
  services: Services;
  store: DataStore;
  todayStore: StoreApi<CalendarDate>;
  /** Reads the clock into `todayStore`. */
  refreshToday(): void;
  /** Refreshes today and calls the foreground listeners. */
  notifyForeground(): void;
  /** Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  await migrateDatabase(services.database);

  const readToday = () => toCalendarDate(services.clock.getTimeMs());
  const todayStore = createStore(readToday);
  const refreshToday = () => todayStore.setState(readToday(), true);
  const foregroundListeners = new Set<() => void>();

  return {
    services,
    store: createDataStore(services),
    todayStore,
    refreshToday,
    notifyForeground() {
      refreshToday();
      foregroundListeners.forEach((listener) => listener());
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
  };
}
