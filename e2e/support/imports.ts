import type { Page } from '@playwright/test';

import { pickFiles } from './app';

/** OCR of several files on a busy machine. */
export const READING_TIMEOUT = { timeout: 90_000 };

/** A string matches the start of the button's name. */
export const getButton = (page: Page, name: RegExp | string) =>
  page.getByRole('button', { name: typeof name === 'string' ? new RegExp(`^${name}`) : name });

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
