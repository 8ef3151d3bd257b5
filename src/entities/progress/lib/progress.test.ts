import { describe, expect, it } from 'vitest';

import {
  createCredentialDraft,
  floridaCredential,
  twoYearCredential,
} from '@dev/testing/factories';
import { createCredit, createProgress, toCredential } from '@dev/testing/progressFactories';

import { getCredentialTotals } from './cycleTotals';
import { getProgress } from './progress';
import { getEarnedPercent, getProgressTone, getStatusLabel } from './statusLabel';

const HALFWAY_DAY = '2028-01-16';

describe('pace', () => {
  it.each([
    ['2026-12-01', 0],
    ['2027-01-16', 0],
    [HALFWAY_DAY, 15],
    ['2029-01-15', 30],
    ['2029-06-01', 30],
  ])('on %s expects %s of 30 h', (today, expectedHours) => {
    expect(createProgress(twoYearCredential, today).expectedFraction * 30).toBe(expectedHours);
  });

  it.each([
    [14.5, 'On track'],
    [14.49, '0.6 h behind pace'],
    [10.5, '4.5 h behind pace'],
  ])('with %s h on the halfway day reads "%s"', (hours, expectedLabel) => {
    expect(getStatusLabel(createProgress(twoYearCredential, HALFWAY_DAY, { general: hours }))).toBe(
      expectedLabel,
    );
  });
});

describe('ring', () => {
  it('never rounds the percentage up', () => {
    expect(
      getEarnedPercent(createProgress(twoYearCredential, HALFWAY_DAY, { general: 29.99 })),
    ).toBe(99);
  });

  it('is full and no fuller with surplus hours', () => {
    expect(createProgress(twoYearCredential, HALFWAY_DAY, { general: 45 }).earnedFraction).toBe(1);
  });

  it('is marked after a registry problem', () => {
    const credential = { ...twoYearCredential, verifyResult: 'problem' };
    expect(getProgressTone(createProgress(credential, HALFWAY_DAY, { general: 30 }))).toBe(
      'danger',
    );
  });
});

describe('category minimums', () => {
  it('keep a full ring from being complete', () => {
    const progress = createProgress(floridaCredential, '2027-01-10', {
      general: 20,
      'laws-rules': 2,
      'human-trafficking': 2,
    });

    expect(progress).toMatchObject({ earnedFraction: 1, deficitHours: 2 });
    expect(getStatusLabel(progress)).toBe('2 h of Medical errors still needed');
    expect(getProgressTone(progress)).toBe('warning');
  });

  it('add up when several are owed', () => {
    const progress = createProgress(floridaCredential, '2027-01-10', {
      general: 21,
      'human-trafficking': 2,
    });
    expect(getStatusLabel(progress)).toBe('4 h short');
  });

  it('give "Hours complete" when they and the total are met', () => {
    const hoursByCategory = {
      general: 18,
      'medical-errors': 2,
      'laws-rules': 2,
      'human-trafficking': 2,
    };
    expect(getStatusLabel(createProgress(floridaCredential, '2027-01-10', hoursByCategory))).toBe(
      'Hours complete',
    );
  });
});

describe('a credential that requires no hours', () => {
  const card = createCredentialDraft({
    cycleStart: '2025-07-01',
    cycleEnd: '2027-06-30',
    requiredHours: 0,
  });

  it('has a full ring and is never behind', () => {
    expect(createProgress(card, '2027-06-29')).toMatchObject({ earnedFraction: 1, behindHours: 0 });
  });

  it.each([
    ['2027-06-30', 'Expires Jun 30'],
    ['2027-07-01', 'Expired'],
  ])('on %s reads "%s"', (today, expectedLabel) => {
    expect(getStatusLabel(createProgress(card, today))).toBe(expectedLabel);
  });
});

describe('annual minimum', () => {
  const accountant = createCredentialDraft({
    cycleStart: '2026-01-01',
    cycleEnd: '2027-12-31',
    requiredHours: 80,
    annualMinimumHours: 20,
  });
  const getProgressOn = (today, credits) =>
    getProgress(getCredentialTotals(toCredential(accountant), credits), today);

  it('keeps a met total from being complete', () => {
    const progress = getProgressOn('2027-06-01', [
      createCredit(70, '2026-06-01'),
      createCredit(10, '2027-02-01'),
    ]);
    expect(getStatusLabel(progress)).toBe('10 h short');
  });

  it('stays missed after its year has ended, whatever is earned later', () => {
    const progress = getProgressOn('2027-06-01', [
      createCredit(10, '2026-06-01'),
      createCredit(90, '2027-02-01'),
    ]);
    expect(getStatusLabel(progress)).toBe('Yearly minimum missed');
  });
});

describe('early renewal', () => {
  const renewed = toCredential(
    { ...floridaCredential, categoryMinimums: [] },
    { cycleStart: '2027-05-01', cycleEnd: '2029-04-30' },
  );
  const createTotals = (hours) => getCredentialTotals(renewed, [createCredit(hours, '2027-04-10')]);

  it('reads "Starts May 1" when the old cycle is complete', () => {
    expect(getStatusLabel(getProgress(createTotals(24), '2027-03-15'))).toBe('Starts May 1');
  });

  it('counts an activity before the new start toward the old cycle only', () => {
    expect(createTotals(3).cycleTotals.map(({ earnedHours }) => earnedHours)).toEqual([3, 0]);
  });

  it.each([
    ['2027-03-15', 0],
    ['2027-04-30', 0],
    ['2027-05-01', 1],
  ])('on %s follows cycle %s when the old cycle is short', (today, expectedCycleIndex) => {
    expect(getProgress(createTotals(3), today).cycle.cycleIndex).toBe(expectedCycleIndex);
  });

  it.each([
    [24, 'Hours complete'],
    [20, '4 h short'],
  ])('keeps the result of a past cycle with %s h', (hours, expectedLabel) => {
    expect(getStatusLabel(getProgress(createTotals(hours), '2028-01-01', 0))).toBe(expectedLabel);
  });
});
