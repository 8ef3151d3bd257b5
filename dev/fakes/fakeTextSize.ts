import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextSize } from '@/shared/services/textSize';

export interface FakeTextSize extends TextSize {
  store: StoreApi<{ fontScale: number }>;
  setFontScale(fontScale: number): void;
}

export function createFakeTextSize(): FakeTextSize {
  const store = createStore(() => ({ fontScale: 1 }));

  return {
    store,
    setFontScale: (fontScale) => store.setState({ fontScale }),
    getFontScale: () => store.getState().fontScale,
    subscribeToChanges: (listener) => store.subscribe(() => listener()),
  };
}
