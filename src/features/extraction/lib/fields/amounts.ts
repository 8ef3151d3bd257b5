import { findCaption, findLineAbove, findRowLines, isWithinGap } from '../layout/neighbors';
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
import { findPrintedTopics, GENERAL_CREDIT_TYPE } from '../vocabulary/topics';
import { UNIT_WORD } from '../vocabulary/units';

/** A number that measures credit or time, with the wording around it. */
export interface Amount extends Span {
  quantity: number;
  /** The words before the number, back to the previous number, or its caption. */
  lead: string;
  /** The unit with its qualifiers, or the label that names the unit. */
  unitText: string;
  /** The words after the unit, up to the next number or clause. */
  tail: string;
  /** The other cells of the number's table row. */
  rowTexts: string[];
  form: 'duration' | 'labeled' | 'range' | 'share' | 'withUnit';
}

const NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\w.,/#$]|[\w][-–:](?=\d)(?<![A-Za-z]:))(${NUMBER})(?: \((${NUMBER})\))?(?: ?(?:[-–]|to) ?(${NUMBER}))?(?![\d%/]|[.,:-]\d|st\b|nd\b|rd\b|th\b)`,
  'gi',
);
const STOP_WORD = joinTerms`
  years?, months?, weeks?, days?, to, the, for, on, is, are, was, has, at, by, with, from, an?, per, this, that, am, pm`;
const UNIT_PHRASE = new RegExp(
  String.raw`^\)?[ -]?((?:(?!${STOP_WORD} )[A-Za-z(][A-Za-z/&™®.'’()-]* ){0,7}?\(?(?:[A-Za-z]+[/-])?${UNIT_WORD}(?:[ /-]${UNIT_WORD}){0,3})(?:\(s\))?(?:TM)?(?![A-Za-z])`,
  'i',
);
const MINUTES_PART = /^\.?,? ?(?:and )?(\d{1,2}) ?(?:minutes?|mins?|m)\b/i;
const COMPACT_DURATION =
  /\b(\d{1,2}) ?h(?:rs?)? ?(\d{1,2}) ?m(?:ins?)?\b|(?<=(?:duration|length|time):? )(\d{1,2}):(\d\d)\b(?! ?[ap]\.?m| ?[-–])|(?<=(?:duration|length|time):? )()(\d{2,3}) ?m\b/gi;
const UNIT_LABEL = compileTerms`${UNIT_WORD}, duration, length`;
const NOT_AN_AMOUNT_LABEL = compileTerms`
  no, number(?! of), id, code, level, type, category(?! I), score, grade, page, provider, licen[sc]e, room, date,
  part, module, session(?! length| hours), unit(?=\W*$)(?<!(?:credit|education) unit), version, step, track, per, suite`;
