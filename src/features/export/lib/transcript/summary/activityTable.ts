import { getCategoryHours } from '@/entities/activity/lib/categoryHours';
import { getCategoryName } from '@/entities/category/lib/categoryName';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';

import { OMISSION_LABELS } from '../certificateOutcome';
import type { TranscriptRow } from '../transcriptPlan';
import { type Cell, type Column, createText, type Table } from './layout';
import type { SummaryInput } from './summaryInput';

const COLUMNS: Column[] = [
  { title: 'Row', widthPx: 48 },
  { title: 'Completed', widthPx: 106 },
  { title: 'Activity and provider', widthPx: 280 },
  { title: 'Category', widthPx: 166 },
  { title: 'Hours', widthPx: 74, isNumeric: true },
  { title: 'Certificate', widthPx: 142 },
];

/** The content of the Certificate column, by certificate id. */
export type CertificateCells = Map<null | string, Cell>;

export function createCertificateCells(input: SummaryInput): CertificateCells {
  const cells: CertificateCells = new Map([[null, createText('No certificate', 'label')]]);
  for (const { certificate, certificateNumber, pageCount, pageOffset } of input.outcomes.attached) {
    const firstPageNumber = input.summaryPageCount + pageOffset + 1;
    const pages =
      pageCount === 1
        ? `Page ${firstPageNumber}`
        : `Pages ${firstPageNumber}–${firstPageNumber + pageCount - 1}`;
    cells.set(certificate.id, [
      ...createText(`Certificate ${certificateNumber}`),
      ...createText(pages, 'note'),
    ]);
  }
  for (const { certificate, reason } of input.outcomes.omitted) {
    cells.set(certificate.id, [
      ...createText('Not attached', 'alert'),
      ...createText(OMISSION_LABELS[reason], 'note'),
    ]);
  }
  return cells;
}

function createCategoryCell({ activity, creditedHours }: TranscriptRow): Cell {
  const parts = getCategoryHours(activity, creditedHours);
  return parts.flatMap(({ category, hours }) => {
    const name = getCategoryName(category);
    return createText(parts.length === 1 ? name : `${name}: ${formatHours(hours)}`);
  });
}

function createActivityRow(row: TranscriptRow, certificateCells: CertificateCells): Cell[] {
  const { activity, creditedHours, rowNumber } = row;
  const creditNote =
    creditedHours === activity.hours
      ? null
      : `${formatHours(activity.hours)} activity, counted as ${formatHours(creditedHours)} for this license`;
  return [
    createText(String(rowNumber), 'label'),
    createText(formatDate(activity.completedOn)),
    [
      ...createText(activity.title, 'strong'),
      ...createText(activity.provider, 'note'),
      ...createText(creditNote, 'note'),
    ],
    createCategoryCell(row),
    createText(formatHours(creditedHours)),
    certificateCells.get(activity.certificateId) ?? [],
  ];
}

interface ActivityTableOptions {
  title: string;
  credentialName: string;
  rows: TranscriptRow[];
  /** Null for activities that count toward no cycle. */
  totalHours: null | number;
  certificateCells: CertificateCells;
}

export function createActivityTable(options: ActivityTableOptions): Table {
  const { certificateCells, credentialName, rows, title, totalHours } = options;
  const lead = createText(title, 'subheading');
  if (rows.length === 0) {
    return { lead: [...lead, ...createText('None in this period.')], columns: [], rows: [] };
  }
  const tableRows = rows.map((row) => createActivityRow(row, certificateCells));
  if (totalHours !== null) {
    const totalCell = createText(formatHours(totalHours), 'strong');
    tableRows.push([[], [], createText('Total of the activities listed', 'strong'), [], totalCell]);
  }
  return {
    lead,
    continuedLead: createText(`${credentialName}: ${title} (continued)`, 'subheading'),
    columns: COLUMNS,
    rows: tableRows,
  };
}
