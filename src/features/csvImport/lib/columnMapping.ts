import { ACTIVITY_CSV_HEADERS } from '@/features/export/lib/csv/csvHeaders';
import { normalizeText } from '@/shared/lib/normalizeText';

/** The header spellings of each field, most specific first, after the header of the app's own export. */
const HEADER_SYNONYMS = {
  title: [
    'course title',
    'course name',
    'activity title',
    'activity name',
    'program title',
    'session title',
    'course',
    'activity',
    'class',
    'program',
    'workshop',
    'training',
    'session',
    'event',
    'name',
    'description',
    'topic',
    'subject',
  ],
  provider: [
    'provider name',
    'ce provider',
    'course provider',
    'sponsor',
    'organization',
    'organisation',
    'offered by',
    'institution',
    'vendor',
    'issuer',
    'source',
    'presenter',
  ],
  hours: [
    'hours earned',
    'contact hours',
    'credit hours',
    'ce hours',
    'pd hours',
    'clock hours',
    'total hours',
    'credits earned',
    'ce credits',
    'cme credits',
    'cle credits',
    'cpe credits',
    'total credits',
    'hrs',
    'credits',
    'credit',
    'cme',
    'cle',
    'cpe',
    'pdus',
    'pdu',
    'pdh',
    'points',
    'ce',
    'ceus',
    'ceu',
    'minutes',
  ],
  completedOn: [
    'completion date',
    'completed on',
    'completed',
    'date of completion',
    'date attended',
    'date taken',
    'date earned',
    'activity date',
    'course date',
    'end date',
    'date',
  ],
  category: ['topic', 'subject', 'subject area', 'field of study', 'credit type'],
  notes: ['note', 'comments', 'comment', 'remarks'],
  credentialName: ['license', 'licence', 'credential', 'counts toward'],
  categorySplit: [],
  activityId: [],
  credentialId: [],
  creditedHours: [],
} satisfies Partial<Record<keyof typeof ACTIVITY_CSV_HEADERS, string[]>>;

export type CsvField = keyof typeof HEADER_SYNONYMS;

/** The column index of each field that has a column. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

const REQUIRED_FIELDS = ['title', 'hours', 'completedOn'] as const satisfies CsvField[];

export const FIELD_LABELS = {
  title: 'Title',
  hours: 'Hours',
  completedOn: 'Date completed',
  provider: 'Provider',
  category: 'Category',
  notes: 'Notes',
  credentialName: 'License',
} satisfies Partial<Record<CsvField, string>>;

const CSV_FIELDS = Object.keys(HEADER_SYNONYMS) as CsvField[];

/** Ignores case, separators and a parenthesized hint: "Date (MM/DD/YY)" and "course_title" match. */
const toHeaderKey = (header: string) => normalizeText(header).replace(/\([^()]*\)|[^a-z\d]/g, '');

const headerKeysByField = new Map(
  CSV_FIELDS.map((field) => [
    field,
    [ACTIVITY_CSV_HEADERS[field], ...HEADER_SYNONYMS[field]].map(toHeaderKey),
  ]),
);

/** A column serves the first field that it matches, so "Topic" is the title when no other column is. */
export function matchColumns(headers: string[]): ColumnMapping {
  const headerKeys = headers.map(toHeaderKey);
  const mapping: ColumnMapping = {};
  for (const [field, knownKeys] of headerKeysByField) {
    const columnIndex = knownKeys
      .map((key) => headerKeys.indexOf(key))
      .find((index) => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}

/** Returns an empty string when `field` has no column or the row is too short. */
export function getMappedCell(cells: string[], mapping: ColumnMapping, field: CsvField): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function getUnmappedFields(mapping: ColumnMapping) {
  return REQUIRED_FIELDS.filter((field) => mapping[field] === undefined);
}
