import { describe, expect, test, vi } from 'vitest';

import { toCalendarDate } from '@/shared/lib/calendarDate';
import { createCredentialDraft, floridaCredential } from '@dev/testing/factories';
import { toCredential } from '@dev/testing/progressFactories';
import { createPlan, createTotals, filterByKind, listDates } from '@dev/testing/reminderFactories';

const completeFloridaHours = {
  general: 18,
  'medical-errors': 2,
  'laws-rules': 2,
  'human-trafficking': 2,
};

describe('deadline reminders', () => {
  const shortFlorida = createTotals(toCredential(floridaCredential));

  test.each([
    ['America/New_York', ['2027-01-30T14:00Z', '2027-03-31T13:00Z', '2027-04-23T13:00Z']],
    ['Australia/Sydney', ['2027-01-29T22:00Z', '2027-03-30T22:00Z', '2027-04-22T23:00Z']],
  ])('fire at 09:00 in %s across a daylight-saving change', (timeZone, expectedInstants) => {
    vi.stubEnv('TZ', timeZone);

    const reminders = filterByKind(createPlan([shortFlorida], '2027-01-10'), 'deadline');

    expect(reminders.map(({ fireAtMs }) => fireAtMs)).toEqual(expectedInstants.map(Date.parse));
  });

  test('past instants are skipped', () => {
    expect(listDates(createPlan([shortFlorida], '2027-03-31'), 'deadline')).toEqual(['2027-04-23']);
  });

  test('only the chosen offsets fire', () => {
    const plan = createPlan([shortFlorida], '2027-01-10', { setting: { deadlineOffsets: [30] } });

    expect(listDates(plan, 'deadline')).toEqual(['2027-03-31']);
  });

  test('an unmet category minimum fires although the total is met', () => {
    const hours = { ...completeFloridaHours, general: 20, 'medical-errors': 0 };

    expect(
      createPlan([createTotals(toCredential(floridaCredential), hours)], '2027-04-01'),
    ).toMatchObject([
      {
        title: 'Florida RN: 7 days left',
        body: '2 h of Medical errors still needed. Your CE is due Apr 30.',
      },
    ]);
  });
});

describe('annual minimum reminders', () => {
  const credential = toCredential(
    createCredentialDraft({
      name: 'CPA',
      cycleStart: '2026-01-01',
      cycleEnd: '2027-12-31',
      requiredHours: 80,
      annualMinimumHours: 20,
    }),
  );

  test('fire before the end of a year that is short, except the last year', () => {
    const plan = createPlan([createTotals(credential, { general: 12 })], '2026-06-01');

    expect(listDates(plan, 'annualMinimum')).toEqual(['2026-10-02', '2026-12-01', '2026-12-24']);
    expect(filterByKind(plan, 'annualMinimum')[1]).toMatchObject({
      title: 'CPA: 30 days left this year',
      body: '8 h short of the yearly minimum, due Dec 31.',
    });
  });

  test('a year that is met gives none', () => {
    const plan = createPlan([createTotals(credential, { general: 20 })], '2026-06-01');

    expect(listDates(plan, 'annualMinimum')).toEqual([]);
  });
});

describe('renewal reminders', () => {
  const card = toCredential(
    createCredentialDraft({ name: 'BLS', cycleEnd: '2027-06-30', requiredHours: 0 }),
  );

  test('a credential without required hours gets them 30 and 7 days before cycleEnd', () => {
    expect(createPlan([createTotals(card)], '2027-02-01')).toMatchObject([
      { id: 'renewal:BLS:2027-05-31', title: 'BLS renews in 30 days', body: 'Renew it by Jun 30.' },
      { id: 'renewal:BLS:2027-06-23', title: 'BLS renews in 7 days' },
    ]);
  });

  test('they replace the deadline reminders when the hours are complete', () => {
    const totals = createTotals(toCredential(floridaCredential), completeFloridaHours);

    expect(createPlan([totals], '2027-01-10').map(({ id }) => id)).toEqual([
      'renewal:Florida RN:2027-03-31',
      'renewal:Florida RN:2027-04-23',
    ]);
  });

  test('renewalOn false gives none', () => {
    const setting = { renewalOn: false };

    expect(createPlan([createTotals(card)], '2027-02-01', { setting })).toEqual([]);
  });
});

describe('after an early renewal', () => {
  const nextCycle = { cycleStart: '2027-05-01', cycleEnd: '2029-04-30' };
  const credential = toCredential(floridaCredential, nextCycle);
  const nextCycleDates = ['2029-01-30', '2029-03-31', '2029-04-23'];

  test('the short old cycle and the next cycle both get reminders', () => {
    const plan = createPlan([createTotals(credential, { general: 4 })], '2027-03-15');

    expect(listDates(plan, 'pace')).toEqual(['2027-04-01']);
    expect(listDates(plan, 'deadline')).toEqual(['2027-03-31', '2027-04-23', ...nextCycleDates]);
  });

  test('a complete old cycle gets no renewal reminder', () => {
    const plan = createPlan([createTotals(credential, completeFloridaHours)], '2027-03-15');

    expect(plan.map(({ fireAtMs }) => toCalendarDate(fireAtMs))).toEqual(nextCycleDates);
  });
});
