import type { CalendarDate } from '@/shared/lib/calendarDate';
import { groupBy } from '@/shared/lib/groupBy';
import { sumHours } from '@/shared/lib/hours';

import type { SearchResult } from './searchActivities';

export interface ActivityItem {
  type: 'activity';
  key: string;
  hours: number;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = ActivityItem | { type: 'month'; key: CalendarDate; hours: number };

/** An activity's key is its id, and a month's key is its first day. */
export function createListItems(results: SearchResult[]): ListItem[] {
  const items: ListItem[] = [];
  for (const [month, monthResults] of groupBy(results, (result) =>
    result.completedOn.slice(0, 7),
  )) {
    items.push({
      type: 'month',
      key: `${month}-01`,
      hours: sumHours(monthResults.map((result) => result.hours)),
    });
    monthResults.forEach(({ hours, id }, index) =>
      items.push({
        type: 'activity',
        key: id,
        hours,
        isFirst: index === 0,
        isLast: index === monthResults.length - 1,
      }),
    );
  }
  return items;
}
