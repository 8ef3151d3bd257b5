import { router } from 'expo-router';

export function openCredential(id: string): void {
  router.navigate({ pathname: '/credentials/[id]', params: { id } });
}
