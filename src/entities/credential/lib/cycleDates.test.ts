import { describe, expect, it } from 'vitest';

import { canRenew, getCycleStart, getNextCycleDates, getPreviousCycleDates } from './cycleDates';

const CONSECUTIVE_CYCLES = [
  ['2025-05-01', '2027-04-30', '2027-05-01', '2029-04-30'],
  ['2024-03-01', '2026-02-28', '2026-03-01', '2028-02-29'],
  ['2026-01-10', '2026-11-20', '2026-11-21', '2027-10-01'],
];

describe.each(CONSECUTIVE_CYCLES)(
  '%s to %s, then %s to %s',
  (cycleStart, cycleEnd, nextStart, nextEnd) => {
    const cycle = { cycleStart, cycleEnd };
    const nextCycle = { cycleStart: nextStart, cycleEnd: nextEnd };

    it('derives the next cycle', () => {
      expect(getNextCycleDates(cycle)).toEqual(nextCycle);
    });

    it('derives the previous cycle', () => {
      expect(getPreviousCycleDates(nextCycle)).toEqual(cycle);
    });
  },
);

describe('getCycleStart', () => {
  it.each([
    ['2027-04-30', '2025-05-01'],
    ['2028-02-29', '2026-03-01'],
    ['2028-02-28', '2026-02-28'],
  ])('starts a 24-month cycle that ends on %s on %s', (cycleEnd, expectedStart) => {
    expect(getCycleStart(cycleEnd, 24)).toBe(expectedStart);
  });
});

describe('canRenew', () => {
  it.each([
    ['2027-04-30', false],
    ['2027-05-01', true],
  ])('on %s gives %s for a cycle that starts on 2027-05-01', (today, expected) => {
    expect(canRenew({ cycleStart: '2027-05-01' }, today)).toBe(expected);
  });
});
