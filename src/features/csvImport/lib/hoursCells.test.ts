import { describe, expect, it } from 'vitest';

import { getColumnUnit, parseHoursCell } from './hoursCells';

describe('parseHoursCell', () => {
  it.each([
    '1.5',
    '1,5',
    '1.500',
    '1.4999999999',
    '1.50E+00',
    '1.5 hrs.',
    '1.5\u00a0Contact Hours',
    '1.5 CME credits',
    '1.5 PDUs',
    '1:30',
    '1 hr 30 min',
    '90 minutes',
    '0.15 CEUs',
  ])('reads "%s" as 1.5', (cell) => {
    expect(parseHoursCell(cell, 'hour', 10)).toBe(1.5);
  });

  it.each([
    ['0.125', 'ceu', 1.25],
    ['0,125', 'ceu', 1.25],
    ['2 hours', 'ceu', 2],
    ['90', 'minute', 1.5],
    ['100', 'minute', 1.66],
    ['1.666667', 'hour', 1.66],
  ] as const)('reads "%s" in a column of unit %s as %d', (cell, columnUnit, expectedHours) => {
    expect(parseHoursCell(cell, columnUnit, 10)).toBe(expectedHours);
  });

  it.each(['', 'n/a', '1,000', '1½', '1-2', '-1', '2 days', '1:30 PM'])('rejects "%s"', (cell) => {
    expect(parseHoursCell(cell, 'hour', 1)).toBeNull();
  });
});

describe('getColumnUnit', () => {
  it.each([
    ['Credits', 'hour'],
    ['CEU hours', 'hour'],
    ['ceus_earned', 'ceu'],
    ['Credit (min)', 'minute'],
  ])('for "%s" returns %s', (header, expectedUnit) => {
    expect(getColumnUnit(header)).toBe(expectedUnit);
  });
});
