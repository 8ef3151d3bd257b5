import { describe, expect, it } from 'vitest';

import { searchTemplates } from './searchTemplates';

const searchIds = (query) =>
  searchTemplates(query).flatMap((group) => group.templates.map(({ id }) => id));

describe('searchTemplates', () => {
  it.each([
    ['florida rn', ['rn-fl']],
    ['FL nurse', ['rn-fl', 'lpn-fl', 'aprn-fl']],
    ['cle ny', ['attorney-ny']],
    ['  Texas   R.N. license', ['rn-tx']],
    ['california lawyers', ['attorney-ca']],
    ['ohio doc', ['md-oh']],
    ['bls', ['aha-bls']],
    ['CPR card', ['aha-bls']],
    ['astronaut', []],
  ])('finds the templates for "%s"', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it('lists every template for an empty query', () => {
    expect(searchIds('')).toHaveLength(228);
  });
});
