import { describe, expect, it } from 'vitest';

import { findTemplate } from '@/entities/template/service';
import { createActivityDraft, floridaCredential, texasCredential } from '@dev/testing/factories';
import { toCredential } from '@dev/testing/progressFactories';

import { matchCredential } from './matching';

const florida = toCredential(floridaCredential);
const texas = toCredential(texasCredential);

const createFromTemplate = (templateId) =>
  toCredential({
    ...floridaCredential,
    categoryMinimums: findTemplate(templateId).categoryMinimums,
  });
const getMatch = (overrides, credential) =>
  matchCredential(createActivityDraft(overrides), credential);

describe('matchCredential', () => {
  it('matches any category when the credential has no minimums', () => {
    expect(getMatch({ category: 'ethics' }, texas)).toBe('matched');
  });

  it('matches a category that has a minimum', () => {
    expect(getMatch({ category: 'medical-errors' }, florida)).toBe('matched');
  });

  it('only suggests a credential whose dates fit and whose categories do not', () => {
    expect(getMatch({ category: 'ethics' }, florida)).toBe('datesFit');
  });

  it('matches a general course to the Florida nursing template', () => {
    expect(getMatch({ category: 'general' }, createFromTemplate('rn-fl'))).toBe('matched');
  });

  it.each(['general', 'medical-errors'])(
    'does not match a %s course to a life-support card',
    (category) => {
      expect(getMatch({ category }, createFromTemplate('aha-bls'))).toBe('datesFit');
    },
  );

  it('matches by a part of a split', () => {
    expect(getMatch({ categorySplit: [{ category: 'laws-rules', hours: 1 }] }, florida)).toBe(
      'matched',
    );
  });

  it('does not match outside the cycle', () => {
    expect(getMatch({ completedOn: '2025-12-31' }, texas)).toBe('none');
  });

  it('matches a past cycle', () => {
    const renewed = toCredential(texasCredential, {
      cycleStart: '2028-01-01',
      cycleEnd: '2029-12-31',
    });
    expect(getMatch({ completedOn: '2027-02-01' }, renewed)).toBe('matched');
  });

  it('does not match an archived credential', () => {
    expect(getMatch({}, { ...texas, archivedAt: 1 })).toBe('none');
  });
});
