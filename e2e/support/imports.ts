import type { Page } from '@playwright/test';

import { pauseRequests, pickFiles } from './app';
import { getButton } from './locators';

/** OCR of several files on a busy machine. */
export const READING_TIMEOUT = { timeout: 90_000 };

/** Blocks OCR until the returned function is called. PDFs with a text layer are still read. */
export const pauseOcr = (page: Page) => pauseRequests(page, '**/eng.traineddata.gz');

/** Answers a picker of the open Capture screen with files of dev/certificates/acceptance. */
export async function pickCertificates(page: Page, fileNames: string[], source = 'Files') {
  await pickFiles(
    page,
    getButton(page, source),
    fileNames.map((name) => `acceptance/${name}`),
  );
}

/** Starts on the Dashboard. */
export async function importCertificates(page: Page, fileNames: string[], source?: string) {
  await getButton(page, 'Add CE').click();
  await pickCertificates(page, fileNames, source);
}
