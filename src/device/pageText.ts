import type { Box, PageText, TextLine } from '@/shared/services/documentReader';
import type {
  PdfPageContent,
  PositionedText,
  RecognizedImage,
} from '@modules/document-reader/types';

type Size = Pick<Box, 'height' | 'width'>;

// Each ratio is relative to the height of the text.
const MAX_WORD_GAP_RATIO = 1;
const MAX_WORD_OVERLAP_RATIO = 0.5;
const MAX_CENTER_OFFSET_RATIO = 0.5;

const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;

/** Returns `item` on the upright page, with the origin at the top left. */
function rotateUpright(item: PositionedText, page: Size, rotation: number): PositionedText {
  const { text, x: left, y: bottom, width, height } = item;
  const right = page.width - left - width;
  const top = page.height - bottom - height;
  switch (rotation) {
    case 90:
      return { text, x: bottom, y: left, width: height, height: width };
    case 180:
      return { text, x: right, y: bottom, width, height };
    case 270:
      return { text, x: top, y: right, width: height, height: width };
    default:
      return { text, x: left, y: top, width, height };
  }
}

function isNextWord(line: PositionedText, word: PositionedText): boolean {
  const textHeight = Math.min(line.height, word.height);
  const gap = word.x - (line.x + line.width);
  const centerOffset = Math.abs(word.y + word.height / 2 - (line.y + line.height / 2));
  return (
    gap >= -MAX_WORD_OVERLAP_RATIO * textHeight &&
    gap <= MAX_WORD_GAP_RATIO * textHeight &&
    centerOffset <= MAX_CENTER_OFFSET_RATIO * textHeight
  );
}

function appendWord(line: PositionedText, word: PositionedText): PositionedText {
  const y = Math.min(line.y, word.y);
  return {
    text: `${line.text} ${word.text}`,
    x: line.x,
    y,
    width: word.x + word.width - line.x,
    height: Math.max(line.y + line.height, word.y + word.height) - y,
  };
}

/** A gap wider than the text's height ends a line, so that columns stay apart. */
function joinWords(words: PositionedText[]): PositionedText[] {
  const lines: PositionedText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line !== undefined && isNextWord(line, word)) {
      lines[lines.length - 1] = appendWord(line, word);
    } else {
      lines.push(word);
    }
  }
  return lines;
}

function normalizeBox(item: PositionedText, page: Size): Box {
  const clampFraction = (value: number) => Math.min(Math.max(value, 0), 1);
  const x = clampFraction(item.x / page.width);
  const y = clampFraction(item.y / page.height);
  return {
    x,
    y,
    width: clampFraction((item.x + item.width) / page.width) - x,
    height: clampFraction((item.y + item.height) / page.height) - y,
  };
}

/** Drops blank lines and lines that lie outside the page. */
export function convertRecognizedImage(image: RecognizedImage): PageText {
  const lines = image.lines.map((line): TextLine => ({
    text: line.text
      .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
      .replace(/\s+/g, ' ')
      .trim(),
    confidence: line.confidence,
    box: normalizeBox(line, image),
  }));
  return {
    width: image.width,
    height: image.height,
    lines: lines.filter(({ text, box }) => text !== '' && box.width > 0 && box.height > 0),
  };
}

export function convertPdfPage(page: PdfPageContent): PageText {
  const rotation = ((page.rotation % 360) + 360) % 360;
  const isSideways = rotation % 180 !== 0;
  const rotateItem = (item: PositionedText) => rotateUpright(item, page, rotation);
  const items = [...joinWords(page.words.map(rotateItem)), ...page.formValues.map(rotateItem)];
  return convertRecognizedImage({
    width: isSideways ? page.height : page.width,
    height: isSideways ? page.width : page.height,
    lines: items.map((item) => ({ ...item, confidence: 1 })),
  });
}
