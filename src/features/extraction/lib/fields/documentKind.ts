import { getSpanText, type Page } from '../layout/page';
import { type Evidence, includeIf } from '../scoring';
import { compileExactTerms, compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';

/** "Participant" is no cue, because forms and reminders use it too. */
const COMPLETION_CUE = compileTerms`
  certif(?:icate|ies|y), verifies, complet(?:ed|ion|ing), attend(?:ed|ee|ance|ing), participat(?:ed|ion|ing), finished,
  took part, taken, acknowledges, attested, awarded, earned, passed, achieved, (?:statement|record|documentation|verification) of`;
const OTHER_DOCUMENT_HEADING = compileTerms`
  ^(?:\S+ )?ticket$, sign-in sheet$, evaluation form$, ^reminder:, ^(?:sample|draft|preview)(?: certificate)?$,
  ^certificate of appreciation$`;
const OTHER_DOCUMENT_CUE = compileTerms`
  (?:registration|order|enroll?ment|booking) (?:confirm(?:ation|ed)|receipt), (?:you are|you[’']re|is) (?:now )?(?:registered|enrolled) (?:for|in),
  thank you for (?:registering|your (?:order|purchase|registration)), invoice, amount (?:paid|due), subtotal, register (?:now|today|by),
  (?:is )?not a certificate, (?:certificates?|credits?|hours) will be (?:issued|awarded|e-?mailed|available) (?:after|upon|once|when|following),
  will (?:receive|get) an? (?:\w+ )?certificate, you(?: are|[’']re) invited`;
/** The holder taught or helped, which boards count differently or not at all. */
const OTHER_ROLE_CUE = compileTerms`for (?:serving|presenting|speaking|teaching|volunteering), served as, has taught`;
const INCOMPLETE_CUE = compileTerms`
  (?:status|result)\W{1,3}(?:incomplete|in progress|failed|pending|not (?:passed|complete|started)),
  (?:has|have|did) not (?:yet )?(?:completed?|pass(?:ed)?),
  has (?:enrolled|registered|purchased|started|failed|withdrawn), will attend`;
const STATUS_LABEL = compileExactTerms`(?:(?:course|completion|attendance|enrollment|registration) )?status`;
const COMPLETE_STATUS = compileTerms`
  ^(?:completed?|pass(?:ed)?|attended|finished|done|earned|awarded|success[a-z]*|satisf[a-z]*|present|credit[a-z]*|certified|verified|valid|issued|reported|final)`;

const DOUBTS = {
  otherDocument: { score: 0.4, reason: 'This may not be a certificate' },
  otherRole: { score: 0.6, reason: 'This may not be credit for attending' },
  incomplete: { score: 0.4, reason: 'Says the course isn’t complete' },
} satisfies Record<string, Evidence>;

const isOtherDocument = ({ text, lines }: Page) =>
  !COMPLETION_CUE.test(text) ||
  OTHER_DOCUMENT_CUE.test(text) ||
  lines.some((line) => OTHER_DOCUMENT_HEADING.test(line.text));

/** Systems have many words for an unfinished course, so a status must be a known complete one. */
const isIncomplete = (page: AnalyzedPage) =>
  INCOMPLETE_CUE.test(page.text) ||
  page.labeledValues.some(
    (value) => STATUS_LABEL.test(value.label) && !COMPLETE_STATUS.test(getSpanText(page, value)),
  );

/** A receipt or a brochure names a course, hours and a date too, and proves no completion. */
export const findDocumentDoubts = (page: AnalyzedPage): Evidence[] => [
  ...includeIf(isOtherDocument(page), DOUBTS.otherDocument),
  ...includeIf(isIncomplete(page), DOUBTS.incomplete),
  ...includeIf(OTHER_ROLE_CUE.test(page.text), DOUBTS.otherRole),
];

const APPENDIX_HEADING = compileTerms`
  ^(?:course |program |conference |learning )?(?:agenda|schedule|outline|objectives|outcomes)$`;

/** An agenda lists sessions, minutes and dates, none of which is the record's. */
export const isAppendix = ({ pageIndex, lines, text }: Page) =>
  pageIndex > 0 && APPENDIX_HEADING.test(lines[0]?.text ?? '') && !/certif/i.test(text);
