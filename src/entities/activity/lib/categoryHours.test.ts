import { describe, expect, it } from 'vitest';

import { getCategoryHours } from './categoryHours';

const seminar = {
  hours: 6,
  category: 'general',
  categorySplit: [{ category: 'ethics', hours: 1.5 }],
};

describe('getCategoryHours', () => {
  it.each([
    [6, 4.5, 1.5],
    [5, 3.75, 1.25],
    [7.2, 5.7, 1.5],
  ])(
    'divides %s credited hours into %s general and %s ethics',
    (creditedHours, generalHours, ethicsHours) => {
      expect(getCategoryHours(seminar, creditedHours)).toEqual([
        { category: 'general', hours: generalHours },
        { category: 'ethics', hours: ethicsHours },
      ]);
    },
  );

  it('omits the main category when the split uses all hours', () => {
    expect(getCategoryHours({ ...seminar, hours: 1.5 })).toEqual([
      { category: 'ethics', hours: 1.5 },
    ]);
  });
});
