import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/shared/services/shareSheet';

export const deviceShareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
