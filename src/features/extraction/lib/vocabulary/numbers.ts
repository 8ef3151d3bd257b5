const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);

const WORD_VALUES = new Map<string, number>([
  ...SMALL_NUMBERS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
]);

const FRACTIONS: [source: string, value: number][] = [
  ['three[ -](?:quarters?|fourths?)|3/4|¾', 0.75],
  ['(?:a|one)[ -](?:quarter|fourth)|1/4|¼', 0.25],
  ['(?:(?:a|one)[ -])?half(?: an)?|1/2|½', 0.5],
];
const FRACTION = `(?:${FRACTIONS.map(([source]) => source).join('|')})`;
const TRAILING_FRACTIONS = FRACTIONS.map(([source, value]) => ({
  pattern: new RegExp(`(?:${source})$`, 'i'),
  value,
}));

const SMALL_NUMBER = `(?:${SMALL_NUMBERS.join('|')})\\b`;
const NUMBER_WORD = `(?:(?:${TENS.join('|')})(?:[ -]${SMALL_NUMBER})?|${SMALL_NUMBER})`;

export const ORDINAL_WORD = `(?:(?:twenty|thirty)[ -])?(?:${ORDINALS.join('|')}|thirtieth)`;

/** Matches "2", "1.5", "1,5", ".25", "1 1/2", "1½", "six" and "one and a half". */
export const NUMBER = `(?:${FRACTION}|(?:\\d{1,3}|${NUMBER_WORD})(?:[ -]and[ -]|[ -])?${FRACTION}|\\d{0,3}\\.\\d{1,3}|\\d{1,3}(?:,\\d{1,2})?|${NUMBER_WORD})`;

const sumWords = (text: string) =>
  text
    .toLowerCase()
    .split(/[ -]/)
    .reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? Number(word.replace(',', '.'))), 0);

/** Parses a text that matches `ORDINAL_WORD`. */
export const parseOrdinal = sumWords;

/** Parses a text that matches `NUMBER`. */
export function parseNumber(text: string): number {
  const fraction = TRAILING_FRACTIONS.find(({ pattern }) => pattern.test(text));
  const wholeText = fraction ? text.replace(fraction.pattern, '').replace(/and/i, '') : text;
  return sumWords(wholeText) + (fraction?.value ?? 0);
}
