import { router } from 'expo-router';
import { useState } from 'react';

import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';

import { getNextItemId, selectReviewOrder } from './reviewQueue';

/** The position of item `id` among those to review, after `reviewedCount` that the user has finished. */
export function useReviewSequence(id: string, reviewedCount: number) {
  const currentOrder = useDatabaseQuery(selectReviewOrder);
  // The item leaves the order when it is saved, but its screen stays visible during the transition.
  const [initialOrder] = useState(currentOrder);
  const reviewOrder = currentOrder.includes(id) ? currentOrder : initialOrder;
  const totalCount = reviewedCount + reviewOrder.length;

  return {
    positionText:
      totalCount > 1 ? `${reviewedCount + reviewOrder.indexOf(id) + 1} of ${totalCount}` : null,
    /** Returns false when no other item waits. */
    openNextItem(): boolean {
      const nextId = getNextItemId(reviewOrder, id);
      if (nextId !== null) {
        router.replace({
          pathname: '/review/[id]',
          params: { id: nextId, reviewedCount: reviewedCount + 1 },
        });
      }
      return nextId !== null;
    },
  };
}
