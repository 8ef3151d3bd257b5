import {
  concatTransformationMatrix,
  degrees,
  PDFArray,
  PDFContentStream,
  PDFName,
  type PDFOperator,
  type PDFPage,
} from 'pdf-lib/cjs';

/** US Letter. All lengths in this directory are in points. */
export const LETTER = { shortEdge: 612, longEdge: 792 };
export const FOOTER_HEIGHT = 40;
export const PAGE_MARGIN = 40;

const SECONDARY_BOX_NAMES = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox'];

type Rectangle = ReturnType<PDFPage['getMediaBox']>;

/** A PDF rectangle can be given by any two opposite corners. */
function getEdges({ x, y, width, height }: Rectangle) {
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

/** Reduces the page's boxes to one media box of the visible area, and its rotation to 0–270. */
export function normalizePage(page: PDFPage): void {
  const media = getEdges(page.getMediaBox());
  const crop = getEdges(page.getCropBox());
  const x = Math.max(media.left, crop.left);
  const y = Math.max(media.bottom, crop.bottom);
  const width = Math.min(media.right, crop.right) - x;
  const height = Math.min(media.top, crop.top) - y;
  if (width <= 0 || height <= 0) {
    throw new Error(`visible page area (${width}x${height}) is empty`);
  }
  SECONDARY_BOX_NAMES.forEach((name) => page.node.delete(PDFName.of(name)));
  page.setMediaBox(x, y, width, height);
  page.setRotation(degrees(((page.getRotation().angle % 360) + 360) % 360));
  page.node.normalize();
}

/** Runs `operators` before the page's own content, whose graphics state may be unbalanced. */
export function prependOperators({ doc: { context }, node }: PDFPage, operators: PDFOperator[]) {
  const streamRef = context.register(PDFContentStream.of(context.obj({}), operators, false));
  const contents = node.normalizedEntries().Contents;
  const streamRefs = contents instanceof PDFArray ? contents.asArray() : [];
  node.set(PDFName.Contents, context.obj([streamRef, ...streamRefs]));
}

/**
 * Scales a page that was printed without margins into the margins of a Letter page, less its footer.
 * WebKit ignores CSS page margins, so they are applied here for every platform.
 */
export function applyPageMargins(page: PDFPage): void {
  const { width, height } = page.getSize();
  const scale = (LETTER.shortEdge - 2 * PAGE_MARGIN) / width;
  const bodyHeight = LETTER.longEdge - FOOTER_HEIGHT;
  const offsetY = bodyHeight - PAGE_MARGIN - height * scale;
  prependOperators(page, [concatTransformationMatrix(scale, 0, 0, scale, PAGE_MARGIN, offsetY)]);
  page.setMediaBox(0, 0, LETTER.shortEdge, bodyHeight);
}
