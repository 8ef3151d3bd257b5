import { getCategoryName } from '@/entities/category/lib/categoryName';
import { describeDeficit } from '@/entities/progress/lib/statusLabel';
import type { AnnualRequirement, Progress } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate, formatDateRange } from '@/shared/lib/formatDate';
import { formatHours, subtractHours } from '@/shared/lib/hours';

/** "May 1, 2025 – Apr 30, 2027 · 110 days left" */
export function describeCycleDates({ cycle, daysLeft, today }: Progress): string {
  const dateRange = formatDateRange(cycle.cycleStart, cycle.cycleEnd);
  if (today < cycle.cycleStart || today > cycle.cycleEnd) {
    return dateRange;
  }
  return `${dateRange} · ${formatCount(daysLeft, 'day')} left`;
}

function describeYearDeficit(year: AnnualRequirement, today: CalendarDate): string {
  const hours = formatHours(year.deficitHours);
  const endDate = formatDate(year.endDate);
  if (year.endDate < today) {
    return `${hours} missed in the year that ended ${endDate}. Ask your board how to make it up.`;
  }
  return year.startDate > today
    ? `${hours} between ${formatDate(year.startDate)} and ${endDate}`
    : `${hours} by ${endDate} for this year’s minimum`;
}

interface DeficitSummary {
  title: string;
  /** The parts of the deficit that a category or a year constrains. */
  details: string[];
}

export function getDeficitSummary(progress: Progress): DeficitSummary | null {
  const { categories, cycle, deficitHours, today, years } = progress;
  if (deficitHours === 0) {
    return null;
  }
  const hours = formatHours(deficitHours);
  const endDate = formatDate(cycle.cycleEnd);
  return {
    title:
      today > cycle.cycleEnd
        ? `Ended ${hours} short on ${endDate}`
        : `${hours} to go by ${endDate}`,
    details: [
      ...categories
        .filter((row) => row.deficitHours > 0)
        .map((row) => `${formatHours(row.deficitHours)} of ${getCategoryName(row.category)}`),
      ...years
        .filter((year) => year.deficitHours > 0)
        .map((year) => describeYearDeficit(year, today)),
    ],
  };
}

interface Notice {
  tone: 'neutral' | 'warning';
  title: string;
  message: string;
}

/** Describes the deficit or the surplus of the cycle that is being renewed. */
export function getRenewalNotice(progress: Progress): Notice | null {
  const { cycle, deficitHours, earnedHours, today } = progress;
  if (deficitHours > 0) {
    return {
      tone: 'warning',
      title: describeDeficit(progress),
      message:
        today > cycle.cycleEnd
          ? 'Renewing doesn’t change that. If you have CE from that cycle, you can still add it.'
          : `Renewing doesn’t change that. Those hours are still due by ${formatDate(cycle.cycleEnd)}.`,
    };
  }
  const surplusHours = subtractHours(earnedHours, cycle.requiredHours);
  if (cycle.requiredHours === 0 || surplusHours === 0) {
    return null;
  }
  return {
    tone: 'neutral',
    title: `You have ${formatHours(surplusHours)} extra`,
    message:
      'If your board lets you carry hours over, enter them under “Yearly minimum and carryover”.',
  };
}
