import type { CategoryHours } from '@/entities/category/model';
import { fromHundredths, subtractHours, sumHours, toHundredths } from '@/shared/lib/hours';

import type { ActivityFields } from '../model';

export type CategorizedHours = Pick<ActivityFields, 'category' | 'categorySplit' | 'hours'>;

/**
 * Divides `creditedHours` among the activity's categories. When a credential credits fewer hours
 * than the activity has, each part shrinks in proportion, rounded down; a part never grows.
 */
export function getCategoryHours(
  activity: CategorizedHours,
  creditedHours = activity.hours,
): CategoryHours[] {
  if (activity.categorySplit.length === 0) {
    return [{ category: activity.category, hours: creditedHours }];
  }
  const totalHundredths = toHundredths(activity.hours);
  const creditedHundredths = Math.min(toHundredths(creditedHours), totalHundredths);
  const parts = activity.categorySplit.map(({ category, hours }) => ({
    category,
    hours: fromHundredths(Math.floor((toHundredths(hours) * creditedHundredths) / totalHundredths)),
  }));
  const remainingHours = subtractHours(creditedHours, sumHours(parts.map((part) => part.hours)));
  return remainingHours > 0
    ? [{ category: activity.category, hours: remainingHours }, ...parts]
    : parts;
}
