import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import type { Credential } from '@/entities/credential/model';
import type { Tier } from '@/entities/entitlement/model';
import { getCredentialTotals } from '@/entities/progress/lib/cycleTotals';
import type { CredentialTotals } from '@/entities/progress/model';
import { CADENCES, createDefaultReminderSetting } from '@/entities/reminderSetting/model';
import type { ReminderSettingChanges } from '@/entities/reminderSetting/service';
import { addDays, type CalendarDate, toCalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import type { LocalNotification } from '@/shared/services/notifier';
import {
  createCredentialDraft,
  floridaCredential,
  twoYearCredential,
} from '@dev/testing/factories';
import { createCredit, toCredential } from '@dev/testing/progressFactories';

import { planNotifications } from './reminderPlan';

const HALFWAY_DATE = '2028-01-16';

interface PlanOptions {
  setting?: ReminderSettingChanges;
  tier?: Tier;
  hour?: number;
}

function createTotals(credential: Credential, hoursByCategory: Record<string, number> = {}) {
  const completedOn = credential.cycles[0]?.cycleStart ?? credential.cycleStart;
  return getCredentialTotals(
    credential,
    Object.entries(hoursByCategory).map(([category, hours]) =>
      createCredit(hours, completedOn, { category }),
    ),
  );
}

const createTwoYearTotals = (hours: number, name = twoYearCredential.name) =>
  createTotals(toCredential({ ...twoYearCredential, name }), { general: hours });

function createPlan(
  totalsList: CredentialTotals[],
  today: CalendarDate,
  options: PlanOptions = {},
) {
  const { hour = 12, setting, tier = 'pro' } = options;
  const settingsById = new Map(
    totalsList.map(({ credential: { id } }) => [
      id,
      { ...createDefaultReminderSetting(id), ...setting },
    ]),
  );
  const nowMs = toLocalDate(today, hour).getTime();
  return planNotifications({ totalsList, settingsById, tier, nowMs });
}

const filterByKind = (plan: LocalNotification[], kind: string) =>
  plan.filter(({ id }) => id.startsWith(`${kind}:`));

const listDates = (plan: LocalNotification[], kind: string) =>
  filterByKind(plan, kind).map(({ fireAtMs }) => toCalendarDate(fireAtMs));

const completeFloridaHours = {
  general: 18,
  'medical-errors': 2,
  'laws-rules': 2,
  'human-trafficking': 2,
};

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
