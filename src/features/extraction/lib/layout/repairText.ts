import { MONTH_NAMES } from '@/shared/lib/formatDate';

import { splitJoinedWords } from './splitJoinedWords';

const LIGATURE = /[\uFB00-\uFB06]/g;
const INVISIBLE_CHARACTER = /[\u00AD\u200B-\u200D\uFEFF]/g;
const SPLIT_MONTH = new RegExp(
  `\\b(?:${MONTH_NAMES.map((name) => [...name].join(' ?')).join('|')})(?= ?,? ?\\d)`,
  'gi',
);
const SPLIT_YEAR = /(?<=\d, ?)2 ?0 ?\d ?\d\b/g;
/** OCR reads a speck before a line as an opening quotation mark. */
const STRAY_QUOTATION_MARK = /^[‘“'"](?=[a-z][^’”'"]*$)/;
const DETACHED_ORDINAL_SUFFIX = /(?<=\d) (?=(?:st|nd|rd|th)\b)/g;

const removeSpaces = (text: string) => text.replaceAll(' ', '');

/** Whether `text` is set as "L E T T E R S". Kerning can keep a pair of letters together. */
export function isLetterSpaced(text: string): boolean {
  const tokens = text.trim().split(/\s+/);
  const letterCount = tokens.filter((token) => token.length === 1).length;
  return (
    tokens.length > 1 &&
    letterCount >= 0.7 * tokens.length &&
    tokens.every((token) => token.length <= 3)
  );
}

/** Removes single spaces and keeps wider ones, which separate the words. */
export const removeLetterSpacing = (text: string) =>
  text.replace(/ (?! )/g, '').replace(/[A-Za-z]{6,}/g, splitJoinedWords);

/** Repairs the artifacts of typesetting and keeps the wording as printed. */
export function repairText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\u2010\u2011\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,:;™®](?: |$))/g, '')
    .replace(STRAY_QUOTATION_MARK, '')
    .replace(SPLIT_MONTH, removeSpaces)
    .replace(SPLIT_YEAR, removeSpaces)
    .replace(DETACHED_ORDINAL_SUFFIX, '')
    .trim();
}
