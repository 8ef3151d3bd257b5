import {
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

/** A Letter page has 1,056; the difference absorbs an underestimated line or two. */
const PAGE_HEIGHT_PX = 1020;

/** In em, slightly above the averages of Arial and Roboto. */
function estimateCharacterWidth(character: string): number {
  if (character >= '\u2e80') {
    return 1;
  }
  return character === character.toLowerCase() ? 0.5 : 0.72;
}

function estimateLineCount({ text, style }: Paragraph, widthPx: number): number {
  const { fontSize, isBold } = TEXT_STYLES[style];
  const lineWidth = widthPx / fontSize / (isBold ? 1.06 : 1);
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = [...word].reduce((sum, item) => sum + estimateCharacterWidth(item), 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + 0.28;
  }
  return lineCount;
}

function estimateTextHeight(paragraphs: Paragraph[], widthPx: number): number {
  return paragraphs.reduce((heightPx, paragraph) => {
    const { lineHeight, paddingTop } = TEXT_STYLES[paragraph.style];
    return heightPx + paddingTop + lineHeight * estimateLineCount(paragraph, widthPx);
  }, 0);
}

function estimateRowHeight(table: Table, row: Cell[]): number {
  const textHeights = table.columns.map(({ widthPx }, index) =>
    estimateTextHeight(row[index] ?? [], widthPx - CELL_PADDING_PX.right),
  );
  const paddingPx = hasHeaderRow(table) ? CELL_PADDING_PX.vertical : FACT_PADDING_PX;
  return Math.max(...textHeights) + 2 * paddingPx + 1;
}

function estimateHeadHeight(table: Table): number {
  const headerHeight = hasHeaderRow(table) ? estimateRowHeight(table, getHeaderRow(table)) : 0;
  return estimateTextHeight(table.lead, PAGE_WIDTH_PX) + LEAD_GAP_PX + headerHeight;
}

/**
 * Returns the tables of each page. WebKit does not repeat a table's header on further pages, so a
 * long table is split here, by estimated heights. An underestimate adds a page and loses no text.
 */
export function paginateTables(tables: Table[]): Table[][] {
  const pages: Table[][] = [];
  let remainingPx = 0;

  function startFragment(table: Table, lead: Paragraph[], startsPage: boolean): Table {
    const fragment = { ...table, lead, rows: [] };
    if (startsPage) {
      pages.push([]);
      remainingPx = PAGE_HEIGHT_PX + TABLE_GAP_PX;
    }
    pages.at(-1)?.push(fragment);
    remainingPx -= TABLE_GAP_PX + estimateHeadHeight(fragment);
    return fragment;
  }

  for (const table of tables) {
    const rowHeights = table.rows.map((row) => estimateRowHeight(table, row));
    // The head stays with two rows, and the last row, often a total, with the one before it.
    const [firstHeight = 0, secondHeight = 0] = rowHeights;
    const openingPx = TABLE_GAP_PX + estimateHeadHeight(table) + firstHeight + secondHeight;
    let fragment = startFragment(table, table.lead, table.startsPage || openingPx > remainingPx);
    table.rows.forEach((row, index) => {
      const heightPx = rowHeights[index] ?? 0;
      const keptHeightPx = index === rowHeights.length - 2 ? (rowHeights.at(-1) ?? 0) : 0;
      if (fragment.rows.length > 0 && heightPx + keptHeightPx > remainingPx) {
        fragment = startFragment(table, table.continuedLead ?? [], true);
      }
      fragment.rows.push(row);
      remainingPx -= heightPx;
    });
  }
  return pages;
}
