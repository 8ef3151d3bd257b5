import type { PlannedCertificate, TranscriptRow } from './transcriptPlan';

const MAX_LISTED_ROW_COUNT = 8;

export const OMISSION_LABELS = {
  damaged: 'File is damaged',
  locked: 'Locked with a password',
  missingFile: 'Not on this phone yet',
};

export type OmissionReason = keyof typeof OMISSION_LABELS;

export interface AttachedCertificate extends PlannedCertificate {
  /** 1-based. */
  certificateNumber: number;
  /** The number of certificate pages that precede this certificate. */
  pageOffset: number;
  pageCount: number;
}

export interface OmittedCertificate extends PlannedCertificate {
  reason: OmissionReason;
}

export interface CertificateOutcomes {
  attached: AttachedCertificate[];
  omitted: OmittedCertificate[];
}

/** "row 4", "rows 4, 9" */
export function describeRowNumbers(rows: TranscriptRow[]): string {
  const rowNumbers = rows.map((row) => row.rowNumber).sort((first, second) => first - second);
  const remainingCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  const list = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const suffix = remainingCount > 0 ? ` and ${remainingCount} more` : '';
  return `${rowNumbers.length === 1 ? 'row' : 'rows'} ${list}${suffix}`;
}
