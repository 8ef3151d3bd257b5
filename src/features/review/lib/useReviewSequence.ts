import { router } from 'expo-router';
import { useState } from 'react';

import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';

import { getNextItemId, selectReviewOrder } from './reviewQueue';

interface ReviewSequence {
  positionText: null | string;
  nextItemId: null | string;
  /** Replaces the current screen. */
  openItem(itemId: string): void;
}

const replaceReview = (params: { id: string; reviewedCount?: number }) =>
  router.replace({ pathname: '/review/[id]', params });

/**
 * The position of item `id` among those to review, after `reviewedCount` that the user has finished.
 * `reviewedCount` is null for a single capture, which does not continue into the queue.
 */
export function useReviewSequence(id: string, reviewedCount: null | number): ReviewSequence {
  const currentOrder = useDatabaseQuery(selectReviewOrder);
  // The item leaves the order when it is saved, but its screen stays visible during the transition.
  const [initialOrder] = useState(currentOrder);
  if (reviewedCount === null) {
    return {
      positionText: null,
      nextItemId: null,
      openItem: (itemId) => replaceReview({ id: itemId }),
    };
  }

  const reviewOrder = currentOrder.includes(id) ? currentOrder : initialOrder;
  const totalCount = reviewedCount + reviewOrder.length;
  return {
    positionText:
      totalCount > 1 ? `${reviewedCount + reviewOrder.indexOf(id) + 1} of ${totalCount}` : null,
    nextItemId: getNextItemId(reviewOrder, id),
    openItem: (itemId) => replaceReview({ id: itemId, reviewedCount: reviewedCount + 1 }),
  };
}
