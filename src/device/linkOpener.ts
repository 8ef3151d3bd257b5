import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from '@/shared/services/linkOpener';

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
