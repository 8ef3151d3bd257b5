import type { Runtime } from '@/shared/runtime/createRuntime';

export function startWidgets(_runtime: Runtime): () => void {
  return () => undefined;
}

export async function publishWidgets(_runtime: Runtime): Promise<void> {}
