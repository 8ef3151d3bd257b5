import type { CredentialTotals } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import { type ExportPeriod, type ExportSelection, getCredentialScope } from './selection';

export type ExportRouteParams = { credentialId?: string; cycleIndex?: string };

const CYCLE_PERIODS: ExportPeriod[] = [{ kind: 'currentCycle' }, { kind: 'previousCycle' }];

/** Any cycle other than the current and the previous one is selected by its dates. */
function getCyclePeriod(
  totals: CredentialTotals,
  cycleIndex: string | undefined,
  today: CalendarDate,
): ExportPeriod {
  const cycle = totals.credential.cycles.find((item) => String(item.cycleIndex) === cycleIndex);
  if (cycle === undefined) {
    return { kind: 'currentCycle' };
  }
  const { cycleStart: startDate, cycleEnd: endDate } = cycle;
  return (
    CYCLE_PERIODS.find(
      (period) => getCredentialScope(totals, period, today)?.dateRange.startDate === startDate,
    ) ?? { kind: 'dateRange', startDate, endDate }
  );
}

/** Selects the credential that `params` names, or else each one that is not archived. */
export function getInitialSelection(
  totalsList: CredentialTotals[],
  params: ExportRouteParams,
  today: CalendarDate,
): ExportSelection {
  const namedTotals = totalsList.find(({ credential }) => credential.id === params.credentialId);
  if (namedTotals) {
    return {
      credentialIds: [namedTotals.credential.id],
      period: getCyclePeriod(namedTotals, params.cycleIndex, today),
    };
  }
  return {
    credentialIds: totalsList
      .filter(({ credential }) => credential.archivedAt === null)
      .map(({ credential }) => credential.id),
    period: { kind: totalsList.length > 0 ? 'currentCycle' : 'allDates' },
  };
}
