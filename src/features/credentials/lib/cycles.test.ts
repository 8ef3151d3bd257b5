import { expect, it } from 'vitest';

import { getCycleStart } from '@/entities/credential/lib/cycleDates';
import { findTemplate } from '@/entities/template/service';
import { floridaCredential } from '@dev/testing/factories';
import { toCredential } from '@dev/testing/progressFactories';

import {
  canRemoveCycle,
  copyCycleRules,
  getDerivedCycleMonths,
  getFirstCycleMonths,
  getRenewalDates,
  isRenewalDue,
} from './cycles';

const NEXT_CYCLE_DATES = { cycleStart: '2027-05-01', cycleEnd: '2029-04-30' };

it('copies the rules of a cycle without its carried-in hours', () => {
  expect(copyCycleRules({ ...floridaCredential, carriedInHours: 6 }, NEXT_CYCLE_DATES)).toEqual({
    ...NEXT_CYCLE_DATES,
    requiredHours: 24,
    categoryMinimums: floridaCredential.categoryMinimums,
    annualMinimumHours: null,
    carriedInHours: null,
  });
});

it.each([
  [
    [-2, -1, 0, 1, 2],
    [-2, 2],
  ],
  [[0, 1], [1]],
  [[-1, 0], [-1]],
])('of cycles %j, %j can be removed', (cycleIndexes, expectedIndexes) => {
  const cycles = cycleIndexes.map((cycleIndex) => ({ ...floridaCredential, cycleIndex }));
  const credential = { ...toCredential(floridaCredential), cycles };
  const removableCycles = cycles.filter((cycle) => canRemoveCycle(credential, cycle));
  expect(removableCycles.map((cycle) => cycle.cycleIndex)).toEqual(expectedIndexes);
});

it.each([
  ['2027-01-29', false],
  ['2027-01-30', true],
  ['2028-01-01', true],
])('on %s, renewal of a cycle that ends on 2027-04-30 is due: %s', (today, isExpectedDue) => {
  expect(isRenewalDue(toCredential(floridaCredential), today)).toBe(isExpectedDue);
});

it.each([
  ['2025-05-01', 24],
  ['2026-01-01', null],
])('with a stored start of %s, the derived cycle length is %j', (cycleStart, expectedMonths) => {
  const credential = toCredential({ ...floridaCredential, cycleStart });
  expect(getDerivedCycleMonths(credential, findTemplate('rn-fl'))).toBe(expectedMonths);
});

it('starts the first cycle of a BLS card in its issue month, and renews it for 24 months', () => {
  const template = findTemplate('aha-bls');
  const cycleEnd = '2028-02-29';
  const cycleStart = getCycleStart(cycleEnd, getFirstCycleMonths(template));
  const credential = toCredential({ ...floridaCredential, cycleStart, cycleEnd });

  expect(cycleStart).toBe('2026-02-01');
  expect(getRenewalDates(credential, template)).toEqual({
    cycleStart: '2028-03-01',
    cycleEnd: '2030-02-28',
  });
});
