import { maskSpans } from '../layout/maskSpans';
import { findLineRight } from '../layout/neighbors';
import {
  getLineAt,
  getMatchSpan,
  getTextAfter,
  getTextBefore,
  type Line,
  type Page,
  type Span,
} from '../layout/page';
import { NUMBER, parseNumber } from '../vocabulary/numbers';
import { compileTerms, joinTerms } from '../vocabulary/terms';
import { isCreditType } from '../vocabulary/topics';
import { isUnitLabel, UNIT_WORD } from '../vocabulary/units';
import { type AmountCaption, createCaptionFinder, NO_CAPTION } from './amountCaptions';

/** A number that measures credit or time, with the wording around it. */
export interface Amount extends Span {
  quantity: number;
  /** The words between the previous number and this one, or its caption and a colon. */
  lead: string;
  /** The unit with its qualifiers, or the label that names the unit. */
  unitText: string;
  /** The rest of the sentence. */
  textAfter: string;
  /** The other cells of the number's table row. */
  rowTexts: string[];
  /** A `share` has a credit type but no unit: "1.5 ethics". */
  form: 'duration' | 'labeled' | 'share' | 'withUnit';
  isRange: boolean;
}

/** Captures the number and the upper end of a range, and skips the rest of "two (2)" and "4 of 6". */
const NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\w.,/#$]|\w-|\d[–:])(?!0\d)(${NUMBER})(?: \(${NUMBER}\)| (?:out )?of (?:the |a )?(?:possible |total of |maximum of )?${NUMBER}(?! \w+ (?:is|are)))?(?: ?(?:[-–]|to) ?(${NUMBER}))?(?![\d%/]|[.,:-]\d|(?:st|nd|rd|th)\b)`,
  'gi',
);
const STOP_WORD = joinTerms`
  years?, months?, weeks?, days?, to, the, for, on, is, are, was, has, at, by, with, from, an?, per,
  this, that, am, pm, which`;
const UNIT_PHRASE = new RegExp(
  String.raw`^\)?[ -]?((?:(?!${STOP_WORD} )[A-Za-z(&][A-Za-z/&™®.'’()+-]*(?:(?<=materials?),)? ){0,7}?\(?(?:[A-Za-z]+[/-])?${UNIT_WORD}(?:[ /-]${UNIT_WORD}){0,3})(?:\(s\))?(?:TM)?(?![A-Za-z])`,
  'i',
);
/** "1 hour 45 minutes", "1h 45m", and "1:45" or "42 m" after a label such as "Duration". */
const DURATION = new RegExp(
  joinTerms`
    \b(\d{1,2}) ?h(?:(?:ou)?rs?)?\.?,? ?(?:and )?(\d{1,2}) ?m(?:in(?:ute)?s?)?\b,
    (?<=(?:duration|length|time|hours):?\s)(\d{1,2}):(\d\d)(?::\d\d)?\b(?! ?[ap]\.?m| ?[-–]| to),
    (?<=(?:duration|length|time):?\s)()(\d{2,3}) ?m\b`,
  'gi',
);
/** Precedes a number that identifies something. */
const INDEX_WORD = compileTerms`
  (?:no\.?|number|id|level|part|module|unit|session|day|page|type|tier|phase|grade|step|title|act|section|rule|chapter|standard|suite|room|domain) $`;
