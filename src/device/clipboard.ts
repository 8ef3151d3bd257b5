import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/shared/services/clipboard';

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
