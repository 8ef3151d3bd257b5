import { router } from 'expo-router';

export function openReview(id: string): void {
  router.navigate({ pathname: '/review/[id]', params: { id } });
}
