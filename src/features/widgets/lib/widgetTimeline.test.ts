import { expect, test } from 'vitest';

import type { CredentialTotals } from '@/entities/progress/model';
import { type CalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import {
  createCredentialDraft,
  floridaCredential,
  texasCredential,
  twoYearCredential,
} from '@dev/testing/factories';
import { toCredential } from '@dev/testing/progressFactories';
import { createTotals } from '@dev/testing/reminderFactories';

import { createWidgetTimeline } from './widgetTimeline';

const createTimeline = (totalsList: CredentialTotals[], today: CalendarDate) =>
  createWidgetTimeline(totalsList, 'teal', toLocalDate(today, 12).getTime());

test('the first entry has the headline, and the ring of its credential first', async () => {
  const totalsList = [
    createTotals(toCredential({ ...floridaCredential, categoryMinimums: [] }), { general: 24 }),
    createTotals(toCredential(texasCredential), { general: 5 }),
  ];

  const entries = await createTimeline(totalsList, '2027-01-10');

  expect(entries[0]?.content).toEqual({
    subject: 'Texas RN · renews Dec 31',
    title: '5.3 h behind pace',
    detail: '15 h to go in 355 days. 1.3 h a month gets you there.',
    tone: 'warning',
    route: '/credentials/Texas RN',
    rings: [
      {
        name: 'Texas RN',
        earnedFraction: 0.25,
        valueLabel: '25%',
        statusLabel: '5.3 h behind pace',
        tone: 'warning',
        route: '/credentials/Texas RN',
      },
      expect.objectContaining({ name: 'Florida RN', statusLabel: 'Hours complete' }),
    ],
  });
});

test('the headline changes on the day when the credential falls behind', async () => {
  const entries = await createTimeline(
    [createTotals(toCredential(twoYearCredential), { general: 15 })],
    '2028-01-16',
  );

  expect(entries[12]?.content).toMatchObject({ title: 'All on track', route: '/' });
  expect(entries[13]?.content.title).toBe('0.6 h behind pace');
});

test('entries start now and then at local midnight, across a daylight-saving change', async () => {
  const entries = await createTimeline([createTotals(toCredential(texasCredential))], '2027-03-13');

  expect(entries.slice(0, 3).map(({ startsAtMs }) => new Date(startsAtMs).toISOString())).toEqual([
    '2027-03-13T17:00:00.000Z',
    '2027-03-14T05:00:00.000Z',
    '2027-03-15T04:00:00.000Z',
  ]);
});

test('the last entry has no status and no ring', async () => {
  const entries = await createTimeline(
    [createTotals(toCredential(texasCredential), { general: 20 })],
    '2027-01-10',
  );

  expect(entries.at(-2)?.content.title).toBe('All on track');
  expect(entries.at(-1)?.content).toMatchObject({ title: 'Open to update', rings: [] });
});

test('an entry has at most 3 rings', async () => {
  const totalsList = ['A', 'B', 'C', 'D'].map((name) =>
    createTotals(toCredential(createCredentialDraft({ name }))),
  );

  const entries = await createTimeline(totalsList, '2028-01-16');

  expect(entries[0]?.content.rings).toHaveLength(3);
});

test('a credential without required hours shows its remaining days', async () => {
  const credential = toCredential({ ...texasCredential, requiredHours: 0 });

  const entries = await createTimeline([createTotals(credential)], '2027-12-01');

  expect(entries[0]?.content.rings).toMatchObject([
    { valueLabel: '30d', statusLabel: 'Expires Dec 31' },
  ]);
});

test('a registry problem replaces the status of a complete credential', async () => {
  const credential = toCredential({ ...texasCredential, verifyResult: 'problem' });

  const entries = await createTimeline([createTotals(credential, { general: 20 })], '2027-01-10');

  expect(entries[0]?.content.rings).toMatchObject([
    { statusLabel: 'Registry problem', tone: 'danger' },
  ]);
});

test('the timeline is empty when every credential is archived', async () => {
  const credential = toCredential({ ...texasCredential, archivedAt: 1 });

  const entries = await createTimeline([createTotals(credential)], '2027-01-10');

  expect(entries).toEqual([]);
});

test('no entry contains the license number', async () => {
  const entries = await createTimeline(
    [createTotals(toCredential(floridaCredential))],
    '2027-04-01',
  );

  expect(JSON.stringify(entries)).not.toContain('RN9000001');
});
