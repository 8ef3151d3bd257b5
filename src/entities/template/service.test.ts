import { describe, expect, it } from 'vitest';

import { sumHours } from '@/shared/lib/hours';

import { BUILT_IN_CATEGORY_NAMES } from '../category/model';
import { findTemplate, TEMPLATES } from './service';

const findIds = (predicate) => TEMPLATES.filter(predicate).map(({ id }) => id);

describe('bundled templates', () => {
  it('have unique ids', () => {
    expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
  });

  it('use only built-in categories', () => {
    const hasUnknownCategory = ({ categoryMinimums }) =>
      categoryMinimums.some(({ category }) => !(category in BUILT_IN_CATEGORY_NAMES));
    expect(findIds(hasUnknownCategory)).toEqual([]);
  });

  it('have minimums that fit in the required hours', () => {
    const exceedsTotal = ({ categoryMinimums, requiredHours }) =>
      sumHours(categoryMinimums.map(({ hours }) => hours)) > requiredHours;
    expect(findIds(exceedsTotal)).toEqual([]);
  });

  it('link only to https lookup pages', () => {
    expect(
      findIds(({ verifyUrl }) => verifyUrl !== null && !verifyUrl.startsWith('https://')),
    ).toEqual([]);
  });

  it('carry the annual minimum that their other rules state', () => {
    const statesMinimum = ({ otherRules }) => /^At least \d+ (hours )?in each/.test(otherRules);
    expect(findIds(statesMinimum)).toEqual(
      findIds(({ annualMinimumHours }) => annualMinimumHours !== null),
    );
    expect(findTemplate('irs-enrolled-agent').annualMinimumHours).toBe(16);
  });

  it('say when unconfirmed figures were compiled', () => {
    const { sourceNote } = TEMPLATES.find(({ evidence }) => evidence === 'recalled');
    expect(sourceNote).toMatch(/Jan 10, 2027.*not confirmed against any source/);
  });
});
