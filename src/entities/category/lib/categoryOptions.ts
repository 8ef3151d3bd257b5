import { normalizeText } from '@/shared/lib/normalizeText';

import { BUILT_IN_CATEGORY_NAMES, type CategoryId } from '../model';
import { getCategoryKey, getCategoryName, isSameCategory, parseCategoryName } from './categoryName';

export interface CategorySources {
  /** Listed first. */
  suggestedCategories?: CategoryId[];
  /** Adds the user's custom categories to the built-in ones. */
  usedCategories?: CategoryId[];
}

interface CategoryOptions {
  suggested: CategoryId[];
  others: CategoryId[];
  /** The category that the query names, when no existing one has that name. */
  addable: CategoryId | null;
}

/** Keeps the first spelling of each category. */
export function getDistinctCategories(categories: CategoryId[]): CategoryId[] {
  const categoriesByKey = new Map<string, CategoryId>();
  for (const category of categories) {
    const key = getCategoryKey(category);
    categoriesByKey.set(key, categoriesByKey.get(key) ?? category);
  }
  return [...categoriesByKey.values()];
}

export function sortCategories(categories: CategoryId[]): CategoryId[] {
  return [...categories].sort((first, second) =>
    getCategoryName(first).localeCompare(getCategoryName(second)),
  );
}

export function getCategoryOptions(
  { suggestedCategories = [], usedCategories = [] }: CategorySources,
  query: string,
): CategoryOptions {
  const suggested = getDistinctCategories(suggestedCategories);
  const categories = getDistinctCategories([
    ...suggested,
    ...usedCategories,
    ...Object.keys(BUILT_IN_CATEGORY_NAMES),
  ]);
  const queryKey = normalizeText(query);
  const typedCategory = parseCategoryName(query);
  const isTyped = (category: CategoryId) => isSameCategory(category, typedCategory);
  const isMatch = (category: CategoryId) =>
    isTyped(category) || normalizeText(getCategoryName(category)).includes(queryKey);

  return {
    suggested: suggested.filter(isMatch),
    others: sortCategories(categories.slice(suggested.length).filter(isMatch)),
    addable: queryKey === '' || categories.some(isTyped) ? null : typedCategory,
  };
}
