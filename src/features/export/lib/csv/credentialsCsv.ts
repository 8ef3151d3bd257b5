import type { Credential } from '@/entities/credential/model';
import type { CycleTotals } from '@/entities/progress/model';
import { type CalendarDate, toCalendarDate } from '@/shared/lib/calendarDate';

import { describeCycleResult } from '../cycleResult';
import type { ExportContent } from '../exportContent';
import { formatCategoryHoursList } from './csvCells';
import { CREDENTIAL_CSV_HEADERS } from './csvHeaders';
import { type CsvRow, formatCsv } from './formatCsv';

const VERIFY_RESULT_LABELS = { active: 'Active', problem: 'Problem' };

function createCycleRow(
  credential: Credential,
  totals: CycleTotals,
  today: CalendarDate,
): CsvRow<typeof CREDENTIAL_CSV_HEADERS> {
  const { cycle } = totals;
  const { verifyResult, lastVerifiedAt } = credential;
  return {
    credentialId: credential.id,
    credentialName: credential.name,
    licenseNumber: credential.licenseNumber,
    board: credential.board,
    region: credential.region,
    issueDate: credential.issueDate,
    cycleStart: cycle.cycleStart,
    cycleEnd: cycle.cycleEnd,
    requiredHours: cycle.requiredHours,
    categoryMinimums: formatCategoryHoursList(cycle.categoryMinimums),
    annualMinimumHours: cycle.annualMinimumHours,
    carriedInHours: cycle.carriedInHours,
    earnedHours: totals.earnedHours,
    categoryHours: formatCategoryHoursList(
      totals.categories.map(({ category, earnedHours }) => ({ category, hours: earnedHours })),
    ),
    deficitHours: totals.deficitHours,
    result: describeCycleResult(totals, today),
    verifyResult: verifyResult && VERIFY_RESULT_LABELS[verifyResult],
    verifiedOn: lastVerifiedAt === null ? null : toCalendarDate(lastVerifiedAt),
    verifyUrl: credential.verifyUrl,
    isArchived: credential.archivedAt !== null,
  };
}

/** One row for each cycle that overlaps the period, with the figures of the whole cycle. */
export function formatCredentialsCsv({ credentials, today }: ExportContent): string {
  return formatCsv(
    CREDENTIAL_CSV_HEADERS,
    credentials.flatMap(({ credential, cycleTotals }) =>
      cycleTotals.map((totals) => createCycleRow(credential, totals, today)),
    ),
  );
}
