import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  formatHours,
  formatHoursNumber,
  isActivityHoursInRange,
  parseHours,
  sumHours,
} from './hours';

describe('parseHours', () => {
  it.each([
    ['1,5', 1.5],
    [' 1.5 ', 1.5],
    ['.25', 0.25],
    ['3.', 3],
    ['1.500', 1.5],
    ['2 h', 2],
    ['2 Hours', 2],
  ])('reads "%s" as %s', (text, expectedHours) => {
    expect(parseHours(text)).toBe(expectedHours);
  });

  it.each(['', 'two', '-1', '1,000', '1.234', '1e2', '1.5.2'])('rejects "%s"', (text) => {
    expect(parseHours(text)).toBeNull();
  });

  it('reads back every formatted value', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 50_000 }), (hundredths) => {
        expect(parseHours(formatHoursNumber(hundredths / 100))).toBe(hundredths / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('isActivityHoursInRange', () => {
  it.each([
    [0.24, false],
    [0.25, true],
    [100, true],
    [100.01, false],
  ])('%s gives %s', (hours, expected) => {
    expect(isActivityHoursInRange(hours)).toBe(expected);
  });
});

describe('sumHours', () => {
  it('has no floating-point error', () => {
    expect(sumHours([1.1, 2.2])).toBe(3.3);
  });
});

describe('formatHours', () => {
  it.each([
    [4.5, '4.5 h'],
    [3, '3 h'],
    [14.49, '14.49 h'],
  ])('formats %s as "%s"', (hours, expectedText) => {
    expect(formatHours(hours)).toBe(expectedText);
  });
});
