import { expect, test } from 'vitest';
import { z } from 'zod';

import { createFormResolver } from './createFormResolver';

const hoursSchema = z.string().min(1, 'Empty').regex(/^\d+$/, 'Not a number').transform(Number);
const resolver = createFormResolver(z.object({ parts: z.array(z.object({ hours: hoursSchema })) }));

const resolveHours = (...hoursTexts: string[]) =>
  resolver({ parts: hoursTexts.map((hours) => ({ hours })) }, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });

test('valid values resolve to the output of the schema', async () => {
  expect(await resolveHours('2')).toEqual({ values: { parts: [{ hours: 2 }] }, errors: {} });
});

test('an invalid field gets its first issue, nested at its path', async () => {
  const { errors } = await resolveHours('2', '');

  expect(errors.parts?.[0]).toBeUndefined();
  expect(errors.parts?.[1]?.hours?.message).toBe('Empty');
});
