import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  escapeFormula,
  formatCategoryHoursList,
  parseCategoryHoursList,
  unescapeFormula,
} from './csvCells';

describe('escapeFormula', () => {
  it.each([
    ['=1+1', "'=1+1"],
    ['@Home Care', "'@Home Care"],
    ['+1 session', "'+1 session"],
    ['- first\n- second', "'- first\n- second"],
    [' =1+1', "' =1+1"],
    ["'=1+1", "''=1+1"],
    ["'Tis the season", "'Tis the season"],
    ['A1c = 7', 'A1c = 7'],
  ])('writes %j as %j', (text, expectedCell) => {
    expect(escapeFormula(text)).toBe(expectedCell);
  });

  it('is inverted by unescapeFormula', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\r\na1") });
    fc.assert(
      fc.property(textArbitrary, (text) => unescapeFormula(escapeFormula(text)) === text),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('category hours lists', () => {
  const parts = [
    { category: 'ethics', hours: 1 },
    { category: 'custom:Wounds: burns; ulcers', hours: 2.25 },
  ];

  it('uses display names', () => {
    expect(formatCategoryHoursList(parts)).toBe('Ethics: 1; Wounds: burns; ulcers: 2.25');
  });

  it('parses a name that contains the separators', () => {
    expect(parseCategoryHoursList(formatCategoryHoursList(parts))).toEqual(parts);
  });

  it('parses an empty cell as no parts', () => {
    expect(parseCategoryHoursList('')).toEqual([]);
  });

  it('returns null for another format', () => {
    expect(parseCategoryHoursList('one hour of ethics')).toBeNull();
  });
});
