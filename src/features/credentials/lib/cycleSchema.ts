import { z } from 'zod';

import { getCategoryName, isSameCategory } from '@/entities/category/lib/categoryName';
import { type CycleDates, getCycleEnd } from '@/entities/credential/lib/cycleDates';
import type { CycleRules } from '@/entities/credential/model';
import { getCycleTotals } from '@/entities/progress/lib/cycleTotals';
import { isCalendarDate } from '@/shared/lib/calendarDate';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours, parseHours, sumHours } from '@/shared/lib/hours';

export interface CycleNeighbors {
  previousCycle?: CycleDates;
  nextCycle?: CycleDates;
}

const MAX_CYCLE_HOURS = 500;
const MAX_CYCLE_YEARS = 20;
const HOURS_MESSAGE = `Use a number from 0 to ${MAX_CYCLE_HOURS}.`;

const hoursRangeSchema = z.number(HOURS_MESSAGE).max(MAX_CYCLE_HOURS, HOURS_MESSAGE);

const createHoursSchema = (emptyMessage: string) =>
  z.string().trim().min(1, emptyMessage).transform(parseHours).pipe(hoursRangeSchema);

const optionalHoursSchema = z
  .string()
  .transform((text) => parseHours(text.trim() || '0'))
  .pipe(hoursRangeSchema)
  .transform((hours) => hours || null);

export const cycleFieldsSchema = z.object({
  cycleStart: z.string().refine(isCalendarDate, 'Choose the start date.'),
  cycleEnd: z.string().refine(isCalendarDate, 'Choose the expiration date.'),
  requiredHours: createHoursSchema('Enter the hours, or 0 for none.'),
  minimums: z.array(
    z.object({
      category: z.string().min(1, 'Choose a category.'),
      hours: createHoursSchema('Enter the hours.'),
    }),
  ),
  countedCategories: z.array(z.string()),
  annualMinimumHours: optionalHoursSchema,
  carriedInHours: optionalHoursSchema,
});

type CycleFields = z.output<typeof cycleFieldsSchema>;

interface FieldIssue {
  path: (number | string)[];
  message: string;
}

/** Merges the form's two category lists. A category in both keeps its minimum. */
export function mergeCategoryRows<Fields extends CycleFields>({
  countedCategories,
  minimums,
  ...otherFields
}: Fields) {
  const countedRows = countedCategories
    .filter((category) => !minimums.some((minimum) => isSameCategory(minimum.category, category)))
    .map((category) => ({ category, hours: 0 }));
  return { ...otherFields, categoryMinimums: [...minimums, ...countedRows] };
}

function findDateIssues(
  { cycleEnd, cycleStart }: CycleDates,
  { nextCycle, previousCycle }: CycleNeighbors,
): FieldIssue[] {
  const issues: FieldIssue[] = [];
  if (previousCycle && cycleStart <= previousCycle.cycleEnd) {
    const message = `Start after the previous cycle ends on ${formatDate(previousCycle.cycleEnd)}.`;
    issues.push({ path: ['cycleStart'], message });
  }
  if (cycleEnd <= cycleStart) {
    issues.push({ path: ['cycleEnd'], message: 'The end date must be after the start date.' });
  } else if (cycleEnd > getCycleEnd(cycleStart, MAX_CYCLE_YEARS * 12)) {
    const message = `A cycle can be at most ${MAX_CYCLE_YEARS} years long.`;
    issues.push({ path: ['cycleEnd'], message });
  } else if (nextCycle && cycleEnd >= nextCycle.cycleStart) {
    const message = `End before the next cycle starts on ${formatDate(nextCycle.cycleStart)}.`;
    issues.push({ path: ['cycleEnd'], message });
  }
  return issues;
}

function findMinimumIssues({ minimums, requiredHours }: CycleFields): FieldIssue[] {
  const issues = minimums.flatMap(({ category }, index): FieldIssue[] =>
    minimums.slice(0, index).some((other) => isSameCategory(other.category, category))
      ? [
          {
            path: ['minimums', index, 'category'],
            message: `${getCategoryName(category)} is already listed.`,
          },
        ]
      : [],
  );
  const minimumHours = sumHours(minimums.map(({ hours }) => hours));
  if (minimumHours > requiredHours) {
    const message = `The category minimums add up to ${formatHours(minimumHours)}, more than the required hours.`;
    issues.push({ path: ['requiredHours'], message });
  }
  return issues;
}

function findAnnualMinimumIssues(rules: CycleRules): FieldIssue[] {
  const { years } = getCycleTotals({ ...rules, cycleIndex: 0 }, []);
  const annualHours = sumHours(years.map((year) => year.requiredHours));
  const message = `Over this cycle that is ${formatHours(annualHours)}, more than the ${formatHours(rules.requiredHours)} required.`;
  return annualHours > rules.requiredHours ? [{ path: ['annualMinimumHours'], message }] : [];
}

/** Checks the rules that span several fields. */
export function createCycleCheck(neighbors: CycleNeighbors) {
  return ({ issues, value }: z.core.ParsePayload<CycleFields>) => {
    if (issues.length > 0) {
      return;
    }
    const dateIssues = findDateIssues(value, neighbors);
    const cycleIssues = [
      ...dateIssues,
      ...findMinimumIssues(value),
      ...(dateIssues.length === 0 ? findAnnualMinimumIssues(mergeCategoryRows(value)) : []),
    ];
    issues.push(
      ...cycleIssues.map((issue) => ({ ...issue, code: 'custom' as const, input: value })),
    );
  };
}

export function createCycleSchema(neighbors: CycleNeighbors) {
  return cycleFieldsSchema.check(createCycleCheck(neighbors)).transform(mergeCategoryRows);
}
