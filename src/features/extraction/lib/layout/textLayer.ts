import type { TextLine } from '@/shared/services/documentReader';

const MIN_SAMPLE_LENGTH = 40;
const MIN_VOWEL_RATIO = 0.25;
const MIN_READABLE_RATIO = 0.85;

/** A control or private-use character inside a word stands for letters such as "tt" or "fi". */
const UNMAPPED_LIGATURE = /[A-Za-z][^ -\uDFFF\uF900-\uFFFC][a-z]/;

const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** A font without a Unicode map extracts as shifted letters, symbols or control characters. */
export function isGarbled(lines: TextLine[]): boolean {
  const text = lines.map((line) => line.text.replace(/[\s_.]/g, '')).join('');
  const readableCount = countMatches(text, /[ -~À-ɏḁ-ỿ‐-‧™®]/g);
  if (UNMAPPED_LIGATURE.test(text) || readableCount < MIN_READABLE_RATIO * text.length) {
    return true;
  }
  const vowelRatio = countMatches(text, /[aeiou]/gi) / countMatches(text, /[a-z]/gi);
  return text.length >= MIN_SAMPLE_LENGTH && !(vowelRatio >= MIN_VOWEL_RATIO);
}

/** Whether the layer holds so little text that the page's content is probably a picture. */
export const isSparse = (lines: TextLine[]) =>
  lines.reduce((length, line) => length + line.text.length, 0) < 2 * MIN_SAMPLE_LENGTH;
