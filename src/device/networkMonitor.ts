import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/shared/services/networkMonitor';

const isOnlineState = (state: NetworkState) =>
  state.isConnected === true && state.isInternetReachable !== false;

export const deviceNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
