import type { LinkOpener } from '@/shared/services/linkOpener';

const APP_SETTINGS_URL = 'app-settings:';

export interface FakeLinkOpener extends LinkOpener {
  /** `openAppSettings` records `APP_SETTINGS_URL`. */
  openedUrls: string[];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];

  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push(APP_SETTINGS_URL),
  };
}
