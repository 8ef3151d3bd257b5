import { describe, expect, it } from 'vitest';

import {
  createCredentialDraft,
  floridaCredential,
  twoYearCredential,
} from '@dev/testing/factories';
import { createCredit, createProgress, toCredential } from '@dev/testing/progressFactories';

import { getCredentialTotals } from './cycleTotals';
import { getHeadline } from './headline';
import { getActiveProgressList } from './progress';

const FLORIDA_COMPLETE = {
  general: 18,
  'medical-errors': 2,
  'laws-rules': 2,
  'human-trafficking': 2,
};

const getHeadlineOf = (credential, today, hoursByCategory) =>
  getHeadline([createProgress(credential, today, hoursByCategory)]);

function getSubjectName(today, ...overridesList) {
  const totalsList = overridesList.map((overrides) =>
    getCredentialTotals(toCredential({ ...twoYearCredential, ...overrides }), []),
  );
  return getHeadline(getActiveProgressList(totalsList, today)).credentialId;
}

describe('getHeadline', () => {
  it.each([
    [24, '2029-01-15', '0 days left, 6 h short'],
    [24, '2029-03-01', '0 days left, 6 h short'],
    [30, '2029-01-14', 'Renews in 1 day'],
    [30, '2029-01-15', 'Renews today'],
    [30, '2029-01-16', 'Expired'],
    [10.5, '2028-01-16', '4.5 h behind pace'],
    [20, '2028-01-16', 'All on track'],
  ])('with %s of 30 h on %s reads "%s"', (hours, today, expectedTitle) => {
    expect(getHeadlineOf(twoYearCredential, today, { general: hours }).title).toBe(expectedTitle);
  });

  it.each([
    ['2027-01-29', 'All on track'],
    ['2027-01-30', 'Renews in 90 days'],
  ])('for a complete credential on %s reads "%s"', (today, expectedTitle) => {
    expect(getHeadlineOf(floridaCredential, today, FLORIDA_COMPLETE).title).toBe(expectedTitle);
  });

  it('gives the next renewal date when all is on track', () => {
    expect(getHeadlineOf(floridaCredential, '2027-01-29', FLORIDA_COMPLETE).detail).toBe(
      'Next renewal: Apr 30, 2027.',
    );
  });

  it('shows the renewal at any distance when only a minimum is owed', () => {
    expect(
      getHeadlineOf(floridaCredential, '2026-04-30', {
        ...FLORIDA_COMPLETE,
        general: 20,
        'medical-errors': 0,
      }),
    ).toMatchObject({
      title: 'Renews in 365 days',
      detail: '2 h of Medical errors still needed.',
    });
  });

  it('names an owed minimum under "All on track"', () => {
    const hoursByCategory = { ...FLORIDA_COMPLETE, general: 18.5, 'medical-errors': 0 };
    expect(getHeadlineOf(floridaCredential, '2027-01-10', hoursByCategory).detail).toBe(
      'Next renewal: Apr 30, 2027. Florida RN: 2 h of Medical errors still needed.',
    );
  });

  it('says what monthly rate closes a gap', () => {
    expect(getHeadlineOf(twoYearCredential, '2028-01-16', { general: 12 }).detail).toBe(
      '18 h to go in 365 days. 1.5 h a month gets you there.',
    );
  });

  it('replaces "All on track" with a registry problem', () => {
    const credential = { ...floridaCredential, verifyResult: 'problem' };
    expect(getHeadlineOf(credential, '2027-01-10', FLORIDA_COMPLETE).title).toBe(
      'Registry problem',
    );
  });

  it('replaces "All on track" with a missed annual minimum', () => {
    const credential = toCredential(createCredentialDraft({ annualMinimumHours: 10 }));
    const totals = getCredentialTotals(credential, [createCredit(20, '2028-02-01')]);
    expect(getHeadline(getActiveProgressList([totals], '2028-03-01')).title).toBe(
      'Yearly minimum missed',
    );
  });

  it.each([
    ['2026-10-01', 'All on track', 'onTrack'],
    ['2026-10-02', '20 h due by Dec 31', 'minimumOwed'],
    ['2026-12-31', '20 h due by Dec 31', 'minimumOwed'],
  ])(
    'ahead of pace with no hours in the year, on %s reads "%s"',
    (today, expectedTitle, expectedStatus) => {
      const credential = createCredentialDraft({
        cycleStart: '2025-01-01',
        cycleEnd: '2027-12-31',
        requiredHours: 120,
        annualMinimumHours: 20,
      });
      const progress = createProgress(credential, today, { general: 80 });
      expect(getHeadline([progress]).title).toBe(expectedTitle);
      expect(progress.status).toBe(expectedStatus);
    },
  );

  it('prefers the earliest end', () => {
    expect(
      getSubjectName('2028-01-16', { name: 'Later' }, { name: 'Sooner', cycleEnd: '2028-12-31' }),
    ).toBe('Sooner');
  });

  it('prefers the larger deficit on the same end', () => {
    expect(getSubjectName('2028-01-16', { name: 'A' }, { name: 'B', requiredHours: 40 })).toBe('B');
  });

  it('prefers the first name on the same end and deficit', () => {
    expect(getSubjectName('2028-01-16', { name: 'B' }, { name: 'A' })).toBe('A');
  });

  it('prefers a credential that is behind to a nearer renewal', () => {
    expect(
      getSubjectName(
        '2028-01-16',
        { name: 'Card', requiredHours: 0, cycleEnd: '2028-01-20' },
        { name: 'Behind' },
      ),
    ).toBe('Behind');
  });

  it('ignores an archived credential', () => {
    expect(
      getSubjectName(
        '2028-01-16',
        { name: 'Archived', archivedAt: 1, cycleEnd: '2027-12-31' },
        { name: 'Active' },
      ),
    ).toBe('Active');
  });
});

describe('after a renewal', () => {
  it.each([
    ['2027-05-01', 18, '6 h short last cycle'],
    ['2027-07-29', 18, '6 h short last cycle'],
    ['2027-07-30', 18, 'All on track'],
    ['2027-05-01', 24, 'All on track'],
  ])('on %s, with %d of 24 h in the previous cycle, reads "%s"', (today, hours, expectedTitle) => {
    const credential = toCredential(
      { ...floridaCredential, categoryMinimums: [] },
      { cycleStart: '2027-05-01', cycleEnd: '2029-04-30', carriedInHours: 12 },
    );
    const totals = getCredentialTotals(credential, [createCredit(hours, '2026-06-01')]);

    expect(getHeadline(getActiveProgressList([totals], today)).title).toBe(expectedTitle);
  });
});

it('names the owed topics when the total is met', () => {
  const progress = createProgress(floridaCredential, '2027-01-10', {
    general: 22,
    'human-trafficking': 2,
  });

  expect(getHeadline([progress]).detail).toBe(
    '4 h short. Still open: Medical errors, Laws and rules.',
  );
});
