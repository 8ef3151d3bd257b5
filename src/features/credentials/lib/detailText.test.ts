import { describe, expect, it } from 'vitest';

import { floridaCredential, texasCredential } from '@dev/testing/factories';
import { createProgress } from '@dev/testing/progressFactories';

import { getDeficitSummary, getRenewalNotice } from './detailText';

describe('getDeficitSummary', () => {
  it('names each category that is still owed when the total is met', () => {
    const progress = createProgress(floridaCredential, '2027-01-10', {
      general: 22,
      'laws-rules': 0.5,
      'human-trafficking': 2,
    });
    expect(getDeficitSummary(progress)).toEqual({
      title: '3.5 h to go by Apr 30, 2027',
      details: ['2 h of Medical errors', '1.5 h of Laws and rules'],
    });
  });

  it('gives a missed, a running and a future year their own dates', () => {
    const credential = {
      ...texasCredential,
      cycleEnd: '2028-12-31',
      requiredHours: 120,
      annualMinimumHours: 20,
    };
    const progress = createProgress(credential, '2027-01-10', { general: 15 });
    expect(getDeficitSummary(progress)?.details).toEqual([
      '5 h missed in the year that ended Dec 31, 2026. Ask your board how to make it up.',
      '20 h by Dec 31, 2027 for this year’s minimum',
      '20 h between Jan 1, 2028 and Dec 31, 2028',
    ]);
  });

  it('is null when the hours are complete', () => {
    const progress = createProgress(texasCredential, '2027-01-10', { general: 20 });
    expect(getDeficitSummary(progress)).toBeNull();
  });
});

describe('getRenewalNotice', () => {
  it.each([
    [14, '6 h short'],
    [20, undefined],
    [23.5, 'You have 3.5 h extra'],
  ])('with %d of 20 h has the title %j', (earnedHours, expectedTitle) => {
    const progress = createProgress(texasCredential, '2027-12-01', { general: earnedHours });
    expect(getRenewalNotice(progress)?.title).toBe(expectedTitle);
  });
});
