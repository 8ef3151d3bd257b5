import { collapseWhitespace, normalizeText } from '@/shared/lib/normalizeText';

import { BUILT_IN_CATEGORY_NAMES, type CategoryId } from '../model';

const CUSTOM_PREFIX = 'custom:';

const builtInIdsByKey = new Map(
  Object.entries(BUILT_IN_CATEGORY_NAMES).flatMap(([id, name]) => [
    [id, id],
    [normalizeText(name), id],
  ]),
);

export function getCategoryName(category: CategoryId): string {
  if (category.startsWith(CUSTOM_PREFIX)) {
    return category.slice(CUSTOM_PREFIX.length);
  }
  return BUILT_IN_CATEGORY_NAMES[category] ?? category;
}

/** Two categories are the same when their keys are equal: "Wound care" is "wound care". */
export function getCategoryKey(category: CategoryId): string {
  return category.startsWith(CUSTOM_PREFIX) ? normalizeText(category) : category;
}

export function isSameCategory(first: CategoryId, second: CategoryId): boolean {
  return getCategoryKey(first) === getCategoryKey(second);
}

/** Returns the built-in category that `name` spells, or else a custom category with that name. */
export function parseCategoryName(name: string): CategoryId {
  return builtInIdsByKey.get(normalizeText(name)) ?? CUSTOM_PREFIX + collapseWhitespace(name);
}
