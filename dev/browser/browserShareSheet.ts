import type { ShareSheet } from '@/shared/services/shareSheet';

import { getBlobFileName } from './blobDirectory';

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    Object.assign(link, { href: uri, download: getBlobFileName(uri) });
    link.click();
  },
};
