import {
  ACCENT_COLOR,
  type Cell,
  CELL_PADDING_PX,
  FACT_PADDING_PX,
  getHeaderRow,
  hasHeaderRow,
  LEAD_GAP_PX,
  PAGE_WIDTH_PX,
  type Paragraph,
  type Table,
  TABLE_GAP_PX,
  TEXT_STYLES,
} from './layout';

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { color, fontSize, isBold, lineHeight, paddingTop }]) =>
    `.${name} { color: ${color}; font-size: ${fontSize}px; font-weight: ${isBold ? 700 : 400};
      line-height: ${lineHeight}px; padding-top: ${paddingTop}px }`,
);

const STYLE_SHEET = `
  @page { margin: 0 }
  body { width: ${PAGE_WIDTH_PX}px; margin: 0; font-family: Arial, sans-serif;
    -webkit-text-size-adjust: none }
  p { margin: 0; overflow-wrap: anywhere }
  section + section { page-break-before: always }
  article + article { margin-top: ${TABLE_GAP_PX}px }
  table { width: 100%; margin-top: ${LEAD_GAP_PX}px; table-layout: fixed; border-collapse: collapse }
  tr { page-break-inside: avoid }
  th, td { padding: ${FACT_PADDING_PX}px ${CELL_PADDING_PX.right}px ${FACT_PADDING_PX}px 0;
    text-align: left; vertical-align: top }
  .ruled th, .ruled td { padding-top: ${CELL_PADDING_PX.vertical}px;
    padding-bottom: ${CELL_PADDING_PX.vertical}px; border-bottom: 1px solid #d5d8d4 }
  .ruled th { border-bottom: 2px solid ${ACCENT_COLOR} }
  .numeric { text-align: right }
  .numeric + :not(.numeric) p { padding-left: ${CELL_PADDING_PX.right}px }
  .numeric + :not(.numeric) { padding-right: 0 }
  ${TEXT_RULES.join('\n')}`;

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const escapeHtml = (text: string) => text.replace(/[&<>]/g, (match) => HTML_ENTITIES[match] ?? '');

function renderParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs
    .map(({ style, text }) => `<p class="${style}">${escapeHtml(text)}</p>`)
    .join('');
}

function renderRow({ columns }: Table, row: Cell[], tagName: 'td' | 'th'): string {
  const cells = columns.map(({ isNumeric }, index) => {
    const attributes = isNumeric ? ' class="numeric"' : '';
    return `<${tagName}${attributes}>${renderParagraphs(row[index] ?? [])}</${tagName}>`;
  });
  return `<tr>${cells.join('')}</tr>`;
}

function renderTable(table: Table): string {
  const columns = table.columns.map(({ widthPx }) => `<col style="width: ${widthPx}px">`).join('');
  const opening = hasHeaderRow(table)
    ? `<table class="ruled">${columns}<thead>${renderRow(table, getHeaderRow(table), 'th')}</thead>`
    : `<table>${columns}`;
  const rows = table.rows.map((row) => renderRow(table, row, 'td')).join('');
  return `<article>${renderParagraphs(table.lead)}${opening}<tbody>${rows}</tbody></table></article>`;
}

/** All text passes through `escapeHtml` here, and none is written into an attribute. */
export function renderPages(pages: Table[][]): string {
  const sections = pages.map((tables) => `<section>${tables.map(renderTable).join('')}</section>`);
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head><body>${sections.join('')}</body></html>`;
}
