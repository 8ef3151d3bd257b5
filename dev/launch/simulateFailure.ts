import type { Services } from '@/shared/services/services';

import type { LaunchOptions } from './launchOptions';

/**
 * Makes a service throw until the next reload. `startup` has no effect with sample data, since
 * loading it has started the runtime.
 */
export function simulateFailure(services: Services, failure: LaunchOptions['failure']): void {
  const error = new Error(`Simulated failure (${failure})`);
  if (failure === 'startup') {
    services.preferenceStore.getItem = () => Promise.reject(error);
  } else if (failure === 'render') {
    services.nativeControls.TabNavigator = () => {
      throw error;
    };
  }
}
