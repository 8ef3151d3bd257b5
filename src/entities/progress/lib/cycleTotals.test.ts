import { describe, expect, it } from 'vitest';

import { createCredentialDraft } from '@dev/testing/factories';
import { createCredit, toCredential } from '@dev/testing/progressFactories';

import { getCycleTotals } from './cycleTotals';

const createCycle = (rules) =>
  toCredential(
    createCredentialDraft({ cycleStart: '2026-01-01', cycleEnd: '2027-12-31', ...rules }),
  );

describe('getCycleTotals', () => {
  it('counts both ends of the cycle and nothing outside them', () => {
    const credits = [
      createCredit(1, '2025-12-31'),
      createCredit(2, '2026-01-01'),
      createCredit(4, '2027-12-31'),
      createCredit(8, '2028-01-01'),
    ];
    expect(getCycleTotals(createCycle({}), credits).earnedHours).toBe(6);
  });

  it('meets a 2 h minimum with 0.6, 0.7 and 0.7 h', () => {
    const cycle = createCycle({
      requiredHours: 2,
      categoryMinimums: [{ category: 'ethics', hours: 2 }],
    });
    const credits = [0.6, 0.7, 0.7].map((hours) =>
      createCredit(hours, '2026-06-01', { category: 'ethics' }),
    );
    expect(getCycleTotals(cycle, credits).deficitHours).toBe(0);
  });

  it('compares custom categories without case', () => {
    const cycle = createCycle({ categoryMinimums: [{ category: 'custom:Wound care', hours: 2 }] });
    const credits = [createCredit(2, '2026-06-01', { category: 'custom:wound CARE' })];
    expect(getCycleTotals(cycle, credits).categories).toEqual([
      { category: 'custom:Wound care', requiredHours: 2, earnedHours: 2, deficitHours: 0 },
    ]);
  });

  it('feeds minimums from a split without adding it to the total', () => {
    const cycle = createCycle({
      requiredHours: 100,
      categoryMinimums: [{ category: 'pharmacology', hours: 25 }],
    });
    const categorySplit = [{ category: 'pharmacology', hours: 4.5 }];
    const credits = Array.from({ length: 5 }, () =>
      createCredit(20, '2026-06-01', { categorySplit }),
    );

    const totals = getCycleTotals(cycle, credits);

    expect(totals).toMatchObject({ earnedHours: 100, deficitHours: 2.5 });
    expect(totals.categories[0].earnedHours).toBe(22.5);
  });

  it('does not count carried-in hours toward a minimum', () => {
    const cycle = createCycle({
      requiredHours: 6,
      carriedInHours: 6,
      categoryMinimums: [{ category: 'ethics', hours: 2 }],
    });
    expect(getCycleTotals(cycle, [])).toMatchObject({ earnedHours: 6, deficitHours: 2 });
  });

  it.each([
    ['2027-12-31', ['2026-12-31', '2027-12-31']],
    ['2028-01-01', ['2026-12-31', '2027-12-31']],
    ['2028-06-30', ['2026-12-31', '2027-12-31', '2028-06-30']],
  ])('divides a cycle that ends on %s into years', (cycleEnd, expectedEndDates) => {
    const { years } = getCycleTotals(createCycle({ cycleEnd, annualMinimumHours: 10 }), []);
    expect(years.map(({ endDate }) => endDate)).toEqual(expectedEndDates);
  });
});
