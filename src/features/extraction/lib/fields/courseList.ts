import { getLineAt } from '../layout/page';
import { TITLE_LABEL } from '../vocabulary/labels';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';

const PLURAL_INTRODUCTION = compileTerms`
  (?:following|these) (?:\S+ ){0,3}(?:courses|units|sessions|activities|programs|classes|workshops|webinars|modules)`;
const MIN_ROW_COUNT = 3;
/** A fraction of the page height. */
const COLUMN_WIDTH = 0.08;

/** Whether dates that stand alone are stacked in a column, as in a transcript. */
function hasDateColumn(page: AnalyzedPage): boolean {
  const rowCounts = new Map<number, number>();
  for (const mention of page.dateMentions) {
    const line = getLineAt(page, mention.start);
    const hasLabel = page.labeledValues.some(
      ({ start, position }) => start === line.start && position === 'right',
    );
    if (line.start === mention.start && !hasLabel) {
      const columnIndex = Math.round(line.left / COLUMN_WIDTH);
      rowCounts.set(columnIndex, (rowCounts.get(columnIndex) ?? 0) + 1);
    }
  }
  return [...rowCounts.values()].some((rowCount) => rowCount >= MIN_ROW_COUNT);
}

/** With one labeled title, the rows are the modules of that course. */
const hasOverallTitle = (page: AnalyzedPage) =>
  page.labeledValues.filter(
    ({ label, position }) =>
      position !== 'below' && position !== 'above' && TITLE_LABEL.test(label),
  ).length === 1;

/** Whether the page records several courses, so that no one title, date or amount describes it. */
export const isCourseList = (page: AnalyzedPage) =>
  !hasOverallTitle(page) && (PLURAL_INTRODUCTION.test(page.text) || hasDateColumn(page));
