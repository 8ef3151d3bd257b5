import type { Runtime } from '@/shared/runtime/createRuntime';

export function startImportQueue(_runtime: Runtime): () => void {
  return () => undefined;
}

export async function drainImportQueue(_runtime: Runtime): Promise<void> {}

export async function cancelImports(_runtime: Runtime): Promise<void> {}
