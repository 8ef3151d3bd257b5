const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a comparison key that ignores case, accents and repeated whitespace. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize('NFKD').replace(COMBINING_MARKS, '')).toLowerCase();
}
