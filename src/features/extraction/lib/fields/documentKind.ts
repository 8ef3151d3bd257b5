import { getSpanText, type Page, type PageContent } from '../layout/page';
import { type Evidence, includeIf } from '../scoring';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import { compileExactTerms, compileTerms, joinTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { isHolderBlank } from './blankHolder';
import { hasProofOfCredit } from './proofOfCredit';

const RECORD_KIND = joinTerms`
  completion, attendance, participation, achievement, accomplishment, credits?, training, learning, education, c[lmnp]?e`;
const OTHER_DOCUMENT_HEADING = compileTerms`
  ^(?:\S+ )?ticket$, ^(?:payment |sales |your )?receipt$, sign-in sheet$, ^(?:\S+ ){1,5}(?:request|application|reimbursement|roster|worksheet)(?: form)?$,
  evaluation form$, ^${ACTIVITY_NOUN} evaluation$,
  ^certificate of (?!${RECORD_KIND}$)[a-z]+$`;
const INVALIDATING_STAMP = compileExactTerms`(?:sample|specimen|draft|preview|void(?:ed)?|revoked|cancell?ed)(?: (?:certificate|only|copy))?`;
/** A message can announce, withdraw or promise a certificate in any words, so none files itself. */
const MESSAGE_HEADER = compileTerms`^(?:from|to):\s+[^@\n]{0,80}@\S+, ^(?:subject: )?reminder:`;
const HEADER_LINE_COUNT = 6;
const OTHER_DOCUMENT_CUE = compileTerms`
  (?:registration|order|enroll?ment|booking) (?:confirm(?:ation|ed)|receipt), (?:you are|you[’']re|is) (?:now )?(?:registered|enrolled) (?:for|in),
  thank you for (?:registering|your (?:order|purchase|registration)), invoice, amount (?:paid|due), subtotal, register (?:now|today|by),
  (?:is )?not a certificate, (?:certificates?|credits?|hours) will be (?:issued|awarded|e-?mailed|available) (?:after|upon|once|when|following),
  will (?:receive|get) an? (?:\w+ )?certificate, you(?: are|[’']re) invited, we missed you, gift (?:certificate|card), voucher, at checkout,
  please disregard, (?:issued|sent) (?:in error|by mistake), (?:is|been|have(?: \w+)?) (?:void(?:ed)?|revoked|rescinded|withdrawn), scholarship (?:award|recipient|winner), (?:full|free) tuition`;
/** The holder taught or helped, which boards count differently or not at all. */
const OTHER_ROLE_CUE = compileTerms`
  for (?:serving|presenting|speaking|teaching|volunteering), served as, has taught, (?:authorized|approved|certified|qualified|qualifications) to (?:teach|instruct),
  (?:volunteer|community|pro bono) (?:service|hours|work), in appreciation,
  (?<!(?:approved|accredited|recognized|registered) )as (?:an? |the )?(?:\w+ )?(?:faculty|instructor|speaker|presenter|moderator|panelist|preceptor|volunteer|exhibitor)`;
const INCOMPLETE_CUE = compileTerms`
  (?:status|result)\W{1,3}(?:incomplete|in progress|failed|pending|not (?:passed|complete|started)),
  (?:has|have|did) not (?:yet )?(?:completed?|pass(?:ed)?|meet|met|attend(?:ed)?), (?:was|been) cancell?ed,
  has (?:enrolled|registered|purchased|started|failed|withdrawn), will attend, try again, (?:attempts?|tries|retakes?) (?:remaining|left), remaining attempts,
  (?:to|can) (?:issue|release|claim|receive|earn|unlock) your (?:\w+ )?(?:credits?|certificate|hours)`;
const PASSING_PERCENT =
  /\b(?:minimum|passing|required|pass)(?: \w+)? (?:score|grade|mark)\D{0,12}(\d{1,3})(?:\.\d+)? ?%/i;
const EARNED_PERCENT = /\b(?:scored?|grade|result)\W{1,3}(?:of )?(\d{1,3})(?:\.\d+)? ?%/i;
const STATUS_LABEL = compileExactTerms`(?:(?:course|completion|attendance|enrollment|registration) )?status`;
const COMPLETE_STATUS = compileTerms`
  ^(?:completed?|pass(?:ed)?|attended|finished|done|earned|awarded|success[a-z]*|satisf[a-z]*|present|credit[a-z]*|certified|verified|valid|issued|reported|final)`;

const DOUBTS = {
  otherDocument: { score: 0.4, reason: 'This may not be a certificate' },
  blankHolder: { score: 0.6, reason: 'Your name may be missing' },
  otherRole: { score: 0.6, reason: 'This may not be credit for attending' },
  incomplete: { score: 0.4, reason: 'Says the course isn’t complete' },
} satisfies Record<string, Evidence>;

/** Tests the lines as read, because the layout omits a diagonal watermark. */
const hasInvalidatingStamp = ({ layerLines, ocrLines }: PageContent) =>
  [...layerLines, ...ocrLines].some(({ text }) => INVALIDATING_STAMP.test(text.trim()));

const isOtherDocument = ({ text, lines }: Page) =>
  OTHER_DOCUMENT_CUE.test(text) ||
  lines.some((line) => OTHER_DOCUMENT_HEADING.test(line.text)) ||
  lines.slice(0, HEADER_LINE_COUNT).some((line) => MESSAGE_HEADER.test(line.text));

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
export const findDocumentDoubts = (page: AnalyzedPage, content: PageContent): Evidence[] => [
  ...includeIf(isIncomplete(page), DOUBTS.incomplete),
  ...includeIf(
    !hasProofOfCredit(page) || isOtherDocument(page) || hasInvalidatingStamp(content),
    DOUBTS.otherDocument,
  ),
  ...includeIf(isHolderBlank(page), DOUBTS.blankHolder),
  ...includeIf(OTHER_ROLE_CUE.test(page.text), DOUBTS.otherRole),
];

const APPENDIX_HEADING = compileTerms`
  ^(?:course |program |conference |learning )?(?:agenda|schedule|outline|objectives|outcomes)$`;

/** An agenda lists sessions, minutes and dates, none of which is the record's. */
export const isAppendix = ({ pageIndex, lines, text }: Page) =>
  pageIndex > 0 && APPENDIX_HEADING.test(lines[0]?.text ?? '') && !/certif/i.test(text);
