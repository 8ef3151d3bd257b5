import { normalizeText } from '@/shared/lib/normalizeText';

import { type Profession, PROFESSIONS, type Template } from '../model';
import { TEMPLATES } from '../service';

export interface TemplateGroup {
  profession: Profession;
  name: string;
  templates: Template[];
}

/** Words that describe any template. */
const IGNORED_WORDS = new Set(['license', 'licence', 'state', 'of', 'ce', 'ceu', 'card']);

const WORD_ALIASES = new Map([['cpr', 'bls']]);

/** Drops periods first, so "R.N." is one word. */
const splitWords = (text: string) =>
  normalizeText(text)
    .replaceAll('.', '')
    .match(/[a-z0-9]+/g) ?? [];

function getTemplateWords({ name, region, board, profession }: Template): string[] {
  const { keywords } = PROFESSIONS[profession];
  return splitWords(`${name} ${region ?? ''} ${board} ${keywords}`);
}

const searchEntries = TEMPLATES.map((template) => ({
  template,
  words: getTemplateWords(template),
}));
const knownWords = new Set(searchEntries.flatMap((entry) => entry.words));

/** A whole word matches only itself, so "cle" finds no "Clear Credential"; anything else is a prefix. */
function hasQueryWord(words: string[], queryWord: string): boolean {
  if (knownWords.has(queryWord)) {
    return words.includes(queryWord);
  }
  const singularWord = queryWord.replace(/s$/, '');
  return words.some((word) => word.startsWith(queryWord) || word === singularWord);
}

/** Returns the templates that have every word of `query`, grouped by profession and sorted by name. */
export function searchTemplates(query: string): TemplateGroup[] {
  const queryWords = splitWords(query)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => WORD_ALIASES.get(word) ?? word);
  const templates = searchEntries
    .filter(({ words }) => queryWords.every((queryWord) => hasQueryWord(words, queryWord)))
    .map(({ template }) => template)
    .sort((first, second) => (first.name < second.name ? -1 : 1));

  return (Object.keys(PROFESSIONS) as Profession[])
    .map((profession) => ({
      profession,
      name: PROFESSIONS[profession].name,
      templates: templates.filter((template) => template.profession === profession),
    }))
    .filter((group) => group.templates.length > 0);
}
