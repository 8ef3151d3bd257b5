import { expect, test } from 'vitest';

import { runYielding } from './yieldToEventLoop';

test('runYielding lets a pending timer run between two steps', async () => {
  const events: string[] = [];
  function* recordSteps() {
    setTimeout(() => events.push('timer'), 0);
    events.push('first step');
    yield;
    events.push('second step');
    return events;
  }

  expect(await runYielding(recordSteps())).toEqual(['first step', 'timer', 'second step']);
});
