import { normalizeText } from '@/shared/lib/normalizeText';

import { splitWords } from '../vocabulary/terms';

const IGNORED_WORDS = new Set(['the', 'and', 'of', 'for', 'inc', 'llc', 'ltd']);
const MIN_SHARED_WORD_RATIO = 0.75;

const getNameWords = (name: string) =>
  splitWords(normalizeText(name)).filter((word) => !IGNORED_WORDS.has(word));

/** Equal for names that differ only in case, accents, punctuation, spacing or a legal suffix. */
export const getNameKey = (name: string) => getNameWords(name).join('');

/** Whether one name is a short form of the other, or differs from it by a misread word. */
export function isSimilarName(first: string, second: string): boolean {
  const firstWords = new Set(getNameWords(first));
  const secondWords = new Set(getNameWords(second));
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return (
    getNameKey(first) === getNameKey(second) ||
    sharedCount >= MIN_SHARED_WORD_RATIO * Math.max(1, Math.min(firstWords.size, secondWords.size))
  );
}

const NAME_WORD = String.raw`(?:(?:Region|District|Area|Local) \d{1,4}\b|(?:St|Mt|Dr|Ft|Co|Inc|U\.S|[A-Z])\.|[A-ZÀ-Þ][\wÀ-ɏ'’&/+-]*(?:\.(?:com|org|net|edu))?)`;
const NAME_CONNECTOR = '(?:(?:of|for|and|&|the|de|del|la|on|in|at) ){0,2}';
const LEADING_NAME = new RegExp(
  String.raw`^${NAME_WORD}(?: ${NAME_CONNECTOR}${NAME_WORD}){0,11}(?:, (?:Inc|LLC|LLP|Ltd|PLLC)\b)?`,
);

/** Returns the capitalized name that starts `text`, or an empty string. */
export const readLeadingName = (text: string) => LEADING_NAME.exec(text)?.[0] ?? '';
