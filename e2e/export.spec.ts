import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { parse } from 'papaparse';

import { createNodeDocumentReader } from '../dev/documentReader/nodeDocumentReader';
import { SAMPLE_ACTIVITIES, SAMPLE_CREDENTIALS } from '../dev/sampleData/sampleRecords';
import { readLuminances, readPageTexts } from '../dev/testing/pdfInspection';
import {
  expect,
  getButton,
  getCheckbox,
  openApp,
  receiveSharedFile,
  reloadApp,
  test,
} from './support';
import { deleteStoredPhotos, getTranscriptButton, pausePrinting } from './support/export';

const getNameField = (page: Page) => page.getByLabel('Name on transcript');

test('acceptance 8: PDF transcript', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample' });
  await getNameField(page).fill('Linh Tran');

  const download = await receiveSharedFile(page, getTranscriptButton(page));

  expect(download.suggestedFilename()).toBe('CE transcript 2027-01-10.pdf');
  const reader = createNodeDocumentReader();
  const uri = pathToFileURL(await download.path()).href;
  const pageTexts = await readPageTexts(reader, uri);
  expect(pageTexts[0]).toContain('Linh Tran');
  for (const { title } of SAMPLE_ACTIVITIES) {
    expect(pageTexts.join()).toContain(title);
  }
  const certificatePageIndexes = [...pageTexts.keys()].filter((index) =>
    /^Certificate \d+ for row/.test(pageTexts[index] ?? ''),
  );
  expect(certificatePageIndexes).toHaveLength(6);
  for (const pageIndex of certificatePageIndexes) {
    const luminances = await readLuminances(await reader.renderPage(uri, pageIndex, 400));
    const body = luminances.slice(0, luminances.length * 0.9);
    expect(body.filter((luminance) => luminance < 200).length).toBeGreaterThan(500);
  }
  await reader.close();
});

test('acceptance 9: CSV export', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample' });

  const download = await receiveSharedFile(page, getButton(page, 'Share activities CSV'));

  const csv = await readFile(await download.path(), 'utf8');
  const { data } = parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  const expectedLinks = SAMPLE_ACTIVITIES.flatMap(({ credentialKeys, title }) =>
    credentialKeys.map((key) => [title, SAMPLE_CREDENTIALS[key].name]),
  );
  expect(data.map((row) => [row.Title, row['License name']]).sort()).toEqual(expectedLinks.sort());
});

test('the choices survive the Paywall, and the name survives a restart', async ({ page }) => {
  await openApp(page, { route: '/export', scenario: 'sample', tier: 'free' });
  await getNameField(page).fill('Linh Tran');
  await getCheckbox(page, 'Texas RN').click();
  await getCheckbox(page, 'Family NP').click();

  await getTranscriptButton(page).click();
  await getButton(page, 'Start free trial').click();
  const download = await receiveSharedFile(page, getButton(page, 'Share licenses CSV'));

  expect(download.suggestedFilename()).toBe('Licenses Florida RN 2027-01-10.csv');
  await reloadApp(page, '/export');
  await expect(getNameField(page)).toHaveValue('Linh Tran');
});

test('a cancelled export shares nothing, and a missing certificate is named first', async ({
  page,
}) => {
  await openApp(page, { route: '/export', scenario: 'sample' });
  await deleteStoredPhotos(page);
  const resumePrinting = await pausePrinting(page);
  let downloadCount = 0;
  page.on('download', () => (downloadCount += 1));

  await getTranscriptButton(page).click();
  await getButton(page, 'Cancel').click();
  resumePrinting();
  await getTranscriptButton(page).click();

  await expect(page.getByText('Negative-Pressure Wound Therapy at the Bedside')).toBeVisible();
  await receiveSharedFile(page, getButton(page, 'Share anyway'));
  expect(downloadCount).toBe(1);
});
