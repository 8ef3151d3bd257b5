import { getCategoryName, parseCategoryName } from '@/entities/category/lib/categoryName';
import type { CategoryHours } from '@/entities/category/model';
import { formatHoursNumber } from '@/shared/lib/hours';

// Leading apostrophes are part of the pattern, so a typed `'=1` also survives a round trip.
const FORMULA_PATTERN = /^'*(?:\s*[=+\-@]|[\t\r])/;
const CATEGORY_HOURS_PATTERN = /^(.+): (\d+(?:\.\d{1,2})?)$/;
const CATEGORY_SEPARATOR_PATTERN = /(?<=: [\d.]+); /;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** "Ethics: 1; Pharmacology: 2.5" */
export function formatCategoryHoursList(parts: CategoryHours[]): string {
  return parts
    .map(({ category, hours }) => `${getCategoryName(category)}: ${formatHoursNumber(hours)}`)
    .join('; ');
}

/** The inverse of `formatCategoryHoursList`. Returns null for text in another format. */
export function parseCategoryHoursList(cell: string): CategoryHours[] | null {
  const parts: CategoryHours[] = [];
  for (const partText of cell === '' ? [] : cell.split(CATEGORY_SEPARATOR_PATTERN)) {
    const [, name, hoursText] = CATEGORY_HOURS_PATTERN.exec(partText) ?? [];
    if (name === undefined) {
      return null;
    }
    parts.push({ category: parseCategoryName(name), hours: Number(hoursText) });
  }
  return parts;
}
