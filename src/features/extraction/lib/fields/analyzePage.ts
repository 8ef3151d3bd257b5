import { findLabeledValues, type LabeledValue } from '../layout/labeledValues';
import type { Line, Page } from '../layout/page';
import { type DateMention, findDateMentions } from './dateMentions';
import { findHolderLine } from './holder';

/** A page with the observations that several fields use. */
export interface AnalyzedPage extends Page {
  labeledValues: LabeledValue[];
  dateMentions: DateMention[];
  holderLine: Line | undefined;
}

export function analyzePage(page: Page): AnalyzedPage {
  const labeledValues = findLabeledValues(page);
  const holderLine = findHolderLine(page, labeledValues);
  return { ...page, labeledValues, holderLine, dateMentions: findDateMentions(page.text) };
}
