import { describe, expect, it } from 'vitest';

import { getCategoryOptions } from './categoryOptions';

const SOURCES = {
  suggestedCategories: ['end-of-life'],
  usedCategories: ['custom:Wound care', 'custom:wound CARE'],
};

describe('getCategoryOptions', () => {
  it('lists each matching category once and offers the typed name', () => {
    expect(getCategoryOptions(SOURCES, 'care')).toEqual({
      suggested: ['end-of-life'],
      others: ['custom:Wound care'],
      addable: 'custom:care',
    });
  });

  it.each(['', ' ', ' ETHICS', 'wound  care'])('offers nothing to add for %j', (query) => {
    expect(getCategoryOptions(SOURCES, query).addable).toBeNull();
  });
});
