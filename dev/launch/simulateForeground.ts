import { initializeRuntime } from '@/runtime';
import type { Services } from '@/shared/services/services';

/** On a phone the date and the permissions change only while the app is in the background. */
export async function simulateForeground(services: Services): Promise<void> {
  (await initializeRuntime(services)).notifyForeground();
}
