import { router } from 'expo-router';

/** Without `cycleIndex`, Detail shows the cycle that the user must act on. */
export function returnToDetail(id: string, cycleIndex?: number): void {
  router.dismissTo({ pathname: '/credentials/[id]', params: { id, cycleIndex } });
}
