import { describe, expect, it } from 'vitest';

import { MS_PER_DAY } from '@/shared/lib/calendarDate';

import { getTier } from './tier';

const toMs = (dayIndex) => (dayIndex === null ? null : dayIndex * MS_PER_DAY);

describe('getTier', () => {
  it.each([
    { kind: 'monthly', checkedDay: 0, expiryDay: 30, day: 44, expectedTier: 'pro' },
    { kind: 'monthly', checkedDay: 0, expiryDay: 30, day: 45, expectedTier: 'free' },
    { kind: 'monthly', checkedDay: 40, expiryDay: 30, day: 54, expectedTier: 'pro' },
    { kind: 'monthly', checkedDay: 0, expiryDay: null, day: 45, expectedTier: 'pro' },
    { kind: 'monthly', checkedDay: 0, expiryDay: null, day: 46, expectedTier: 'free' },
    { kind: 'yearly', checkedDay: 0, expiryDay: null, day: 380, expectedTier: 'pro' },
    { kind: 'yearly', checkedDay: 0, expiryDay: null, day: 381, expectedTier: 'free' },
    { kind: 'lifetime', checkedDay: 0, expiryDay: null, day: 20_000, expectedTier: 'pro' },
  ])(
    '$kind, checked on day $checkedDay, expiry $expiryDay, is $expectedTier on day $day',
    ({ kind, checkedDay, expiryDay, day, expectedTier }) => {
      const entitlement = {
        tier: 'pro',
        kind,
        checkedAt: toMs(checkedDay),
        expiresAt: toMs(expiryDay),
      };
      expect(getTier(entitlement, toMs(day))).toBe(expectedTier);
    },
  );

  it('is free before the store has answered', () => {
    expect(getTier(null, 0)).toBe('free');
  });
});
