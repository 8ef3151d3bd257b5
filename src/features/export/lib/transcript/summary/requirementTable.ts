import { getCategoryName, isSameCategory } from '@/entities/category/lib/categoryName';
import type { Requirement } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDateRange } from '@/shared/lib/formatDate';
import { formatHours, subtractHours } from '@/shared/lib/hours';

import { describeCycleResult, describeShortfall } from '../../cycleResult';
import type { CycleSection } from '../transcriptPlan';
import { type Cell, type Column, createText, PAGE_WIDTH_PX, type Table } from './layout';

const FIGURE_WIDTH_PX = 110;
const RESULT_WIDTH_PX = 180;

interface RequirementLine extends Requirement {
  name: Cell;
  listedHours: number;
  endDate: CalendarDate;
}

function getRequirementLines({ totals, listedTotals }: CycleSection): RequirementLine[] {
  const { carriedInHours, cycleEnd, requiredHours } = totals.cycle;
  const carriedInNote = carriedInHours
    ? `Includes ${formatHours(carriedInHours)} carried in from an earlier cycle`
    : null;
  return [
    {
      name: [...createText('Total hours', 'strong'), ...createText(carriedInNote, 'note')],
      requiredHours,
      earnedHours: totals.earnedHours,
      deficitHours: Math.max(0, subtractHours(requiredHours, totals.earnedHours)),
      listedHours: listedTotals.earnedHours,
      endDate: cycleEnd,
    },
    ...totals.categories.map((requirement) => ({
      ...requirement,
      name: createText(getCategoryName(requirement.category)),
      listedHours:
        listedTotals.categories.find(({ category }) =>
          isSameCategory(category, requirement.category),
        )?.earnedHours ?? 0,
      endDate: cycleEnd,
    })),
    ...totals.years.map((year, index) => ({
      ...year,
      name: [
        ...createText(`Yearly minimum, year ${index + 1}`),
        ...createText(formatDateRange(year.startDate, year.endDate), 'note'),
      ],
      listedHours: listedTotals.years[index]?.earnedHours ?? 0,
    })),
  ];
}

function createResultCell(line: RequirementLine, today: CalendarDate): Cell {
  if (line.requiredHours === 0) {
    return createText('No minimum', 'label');
  }
  return line.deficitHours === 0
    ? createText('Met')
    : createText(describeShortfall(line.deficitHours, line.endDate, today), 'alert');
}

export function createCycleResultCell({ totals }: CycleSection, today: CalendarDate): Cell {
  const isShort = totals.deficitHours > 0;
  const isTotalMet = totals.earnedHours >= totals.cycle.requiredHours;
  return [
    ...createText(describeCycleResult(totals, today), isShort ? 'alert' : 'strong'),
    ...createText(isShort && isTotalMet ? 'A category or yearly minimum is not met' : null, 'note'),
  ];
}

/** Results are those of the whole cycle. When a date range hides activities, the table says so. */
export function createRequirementTable(section: CycleSection, today: CalendarDate): Table {
  const { cycle, credits } = section.totals;
  const unlistedCount = credits.length - section.rows.length;
  const isPartial = unlistedCount > 0;
  const figureTitles = isPartial
    ? ['Required', 'Whole cycle', 'In date range']
    : ['Required', 'Earned'];
  const columns: Column[] = [
    {
      title: 'Requirement',
      widthPx: PAGE_WIDTH_PX - RESULT_WIDTH_PX - FIGURE_WIDTH_PX * figureTitles.length,
    },
    ...figureTitles.map((title) => ({ title, widthPx: FIGURE_WIDTH_PX, isNumeric: true })),
    { title: isPartial ? 'Result for whole cycle' : 'Result', widthPx: RESULT_WIDTH_PX },
  ];
  const title = `Renewal cycle ${formatDateRange(cycle.cycleStart, cycle.cycleEnd)}`;
  const partialNote = `The date range covers part of this cycle. Results are for the whole cycle and count ${formatCount(unlistedCount, 'activity', 'activities')} that this transcript does not list.`;

  return {
    lead: [
      ...createText(title, 'subheading'),
      ...createCycleResultCell(section, today),
      ...createText(isPartial ? partialNote : null),
    ],
    continuedLead: createText(`${title} (continued)`, 'subheading'),
    columns,
    rows: getRequirementLines(section).map((line) => [
      line.name,
      createText(line.requiredHours === 0 ? '–' : formatHours(line.requiredHours)),
      createText(formatHours(line.earnedHours)),
      ...(isPartial ? [createText(formatHours(line.listedHours))] : []),
      createResultCell(line, today),
    ]),
  };
}
