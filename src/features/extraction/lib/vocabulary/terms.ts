/** Joins a comma-separated list of regular expression sources into one alternation. */
export function joinTerms(template: TemplateStringsArray, ...values: string[]): string {
  const terms = String.raw(template, ...values).split(/,\s+/);
  return `(?:${terms.map((term) => term.trim()).join('|')})`;
}

/** Returns a pattern that finds any term of the list as whole words, in any letter case. */
export function compileTerms(template: TemplateStringsArray, ...values: string[]): RegExp {
  return new RegExp(`\\b${joinTerms(template, ...values)}(?![a-z])`, 'i');
}

/** Returns a pattern that matches a text that is exactly one term of the list. */
export function compileExactTerms(template: TemplateStringsArray, ...values: string[]): RegExp {
  return new RegExp(`^${joinTerms(template, ...values)}$`, 'i');
}

/** Returns the text before the first match of `pattern`, or all of it. */
export function takeUntil(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
}

export const createWordSet = (wordList: string) => new Set(wordList.trim().split(/\s+/));

/** Returns the words and numbers of `text` in lowercase. */
export const splitWords = (text: string) => text.toLowerCase().match(/[a-z0-9ß-öø-ɏḁ-ỿ]+/g) ?? [];

export function hasOnlyWords(text: string, wordSet: ReadonlySet<string>): boolean {
  const words = splitWords(text);
  return words.length > 0 && words.every((word) => wordSet.has(word));
}

export const isCapitalized = (text: string) => text.charAt(0) !== text.charAt(0).toLowerCase();

/** Words that stay lowercase in a title. */
export const MINOR_WORDS = createWordSet(`
  a an and as at but by de del for from in into la nor of on or over per the to under v versus via
  vs with within without about after before during through across between beyond
`);
