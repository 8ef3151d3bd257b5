import { expect, test } from 'vitest';

import { redirectSystemPath } from './redirectSystemPath';

test.each([
  ['perennial://expo-sharing', true, '/'],
  ['perennial://expo-sharing', false, null],
  ['perennial://capture?source=camera', true, 'perennial://capture?source=camera'],
])('%s with initial %s opens %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
