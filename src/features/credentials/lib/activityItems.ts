import { and, inArray } from 'drizzle-orm';

import { selectLinkedActivityIds } from '@/entities/activity/lib/linkedActivityIds';
import {
  activityRowColumns,
  isLiveActivity,
  newestFirstOrder,
} from '@/entities/activity/lib/queries';
import { type ActivityRowFields, activityTable } from '@/entities/activity/model';
import { findCycle } from '@/entities/credential/lib/cycleDates';
import type { Cycle } from '@/entities/credential/model';
import type { Progress } from '@/entities/progress/model';
import { formatDate } from '@/shared/lib/formatDate';
import type { Database } from '@/shared/services/database';

/** Longer sections are collapsed, so that the rules and actions under them stay in reach. */
const COLLAPSED_ROW_COUNT = 5;

export type SectionName = 'counted' | 'uncounted';

interface ActivityEntry {
  activity: ActivityRowFields;
  /** The credited hours. */
  hours?: number;
  /** Why the activity does not count. */
  subtitle?: string;
}

export interface ActivitySections extends Record<SectionName, ActivityEntry[]> {
  /** The number of linked activities that count toward another cycle. */
  otherCycleCount: number;
}

export type ActivityItem = { key: string } & (
  | { type: 'activity'; entry: ActivityEntry; isFirst: boolean; isLast: boolean }
  | { type: 'expander'; sectionName: SectionName; rowCount: number }
  | { type: 'uncountedHeader' }
);

/** Newest first. */
export function selectLinkedActivities(
  database: Database,
  credentialId: string,
): ActivityRowFields[] {
  return database
    .select(activityRowColumns)
    .from(activityTable)
    .where(
      and(
        isLiveActivity,
        inArray(activityTable.id, selectLinkedActivityIds(database, credentialId)),
      ),
    )
    .orderBy(...newestFirstOrder)
    .all();
}

function describeExclusion({ completedOn }: ActivityRowFields, { cycleStart }: Cycle): string {
  const relation = completedOn < cycleStart ? 'before this cycle starts' : 'after this cycle ends';
  return `Completed ${formatDate(completedOn)}, ${relation}`;
}

export function getActivitySections(
  linkedActivities: ActivityRowFields[],
  { credential, credits, cycle }: Progress,
): ActivitySections {
  const hoursById = new Map(credits.map((credit) => [credit.activityId, credit.creditedHours]));
  const counted = linkedActivities
    .filter(({ id }) => hoursById.has(id))
    .map((activity) => ({ activity, hours: hoursById.get(activity.id) }));
  const uncounted = linkedActivities
    .filter(({ completedOn }) => findCycle(credential, completedOn) === null)
    .map((activity) => ({ activity, subtitle: describeExclusion(activity, cycle) }));
  const otherCycleCount = linkedActivities.length - counted.length - uncounted.length;
  return { counted, uncounted, otherCycleCount };
}

export function getActivityItems(
  sections: ActivitySections,
  expandedNames: SectionName[],
): ActivityItem[] {
  const getSectionItems = (sectionName: SectionName): ActivityItem[] => {
    const entries = sections[sectionName];
    const rowCount = entries.length;
    // An expander in place of a single row would save no space.
    const isCollapsed = rowCount > COLLAPSED_ROW_COUNT + 1 && !expandedNames.includes(sectionName);
    const rows = (isCollapsed ? entries.slice(0, COLLAPSED_ROW_COUNT) : entries).map(
      (entry, index): ActivityItem => ({
        type: 'activity',
        key: entry.activity.id,
        entry,
        isFirst: index === 0,
        isLast: index === rowCount - 1,
      }),
    );
    return isCollapsed
      ? [...rows, { type: 'expander', key: sectionName, sectionName, rowCount }]
      : rows;
  };

  const items = getSectionItems('counted');
  return sections.uncounted.length === 0
    ? items
    : [...items, { type: 'uncountedHeader', key: 'header' }, ...getSectionItems('uncounted')];
}
