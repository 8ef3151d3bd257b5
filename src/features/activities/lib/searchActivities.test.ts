import { beforeEach, describe, expect, it } from 'vitest';

import { selectActivity } from '@/entities/activity/lib/queries';
import { deleteActivity } from '@/entities/activity/service';
import { deleteCredential } from '@/entities/credential/service';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
  type TestRuntime,
} from '@dev/testing/testRuntime';

import { createListItems } from './listItems';
import {
  type ActivityFilter,
  NO_CREDENTIAL,
  searchActivities,
  selectPageStartDate,
} from './searchActivities';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

const getResults = (filter: ActivityFilter) => searchActivities(runtime.store.database, filter);
const getTitles = (filter: ActivityFilter) =>
  getResults(filter).map(({ id }) => selectActivity(runtime.store.database, id)?.title);
const getHours = (filter: ActivityFilter) => getResults(filter).map(({ hours }) => hours);

describe('selectPageStartDate', () => {
  it.each([
    [1, '2026-12-01'],
    [2, '2026-11-01'],
    [3, '2026-11-01'],
    [4, undefined],
  ])('returns the start of the month of row %i', (minRowCount, expected) => {
    for (const completedOn of ['2026-11-02', '2026-12-05', '2026-11-20']) {
      addActivity(runtime, { completedOn });
    }
    expect(selectPageStartDate(runtime.store.database, minRowCount)).toBe(expected);
  });
});

describe('searchActivities', () => {
  it.each([
    ['NGUYEN', ['Women’s Health']],
    ["women's", ['Women’s Health']],
    ['clinic  saturday ', ['Women’s Health']],
    ['%', ['100% Sépsis']],
    ['sepsis', ['100% Sépsis']],
    ['_', []],
    ["'; --", []],
  ])('matches the query %j', (query, expected) => {
    addActivity(runtime, { title: 'Women’s Health', provider: 'Nguyễn Clinic', notes: 'Saturday' });
    addActivity(runtime, { title: '100% Sépsis' });
    expect(getTitles({ query })).toEqual(expected);
  });

  it('includes both ends of a date range, newest first', () => {
    addSampleActivities(runtime);
    expect(getTitles({ startDate: '2025-05-01', endDate: '2026-06-01' })).toEqual([
      'Linked to both',
      'Before the Texas cycle',
      'First Florida day',
    ]);
  });

  it('omits a deleted activity', () => {
    const id = addActivity(runtime);
    runtime.store.write((transaction) => deleteActivity(transaction, id));
    expect(getResults({})).toEqual([]);
  });

  it('treats a link to a deleted credential as no link', () => {
    const { texasId } = addSampleActivities(runtime);
    runtime.store.write((transaction) => deleteCredential(transaction, texasId));
    expect(getTitles({ credentialId: NO_CREDENTIAL })).toEqual([
      'Not linked',
      'Before the Texas cycle',
    ]);
  });

  it('returns the hours that the filtered credential credits', () => {
    const credentialId = addCredential(runtime);
    addActivity(runtime, { hours: 6, links: [{ credentialId, hours: 5 }] });
    addActivity(runtime);
    expect(getHours({ credentialId })).toEqual([5]);
  });

  it('returns the hours of a split part in the filtered category', () => {
    addActivity(runtime, { hours: 20, categorySplit: [{ category: 'custom:Burns', hours: 4.5 }] });
    addActivity(runtime);
    expect(getHours({ category: 'custom:burns' })).toEqual([4.5]);
  });
});

describe('createListItems', () => {
  it('starts each month with its hours', () => {
    const items = createListItems([
      { id: 'a', completedOn: '2026-12-09', hours: 0.6 },
      { id: 'b', completedOn: '2026-12-01', hours: 0.7 },
      { id: 'c', completedOn: '2025-12-31', hours: 2 },
    ]);
    expect(items.map(({ hours, key }) => `${key} ${hours}`)).toEqual([
      '2026-12-01 1.3',
      'a 0.6',
      'b 0.7',
      '2025-12-01 2',
      'c 2',
    ]);
  });
});