const LABEL_END = compileTerms`(?:${UNIT_WORD}|earned|awarded|claimed|completed|total)$, \w+\W{0,3}[:=–—-]$, \w+[)™]$`;
const PART_LEAD = compileTerms`(?:including|includes|of which|of these|with|and)\W*$`;
/** Shows that the unit belongs to the next label, as in "Score: 9 Credits earned: 2". */
const NEXT_LABEL_END = /^[A-Za-z ]{0,12}: ?[\d.]/;
const NUMBER_OR_MASK = /\d[\d.]*|~+/;
/** Follows the number in "an eight-hour course". */
const TIME_ADJECTIVE = /^-(?:hour|hr|minute)/i;
const LABEL_BOUNDARY = /[,;]|\)(?= \w)/;
/** Follows the number in "2B", "12-lead" or "4 years". */
const OTHER_UNIT = /^(?:-?[A-Za-z]| (?:years?|months?|weeks?|days?)\b)/i;
const LABEL_PUNCTUATION = /[:(–—-]$/;
const MAX_CELL_LENGTH = 60;

const getLead = (page: Page, offset: number, text: string) =>
  getTextBefore(page, offset, text).split(NUMBER_OR_MASK).at(-1)!;

const getLastWords = (text: string, wordCount: number) =>
  text.split(' ').slice(-wordCount).join(' ');

/** A number written on a blank stands apart from the sentence that continues to its right. */
function getRestOfSentence(page: Page, line: Line): string {
  const text = findLineRight(page, line)?.text ?? '';
  return /^[a-z]/.test(text) && !text.includes(':') ? ` ${text}` : '';
}

function findDurations(page: Page, text: string): Amount[] {
  return [...text.matchAll(DURATION)].map((match) => {
    const span = getMatchSpan(match);
    const parts = match.slice(1).filter((part) => part !== undefined);
    const [hours = 0, minutes = 0] = parts.map(Number);
    return {
      ...span,
      quantity: hours + minutes / 60,
      lead: getLead(page, span.start, text),
      unitText: 'hours',
      textAfter: getTextAfter(page, span.end, text),
      rowTexts: [],
      form: 'duration',
      isRange: false,
    };
  });
}

type UnitReading = Pick<Amount, 'form' | 'textAfter' | 'unitText'>;

function readUnitAfter(textAfter: string): UnitReading | undefined {
  const match = UNIT_PHRASE.exec(textAfter);
  const rest = textAfter.slice(match?.[0].length);
  if (!match || NEXT_LABEL_END.test(rest)) {
    return undefined;
  }
  const isAdjective = TIME_ADJECTIVE.test(textAfter);
  return { form: isAdjective ? 'duration' : 'withUnit', unitText: match[1]!, textAfter: rest };
}

function readUnitBefore(
  numberText: string,
  lead: string,
  textAfter: string,
  caption: AmountCaption,
): UnitReading | undefined {
  const label = getLastWords(lead.split(LABEL_BOUNDARY).at(-1)!.trim(), 7);
  const isWord = /^[a-z]/i.test(numberText);
  if (OTHER_UNIT.test(textAfter) || (isWord && /\w/.test(textAfter))) {
    return undefined;
  }
  if (caption.hasUnit || (isUnitLabel(label) && LABEL_END.test(label))) {
    return { form: 'labeled', unitText: caption.hasUnit ? caption.text : label, textAfter };
  }
  const hasTypeBefore =
    caption.text !== '' || (LABEL_PUNCTUATION.test(label) && isCreditType(label));
  const hasTypeAfter =
    (numberText.includes('.') || PART_LEAD.test(lead) || /^ of which/.test(textAfter)) &&
    isCreditType(textAfter.split(/[\d,;]/)[0]!.slice(0, MAX_CELL_LENGTH));
  return hasTypeBefore || hasTypeAfter ? { form: 'share', unitText: '', textAfter } : undefined;
}

/** Finds each amount of credit or time in `text`, which is `page.text` with its decoys masked. */
export function findAmounts(page: Page, text: string): Amount[] {
  const durations = findDurations(page, text);
  const findCaption = createCaptionFinder(page, text);
  const quantities = [...maskSpans(text, durations).matchAll(NUMBER_PATTERN)].flatMap((match) => {
    const span = getMatchSpan(match);
    const line = getLineAt(page, span.start);
    const isCell = span.start - line.start <= 1 && line.text.length < MAX_CELL_LENGTH;
    const caption = isCell ? findCaption(line) : NO_CAPTION;
    const lead = caption.text === '' ? getLead(page, span.start, text) : `${caption.text}:`;
    const textAfter = getTextAfter(page, span.end, text) || getRestOfSentence(page, line);
    const reading = readUnitAfter(textAfter) ?? readUnitBefore(match[0], lead, textAfter, caption);
    if (!reading || INDEX_WORD.test(lead)) {
      return [];
    }
    const quantity = parseNumber(match[1]!);
    const isRange = match[2] !== undefined;
    return { ...span, ...reading, quantity, lead, isRange, rowTexts: caption.rowTexts };
  });
  return [...durations, ...quantities].sort((first, second) => first.start - second.start);
}
