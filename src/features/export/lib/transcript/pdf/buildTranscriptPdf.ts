import { PDFDocument, type PDFPage, StandardFonts } from 'pdf-lib/cjs';

import { formatDate } from '@/shared/lib/formatDate';
import type { Services } from '@/shared/services/services';

import {
  type CertificateOutcomes,
  describeRowNumbers,
  type OmittedCertificate,
} from '../certificateOutcome';
import type { TranscriptOptions } from '../exportTranscript';
import { formatSummaryHtml, TRANSCRIPT_TITLE } from '../summary/summaryHtml';
import type { SummaryInput } from '../summary/summaryInput';
import type { TranscriptPlan } from '../transcriptPlan';
import { consumeTemporaryFile, createCertificatePages, type PageContext } from './certificatePages';
import { createCheckpoint } from './checkpoint';
import { copyPdfPages } from './copyPdfPages';
import { addPageFooter } from './pageFooter';
import { applyPageMargins } from './pageGeometry';

/** pdf-lib waits for a timer after this many objects; its default of 50 mostly waits. */
export const SAVE_OPTIONS = { objectsPerTick: 500 };

interface LabeledPage {
  page: PDFPage;
  label: string;
}

async function collectCertificatePages(
  context: PageContext,
  { certificates }: TranscriptPlan,
  onProgress: TranscriptOptions['onProgress'],
) {
  const outcomes: CertificateOutcomes = { attached: [], omitted: [] };
  const labeledPages: LabeledPage[] = [];
  onProgress(0, certificates.length);
  for (const [index, planned] of certificates.entries()) {
    await context.checkpoint();
    const result = await createCertificatePages(context, planned.certificate);
    if (typeof result === 'string') {
      outcomes.omitted.push({ ...planned, reason: result });
    } else {
      const certificateNumber = outcomes.attached.length + 1;
      const pageCount = result.length;
      const pageOffset = labeledPages.length;
      outcomes.attached.push({ ...planned, certificateNumber, pageOffset, pageCount });
      const reference = `Certificate ${certificateNumber} for ${describeRowNumbers(planned.rows)}`;
      result.forEach((page, pageIndex) => {
        const position = pageCount > 1 ? ` (${pageIndex + 1} of ${pageCount})` : '';
        labeledPages.push({ page, label: reference + position });
      });
    }
    onProgress(index + 1, certificates.length);
  }
  return { outcomes, labeledPages };
}

async function printSummaryPages(
  services: Services,
  { target, checkpoint }: PageContext,
  input: Omit<SummaryInput, 'summaryPageCount'>,
): Promise<PDFPage[]> {
  async function printPdf(html: string) {
    await checkpoint();
    return consumeTemporaryFile(services, await services.pdfPrinter.printHtml(html));
  }

  // Rows cite page numbers, which depend on the summary's length but never change it.
  const { pageCount } = formatSummaryHtml({ ...input, summaryPageCount: 0 });
  const printPages = async (summaryPageCount: number) =>
    copyPdfPages(target, await printPdf(formatSummaryHtml({ ...input, summaryPageCount }).html));
  const pages = await printPages(pageCount);
  return pages.length === pageCount ? pages : printPages(pages.length);
}

export async function buildTranscriptPdf(
  services: Services,
  plan: TranscriptPlan,
  { holderName, onProgress, signal }: TranscriptOptions,
): Promise<{ bytes: Uint8Array; omittedCertificates: OmittedCertificate[] }> {
  const target = await PDFDocument.create({ updateMetadata: false });
  target.setTitle(TRANSCRIPT_TITLE);
  target.setCreator('Perennial');
  const context = { services, target, checkpoint: createCheckpoint(signal) };

  const { outcomes, labeledPages } = await collectCertificatePages(context, plan, onProgress);
  const summaryPages = await printSummaryPages(services, context, { holderName, outcomes, plan });
  summaryPages.forEach(applyPageMargins);
  const label = `${TRANSCRIPT_TITLE} · Prepared ${formatDate(plan.today)}`;
  const allPages = [...summaryPages.map((page) => ({ page, label })), ...labeledPages];

  const font = target.embedStandardFont(StandardFonts.Helvetica);
  for (const [pageIndex, { page, label: leftText }] of allPages.entries()) {
    await context.checkpoint();
    addPageFooter(page, font, {
      leftText,
      rightText: `Page ${pageIndex + 1} of ${allPages.length}`,
    });
    target.addPage(page);
  }
  const bytes = await target.save(SAVE_OPTIONS);
  await context.checkpoint();
  return { bytes, omittedCertificates: outcomes.omitted };
}
