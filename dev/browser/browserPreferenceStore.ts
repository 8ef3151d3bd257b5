import type { PreferenceStore } from '@/shared/services/preferenceStore';

/** Separates the app's keys from those of the fakes, which `clearItems` must keep. */
const KEY_PREFIX = 'preference:';

export const browserPreferenceStore: PreferenceStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  clearItems: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};