const INDEX_WORD =
  /\b(?:no\.?|number|id|#|level|part|module|unit|session|day|page|of|type|tier|phase|grade|step|title|act|section|rule|chapter|standard|suite|room) $/i;
const CLAUSE_BREAK = /[\d,;:~]|\b(?:includ|of which|and (?:is|has)\b|for |on |by |from |toward)/i;
const MAX_LABEL_LENGTH = 60;

const isUnitLabel = (text: string) =>
  text.length <= MAX_LABEL_LENGTH &&
  UNIT_LABEL.test(text) &&
  !NOT_AN_AMOUNT_LABEL.test(text) &&
  !/\d/.test(text);

const isCreditType = (text: string) =>
  text.length <= MAX_LABEL_LENGTH &&
  !/\d/.test(text) &&
  (/^total\W*$/i.test(text) ||
    GENERAL_CREDIT_TYPE.test(text) ||
    findPrintedTopics(text).length > 0);

/** Returns the words since the previous number. */
const getLead = (textBefore: string) => textBefore.split(/\d[\d.]*|~+/).at(-1)!;

/** Returns the header of the column of numbers that holds `line`. */
function findColumnHeader(page: Page, line: Line, headers: Map<Line, Line | undefined>) {
  const above = findLineAbove(page, line);
  if (!above || !isWithinGap(above, line, 4)) {
    return undefined;
  }
  return headers.get(above);
}

/** Finds each amount of credit or time in `text`, which is `page.text` with its decoys masked. */
export function findAmounts(page: Page, text: string): Amount[] {
  const getText = (line: Line) => text.slice(line.start, line.end);
  const isCaption = (line: Line) => isUnitLabel(getText(line));
  const columnHeaders = new Map<Line, Line | undefined>();

  function readCell(line: Line) {
    const rowLines = findRowLines(page, line);
    const rowTexts = rowLines.map(getText).filter((cell) => !/^[\d.]+$/.test(cell));
    const left = rowLines.findLast((other) => other.left < line.left);
    const caption = findCaption(page, line, isCaption);
    const above = findLineAbove(page, line);
    const header =
      findColumnHeader(page, line, columnHeaders) ??
      (above && isCaption(above) && isWithinGap(above, line, 3) && !left?.isLabel
        ? above
        : undefined);
    const isOwnedByLeft =
      left !== undefined &&
      left !== caption &&
      (left.isLabel || left.text.endsWith(':')) &&
      !isCreditType(getText(left));
    const unitLine =
      caption === left && caption ? caption : isOwnedByLeft ? undefined : (caption ?? header);
    const typeLine = unitLine ?? findCaption(page, line, (other) => isCreditType(getText(other)));
    const isColumn = unitLine !== undefined && unitLine !== left && unitLine.top < line.top;
    columnHeaders.set(line, isColumn ? unitLine : header);
    const isTableRow = isColumn && rowLines.length > 0;
    return { unitLine, typeLine, rowTexts: isTableRow || unitLine === undefined ? rowTexts : [] };
  }

  const durations = [...text.matchAll(COMPACT_DURATION)].map((match): Amount => {
    const [hours = 0, minutes = 0] = match
      .slice(1)
      .filter((part) => part !== undefined)
      .map(Number);
    const lead = getLead(getTextBefore(page, match.index, text));
    const quantity = hours + minutes / 60;
    return {
      ...getMatchSpan(match),
      quantity,
      lead,
      unitText: 'hours',
      tail: '',
      rowTexts: [],
      form: 'duration',
    };
  });
  const amounts = [...durations];
  let consumedEnd = 0;

  for (const match of text.matchAll(NUMBER_PATTERN)) {
    const span = getMatchSpan(match);
    if (
      span.start < consumedEnd ||
      durations.some(({ start, end }) => span.start >= start && span.start < end)
    ) {
      continue;
    }
    const line = getLineAt(page, span.start);
    const textAfter = getTextAfter(page, span.end, text);
    const lead = getLead(getTextBefore(page, span.start, text));
    const unitMatch = UNIT_PHRASE.exec(textAfter);
    const afterUnit = textAfter.slice(unitMatch?.[0].length ?? 0);
    const startsLine = /^[^A-Za-z\d]{0,3}$/.test(text.slice(line.start, span.start));
    const cell = startsLine && line.text.length < 60 ? readCell(line) : undefined;
    const caption = cell?.typeLine ? getText(cell.typeLine) : '';
    const label = lead
      .split(/[,;]|\)(?= \w)/)
      .at(-1)!
      .trim();
    const isDigits = /\d/.test(match[0]) || /[½¼¾]/.test(match[0]);
    const base = {
      ...span,
      quantity: parseNumber(match[1]!),
      lead: startsLine && caption ? `${caption}:` : lead,
      tail: afterUnit.split(CLAUSE_BREAK)[0]!,
      rowTexts: cell?.rowTexts ?? [],
    };
    const isNextLabel = /^[A-Za-z ]{0,12}: ?[\d.]/.test(afterUnit);
    const minutes = /^h/i.test(unitMatch?.[1] ?? '') ? MINUTES_PART.exec(afterUnit) : null;
    if (
      INDEX_WORD.test(lead) &&
      !/(?:total|maximum|minimum|award|max\.?|sum|completion|consist\w+|credit|value) of $/i.test(
        lead,
      )
    ) {
      continue;
    }
    if (unitMatch && minutes) {
      consumedEnd = span.end + unitMatch[0].length + minutes[0].length;
      amounts.push({
        ...base,
        quantity: base.quantity + Number(minutes[1]) / 60,
        unitText: 'hours',
        form: 'duration',
      });
    } else if (unitMatch && !isNextLabel) {
      const isAdjective = textAfter.startsWith('-');
      const form = match[3] ? 'range' : isAdjective ? 'duration' : 'withUnit';
      amounts.push({ ...base, unitText: unitMatch[1]!, form });
    } else if (!isDigits && !cell?.unitLine && !label.endsWith(':')) {
      continue;
    } else if (cell?.unitLine) {
      amounts.push({ ...base, unitText: caption, form: match[3] ? 'range' : 'labeled' });
    } else if (
      isUnitLabel(label.split(' ').slice(-7).join(' ')) &&
      /(?:[:=)™–—-]|hours?|credits?|\b[A-Z]{2,5}s?|earned|awarded|claimed|completed|units)$/i.test(
        label,
      )
    ) {
      amounts.push({
        ...base,
        unitText: label.split(' ').slice(-7).join(' '),
        form: match[3] ? 'range' : 'labeled',
      });
    } else if (
      caption ||
      (/[:(–—-]$/.test(label) && isCreditType(label)) ||
      isCreditType(base.tail.split(' ').slice(0, 7).join(' '))
    ) {
      amounts.push({ ...base, unitText: '', form: 'share' });
    }
  }
  return amounts.sort((first, second) => first.start - second.start);
}
