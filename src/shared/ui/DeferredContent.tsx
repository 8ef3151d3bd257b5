import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children after the first paint, so that a screen's transition can start sooner. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
