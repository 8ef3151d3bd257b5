import { type Fragment, getCenterY, type Line, type Page } from './page';

/** Each search visits this many lines, which keeps extraction linear in the line count. */
export const SEARCH_LINE_COUNT = 16;

type Lines = Pick<Page, 'lines'>;

export const hasHorizontalOverlap = (first: Fragment, second: Fragment) =>
  first.left < second.right && second.left < first.right;

const getVerticalGap = (first: Fragment, second: Fragment) =>
  Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);

/** The tolerance grows with the distance, because the rows of a photo are rarely level. */
function isSameRow(first: Line, second: Line): boolean {
  const skewTolerance = first.isOcr ? 0.015 * Math.abs(first.left - second.left) : 0;
  const tolerance = 0.6 * Math.max(first.fontSize, second.fontSize) + skewTolerance;
  return Math.abs(getCenterY(first) - getCenterY(second)) < tolerance;
}

/** Returns the other lines of the row, left to right. */
export function findRowLines({ lines }: Lines, line: Line): Line[] {
  return lines
    .slice(Math.max(0, line.index - SEARCH_LINE_COUNT), line.index + SEARCH_LINE_COUNT)
    .filter((other) => isSameRow(line, other) && !hasHorizontalOverlap(line, other))
    .filter((other) => other !== line)
    .sort((first, second) => first.left - second.left);
}

export const findLineLeft = (page: Lines, line: Line) =>
  findRowLines(page, line).findLast((other) => other.left < line.left);

export const findLineRight = (page: Lines, line: Line) =>
  findRowLines(page, line).find((other) => other.left > line.left);

export function findLineAbove({ lines }: Lines, line: Line): Line | undefined {
  return lines
    .slice(Math.max(0, line.index - SEARCH_LINE_COUNT), line.index)
    .findLast((other) => hasHorizontalOverlap(line, other));
}

export function findLineBelow({ lines }: Lines, line: Line): Line | undefined {
  return lines
    .slice(line.index + 1, line.index + SEARCH_LINE_COUNT)
    .find((other) => hasHorizontalOverlap(line, other));
}

/** Whether the gap between two stacked lines is at most `fontSizeCount` times the larger font size. */
export const isWithinGap = (first: Line, second: Line, fontSizeCount: number) =>
  getVerticalGap(first, second) <= fontSizeCount * Math.max(first.fontSize, second.fontSize);

const MAX_CAPTION_GAP = 2.2;
/** A caption precedes its value more often than it follows it, so that order wins a near tie. */
const PREFERRED_GAP_RATIO = 0.7;

/** Returns the nearer of two lines that are stacked on `line`. */
export function chooseNearerLine(line: Line, preferredLine?: Line, otherLine?: Line) {
  const [first, second] = [preferredLine, otherLine].filter(
    (other): other is Line => other !== undefined && isWithinGap(line, other, MAX_CAPTION_GAP),
  );
  const isSecondNearer =
    first &&
    second &&
    getVerticalGap(line, second) < PREFERRED_GAP_RATIO * getVerticalGap(line, first);
  return isSecondNearer ? second : first;
}

/** Returns the caption to the left of, above or below a value that stands alone. */
export function findCaption(page: Lines, line: Line, isCaption: (line: Line) => boolean) {
  const [left, above, below] = [findLineLeft, findLineAbove, findLineBelow]
    .map((findLine) => findLine(page, line))
    .map((other) => (other && isCaption(other) ? other : undefined));
  return left ?? chooseNearerLine(line, above, below?.text.endsWith(':') ? undefined : below);
}
