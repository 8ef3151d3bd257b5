import type { ReactNode } from 'react';

import type { Services } from '@/shared/services/services';

export interface DevEnvironment {
  services: Services;
  /** The dev menu and the hosts of stand-in dialogs, rendered above the app. */
  overlay: ReactNode;
}
