import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size requires rows to stack vertically. */
export function useIsLargeText(): boolean {
  const { textSize } = useServices();
  return useSyncExternalStore(
    (listener) => textSize.subscribeToChanges(listener),
    () => textSize.getFontScale() >= LARGE_FONT_SCALE,
  );
}
