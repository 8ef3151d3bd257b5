export const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Matches a month's name or its abbreviation. */
export const MONTH = `(?:${MONTH_NAMES.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;

/** Returns the 1-based month of a text that matches `MONTH`. */
export const parseMonth = (text: string) =>
  MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
