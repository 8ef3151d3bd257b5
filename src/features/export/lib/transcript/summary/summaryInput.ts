import type { CertificateOutcomes } from '../certificateOutcome';
import type { TranscriptPlan } from '../transcriptPlan';

export interface SummaryInput {
  plan: TranscriptPlan;
  holderName: string;
  outcomes: CertificateOutcomes;
  /** The number of pages that precede the first certificate. */
  summaryPageCount: number;
}
