import { getLineAt, getSpanText, type Page, type Span } from '../layout/page';
import { ACTIVITY_NOUN, PROVIDING_VERB } from '../vocabulary/labels';
import { MONTH } from '../vocabulary/months';
import { isCapitalized, joinTerms, MINOR_WORDS, takeUntil } from '../vocabulary/terms';

export const MAX_TITLE_LENGTH = 220;

/** A code before the title, such as "NUR-214:". The name of a standard, such as "ICD-10", is kept. */
const COURSE_CODE = new RegExp(
  `^${joinTerms`
    (?:${ACTIVITY_NOUN} )?(?:#|No\.? ?)[\w.-]+, (?:Course|Activity) [A-Z-]*\d[\w.-]*,
    (?!COVID|ICD|DSM|USP|ASC|ISO|OSHA|NFPA|GASB|IRC|SAS|IFRS|ASCE|NEC)[A-Z]{1,6}[ -]?\d{3,6}(?:[.-]\w+){0,2}[A-Za-z]?,
    [A-Z]{2,6}-\d+-\d+, [A-Z]{1,3}\d{2}-\d{3}, \d{4,7}(?=:| [-–—])(?<!^20\d\d)`}(?: ?[:–—-])? `,
);
const DATE_START = String.raw`(?:${MONTH}\.? \d{1,2}\b|\d{1,4}[/-]\d{1,2}[/-]\d|\d{1,2}\w{0,2} (?:day |of )*${MONTH}\b|(?:mon|tues|wednes|thurs|fri|satur|sun)day\b)`;

/** Wording that follows a title inside the same line or paragraph. */
const TITLE_END = new RegExp(
  joinTerms`
    ,? (?:(?:held|completed|presented|given|offered) )?(?:(?:on|from) (?:the |this )?)?${DATE_START},
    ,? ${PROVIDING_VERB} (?:by|through)\b, ,? and (?:is|has|was|earned)\b,
    ,? (?:[-–—] |\(|for )?[\d.]+ (?:[a-z]+ ){0,2}(?:hours?|hrs?|credits?|ceus?)(?:\)|\.?$),
    \s\((?:${ACTIVITY_NOUN} )?(?:#|no\b|id\b|code\b|[a-z]{1,6}-?\d{3}|[\w-]{0,8}\d{5}|\d+-\d{3}|approval|provider),
    \s\((?:live|online|recorded|on[ -]demand|self-study|home study|webinar|enduring|virtual|in[ -]person)\b`,
  'i',
);
const SUBTITLE_START = /^:? [A-Z]/;
const SENTENCE_END = /[a-z0-9)]{2}[.;]$/;
const QUOTED_TEXT = /^(?:[“"]([^“”"]{3,220})[”"]|[‘']([^‘]{3,220})[’'](?![a-z]))/;

function trimEnd(text: string): string {
  const words = text.split(' ');
  while (words.length > 1 && (MINOR_WORDS.has(words.at(-1)!) || /^\W$/.test(words.at(-1)!))) {
    words.pop();
  }
  return words.join(' ').replace(/[,;:.]$/, '');
}

export const startsWithQuote = (text: string) => QUOTED_TEXT.test(text);

/** Narrows `span` to the title, without quotation marks, a course code, a date or hours. */
export function trimTitle(page: Page, span: Span): Span {
  const text = getSpanText(page, span).slice(0, MAX_TITLE_LENGTH);
  const quotation = QUOTED_TEXT.exec(text);
  const isWhollyQuoted = quotation && !SUBTITLE_START.test(text.slice(quotation[0].length));
  const title = isWhollyQuoted ? (quotation[1] ?? quotation[2]!) : takeUntil(text, TITLE_END);
  const start = span.start + (isWhollyQuoted ? 1 : 0);
  const codeLength = COURSE_CODE.exec(title)?.[0].length ?? 0;
  return { start: start + codeLength, end: start + Math.max(codeLength, trimEnd(title).length) };
}

/** Returns the span of the capitalized words at `start`, where a title stands inside a sentence. */
export function readCapitalizedRun(page: Page, { start, end }: Span): Span {
  let offset = start;
  for (const word of page.text.slice(start, Math.min(end, start + MAX_TITLE_LENGTH)).split(' ')) {
    const isLowercase = /^[a-z]/.test(word) && !/[A-Z]/.test(word);
    const startsLine = getLineAt(page, offset).start === offset;
    if (isLowercase && (!MINOR_WORDS.has(word) || (startsLine && word === 'on'))) {
      break;
    }
    offset += word.length + 1;
    if (SENTENCE_END.test(word) && word !== 'vs.') {
      break;
    }
  }
  return { start, end: Math.max(start, offset - 1) };
}

/** Whether most words are capitalized, as in a title and unlike in a sentence. */
export function isTitleCase(text: string): boolean {
  const words = text.split(' ').filter((word) => /^[A-Za-z]/.test(word) && !MINOR_WORDS.has(word));
  return words.length > 0 && words.filter(isCapitalized).length >= 0.75 * words.length;
}
