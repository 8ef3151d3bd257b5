import { createStore } from 'zustand/vanilla';

import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import type { PermissionStatus } from '@/shared/services/permission';

/** Holds null until the system has answered for the first time. */
export const getPermissionStore = memoizeByRuntime(() =>
  createStore<null | PermissionStatus>(() => null),
);

export async function refreshPermission(runtime: Runtime): Promise<PermissionStatus> {
  const permission = await runtime.services.notifier.getPermission();
  getPermissionStore(runtime).setState(permission, true);
  return permission;
}
