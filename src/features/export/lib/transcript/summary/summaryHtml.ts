import { formatDate, formatDateRange } from '@/shared/lib/formatDate';
import { formatHoursFraction } from '@/shared/lib/hours';

import { describePeriod } from '../../selection';
import { describeRowNumbers } from '../certificateOutcome';
import type { CredentialSection, TranscriptPlan } from '../transcriptPlan';
import {
  type CertificateCells,
  createActivityTable,
  createCertificateCells,
} from './activityTable';
import { type Cell, createFactTable, createText, type Table } from './layout';
import { paginateTables } from './paginateTables';
import { renderPages } from './renderPages';
import { createCycleResultCell, createRequirementTable } from './requirementTable';
import type { SummaryInput } from './summaryInput';

export const TRANSCRIPT_TITLE = 'Continuing education transcript';

function createCertificatesCell({ outcomes, summaryPageCount }: SummaryInput): Cell {
  const { attached, omitted } = outcomes;
  const omittedRows = omitted.flatMap(({ rows }) => rows);
  return [
    ...createText(
      attached.length === 0
        ? 'None attached'
        : `${attached.length} attached, starting on page ${summaryPageCount + 1}`,
    ),
    ...createText(
      omitted.length === 0
        ? null
        : `${omitted.length} could not be attached (${describeRowNumbers(omittedRows)})`,
      'alert',
    ),
  ];
}

function createTitleTable(input: SummaryInput): Table {
  const { activityCount, period, today } = input.plan;
  return createFactTable(createText(TRANSCRIPT_TITLE, 'title'), [
    ['License holder', createText(input.holderName.trim(), 'strong')],
    ['Period', createText(describePeriod(period))],
    ['Prepared', createText(`${formatDate(today)}, from the license holder’s records`)],
    ['Activities', createText(`${activityCount} listed`)],
    ['Certificates', createCertificatesCell(input)],
  ]);
}

function createOverviewTable({ sections, today }: TranscriptPlan): Table {
  return {
    lead: createText('Licenses in this transcript', 'subheading'),
    columns: [
      { title: 'License', widthPx: 280 },
      { title: 'Renewal cycle', widthPx: 216 },
      { title: 'Earned in cycle', widthPx: 140, isNumeric: true },
      { title: 'Result for whole cycle', widthPx: 180 },
    ],
    rows: sections.flatMap(({ credential, cycles }) => {
      const nameCell = [
        ...createText(credential.name, 'strong'),
        ...createText(credential.licenseNumber, 'note'),
      ];
      const rows = cycles.map((section) => {
        const { cycle, earnedHours } = section.totals;
        return [
          nameCell,
          createText(formatDateRange(cycle.cycleStart, cycle.cycleEnd)),
          createText(formatHoursFraction(earnedHours, cycle.requiredHours)),
          createCycleResultCell(section, today),
        ];
      });
      return rows.length > 0 ? rows : [[nameCell, createText('None in this period', 'label')]];
    }),
  };
}

function createCredentialTables(
  { credential, cycles, uncountedRows }: CredentialSection,
  { holderName, plan: { sections, today } }: SummaryInput,
  certificateCells: CertificateCells,
): Table[] {
  const startsPage = sections.length > 1;
  const factTable = createFactTable(createText(credential.name, 'heading'), [
    ['License holder', createText(startsPage ? holderName.trim() : null, 'strong')],
    ['License number', createText(credential.licenseNumber, 'strong')],
    ['Issuing board', createText(credential.board)],
    ['State or region', createText(credential.region)],
    ['Issued', createText(credential.issueDate && formatDate(credential.issueDate))],
  ]);
  const sharedOptions = { certificateCells, credentialName: credential.name };
  const cycleTables = cycles.flatMap((section) => [
    createRequirementTable(section, today),
    createActivityTable({
      ...sharedOptions,
      title: 'Activities',
      rows: section.rows,
      totalHours: section.listedTotals.earnedHours,
    }),
  ]);
  const uncountedTable = createActivityTable({
    ...sharedOptions,
    title: 'Activities outside any renewal cycle, not counted',
    rows: uncountedRows,
    totalHours: null,
  });
  return [
    { ...factTable, startsPage },
    ...cycleTables,
    ...(uncountedRows.length > 0 || cycles.length === 0 ? [uncountedTable] : []),
  ];
}

/** `pageCount` is an estimate; the printed document can be longer. */
export function formatSummaryHtml(input: SummaryInput): { html: string; pageCount: number } {
  const { plan } = input;
  const certificateCells = createCertificateCells(input);
  const pages = paginateTables([
    createTitleTable(input),
    ...(plan.sections.length > 1 ? [createOverviewTable(plan)] : []),
    ...plan.sections.flatMap((section) => createCredentialTables(section, input, certificateCells)),
  ]);
  return { html: renderPages(pages), pageCount: pages.length };
}
