import type { Page } from '../layout/page';
import { type Evidence, includeIf } from '../scoring';
import { compileTerms } from '../vocabulary/terms';

const COMPLETION_CUE = compileTerms`
  certif(?:icate|ies|y), complet(?:ed|ion|ing), attend(?:ed|ee|ance|ing), participa(?:nt|ted|tion|ting), finished, (?:took|taken) part, acknowledges, attested, awarded, earned, passed,
  (?:statement|record|documentation|verification) of`;
const OTHER_DOCUMENT_CUE = compileTerms`
  (?:registration|order|enroll?ment|booking) (?:confirm(?:ation|ed)|receipt), (?:you are|you[’']re|is) (?:now )?(?:registered|enrolled) (?:for|in),
  thank you for (?:registering|your (?:order|purchase|registration)), invoice, amount (?:paid|due), subtotal, register (?:now|today|by),
  (?:is )?not a certificate, (?:certificates?|credits?|hours) will be (?:issued|awarded|e-?mailed|available) (?:after|upon|once|when|following)`;
const INCOMPLETE_CUE = compileTerms`
  (?:status|result)\W{1,3}(?:incomplete|in progress|failed|pending|not (?:passed|complete|started)),
  (?:has|have|did) not (?:yet )?(?:completed?|pass(?:ed)?)`;

const DOUBTS = {
  otherDocument: { score: 0.4, reason: 'This may not be a certificate' },
  incomplete: { score: 0.4, reason: 'Says the course isn’t complete' },
} satisfies Record<string, Evidence>;

/** A receipt or a brochure names a course, hours and a date too, and proves no completion. */
export const findDocumentDoubts = ({ text }: Page): Evidence[] => [
  ...includeIf(!COMPLETION_CUE.test(text) || OTHER_DOCUMENT_CUE.test(text), DOUBTS.otherDocument),
  ...includeIf(INCOMPLETE_CUE.test(text), DOUBTS.incomplete),
];

const APPENDIX_HEADING = compileTerms`
  ^(?:course |program |conference |learning )?(?:agenda|schedule|outline|objectives|outcomes)$`;

/** An agenda lists sessions, minutes and dates, none of which is the record's. */
export const isAppendix = ({ pageIndex, lines, text }: Page) =>
  pageIndex > 0 && APPENDIX_HEADING.test(lines[0]?.text ?? '') && !/certif/i.test(text);
