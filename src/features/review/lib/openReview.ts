import { router } from 'expo-router';

/** Starts a sequence through the queue at item `id`. */
export function openReview(id: string): void {
  router.navigate({ pathname: '/review/[id]', params: { id, reviewedCount: 0 } });
}
