import { expect, test } from 'vitest';

import { getPrunableIds } from './pruning';

test.each([
  { supersededIds: ['1-a', '2-a'], damagedIds: [], expectedIds: [] },
  { supersededIds: ['9-a', '100-a', '10-a'], damagedIds: [], expectedIds: ['9-a'] },
  { supersededIds: ['5-a'], damagedIds: ['1-a'], expectedIds: [] },
  { supersededIds: ['5-a', '7-a'], damagedIds: ['1-a', '6-a'], expectedIds: ['1-a'] },
])(
  'superseded $supersededIds and damaged $damagedIds prune $expectedIds',
  ({ supersededIds, damagedIds, expectedIds }) => {
    expect(getPrunableIds(supersededIds, damagedIds)).toEqual(expectedIds);
  },
);
