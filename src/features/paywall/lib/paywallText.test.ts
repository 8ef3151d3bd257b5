import { expect, test } from 'vitest';

import { describeFreeUsage, getPaywallMessage } from './paywallText';

test.each([
  [0, 0, '0 of 2 licenses\n0 of 20 CE records'],
  [2, 20, '2 of 2 licenses\n20 of 20 CE records'],
  [3, 10, '3 licenses (limit 2)\n10 of 20 CE records'],
  [1, 21, '1 of 2 licenses\n21 CE records (limit 20)'],
])('describeFreeUsage(%i, %i) is %j', (credentialCount, activityCount, expectedText) => {
  expect(describeFreeUsage(credentialCount, activityCount)).toBe(expectedText);
});

test('the Paywall names the plan of a subscriber', () => {
  expect(getPaywallMessage(undefined, 'yearly')).toBe(
    'You have the Yearly plan. You can switch to another here.',
  );
});
