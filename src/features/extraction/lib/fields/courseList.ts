import { getLineAt } from '../layout/page';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';

const PLURAL_INTRODUCTION = compileTerms`
  (?:following|these) (?:\S+ ){0,3}(?:courses|units|sessions|activities|programs|classes|workshops|webinars|modules)`;
const MIN_ROW_COUNT = 3;
const COLUMN_TOLERANCE = 0.02;

/** Whether dates that stand alone are stacked in a column, as in a transcript. */
function hasDateColumn(page: AnalyzedPage): boolean {
  const rowCounts = new Map<number, number>();
  for (const mention of page.dateMentions) {
    const line = getLineAt(page, mention.start);
    const hasLabel = page.labeledValues.some(
      ({ start, position }) => start === line.start && position === 'right',
    );
    if (line.start === mention.start && !hasLabel) {
      const column = Math.round(line.left / COLUMN_TOLERANCE / 4);
      rowCounts.set(column, (rowCounts.get(column) ?? 0) + 1);
    }
  }
  return [...rowCounts.values()].some((rowCount) => rowCount >= MIN_ROW_COUNT);
}

/** Whether the page records several courses, so that no one title, date or amount describes it. */
export const isCourseList = (page: AnalyzedPage) =>
  PLURAL_INTRODUCTION.test(page.text) || hasDateColumn(page);
