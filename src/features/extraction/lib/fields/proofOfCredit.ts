import type { Block, Line, Page } from '../layout/page';
import { compileTerms, joinTerms } from '../vocabulary/terms';
import { isTitleCase } from './titleText';

const CREDIT_NOUN = joinTerms`credits?, hours?, units?, ceus?, cpeus?, pd[hu]s?, c[lmnp]?e`;
const PROVEN_FACT = joinTerms`completion, attendance, participation`;

/** An issuer's statement. "I certify" is the holder's own, as on a request form. */
const ISSUER_STATEMENT = compileTerms`
  certifies, verifies, (?:is|serves) to (?:certify|verify|confirm|attest), we (?:hereby )?(?:certify|verify), (?:acknowledges|attests) that,
  certificate (?:id|number|no)\W{1,3}\S*\d\S*,
  this certificate, as your certificate,
  (?:confirms|acknowledges) (?:\w+ ){0,2}${PROVEN_FACT}, ${PROVEN_FACT} (?:has been )?(?:verified|confirmed)`;
const AWARD_STATEMENT = compileTerms`
  (?:awarded|earned|granted):? (?:to|by|for|on|(?:\w+ ){0,3}\S*\d), (?:attested|entitled) to (?:\w+ )?\S*\d,
  ${CREDIT_NOUN}\S? (?:awarded|earned|granted|claimed), (?:have|has) (?:been awarded|earned)`;
/** Makes a sentence an instruction, a promise or a denial. */
const CONDITION = compileTerms`
  must, will, should, (?:can|may|to) be, if, once, to (?:receive|earn|obtain|claim), (?:learners|participants|attendees|those|everyone|anyone|all) who,
  not, no(?!\.), unable`;

/** "Attendance Record" and "Record of Attendance" are absent, because they also head a sign-in sheet. */
const PROOF_HEADING = compileTerms`
  certificate(?! (?:program|course|series|in)\b), transcript, attestation, ^award of, award$, ^(?:course|program|training) completion$,
  (?:statement|documentation|verification|proof|letter|confirmation) of (?:\w+ ){0,3}(?:${PROVEN_FACT}|${CREDIT_NOUN}|education|training|learning),
  record of (?:\w+ )?(?:completion|${CREDIT_NOUN}), (?:completion|${CREDIT_NOUN}) (?:record|letter|receipt|statement|verification|confirmation),
  attendance (?:slip|receipt|verification), (?:attendee|participant) copy`;
const NOT_A_HEADING = compileTerms`
  requirements?, criteria, policy, instructions, ^(?:download|print|view|claim|get|request|order|upload|attach|my|your)`;
/** A labeled value, or the last line of a sentence. */
const NON_HEADING_PUNCTUATION = /:|\d%|\.$/;
const MAX_SENTENCE_CASE_HEADING_WORD_COUNT = 4;

const isProofSentence = (sentence: string) =>
  (ISSUER_STATEMENT.test(sentence) || AWARD_STATEMENT.test(sentence)) && !CONDITION.test(sentence);

/** "Certificate of Attendance", unlike "Download Certificate" or "Certificate: pending". */
const isProofHeading = ({ text }: Block | Line) =>
  PROOF_HEADING.test(text) &&
  !NOT_A_HEADING.test(text) &&
  !NON_HEADING_PUNCTUATION.test(text) &&
  (isTitleCase(text) || text.split(' ').length <= MAX_SENTENCE_CASE_HEADING_WORD_COUNT);

/**
 * Whether the page calls itself a certificate, certifies something, or awards credit. "Completed" or
 * "attended" alone is not enough: a progress page and a survey invitation say that too.
 */
export const hasProofOfCredit = ({ blocks, lines, text }: Page) =>
  [...lines, ...blocks].some(isProofHeading) || text.split(/\n|[.!?] /).some(isProofSentence);
