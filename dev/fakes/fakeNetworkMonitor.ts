import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/shared/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore(() => ({ isOnline: true }));

  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    isOnline: async () => store.getState().isOnline,
    subscribeToChanges: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
  };
}
