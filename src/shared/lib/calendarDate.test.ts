import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

describe.each([
  ['America/New_York', '2027-05-01T00:30:00Z', '2027-04-30T04:30:00Z'],
  ['Pacific/Auckland', '2027-04-30T08:30:00Z', '2027-04-29T12:30:00Z'],
])('in %s', (timeZone, eveningInstant, earlyMorningInstant) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('dates 20:30 local on the local day', () => {
    expect(toCalendarDate(new Date(eveningInstant))).toBe('2027-04-30');
  });

  it('dates 00:30 local on the local day', () => {
    expect(toCalendarDate(new Date(earlyMorningInstant))).toBe('2027-04-30');
  });

  it('converts a day to local time and back', () => {
    expect(toCalendarDate(toLocalDate('2027-03-14'))).toBe('2027-03-14');
  });

  it('counts whole days across daylight-saving changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('clamps added months to the end of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('isCalendarDate', () => {
  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-13-01', false],
    ['2027-1-1', false],
  ])('%s gives %s', (text, expected) => {
    expect(isCalendarDate(text)).toBe(expected);
  });
});
