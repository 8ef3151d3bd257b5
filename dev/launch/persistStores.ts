import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

type PersistedStore = Pick<StoreApi<object>, 'subscribe'> & { setState(state: object): void };

/** Restores each store from AsyncStorage, then saves it after each change. */
export async function persistStores(storesByName: Record<string, PersistedStore>): Promise<void> {
  for (const [name, store] of Object.entries(storesByName)) {
    const key = `dev:${name}`;
    store.setState(JSON.parse((await AsyncStorage.getItem(key)) ?? '{}'));
    store.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(state)));
  }
}
