import {
  type ExtractionContext,
  extractPageFields,
} from '@/features/extraction/lib/extractPageFields';
import type { PageContent } from '@/features/extraction/lib/layout/page';
import type { TextLine } from '@/shared/services/documentReader';

const PAGE_SIZE = { width: 792, height: 612 };
const BODY_FONT_SIZE = 0.02;
const GLYPH_WIDTH_RATIO = (0.5 * PAGE_SIZE.height) / PAGE_SIZE.width;
const COLUMN_WIDTH = 0.28;
const MARKUP = /^(\+?)(#*) ?/;

export const EXTRACTION_CONTEXT: ExtractionContext = { today: '2027-01-10', knownProviders: [] };

/**
 * Lays out one left-aligned row for each string. A tab separates cells, each leading `#` enlarges a
 * cell by half, and a leading `+` sets the row directly below the previous one.
 */
export function createTextLines(rows: string[], confidence = 1): TextLine[] {
  let bottom = 0.04;
  return rows.flatMap((row) => {
    const cells = row.split('\t').map((cell) => {
      const [markup = '', , hashes = ''] = MARKUP.exec(cell) ?? [];
      return { text: cell.slice(markup.length), height: BODY_FONT_SIZE * (1 + hashes.length / 2) };
    });
    const rowHeight = Math.max(...cells.map(({ height }) => height));
    bottom += rowHeight + (row.startsWith('+') ? 0.3 * rowHeight : 0.035);
    let x = 0.05;
    return cells.map(({ text, height }) => {
      const box = {
        x,
        y: bottom - height,
        width: text.length * height * GLYPH_WIDTH_RATIO,
        height,
      };
      x += Math.max(COLUMN_WIDTH, box.width + 0.05);
      return { text, confidence, box };
    });
  });
}

export const createLayerContent = (layerLines: TextLine[]): PageContent => ({
  ...PAGE_SIZE,
  layerLines,
  ocrLines: [],
});

export const createOcrContent = (ocrLines: TextLine[]): PageContent => ({
  ...PAGE_SIZE,
  layerLines: [],
  ocrLines,
});

/** Extracts the first page without yielding. */
export function extractFromContent(content: PageContent, context: Partial<ExtractionContext> = {}) {
  const steps = extractPageFields(content, 0, { ...EXTRACTION_CONTEXT, ...context });
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Extracts from a text layer that holds `rows`. */
export const extractFromRows = (rows: string[], context?: Partial<ExtractionContext>) =>
  extractFromContent(createLayerContent(createTextLines(rows)), context);

/** Extracts from an OCR result that holds `rows`. */
export const extractFromOcrRows = (rows: string[], confidence: number) =>
  extractFromContent(createOcrContent(createTextLines(rows, confidence)));

/** A field passes exactly when its `reason` is null. */
export const summarizeField = <Value>({
  value,
  reason,
}: {
  value: Value;
  reason: null | string;
}) => ({ value, reason });
