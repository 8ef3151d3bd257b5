import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PreferenceStore } from '@/shared/services/preferenceStore';

export const devicePreferenceStore: PreferenceStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  // `AsyncStorage.clear` rejects on iOS when nothing has been stored yet.
  clearItems: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
