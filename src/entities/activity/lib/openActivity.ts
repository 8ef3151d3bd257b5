import { router } from 'expo-router';

export function openActivity(id: string): void {
  router.navigate({ pathname: '/activities/[id]', params: { id } });
}
