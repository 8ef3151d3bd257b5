import { HEADING_WORDS } from '../vocabulary/headings';
import { LABEL_WORDS } from '../vocabulary/labels';
import { GENERIC_ORGANIZATION_WORDS } from '../vocabulary/organizations';
import { createWordSet } from '../vocabulary/terms';

const SENTENCE_WORDS = createWordSet('certify has is participated successfully that this');
const WORD_SETS = [HEADING_WORDS, LABEL_WORDS, GENERIC_ORGANIZATION_WORDS, SENTENCE_WORDS];
const MAX_WORD_LENGTH = 18;
/** A shorter known word is too often the ending of a name. */
const MIN_SUFFIX_LENGTH = 7;

const isKnownWord = (text: string) =>
  text.length > 1 && WORD_SETS.some((wordSet) => wordSet.has(text.toLowerCase()));

/** Restores the spaces that letter spacing hides, as in "DATECOMPLETED" and "ALDERACADEMY". */
export function splitJoinedWords(letters: string): string {
  const words: string[] = [];
  let end = letters.length;
  for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start += 1) {
    if (isKnownWord(letters.slice(start, end))) {
      words.unshift(letters.slice(start, end));
      end = start;
      start = Math.max(0, end - MAX_WORD_LENGTH) - 1;
    }
  }
  while (end > 0 && words.length > 0 && (end < 4 || words[0]!.length < MIN_SUFFIX_LENGTH)) {
    end += words.shift()!.length;
  }
  return [letters.slice(0, end), ...words].join(' ').trim();
}
