import { createContext, use } from 'react';

import type { Runtime } from './createRuntime';

export const RuntimeContext = createContext<null | Runtime>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}
