import { collapseWhitespace } from './normalizeText';

/** Inside the cache. Every file given to the share sheet goes here, and each launch empties it. */
export const EXPORT_DIRECTORY = 'exports';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_CODE_POINT_COUNT = 48;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}()&-]/gu;

/** Returns the part of a user's `text` that can stand in a file name. */
export function toFileNamePart(text: string): string {
  const safeText = collapseWhitespace(text.replace(/['’]/g, '').replace(UNSAFE_CHARACTERS, ' '));
  return [...safeText].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
}
