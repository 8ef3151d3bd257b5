import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '@/shared/services/permission';

interface PermissionState {
  status: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while `status` is undetermined. */
  promptResponse: 'denied' | 'granted';
}

export type FakePermission = ReturnType<typeof createFakePermission>;

export function createFakePermission() {
  const store = createStore<PermissionState>(() => ({
    status: 'undetermined',
    promptResponse: 'granted',
  }));

  return {
    store,
    getStatus: async () => store.getState().status,
    setStatus: (status: PermissionStatus) => store.setState({ status }),
    setPromptResponse: (promptResponse: PermissionState['promptResponse']) =>
      store.setState({ promptResponse }),
    async requestStatus() {
      const { status, promptResponse } = store.getState();
      if (status === 'undetermined') {
        store.setState({ status: promptResponse });
      }
      return store.getState().status;
    },
  };
}
