import { describe, expect, it } from 'vitest';

import { getCycleStart } from '@/entities/credential/lib/cycleDates';
import { TEMPLATES } from '@/entities/template/service';
import { floridaCredential } from '@dev/testing/factories';

import { createCredentialSchema, verifyUrlSchema } from './credentialSchema';
import type { CycleNeighbors } from './cycleSchema';
import {
  createCredentialFormValues,
  createTemplateFormValues,
  type CredentialFormValues,
} from './formValues';

function parseForm(changes: Partial<CredentialFormValues>, neighbors: CycleNeighbors = {}) {
  const values = { ...createCredentialFormValues(floridaCredential), ...changes };
  return createCredentialSchema(neighbors).safeParse(values);
}

function getErrors(changes: Partial<CredentialFormValues>, neighbors?: CycleNeighbors) {
  const issues = parseForm(changes, neighbors).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ message, path }) => [path.join('.'), message]));
}

describe('createCredentialSchema', () => {
  it('returns a stored credential unchanged', () => {
    expect({ ...parseForm({}).data, templateId: null }).toEqual(floridaCredential);
  });

  it('accepts every template with only an expiry date', () => {
    const schema = createCredentialSchema({});
    const rejectedTemplates = TEMPLATES.filter(
      (template) =>
        !schema.safeParse({
          ...createTemplateFormValues(template),
          cycleStart: getCycleStart('2027-02-28', template.cycleMonths),
          cycleEnd: '2027-02-28',
        }).success,
    );
    expect(rejectedTemplates.map(({ id }) => id)).toEqual([]);
  });

  it('reports each missing field once', () => {
    expect(getErrors({ name: ' ', cycleStart: '', cycleEnd: '', requiredHours: '' })).toEqual({
      name: 'Enter a name, like Florida RN.',
      cycleStart: 'Choose the start date.',
      cycleEnd: 'Choose the expiration date.',
      requiredHours: 'Enter the hours, or 0 for none.',
    });
  });

  it.each([
    [{ cycleEnd: '2025-05-01' }, 'cycleEnd', 'The end date must be after the start date.'],
    [{ cycleEnd: '2207-04-30' }, 'cycleEnd', 'A cycle can be at most 20 years long.'],
    [{ requiredHours: '500.01' }, 'requiredHours', 'Use a number from 0 to 500.'],
    [{ requiredHours: '-1' }, 'requiredHours', 'Use a number from 0 to 500.'],
    [{ carriedInHours: 'six' }, 'carriedInHours', 'Use a number from 0 to 500.'],
    [
      { requiredHours: '5.99' },
      'requiredHours',
      'The category minimums add up to 6 h, more than the required hours.',
    ],
    [
      { annualMinimumHours: '12.5' },
      'annualMinimumHours',
      'Over this cycle that is 25 h, more than the 24 h required.',
    ],
    [
      { issueDate: '2027-05-01' },
      'issueDate',
      'The issue date can’t be after the expiration date.',
    ],
  ])('rejects %j', (changes, fieldName, expectedMessage) => {
    expect(getErrors(changes)).toEqual({ [fieldName]: expectedMessage });
  });

  it('accepts minimums of 1.1 and 2.2 with 3.3 required', () => {
    const minimums = [
      { category: 'ethics', hours: '1.1' },
      { category: 'clinical', hours: ' 2,2 ' },
    ];
    expect(getErrors({ minimums, requiredHours: '3.3' })).toEqual({});
  });

  it('rejects a category that is listed twice, whatever its case', () => {
    const minimums = [
      { category: 'custom:Wound care', hours: '1' },
      { category: 'custom:wound care', hours: '1' },
    ];
    expect(getErrors({ minimums })).toEqual({
      'minimums.1.category': 'wound care is already listed.',
    });
  });

  it('stores counted categories as 0-hour rows, except one that has a minimum', () => {
    const { data } = parseForm({
      minimums: [{ category: 'ethics', hours: '2' }],
      countedCategories: ['ethics', 'general'],
    });
    expect(data?.categoryMinimums).toEqual([
      { category: 'ethics', hours: 2 },
      { category: 'general', hours: 0 },
    ]);
  });

  it('rejects a cycle that shares a day with a neighbor', () => {
    const neighbors = {
      previousCycle: { cycleStart: '2023-05-01', cycleEnd: '2025-05-01' },
      nextCycle: { cycleStart: '2027-04-30', cycleEnd: '2029-04-30' },
    };
    expect(getErrors({}, neighbors)).toEqual({
      cycleStart: 'Start after the previous cycle ends on May 1, 2025.',
      cycleEnd: 'End before the next cycle starts on Apr 30, 2027.',
    });
  });
});

describe('verifyUrlSchema', () => {
  it.each([
    [' board.example/lookup ', 'https://board.example/lookup'],
    ['HTTPS://Board.example/Find?id=1', 'https://board.example/Find?id=1'],
    ['board.example:8443', 'https://board.example:8443/'],
  ])('normalizes %j', (text, expectedUrl) => {
    expect(verifyUrlSchema.parse(text)).toBe(expectedUrl);
  });

  it.each([
    ['http://board.example', 'Use a secure address that starts with https://.'],
    ['my board', 'Enter a web address, like board.gov/lookup.'],
    ['help@board.example', 'Enter a web address, like board.gov/lookup.'],
    ['', 'Enter a web address, like board.gov/lookup.'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(verifyUrlSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
