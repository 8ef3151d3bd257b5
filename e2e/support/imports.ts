import { type Page, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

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

/** Answers the picker of the open CSV import screen with `rowCount` activities of June 2026. */
export async function pickGeneratedCsv(page: Page, rowCount: number) {
  const csvPath = test.info().outputPath('activities.csv');
  const rows = Array.from({ length: rowCount }, (_, index) => `Course ${index},2026-06-01,1`);
  await writeFile(csvPath, ['Title,Date,Hours', ...rows].join('\n'));
  await pickFiles(page, getButton(page, 'Choose a CSV file'), [csvPath]);
}
