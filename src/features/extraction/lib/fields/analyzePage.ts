import { findLabeledValues, type LabeledValue } from '../layout/labeledValues';
import type { Line, Page } from '../layout/page';
import { type DateMention, findDateMentions } from './dateMentions';
import { findHolderLine } from './holder';

/** A page with the observations that several fields use. */
export interface AnalyzedPage extends Page {
  labeledValues: LabeledValue[];
  dateMentions: DateMention[];
  /** The offset of each of `dateMentions`. */
  dateStarts: Set<number>;
  holderLine: Line | undefined;
}

export function analyzePage(page: Page): AnalyzedPage {
  const labeledValues = findLabeledValues(page);
  const holderLine = findHolderLine(page, labeledValues);
  const dateMentions = findDateMentions(page.text);
  const dateStarts = new Set(dateMentions.map(({ start }) => start));
  return { ...page, labeledValues, holderLine, dateMentions, dateStarts };
}
