import { type CalendarDate, createCalendarDate, isCalendarDate } from '@/shared/lib/calendarDate';

import { maskSpans } from '../layout/maskSpans';
import { getMatchSpan, type Span } from '../layout/page';
import { MONTH, parseMonth } from '../vocabulary/months';
import { ORDINAL_WORD, parseOrdinal } from '../vocabulary/numbers';

export interface DateMention extends Span {
  /** The last day of a range. The month-first reading of an ambiguous numeric date. */
  date: CalendarDate;
  /** The day-first reading, when it is a different valid date. */
  swappedDate?: CalendarDate;
  /** The order that a numeric date proves, because only one reading is valid. */
  provenOrder?: 'dayFirst' | 'monthFirst';
  /** The first day of a range whose both ends are full dates. */
  rangeStartDate?: CalendarDate;
}

type DateReading = Omit<DateMention, keyof Span>;

// OCR reads a raised ordinal suffix as a quotation mark or a similar symbol.
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|["”'’™°*]{1,2})?`;
const YEAR = String.raw`((?:19|20)\d\d)(?!\d)`;
const THROUGH = String.raw`(?: ?[-–—&] ?|,? (?:to|through|thru|and) )`;
const EARLIER_DAYS = String.raw`(?:\d{1,2}(?:st|nd|rd|th)?(?:${THROUGH}|, )){0,4}`;
const MONTH_NAME = String.raw`(${MONTH})\.?`;

const expandYear = (text: string) => Number(text.length === 2 ? `20${text}` : text);

function createDate(year: string, month: number, day: number): CalendarDate | undefined {
  const date = createCalendarDate(expandYear(year), month, day);
  return isCalendarDate(date) ? date : undefined;
}

function readNamedMonth(year: string, month: string, day: string): DateReading | undefined {
  const date = createDate(year, parseMonth(month), Number(day) || parseOrdinal(day));
  return date === undefined ? undefined : { date };
}

function readNumericDate(first: string, second: string, year: string): DateReading | undefined {
  const monthFirst = createDate(year, Number(first), Number(second));
  const dayFirst = createDate(year, Number(second), Number(first));
  if (monthFirst && dayFirst) {
    return { date: monthFirst, swappedDate: dayFirst === monthFirst ? undefined : dayFirst };
  }
  const date = monthFirst ?? dayFirst;
  return date ? { date, provenOrder: monthFirst ? 'monthFirst' : 'dayFirst' } : undefined;
}

interface DateFormat {
  source: string;
  read(groups: [string, string, string]): DateReading | undefined;
}

/** An earlier format wins where two overlap. */
const DATE_FORMATS: DateFormat[] = [
  {
    // March 4, 2026; March 2-4, 2026; February 27 - March 1, 2026
    source: String.raw`(?:${MONTH}\.? ${EARLIER_DAYS})?${MONTH_NAME} ?(?:the )?${EARLIER_DAYS}${DAY}(?:[,.] ?| )${YEAR}`,
    read: ([month, day, year]) => readNamedMonth(year, month, day),
  },
  {
    // 4 March 2026; 2-4 March 2026; 4th day of March, 2026
    source: String.raw`(?:\d{1,2} ${MONTH}${THROUGH})?${EARLIER_DAYS}${DAY} ?(?:day )?(?:of )?${MONTH_NAME},? ?(?:in the year (?:of )?)?${YEAR}`,
    read: ([day, month, year]) => readNamedMonth(year, month, day),
  },
  {
    // fourth day of March, 2026
    source: String.raw`(${ORDINAL_WORD}) (?:day )?of ${MONTH_NAME},? (?:in the year (?:of )?)?${YEAR}`,
    read: ([day, month, year]) => readNamedMonth(year, month, day),
  },
  {
    // 04-Mar-26; 04/Mar/2026
    source: String.raw`(\d{1,2})[-/.](${MONTH})[-/.](\d{4}|\d\d)(?!\d)`,
    read: ([day, month, year]) => readNamedMonth(year, month, day),
  },
  {
    // Mar-04-2026
    source: String.raw`(${MONTH})[-/](\d{1,2})[-/]${YEAR}`,
    read: ([month, day, year]) => readNamedMonth(year, month, day),
  },
  {
    // 2026-03-04; 2026/03/04; 2026-Mar-04
    source: String.raw`(?<![\d/.-])${YEAR}[-/.](\d{1,2}|${MONTH})[-/.](\d{1,2})(?!\d|[-/.]\d)`,
    read([year, month, day]) {
      const date = createDate(year, Number(month) || parseMonth(month), Number(day));
      return date === undefined ? undefined : { date };
    },
  },
  {
    // 3/4/2026; 3/4/26; 3/2-4/2026
    source: String.raw`(?<![\d/.])(?:\d{1,2}/\d{1,2}${THROUGH})?(\d{1,2}) ?/ ?(?:\d{1,2}[-–])?(\d{1,2}) ?/ ?((?:19|20)?\d\d)(?![\d/])`,
    read: ([first, second, year]) => readNumericDate(first, second, year),
  },
  {
    // 04.03.2026; 03-04-2026; 03-04-26
    source: String.raw`(?<![\w/.#-])(\d{1,2})[-.](\d{1,2})[-.]((?:19|20)\d\d|(?<=\d\d-\d\d-)\d\d)(?!\w|[-/.]\w)`,
    read: ([first, second, year]) => readNumericDate(first, second, year),
  },
];

const compileDateFormat = (source: string) => new RegExp(String.raw`\b${source}`, 'gi');
const DATE_PATTERNS = DATE_FORMATS.map(({ source, read }) => ({
  pattern: compileDateFormat(source),
  read,
}));
const YEARLESS_DATE = compileDateFormat(
  String.raw`${MONTH_NAME} ${EARLIER_DAYS}${DAY}(?![\w:]|[.,] ?\d| \d)`,
);
const EVENT_YEAR =
  /(?<![\w#/-]|(?:©|copyright|since|founded|est\.?|no\.|rev\.?) ?)20\d\d(?![\w/–-])/gi;
const RANGE_SEPARATOR = new RegExp(`^(?:${THROUGH}| until )$`, 'i');

/** Completes a date without a year when the page names exactly one year, as in an event name. */
function findYearlessDates(maskedText: string): DateMention[] {
  const [year, ...otherYears] = new Set(maskedText.match(EVENT_YEAR));
  if (year === undefined || otherYears.length > 0) {
    return [];
  }
  return [...maskedText.matchAll(YEARLESS_DATE)].flatMap((match) => {
    const reading = readNamedMonth(year, match[1]!, match[2]!);
    return reading ? { ...reading, ...getMatchSpan(match) } : [];
  });
}

function joinRanges(text: string, mentions: DateMention[]): DateMention[] {
  const joinedMentions: DateMention[] = [];
  for (const mention of mentions) {
    const previous = joinedMentions.at(-1);
    if (previous && RANGE_SEPARATOR.test(text.slice(previous.end, mention.start))) {
      joinedMentions[joinedMentions.length - 1] = {
        ...mention,
        start: previous.start,
        rangeStartDate: previous.date,
        provenOrder: mention.provenOrder ?? previous.provenOrder,
      };
    } else {
      joinedMentions.push(mention);
    }
  }
  return joinedMentions;
}

/** Returns each date or date range of `text`, in order. */
export function findDateMentions(text: string): DateMention[] {
  let mentions: DateMention[] = [];
  let maskedText = text;
  for (const { pattern, read } of DATE_PATTERNS) {
    const formatMentions = [...maskedText.matchAll(pattern)].flatMap((match) => {
      const reading = read([match[1]!, match[2]!, match[3]!]);
      return reading ? { ...reading, ...getMatchSpan(match) } : [];
    });
    mentions = mentions.concat(formatMentions);
    maskedText = maskSpans(maskedText, formatMentions);
  }
  mentions = mentions.concat(findYearlessDates(maskedText));
  return joinRanges(
    text,
    mentions.sort((first, second) => first.start - second.start),
  );
}
