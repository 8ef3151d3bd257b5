/** US Letter in CSS pixels. WebKit scales a body of this width to the paper, as Chromium does. */
export const PAGE_WIDTH_PX = 816;
export const CELL_PADDING_PX = { vertical: 5, right: 14 };
export const TABLE_GAP_PX = 26;
export const LEAD_GAP_PX = 6;
export const FACT_PADDING_PX = 2;

const TEXT_COLOR = '#1d2320';
const SECONDARY_COLOR = '#545c55';
const ALERT_COLOR = '#9c2f24';
export const ACCENT_COLOR = '#0b7268';

const BODY = { fontSize: 14, lineHeight: 19, paddingTop: 0, isBold: false, color: TEXT_COLOR };

/** Lengths are in CSS pixels. */
export const TEXT_STYLES = {
  title: { ...BODY, fontSize: 32, lineHeight: 42, isBold: true },
  heading: { fontSize: 24, lineHeight: 32, paddingTop: 0, isBold: true, color: ACCENT_COLOR },
  subheading: { ...BODY, fontSize: 17, lineHeight: 24, isBold: true },
  columnTitle: { ...BODY, fontSize: 12, lineHeight: 16, isBold: true, color: SECONDARY_COLOR },
  body: BODY,
  strong: { ...BODY, isBold: true },
  alert: { ...BODY, isBold: true, color: ALERT_COLOR },
  label: { ...BODY, color: SECONDARY_COLOR },
  note: { ...BODY, fontSize: 13, lineHeight: 17, paddingTop: 2, color: SECONDARY_COLOR },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

export interface Paragraph {
  text: string;
  style: TextStyleName;
}

export type Cell = Paragraph[];

export interface Column {
  /** A table whose columns have no titles has no header row and no rules. */
  title?: string;
  widthPx: number;
  isNumeric?: boolean;
}

/** The unit of the summary: some paragraphs, then rows that can continue on further pages. */
export interface Table {
  lead: Paragraph[];
  /** Replaces `lead` on each further page. */
  continuedLead?: Paragraph[];
  columns: Column[];
  rows: Cell[][];
  startsPage?: boolean;
}

/** Returns no paragraph for absent or empty `text`, so that results can be concatenated. */
export function createText(text: null | string, style: TextStyleName = 'body'): Paragraph[] {
  return text ? [{ text, style }] : [];
}

export function hasHeaderRow({ columns }: Table): boolean {
  return columns.some((column) => column.title !== undefined);
}

export function getHeaderRow({ columns }: Table): Cell[] {
  return columns.map((column) => createText(column.title ?? null, 'columnTitle'));
}

/** A table of labels and values. A fact without a value is omitted. */
export function createFactTable(lead: Paragraph[], facts: [string, Cell][]): Table {
  return {
    lead,
    columns: [{ widthPx: 150 }, { widthPx: PAGE_WIDTH_PX - 150 }],
    rows: facts
      .filter(([, value]) => value.length > 0)
      .map(([label, value]) => [createText(label, 'label'), value]),
  };
}
