import { beforeAll, describe, expect, it } from 'vitest';

import { selectCredentials } from '@/entities/credential/lib/queries';
import type { Credential } from '@/entities/credential/model';
import { createActivityDraft, texasCredential } from '@dev/testing/factories';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { createActivitySchema } from './activitySchema';
import { type ActivityFormValues, createFormValues } from './formValues';

let credentials: Credential[];
let texasId: string;

beforeAll(async () => {
  const runtime = await createTestRuntime();
  texasId = addCredential(runtime, texasCredential);
  credentials = selectCredentials(runtime.store.database);
});

function parseValues(overrides: Partial<ActivityFormValues>) {
  const values = { ...createFormValues(createActivityDraft()), ...overrides };
  return createActivitySchema('2027-01-10', credentials).safeParse(values);
}

const getIssues = (overrides: Partial<ActivityFormValues>) =>
  parseValues(overrides).error?.issues.map(({ message, path }) => `${path.join('.')}: ${message}`);

const createPart = (category: string, hours: string) => ({ category, hours });

describe('createActivitySchema', () => {
  it.each([
    ['1,5', 1.5],
    [' 1.5 ', 1.5],
    ['0.25', 0.25],
    ['100', 100],
  ])('reads hours %j as %d', (hours, expected) => {
    expect(parseValues({ hours }).data?.hours).toBe(expected);
  });

  it.each<[Partial<ActivityFormValues>, string]>([
    [{ title: '  ' }, 'title: Enter the course title.'],
    [{ hours: '' }, 'hours: Enter the hours.'],
    [{ hours: '0.24' }, 'hours: Use 0.25 to 100 hours.'],
    [{ hours: '100.01' }, 'hours: Use 0.25 to 100 hours.'],
    [{ hours: '1,000' }, 'hours: Use a number like 1.5 or 0.75.'],
    [{ completedOn: '' }, 'completedOn: Choose the date you completed it.'],
    [{ completedOn: '2027-01-11' }, 'completedOn: The date can’t be in the future.'],
    [
      { categorySplit: [createPart('general', '1')] },
      'categorySplit.0.category: General is already listed.',
    ],
    [
      { categorySplit: [createPart('custom:Burns', '1'), createPart('custom:burns', '1')] },
      'categorySplit.1.category: burns is already listed.',
    ],
    [
      { categorySplit: [createPart('ethics', '2'), createPart('clinical', '1.25')] },
      'categorySplit.1.hours: The parts add up to 3.25 h, more than 3 h.',
    ],
  ])('rejects %j', (overrides, expected) => {
    expect(getIssues(overrides)).toEqual([expected]);
  });

  it('accepts today, an empty provider and blank notes', () => {
    expect(parseValues({ completedOn: '2027-01-10', provider: '', notes: ' ' }).data).toMatchObject(
      { completedOn: '2027-01-10', provider: '', notes: null },
    );
  });

  it('accepts parts that add up to exactly the hours', () => {
    const categorySplit = [createPart('ethics', '1.1'), createPart('clinical', '2.2')];
    expect(getIssues({ hours: '3.3', categorySplit })).toBeUndefined();
  });

  it('links a matching credential with its own hours', () => {
    expect(parseValues({ linkHours: { [texasId]: '2,5' } }).data?.links).toEqual([
      { credentialId: texasId, hours: 2.5 },
    ]);
  });

  it('validates link hours only while the credential is checked', () => {
    const linkHours = { [texasId]: '0' };
    expect(getIssues({ linkHours })).toEqual([`linkHours.${texasId}: Use 0.25 to 100 hours.`]);
    expect(parseValues({ linkHours, linkChoices: { [texasId]: false } }).data?.links).toEqual([]);
  });
});
