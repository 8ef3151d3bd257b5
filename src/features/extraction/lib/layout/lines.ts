import { isLabel } from '../vocabulary/labels';
import { splitFragment } from './fragments';
import { type Fragment, getCenterY, type Line } from './page';
import { isLetterSpaced, removeLetterSpacing, repairText } from './repairText';

/** Gaps, as multiples of the font size. */
const WORD_GAP = 0.12;
const COLUMN_GAP = 1.2;
const LETTER_SPACED_COLUMN_GAP = 2.2;

const CELL_SEPARATOR = /(?:^| )[|•·●▪◆♦∙✦](?: |$)/g;

export const getQuantile = (values: number[], quantile: number) =>
  [...values].sort((first, second) => first - second)[Math.floor(values.length * quantile)] ?? 0;

/** Splits `elements` before each element for which `startsGroup` is true. */
function groupRuns<Element>(
  elements: Element[],
  startsGroup: (element: Element, group: Element[]) => boolean,
): Element[][] {
  const groups: Element[][] = [];
  for (const element of elements) {
    const group = groups.at(-1);
    if (group && !startsGroup(element, group)) {
      group.push(element);
    } else {
      groups.push([element]);
    }
  }
  return groups;
}

function startsRow(fragment: Fragment, [first = fragment]: Fragment[]): boolean {
  const tolerance = 0.55 * Math.min(fragment.fontSize, first.fontSize);
  return getCenterY(fragment) - getCenterY(first) > tolerance;
}

const isGlyph = (fragment: Fragment) => fragment.text.trim().length === 1;

function startsColumn(fragment: Fragment, group: Fragment[]): boolean {
  const previous = group.at(-1)!;
  const gap = fragment.left - previous.right;
  const fontSize = Math.min(fragment.fontSize, previous.fontSize);
  const maximumGap = isLetterSpaced(previous.text) ? LETTER_SPACED_COLUMN_GAP : COLUMN_GAP;
  const isAlignedColon = fragment.text.trimStart().startsWith(':');
  return (gap > maximumGap * fontSize && !isAlignedColon) || gap < -2 * fontSize;
}

function joinFragments(fragments: Fragment[]): Fragment {
  const gaps = fragments.slice(1).map((fragment, index) => fragment.left - fragments[index]!.right);
  const isGlyphRun = fragments.filter(isGlyph).length > Math.max(3, 0.7 * fragments.length);
  const letterGap = isGlyphRun ? getQuantile(gaps, 0.5) : 0;
  const texts = fragments.map(({ text, fontSize, isOcr }, index) => {
    const hasSpace = isOcr || (gaps[index - 1] ?? 0) > letterGap + WORD_GAP * fontSize;
    return (hasSpace ? ' ' : '') + (isLetterSpaced(text) ? removeLetterSpacing(text) : text);
  });
  const longest = fragments.reduce((first, second) =>
    second.text.length > first.text.length ? second : first,
  );
  return {
    ...longest,
    text: repairText(texts.join('')),
    left: fragments[0]!.left,
    right: fragments.at(-1)!.right,
    confidence: fragments.reduce((lowest, { confidence }) => Math.min(lowest, confidence), 1),
    isOcr: fragments.some((fragment) => fragment.isOcr),
  };
}

/** Joins `fragments`, sorted top to bottom, into lines. `buildPage` sets `start` and `end`. */
export function buildLines(fragments: Fragment[]): Line[] {
  return groupRuns(fragments, startsRow)
    .map((row) => row.sort((first, second) => first.left - second.left))
    .flatMap((row) => groupRuns(row, startsColumn))
    .flatMap((group) => splitFragment(joinFragments(group), CELL_SEPARATOR))
    .filter(({ text }) => /[A-Za-z0-9À-ɏ½¼¾☐☑☒✓✔]/.test(text))
    .map((line, index) => ({ ...line, index, isLabel: isLabel(line.text), start: 0, end: 0 }));
}
