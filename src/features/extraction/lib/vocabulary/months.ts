import { MONTH_NAMES } from '@/shared/lib/formatDate';

/** Matches a month's name or its abbreviation, in a case-insensitive pattern. */
export const MONTH = `(?:${MONTH_NAMES.join('|').toLowerCase()}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;

/** Returns the 1-based month of a text that matches `MONTH`. */
export const parseMonth = (text: string) =>
  MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
