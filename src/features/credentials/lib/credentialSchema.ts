import { z } from 'zod';

import { collapseWhitespace } from '@/shared/lib/normalizeText';

import {
  createCycleCheck,
  cycleFieldsSchema,
  type CycleNeighbors,
  mergeCategoryRows,
} from './cycleSchema';

const MAX_LINE_LENGTH = 200;
const MAX_URL_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const USER_INFO_PATTERN = /^https:\/\/[^/]*@/;
const URL_MESSAGE = 'Enter a web address, like board.gov/lookup.';

const toNullIfEmpty = (text: string) => text || null;

const lineSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_LINE_LENGTH, `Use at most ${MAX_LINE_LENGTH} characters.`);

/** Text without a scheme gets `https://`; any other scheme is rejected. */
export const verifyUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH, `Use at most ${MAX_URL_LENGTH} characters.`)
  .overwrite((text) => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .regex(/^https:/i, 'Use a secure address that starts with https://.')
  .pipe(
    z
      .url({ hostname: z.regexes.domain, normalize: true, error: URL_MESSAGE })
      .refine((url) => !USER_INFO_PATTERN.test(url), URL_MESSAGE),
  );

export function createCredentialSchema(neighbors: CycleNeighbors) {
  return cycleFieldsSchema
    .extend({
      name: lineSchema.min(1, 'Enter a name, like Florida RN.'),
      licenseNumber: lineSchema.transform(toNullIfEmpty),
      board: lineSchema,
      region: lineSchema.transform(toNullIfEmpty),
      issueDate: z.string().transform(toNullIfEmpty),
      verifyUrl: z.string().trim().transform(toNullIfEmpty).pipe(verifyUrlSchema.nullable()),
    })
    .check(createCycleCheck(neighbors))
    .refine(({ cycleEnd, issueDate }) => !issueDate || !cycleEnd || issueDate <= cycleEnd, {
      path: ['issueDate'],
      message: 'The issue date can’t be after the expiration date.',
    })
    .transform(mergeCategoryRows);
}
