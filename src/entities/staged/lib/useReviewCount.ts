import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';

import { countReviewItems } from './queries';

/** The number of ready and failed items. */
export function useReviewCount(): number {
  return useDatabaseQuery(countReviewItems);
}
