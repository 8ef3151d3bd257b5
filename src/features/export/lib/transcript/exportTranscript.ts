import type { Services } from '@/shared/services/services';
import type { SharedFile } from '@/shared/services/shareSheet';

import type { ExportContent } from '../exportContent';
import { writeExportFile } from '../exportFiles';
import type { OmittedCertificate } from './certificateOutcome';
import { createTranscriptPlan } from './transcriptPlan';

export interface TranscriptOptions {
  holderName: string;
  signal: AbortSignal;
  /** Called before the first certificate and after each one. */
  onProgress: (processedCount: number, certificateCount: number) => void;
}

export interface TranscriptExport {
  file: SharedFile;
  omittedCertificates: OmittedCertificate[];
}

/** Rejects, and writes no file, once `options.signal` is aborted. */
export async function exportTranscript(
  services: Services,
  content: ExportContent,
  options: TranscriptOptions,
): Promise<TranscriptExport> {
  // Imported on demand, so that pdf-lib is not evaluated at start-up.
  const { buildTranscriptPdf } = await import('./pdf/buildTranscriptPdf');
  const plan = createTranscriptPlan(content);
  const { bytes, omittedCertificates } = await buildTranscriptPdf(services, plan, options);
  const file = await writeExportFile(services, 'transcript', content, bytes);
  return { file, omittedCertificates };
}
