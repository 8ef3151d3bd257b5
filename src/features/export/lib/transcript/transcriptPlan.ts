import type { Certificate } from '@/entities/certificate/model';
import { isInCycle } from '@/entities/credential/lib/cycleDates';
import type { Credential } from '@/entities/credential/model';
import { getCycleTotals } from '@/entities/progress/lib/cycleTotals';
import type { CycleTotals } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import type { ExportContent, ExportedCredential, ExportedLink } from '../exportContent';
import { type ExportPeriod, isInDateRange } from '../selection';

export interface TranscriptRow extends ExportedLink {
  /** 1-based, and unique in the transcript. */
  rowNumber: number;
}

export interface CycleSection {
  totals: CycleTotals;
  /** The totals of `rows` alone, without carried-in hours. */
  listedTotals: CycleTotals;
  rows: TranscriptRow[];
}

export interface CredentialSection {
  credential: Credential;
  cycles: CycleSection[];
  /** Linked activities that fall in no cycle. */
  uncountedRows: TranscriptRow[];
}

export interface PlannedCertificate {
  certificate: Certificate;
  rows: TranscriptRow[];
}

export interface TranscriptPlan {
  today: CalendarDate;
  period: ExportPeriod;
  sections: CredentialSection[];
  /** Each file once, in the order of its first row. */
  certificates: PlannedCertificate[];
  activityCount: number;
}

function createSection(
  { credential, cycleTotals, dateRange, links }: ExportedCredential,
  createRow: (link: ExportedLink) => TranscriptRow,
): CredentialSection {
  const isLinkInCycle = ({ activity }: ExportedLink, { cycle }: CycleTotals) =>
    isInCycle(cycle, activity.completedOn);
  const cycles = cycleTotals.map((totals) => ({
    totals,
    listedTotals: getCycleTotals(
      { ...totals.cycle, carriedInHours: null },
      totals.credits.filter(({ completedOn }) => isInDateRange(dateRange, completedOn)),
    ),
    rows: links.filter((link) => isLinkInCycle(link, totals)).map(createRow),
  }));
  const uncountedRows = links
    .filter((link) => !cycleTotals.some((totals) => isLinkInCycle(link, totals)))
    .map(createRow);
  return { credential, cycles, uncountedRows };
}

/** Numbers the rows and decides which certificates follow them. It reads no file. */
export function createTranscriptPlan({
  credentials,
  period,
  today,
}: ExportContent): TranscriptPlan {
  const rows: TranscriptRow[] = [];
  const sections = credentials.map((exportedCredential) =>
    createSection(exportedCredential, (link) => {
      const row = { ...link, rowNumber: rows.length + 1 };
      rows.push(row);
      return row;
    }),
  );

  const certificatesById = new Map<string, PlannedCertificate>();
  for (const row of rows) {
    const { certificate } = row.activity;
    if (certificate) {
      const planned = certificatesById.get(certificate.id) ?? { certificate, rows: [] };
      planned.rows.push(row);
      certificatesById.set(certificate.id, planned);
    }
  }
  return {
    today,
    period,
    sections,
    certificates: [...certificatesById.values()],
    activityCount: new Set(rows.map((row) => row.activity.id)).size,
  };
}
