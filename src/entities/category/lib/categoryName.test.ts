import { describe, expect, it } from 'vitest';

import { getCategoryName, isSameCategory, parseCategoryName } from './categoryName';

describe('parseCategoryName', () => {
  it.each([
    [' ethics', 'ethics'],
    ['LAWS  and rules', 'laws-rules'],
    ['laws-rules', 'laws-rules'],
    [' Wound  care ', 'custom:Wound care'],
  ])('reads "%s" as %s', (name, expectedId) => {
    expect(parseCategoryName(name)).toBe(expectedId);
  });

  it('keeps the spelling of a custom name', () => {
    expect(getCategoryName(parseCategoryName('HIV/AIDS'))).toBe('HIV/AIDS');
  });

  it('treats custom names that differ in case as one category', () => {
    expect(isSameCategory(parseCategoryName('Wound care'), parseCategoryName(' wound CARE'))).toBe(
      true,
    );
  });
});
