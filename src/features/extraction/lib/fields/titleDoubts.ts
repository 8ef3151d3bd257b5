import { type Candidate, type Evidence, includeIf } from '../scoring';
import { resemblesHeading } from '../vocabulary/headings';
import { hasPersonNameShape, isOccupation } from '../vocabulary/people';
import { isCityAndState } from '../vocabulary/regions';
import { compileExactTerms } from '../vocabulary/terms';
import { findPrintedTopics } from '../vocabulary/topics';
import type { AnalyzedPage } from './analyzePage';
import { TITLE_EVIDENCE } from './titleCandidate';

const MIN_ONE_WORD_LENGTH = 9;
/** An identifier, an amount or a second label that was not trimmed from the title. */
const OTHER_FIELD_TEXT =
  /\d{5}|\d-\d{3}(?!\d\b)|\d\.\d+ |[|@]|:.*:|\b(?:instructor|presenter|speaker|date)s?:/i;
const PART_NUMBER = compileExactTerms`(?:part|module|session|day|level|unit) (?:\d+|[ivx]+|one|two|three)(?: of \w+)?`;
/** Two words, with or without a middle initial. */
const SHORT_NAME = /^\S+ (?:[A-Z]\.? )?\S+$/;

/** Returns the doubts that follow from the title's own words. The weaker its cue, the more apply. */
export function findWordingDoubts(
  page: AnalyzedPage,
  { value, evidence }: Candidate<string>,
): Evidence[] {
  const isLabeled =
    evidence.includes(TITLE_EVIDENCE.titleLabel) || evidence.includes(TITLE_EVIDENCE.activityLabel);
  const isInferred =
    evidence.includes(TITLE_EVIDENCE.onlyDisplayText) ||
    evidence.includes(TITLE_EVIDENCE.structural);
  const isOneShortWord = !value.includes(' ') && value.length < MIN_ONE_WORD_LENGTH;
  const mayBePerson =
    (isInferred || (!isLabeled && !page.holderLine)) &&
    SHORT_NAME.test(value) &&
    hasPersonNameShape(value);
  const mayBeHeading =
    isInferred && resemblesHeading(value) && findPrintedTopics(value).length === 0;
  const isOtherValue = PART_NUMBER.test(value) || isOccupation(value) || isCityAndState(value);
  return [
    ...includeIf(
      isOneShortWord || mayBePerson || mayBeHeading || isOtherValue,
      TITLE_EVIDENCE.plainText,
    ),
    ...includeIf(OTHER_FIELD_TEXT.test(value), TITLE_EVIDENCE.unclearEnd),
  ];
}
