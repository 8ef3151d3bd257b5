import type { PreferenceStore } from '@/shared/services/preferenceStore';

export function createFakePreferenceStore(): PreferenceStore {
  const items = new Map<string, string>();

  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    clearItems: async () => items.clear(),
  };
}
