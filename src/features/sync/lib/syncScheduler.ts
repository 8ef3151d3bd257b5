import type { Runtime } from '@/shared/runtime/createRuntime';

export function startSync(_runtime: Runtime): () => void {
  return () => undefined;
}

export async function runSync(_runtime: Runtime): Promise<void> {}
