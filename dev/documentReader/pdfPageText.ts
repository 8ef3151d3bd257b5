import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { Box, PageText, TextLine } from '@/shared/services/documentReader';

type Point = [x: number, y: number];

interface FormField {
  fieldType?: string;
  fieldValue?: null | string | string[];
  hidden?: boolean;
  rect: [number, number, number, number];
}

/** The part of the font size that lies below the baseline. */
const DESCENT_RATIO = 0.2;

function getBoundingBox(corners: Point[], viewport: PageViewport): Box {
  const points = corners.map(([x, y]) => viewport.convertToViewportPoint(x, y) as Point);
  const xValues = points.map(([x]) => x / viewport.width);
  const yValues = points.map(([, y]) => y / viewport.height);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function convertTextItem(item: TextItem, viewport: PageViewport): TextLine {
  const [scaleX = 1, skewY = 0, , , originX = 0, originY = 0] = item.transform as number[];
  const angle = Math.atan2(skewY, scaleX);
  const getCorner = (advance: number, rise: number): Point => [
    originX + advance * Math.cos(angle) - rise * Math.sin(angle),
    originY + advance * Math.sin(angle) + rise * Math.cos(angle),
  ];
  const corners = [0, item.width].flatMap((advance) => [
    getCorner(advance, -DESCENT_RATIO * item.height),
    getCorner(advance, (1 - DESCENT_RATIO) * item.height),
  ]);
  return { text: item.str, confidence: 1, box: getBoundingBox(corners, viewport) };
}

function convertFormField(field: FormField, viewport: PageViewport): TextLine {
  const [left, bottom, right, top] = field.rect;
  const corners: Point[] = [
    [left, bottom],
    [right, top],
  ];
  const text = [field.fieldValue ?? []].flat().join(' ');
  return { text, confidence: 1, box: getBoundingBox(corners, viewport) };
}

export async function readPdfPageText(page: PDFPageProxy): Promise<PageText> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const annotations: FormField[] = await page.getAnnotations();
  const lines = [
    ...items.filter((item) => 'str' in item).map((item) => convertTextItem(item, viewport)),
    ...annotations
      .filter(({ fieldType, hidden }) => !hidden && (fieldType === 'Tx' || fieldType === 'Ch'))
      .map((field) => convertFormField(field, viewport)),
  ];
  return {
    width: viewport.width,
    height: viewport.height,
    lines: lines.filter((line) => line.text.trim() !== ''),
  };
}
