import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CADENCES } from '@/entities/reminderSetting/model';
import { addDays, toLocalDate } from '@/shared/lib/calendarDate';
import { floridaCredential, twoYearCredential } from '@dev/testing/factories';
import { toCredential } from '@dev/testing/progressFactories';
import {
  createPlan,
  createTotals,
  createTwoYearTotals,
  filterByKind,
  HALFWAY_DATE,
  listDates,
} from '@dev/testing/reminderFactories';

describe('pace reminders', () => {
  test('20 of 30 h at the halfway date gives none', () => {
    expect(listDates(createPlan([createTwoYearTotals(20)], HALFWAY_DATE), 'pace')).toEqual([]);
  });

  test('5 of 30 h gives one for each month up to cycleEnd, each with its own figure', () => {
    const reminders = filterByKind(createPlan([createTwoYearTotals(5)], HALFWAY_DATE), 'pace');

    expect(reminders).toHaveLength(12);
    expect(reminders[0]).toEqual({
      id: 'pace:Two-year license:2028-02-01',
      fireAtMs: Date.parse('2028-02-01T09:00-05:00'),
      title: 'Two-year license: 10.7 h behind pace',
      body: '25 h to go in 349 days. 2.2 h a month gets you there.',
      route: '/credentials/Two-year license',
    });
    expect(reminders.at(-1)).toMatchObject({
      fireAtMs: Date.parse('2029-01-01T09:00-05:00'),
      title: 'Two-year license: 24.5 h behind pace',
    });
  });

  test('pace is judged at the next occurrence, not today', () => {
    expect(createPlan([createTwoYearTotals(15)], HALFWAY_DATE)[0]?.title).toBe(
      'Two-year license: 0.7 h behind pace',
    );
  });

  test.each([
    [8, '2028-02-01'],
    [9, '2028-03-01'],
  ])('at %i:00 on the 1st, the first is on %s', (hour, expectedDate) => {
    const plan = createPlan([createTwoYearTotals(5)], '2028-02-01', { hour });

    expect(listDates(plan, 'pace')[0]).toBe(expectedDate);
  });

  test('one on cycleEnd says that the hours are due today', () => {
    const credential = toCredential({ ...twoYearCredential, cycleEnd: '2029-01-01' });

    expect(createPlan([createTotals(credential)], '2028-12-30')).toMatchObject([
      { body: '30 h short. Your CE is due today.' },
    ]);
  });

  test('paceOn false gives none', () => {
    const plan = createPlan([createTwoYearTotals(5)], HALFWAY_DATE, { setting: { paceOn: false } });

    expect(listDates(plan, 'pace')).toEqual([]);
  });

  test.each([
    ['weekly', 'pro', HALFWAY_DATE, ['2028-01-17', '2028-01-24', '2028-01-31']],
    ['biweekly', 'pro', HALFWAY_DATE, ['2028-01-17', '2028-01-31', '2028-02-14']],
    ['biweekly', 'pro', '2028-01-20', ['2028-01-31', '2028-02-14', '2028-02-28']],
    ['weekly', 'free', HALFWAY_DATE, ['2028-02-01', '2028-03-01', '2028-04-01']],
  ] as const)('%s on the %s tier, planned on %s, starts %j', (cadence, tier, today, expected) => {
    const plan = createPlan([createTwoYearTotals(5)], today, { setting: { cadence }, tier });

    expect(listDates(plan, 'pace').slice(0, 3)).toEqual(expected);
  });
});

describe('the plan', () => {
  test('keeps every deadline reminder and fills up to 60 with the soonest pace reminders', () => {
    const totalsList = ['A', 'B', 'C', 'D'].map((name) => createTwoYearTotals(5, name));

    const plan = createPlan(totalsList, HALFWAY_DATE, { setting: { cadence: 'weekly' } });

    expect(listDates(plan, 'deadline')).toHaveLength(12);
    expect(listDates(plan, 'pace')).toHaveLength(48);
    expect(listDates(plan, 'pace').at(-1)).toBe('2028-04-03');
  });

  test('omits an archived credential', () => {
    const credential = toCredential({ ...floridaCredential, archivedAt: 1 });

    expect(createPlan([createTotals(credential)], '2027-01-10')).toEqual([]);
  });

  const totalsArbitrary = fc
    .record({
      id: fc.uuid(),
      startOffset: fc.integer({ min: -1200, max: 100 }),
      cycleDays: fc.integer({ min: 1, max: 1500 }),
      requiredHours: fc.integer({ min: 0, max: 100 }),
      annualMinimumHours: fc.constantFrom(null, 10),
      hours: fc.integer({ min: 0, max: 100 }),
    })
    .map(({ cycleDays, hours, startOffset, ...fields }) => {
      const cycleStart = addDays(HALFWAY_DATE, startOffset);
      const dates = { cycleStart, cycleEnd: addDays(cycleStart, cycleDays) };
      const credential = toCredential({
        ...floridaCredential,
        ...dates,
        ...fields,
        categoryMinimums: [],
      });
      return createTotals(credential, { general: hours });
    });

  test('has at most 60 distinct future notifications at 09:00, in order, without a license number', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(totalsArbitrary, {
          maxLength: 40,
          size: 'max',
          selector: ({ credential }) => credential.id,
        }),
        fc.constantFrom(...CADENCES),
        fc.integer({ min: 0, max: 23 }),
        (totalsList, cadence, hour) => {
          const plan = createPlan(totalsList, '2028-01-17', { hour, setting: { cadence } });
          const instantsMs = plan.map(({ fireAtMs }) => fireAtMs);

          expect(plan.length).toBeLessThanOrEqual(60);
          expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
          expect(instantsMs).toEqual([...instantsMs].sort((first, second) => first - second));
          expect(Math.min(...instantsMs)).toBeGreaterThan(
            toLocalDate('2028-01-17', hour).getTime(),
          );
          expect(instantsMs.filter((instantMs) => format(instantMs, 'HH:mm') !== '09:00')).toEqual(
            [],
          );
          expect(JSON.stringify(plan)).not.toContain('RN9000001');
        },
      ),
      { seed: 5, numRuns: 50 },
    );
  });

  test('warns before cycleEnd whatever the hours, while more than 7 days remain', () => {
    fc.assert(
      fc.property(totalsArbitrary, (totals) => {
        const { cycleEnd, cycleStart } = totals.credential;
        const expectedDate = addDays(cycleEnd, -7);
        fc.pre(expectedDate > HALFWAY_DATE && expectedDate >= cycleStart);

        const plan = createPlan([totals], HALFWAY_DATE);

        expect([...listDates(plan, 'deadline'), ...listDates(plan, 'renewal')].at(-1)).toBe(
          expectedDate,
        );
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});
