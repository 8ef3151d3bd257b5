import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

/** Returns the system text size, where 1 is the default. */
export function useFontScale(): number {
  const { textSize } = useServices();
  return useSyncExternalStore(
    (listener) => textSize.subscribeToChanges(listener),
    () => textSize.getFontScale(),
  );
}
