import type { Runtime } from '@/shared/runtime/createRuntime';

export function startReminders(_runtime: Runtime): () => void {
  return () => undefined;
}

export async function rescheduleReminders(_runtime: Runtime): Promise<void> {}

export async function requestReminderPermission(_runtime: Runtime): Promise<void> {}
