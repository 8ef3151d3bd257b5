import { fromHundredths } from '@/shared/lib/hours';
import { normalizeText } from '@/shared/lib/normalizeText';

const MAX_CELL_LENGTH = 64;
const MINUTES_PER_HOUR = 60;
/** Absorbs the binary rounding of a formula's result, such as 1.4999999999. */
const HUNDREDTHS_TOLERANCE = 1e-6;

/** "1:30", "1 hr 30 min" or "90 minutes". */
const DURATION_PATTERNS = [
  /^(\d{1,3}):([0-5]\d)(?::00)?$/,
  /^(?:(\d{1,3}) ?h(?:(?:ou)?rs?)?\.?,? ?)?(\d{1,4}) ?m(?:in(?:ute)?s?)?\.?$/,
];
const QUANTITY_PATTERN = /^((?:\d+[.,]?|\d*[.,]\d+)(?:e[+-]?\d{1,2})?) ?([a-z][a-z .]*)?$/;
/** "1,000" is one or a thousand. */
const THOUSANDS_PATTERN = /^[1-9]\d*,\d{3}$/;
const HOUR_UNIT_PATTERN =
  /^(?=[a-z])(?:(?:contact|credit|clock|ce|cme|cle|cpe|pd) ?)?(?:h|hrs?|hours?|credits?|pd[hu]s?)?\.?$/;
const CEU_PATTERN = /\bceus?\b/i;
const MINUTE_PATTERN = /\bmin(?:ute)?s?\b/i;
const HOUR_PATTERN = /\b(?:hours?|hrs?)\b/i;

export type HoursUnit = 'ceu' | 'hour' | 'minute';

/** Returns the unit of the bare numbers below `header`. */
export function getColumnUnit(header: string): HoursUnit {
  const words = header.replaceAll('_', ' ');
  if (HOUR_PATTERN.test(words)) {
    return 'hour';
  }
  if (CEU_PATTERN.test(words)) {
    return 'ceu';
  }
  return MINUTE_PATTERN.test(words) ? 'minute' : 'hour';
}

/** A unit in the cell overrides `columnUnit`. Returns null for any other text. */
export function parseQuantity(
  cell: string,
  columnUnit: HoursUnit,
): null | { count: number; unit: HoursUnit } {
  const text = cell.length > MAX_CELL_LENGTH ? '' : normalizeText(cell);
  for (const pattern of DURATION_PATTERNS) {
    const [, hoursText = '0', minutesText] = pattern.exec(text) ?? [];
    if (minutesText !== undefined) {
      return { count: Number(hoursText) * MINUTES_PER_HOUR + Number(minutesText), unit: 'minute' };
    }
  }
  const [, countText, unitText] = QUANTITY_PATTERN.exec(text) ?? [];
  if (countText === undefined || THOUSANDS_PATTERN.test(countText)) {
    return null;
  }
  const count = Number(countText.replace(',', '.'));
  if (unitText === undefined) {
    return { count, unit: columnUnit };
  }
  if (HOUR_UNIT_PATTERN.test(unitText)) {
    return { count, unit: 'hour' };
  }
  return CEU_PATTERN.test(unitText) ? { count, unit: 'ceu' } : null;
}

/** Rounds down to hundredths, so that an import never credits more than the file states. */
export function parseHoursCell(
  cell: string,
  columnUnit: HoursUnit,
  hoursPerCeu: number,
): null | number {
  const quantity = parseQuantity(cell, columnUnit);
  if (quantity === null) {
    return null;
  }
  const hoursPerUnit = { ceu: hoursPerCeu, hour: 1, minute: 1 / MINUTES_PER_HOUR }[quantity.unit];
  return fromHundredths(Math.floor(quantity.count * hoursPerUnit * 100 + HUNDREDTHS_TOLERANCE));
}
