import { findCaption, findLineAbove, findRowLines, isWithinGap } from '../layout/neighbors';
import type { Line, Page } from '../layout/page';
import { isCreditType } from '../vocabulary/topics';
import { isUnitLabel } from '../vocabulary/units';

export interface AmountCaption {
  /** The label beside the number or the header of its column, or an empty string. */
  text: string;
  hasUnit: boolean;
  /** The other cells of the number's table row. */
  rowTexts: string[];
}

export const NO_CAPTION: AmountCaption = { text: '', hasUnit: false, rowTexts: [] };

const BARE_NUMBER = /^[\d.]+$/;
const MAX_ROW_GAP = 4;

/** Returns a function that finds the caption of a line that starts with a number, top to bottom. */
export function createCaptionFinder(page: Page, text: string) {
  const getText = (line: Line) => text.slice(line.start, line.end);
  const hasUnit = (line: Line) => isUnitLabel(getText(line));
  const hasCreditType = (line: Line) =>
    line.text.split(' ').length <= 5 && isCreditType(getText(line));
  const columnHeaders = new Map<Line, Line>();

  function findColumnHeader(line: Line): Line | undefined {
    const above = findLineAbove(page, line);
    const isStacked = above && isWithinGap(above, line, MAX_ROW_GAP);
    return isStacked ? (hasUnit(above) ? above : columnHeaders.get(above)) : undefined;
  }

  return (line: Line): AmountCaption => {
    const rowLines = findRowLines(page, line);
    const left = rowLines.findLast((other) => other.left < line.left);
    const header = findColumnHeader(line);
    // A cell under a header of its own is a value, whatever its words.
    if (left && !(header && findLineAbove(page, left)?.isLabel)) {
      if (hasUnit(left)) {
        return { text: getText(left), hasUnit: true, rowTexts: [] };
      }
      if ((left.isLabel || left.text.endsWith(':')) && !hasCreditType(left)) {
        return NO_CAPTION;
      }
    }
    // A form has a blank before each credit type: "1.5  Ethics".
    const [right] = rowLines;
    if (!left && !header && right && BARE_NUMBER.test(line.text) && isCreditType(getText(right))) {
      return { text: getText(right), hasUnit: false, rowTexts: [] };
    }
    const unitLine = findCaption(page, line, hasUnit) ?? header;
    const captionLine = unitLine ?? findCaption(page, line, hasCreditType);
    const isColumn = header !== undefined && rowLines.length > 0;
    if (isColumn) {
      columnHeaders.set(line, header);
    }
    return {
      text: captionLine ? getText(captionLine) : '',
      hasUnit: unitLine !== undefined,
      rowTexts: isColumn ? rowLines.map(getText).filter((cell) => !BARE_NUMBER.test(cell)) : [],
    };
  };
}
