import {
  beginText,
  clip,
  concatTransformationMatrix,
  endPath,
  endText,
  fill,
  moveText,
  type PDFFont,
  PDFName,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
} from 'pdf-lib/cjs';

import { FOOTER_HEIGHT, LETTER, PAGE_MARGIN, prependOperators } from './pageGeometry';

const FONT_NAME = 'TranscriptFooter';
const FONT_SIZE = 8.5;
const RULE_Y = -4;
const BASELINE_Y = -18;

/** Both texts must be in the font's WinAnsi encoding, so neither can contain user text. */
interface FooterText {
  leftText: string;
  rightText: string;
}

/** Returns the bottom edge of the page as displayed: its left end and its unit direction. */
function getBottomEdge(page: PDFPage) {
  const { x, y, width, height } = page.getMediaBox();
  switch (page.getRotation().angle) {
    case 90:
      return { x: x + width, y, directionX: 0, directionY: 1, length: height };
    case 180:
      return { x: x + width, y: y + height, directionX: -1, directionY: 0, length: width };
    case 270:
      return { x, y: y + height, directionX: 0, directionY: -1, length: height };
    default:
      return { x, y, directionX: 1, directionY: 0, length: width };
  }
}

function drawText(font: PDFFont, text: string, x: number) {
  return [
    beginText(),
    setFontAndSize(FONT_NAME, FONT_SIZE),
    moveText(x, BASELINE_Y),
    showText(font.encodeText(text)),
    endText(),
  ];
}

/**
 * Extends a normalized page below its displayed bottom edge and writes the footer there, so that it
 * covers nothing. The footer scales with the page, as it will when printed to fit Letter paper.
 */
export function addPageFooter(page: PDFPage, font: PDFFont, text: FooterText): void {
  const { x, y, width, height } = page.getMediaBox();
  const edge = getBottomEdge(page);
  const footerWidth = edge.length > Math.min(width, height) ? LETTER.longEdge : LETTER.shortEdge;
  const scale = edge.length / footerWidth;
  const unitX = edge.directionX * scale;
  const unitY = edge.directionY * scale;
  const rightX = footerWidth - PAGE_MARGIN - font.widthOfTextAtSize(text.rightText, FONT_SIZE);

  page.node.setFontDictionary(PDFName.of(FONT_NAME), font.ref);
  prependOperators(page, [
    pushGraphicsState(),
    concatTransformationMatrix(unitX, unitY, -unitY, unitX, edge.x, edge.y),
    setFillingGrayscaleColor(0.75),
    rectangle(PAGE_MARGIN, RULE_Y, footerWidth - 2 * PAGE_MARGIN, 0.5),
    fill(),
    setFillingGrayscaleColor(0.15),
    ...drawText(font, text.leftText, PAGE_MARGIN),
    ...drawText(font, text.rightText, rightX),
    popGraphicsState(),
    // Content that the crop box hid must not appear in the extension.
    rectangle(x, y, width, height),
    clip(),
    endPath(),
  ]);

  const extensionX = unitY * FOOTER_HEIGHT;
  const extensionY = -unitX * FOOTER_HEIGHT;
  page.setMediaBox(
    x + Math.min(extensionX, 0),
    y + Math.min(extensionY, 0),
    width + Math.abs(extensionX),
    height + Math.abs(extensionY),
  );
}
