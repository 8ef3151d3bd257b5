import { and, desc, eq, gte, isNull, lte, notInArray, type SQL, sql } from 'drizzle-orm';

import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { isLiveActivity } from '@/entities/activity/lib/queries';
import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import { isSameCategory } from '@/entities/category/lib/categoryName';
import type { CategoryId } from '@/entities/category/model';
import { credentialTable } from '@/entities/credential/model';
import type { CalendarDate, DateRange } from '@/shared/lib/calendarDate';
import { sumHours } from '@/shared/lib/hours';
import { normalizeText } from '@/shared/lib/normalizeText';
import type { Database } from '@/shared/services/database';

/** The `credentialId` that selects activities without a live link. */
export const NO_CREDENTIAL = 'none';

export interface ActivityFilter extends Partial<DateRange> {
  query?: string;
  credentialId?: string;
  category?: CategoryId;
}

export interface SearchResult {
  id: string;
  completedOn: CalendarDate;
  /** The hours that count for the filter's credential and category. */
  hours: number;
}

export type ActivityTuple = [
  id: string,
  completedOn: CalendarDate,
  creditedHours: number,
  text: null | string,
  categoryFields: [hours: number, category: CategoryId, splitJson: string] | null,
];

const isLiveLink = isNull(activityCredentialTable.deletedAt);

const NON_ASCII_PATTERN = /[^ -~]/;

/** iOS types curly quotes, and certificates print either kind. ASCII text needs only lowercasing. */
function getSearchKey(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? normalizeText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"')
    : text.toLowerCase();
}

function isUnlinked(database: Database): SQL {
  const linkedIds = database
    .select({ id: activityCredentialTable.activityId })
    .from(activityCredentialTable)
    .innerJoin(credentialTable, eq(credentialTable.id, activityCredentialTable.credentialId))
    .where(and(isLiveLink, isNull(credentialTable.deletedAt)));
  return notInArray(activityTable.id, linkedIds);
}

/** Reads one JSON text, and only the columns that `filter` needs, to keep 5,000 rows fast. */
function selectActivityTuples(database: Database, filter: ActivityFilter): ActivityTuple[] {
  const { category, categorySplit, completedOn, createdAt, hours, id, notes, provider, title } =
    activityTable;
  const link = activityCredentialTable;
  const linkedId = filter.credentialId === NO_CREDENTIAL ? undefined : filter.credentialId;
  const creditedHours = linkedId ? sql`coalesce(${link.hours}, ${hours})` : hours;
  const text = filter.query ? sql`concat_ws(' ', ${title}, ${provider}, ${notes})` : sql`null`;
  const categoryFields = filter.category
    ? sql`json_array(${hours}, ${category}, ${categorySplit})`
    : sql`null`;

  const query = database
    .select({
      tuplesJson: sql<string>`json_group_array(
        json_array(${id}, ${completedOn}, ${creditedHours}, ${text}, ${categoryFields})
        order by ${completedOn} desc, ${createdAt} desc
      )`,
    })
    .from(activityTable)
    .where(
      and(
        isLiveActivity,
        filter.startDate ? gte(completedOn, filter.startDate) : undefined,
        filter.endDate ? lte(completedOn, filter.endDate) : undefined,
        filter.credentialId === NO_CREDENTIAL ? isUnlinked(database) : undefined,
      ),
    )
    .$dynamic();
  const row = linkedId
    ? query
        .innerJoin(link, and(eq(link.activityId, id), eq(link.credentialId, linkedId), isLiveLink))
        .get()
    : query.get();
  return JSON.parse(row?.tuplesJson ?? '[]');
}

/** Returns null when no part of the activity has `filterCategory`. */
function getMatchingHours(
  [, , creditedHours, , categoryFields]: ActivityTuple,
  filterCategory?: CategoryId,
): null | number {
  if (!filterCategory || categoryFields === null) {
    return creditedHours;
  }
  const [hours, category, splitJson] = categoryFields;
  const parts = getCategoryHours(
    { hours, category, categorySplit: JSON.parse(splitJson) },
    creditedHours,
  ).filter((part) => isSameCategory(part.category, filterCategory));
  return parts.length === 0 ? null : sumHours(parts.map((part) => part.hours));
}

/**
 * Returns the first day of the month that holds the `minRowCount`th newest activity, so that a page
 * has whole months and their totals are right. Returns undefined when there are fewer activities.
 */
export function selectPageStartDate(
  database: Database,
  minRowCount: number,
): CalendarDate | undefined {
  const { completedOn } = activityTable;
  const row = database
    .select({ completedOn })
    .from(activityTable)
    .where(isLiveActivity)
    .orderBy(desc(completedOn))
    .limit(1)
    .offset(minRowCount - 1)
    .get();
  return row && `${row.completedOn.slice(0, 7)}-01`;
}

/** Every word of the query must occur in the title, the provider or the notes. */
export function filterActivityTuples(
  tuples: ActivityTuple[],
  filter: ActivityFilter,
): SearchResult[] {
  const terms = getSearchKey(filter.query ?? '').split(' ');
  const hasEveryTerm = (key: string) => terms.every((term) => key.includes(term));
  const results: SearchResult[] = [];

  for (const tuple of tuples) {
    const [id, completedOn, , text] = tuple;
    const isTextMatch = text === null || hasEveryTerm(getSearchKey(text));
    const hours = isTextMatch ? getMatchingHours(tuple, filter.category) : null;
    if (hours !== null) {
      results.push({ id, completedOn, hours });
    }
  }
  return results;
}

/** Newest first. */
export function searchActivities(database: Database, filter: ActivityFilter): SearchResult[] {
  return filterActivityTuples(selectActivityTuples(database, filter), filter);
}
