import { getSpanText, type Line, type Page } from '../layout/page';
import { type Evidence, includeIf } from '../scoring';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import { compileExactTerms, compileTerms, joinTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { isTitleCase } from './titleText';

/** Says that the holder took part. A noun such as "certificate" is in brochures and forms too. */
const COMPLETION_STATEMENT = compileTerms`
  certif(?:ies|y), verifies, acknowledges?, attest(?:s|ed), this certificate, completed, attended, participated, finished,
  took part, passed, (?:awarded|earned|granted):? (?:to|by|for|\S*\d), (?:credits?|hours?|ceus?) (?:awarded|earned|granted),
  ^(?:date )?(?:taken|viewed), (?:attendance|completion) (?:verified|confirmed),
  (?:for|on|by) (?:\w+ )?(?:completing|attending|participating), (?:for|of|confirms) (?:\w+ ){0,2}(?:completion|attendance|participation) (?:of|at|in),
  (?:completion|attendance) date, dates?(?:\(s\))? of (?:completion|attendance|participation)`;
/** Makes a sentence an instruction, a promise or a denial. */
const CONDITION = compileTerms`
  must, will, should, (?:can|may|to) be, if, once, to (?:receive|earn|obtain|claim), (?:learners|participants|attendees|those) who,
  not, no(?!\.), unable`;
const RECORD_WORD = compileTerms`
  certificate, transcript, completion, attendance, participation, (?:statement|record|documentation|verification|proof) of,
  (?:c[lmnp]?e|pd[hu]|credit) (?:record|receipt|statement|verification)`;
const NOT_A_RECORD_HEADING = /:|\d%|\b(?:requirements?|criteria|policy|instructions)\b/i;
const MAX_SENTENCE_CASE_HEADING_WORD_COUNT = 4;
const RECORD_KIND = joinTerms`
  completion, attendance, participation, achievement, accomplishment, credits?, training, learning, education, c[lmnp]?e`;
const OTHER_DOCUMENT_HEADING = compileTerms`
  ^(?:\S+ )?ticket$, ^(?:payment |sales |your )?receipt$, sign-in sheet$, evaluation form$, ^${ACTIVITY_NOUN} evaluation$, ^(?:sample|draft|preview)(?: certificate)?$,
  ^certificate of (?!${RECORD_KIND}$)[a-z]+$`;
/** Below the subject line of a message, a reminder is about keeping the certificate. */
const REMINDER_SUBJECT = compileTerms`^(?:subject: )?reminder:`;
const HEADER_LINE_COUNT = 6;
const OTHER_DOCUMENT_CUE = compileTerms`
  (?:registration|order|enroll?ment|booking) (?:confirm(?:ation|ed)|receipt), (?:you are|you[’']re|is) (?:now )?(?:registered|enrolled) (?:for|in),
  thank you for (?:registering|your (?:order|purchase|registration)), invoice, amount (?:paid|due), subtotal, register (?:now|today|by),
  (?:is )?not a certificate, (?:certificates?|credits?|hours) will be (?:issued|awarded|e-?mailed|available) (?:after|upon|once|when|following),
  will (?:receive|get) an? (?:\w+ )?certificate, you(?: are|[’']re) invited`;
/** The holder taught or helped, which boards count differently or not at all. */
const OTHER_ROLE_CUE = compileTerms`
  for (?:serving|presenting|speaking|teaching|volunteering), served as, has taught, in appreciation,
  (?<!(?:approved|accredited|recognized|registered) )as (?:an? |the )?(?:\w+ )?(?:faculty|instructor|speaker|presenter|moderator|panelist|preceptor|volunteer|exhibitor)`;
const INCOMPLETE_CUE = compileTerms`
  (?:status|result)\W{1,3}(?:incomplete|in progress|failed|pending|not (?:passed|complete|started)),
  (?:has|have|did) not (?:yet )?(?:completed?|pass(?:ed)?|meet|met|attend(?:ed)?), (?:was|been) cancell?ed,
  has (?:enrolled|registered|purchased|started|failed|withdrawn), will attend, try again, (?:attempts?|tries|retakes?) (?:remaining|left), remaining attempts`;
const PASSING_PERCENT =
  /\b(?:minimum|passing|required|pass)(?: \w+)? (?:score|grade|mark)\D{0,12}(\d{1,3})(?:\.\d+)? ?%/i;
const EARNED_PERCENT = /\b(?:scored?|grade|result)\W{1,3}(?:of )?(\d{1,3})(?:\.\d+)? ?%/i;
const STATUS_LABEL = compileExactTerms`(?:(?:course|completion|attendance|enrollment|registration) )?status`;
const COMPLETE_STATUS = compileTerms`
  ^(?:completed?|pass(?:ed)?|attended|finished|done|earned|awarded|success[a-z]*|satisf[a-z]*|present|credit[a-z]*|certified|verified|valid|issued|reported|final)`;

const DOUBTS = {
  otherDocument: { score: 0.4, reason: 'This may not be a certificate' },
  otherRole: { score: 0.6, reason: 'This may not be credit for attending' },
  incomplete: { score: 0.4, reason: 'Says the course isn’t complete' },
} satisfies Record<string, Evidence>;

const statesCompletion = (text: string) =>
  text
    .split(/\n|[.!?] /)
    .some((sentence) => COMPLETION_STATEMENT.test(sentence) && !CONDITION.test(sentence));

/** "Certificate of Attendance", unlike "Completion: 40%" or "Requirements for Completion". */
const isRecordHeading = ({ text }: Line) =>
  RECORD_WORD.test(text) &&
  !NOT_A_RECORD_HEADING.test(text) &&
  (isTitleCase(text) || text.split(' ').length <= MAX_SENTENCE_CASE_HEADING_WORD_COUNT);

const isOtherDocument = ({ text, lines }: Page) =>
  !(statesCompletion(text) || lines.some(isRecordHeading)) ||
  OTHER_DOCUMENT_CUE.test(text) ||
  lines.some((line) => OTHER_DOCUMENT_HEADING.test(line.text)) ||
  lines.slice(0, HEADER_LINE_COUNT).some((line) => REMINDER_SUBJECT.test(line.text));

/** A results page can show a failed test by its figures alone. */
function hasFailingScore(text: string): boolean {
  const passingMatch = PASSING_PERCENT.exec(text);
  const earnedMatch = passingMatch && EARNED_PERCENT.exec(text.replace(passingMatch[0], ''));
  return Number(earnedMatch?.[1]) < Number(passingMatch?.[1]);
}

/** Systems have many words for an unfinished course, so a status must be a known complete one. */
const isIncomplete = (page: AnalyzedPage) =>
  INCOMPLETE_CUE.test(page.text) ||
  hasFailingScore(page.text) ||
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
