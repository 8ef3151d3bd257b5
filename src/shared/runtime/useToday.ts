import { useStore } from 'zustand';

import type { CalendarDate } from '../lib/calendarDate';
import { useRuntime } from './RuntimeContext';

export function useToday(): CalendarDate {
  return useStore(useRuntime().todayStore);
}
