import type { LabeledValue } from '../layout/labeledValues';
import { findRowLines } from '../layout/neighbors';
import { getBlockAt, getLineAt, getSpanText, hasSameFontSize } from '../layout/page';
import type { Candidate, Evidence } from '../scoring';
import { isHeading } from '../vocabulary/headings';
import { SUBJECT_LABEL, TITLE_LABEL } from '../vocabulary/labels';
import { findPrintedTopics } from '../vocabulary/topics';
import type { AnalyzedPage } from './analyzePage';
import { createTitleCandidate, findBlockBelow, TITLE_EVIDENCE } from './titleCandidate';

/** A sentence or an identifier, which a label such as "Course" can also precede. */
const NOT_A_TITLE = /^[a-z]+ |^\S*\d\S*$/;

function getLabelEvidence(label: string, text: string): Evidence | undefined {
  if (TITLE_LABEL.test(label)) {
    return /title|name/i.test(label) ? TITLE_EVIDENCE.titleLabel : TITLE_EVIDENCE.activityLabel;
  }
  if (!SUBJECT_LABEL.test(label)) {
    return undefined;
  }
  if (text.split(' ').length > 3) {
    return TITLE_EVIDENCE.subjectLabel;
  }
  const mayBeCategory = findPrintedTopics(text).length > 0;
  return mayBeCategory ? TITLE_EVIDENCE.plainText : TITLE_EVIDENCE.shortSubjectLabel;
}

/** Whether the value is the first of several rows under a column header. */
function hasNextRow(page: AnalyzedPage, value: LabeledValue): boolean {
  const block = getBlockAt(page, value.start);
  const next = findBlockBelow(page, block)?.firstLine;
  const cellCount = findRowLines(page, block.firstLine).length;
  return (
    value.position === 'below' &&
    cellCount > 0 &&
    next !== undefined &&
    !next.isLabel &&
    hasSameFontSize(next, block.firstLine) &&
    findRowLines(page, next).length === cellCount
  );
}

export function proposeLabeledTitles(page: AnalyzedPage): Candidate<string>[] {
  return page.labeledValues.flatMap((value) => {
    const text = getSpanText(page, value);
    const evidence = getLabelEvidence(value.label, text);
    const isTitle =
      evidence &&
      !NOT_A_TITLE.test(text) &&
      !isHeading(text) &&
      getLineAt(page, value.start) !== page.holderLine;
    return isTitle
      ? createTitleCandidate(
          page,
          value,
          hasNextRow(page, value) ? TITLE_EVIDENCE.severalTitles : evidence,
        )
      : [];
  });
}
