import { describe, expect, it } from 'vitest';

import { parsePrefill } from './parsePrefill';

const TODAY = '2027-01-10';

describe('parsePrefill', () => {
  it('defaults the date to today', () => {
    expect(parsePrefill({}, TODAY, [])).toEqual({ values: { completedOn: TODAY }, warning: null });
  });

  it.each([
    ['Laws and rules', 'laws-rules'],
    ['laws-rules', 'laws-rules'],
    [' Burn  care', 'custom:Burn care'],
  ])('reads the category %j as %j', (category, expected) => {
    expect(parsePrefill({ category }, TODAY, []).values.category).toBe(expected);
  });

  it('omits and names each invalid parameter', () => {
    const parameters = {
      title: ['a', 'b'],
      provider: 'Harbor',
      hours: '101',
      completedOn: '2026-02-30',
      credentialId: 'unknown',
    };
    expect(parsePrefill(parameters, TODAY, [])).toEqual({
      values: { provider: 'Harbor' },
      warning: 'Part of this link wasn’t valid and was left out: title, hours, date, license.',
    });
  });
});
