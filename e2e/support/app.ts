import { type Download, expect, type Locator, type Page, test } from '@playwright/test';
import path from 'node:path';

import type { LaunchOptions } from '../../dev/launch/launchOptions';
import { PROJECT_DIRECTORY } from './baseConfig';

export const DEFAULT_TODAY = '2027-01-10';

const START_TIMEOUT_MS = 100_000;
const EXPORT_TIMEOUT_MS = 60_000;

interface OpenAppOptions extends LaunchOptions {
  route?: string;
}

async function waitForApp(page: Page) {
  await expect(page.locator('#root')).toContainText(/\w/, { timeout: START_TIMEOUT_MS });
}

/** Starts the app at `route`, by default with no data on `DEFAULT_TODAY`. */
export async function openApp(page: Page, { route = '/', ...options }: OpenAppOptions = {}) {
  const { metadata, use } = test.info().project;
  const launchOptions: LaunchOptions = {
    scenario: 'empty',
    today: DEFAULT_TODAY,
    fontScale: metadata.fontScale ?? 1,
    ...options,
  };
  const url = new URL(route, use.baseURL);
  for (const [name, value] of Object.entries(launchOptions)) {
    url.searchParams.set(name, String(value));
  }
  await page.goto(url.href);
  await waitForApp(page);
}

/** Restarts the app with its stored data, at `route` or at the current URL. */
export async function reloadApp(page: Page, route = page.url()) {
  await page.goto(route);
  await waitForApp(page);
}

export async function openTab(page: Page, label: string) {
  await page.getByRole('tab', { name: label }).click();
}

/** Clicks `trigger` and answers its file picker. Relative paths are in dev/certificates. */
export async function pickFiles(page: Page, trigger: Locator, filePaths: string[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(
    filePaths.map((filePath) => path.resolve(PROJECT_DIRECTORY, 'dev/certificates', filePath)),
  );
}

/** Clicks `trigger` and returns the file that the app passes to the share sheet. */
export async function receiveSharedFile(page: Page, trigger: Locator): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }),
    trigger.click(),
  ]);
  return download;
}

/** Holds each request that matches `urlGlob` until the returned function is called. */
export async function pauseRequests(page: Page, urlGlob: string): Promise<() => void> {
  let resumeRequests: () => void = () => undefined;
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(urlGlob, (route) => resumed.then(() => route.continue()));
  return resumeRequests;
}

const getSystemDialog = (page: Page) => page.getByTestId('system-dialog');

/** Presses the button named `buttonLabel` in the open confirmation dialog. */
export async function confirmDialog(page: Page, buttonLabel: string) {
  await getSystemDialog(page).getByRole('button', { name: buttonLabel, exact: true }).click();
}

/** Clicks `trigger` and selects `date` (YYYY-MM-DD) in its date picker. */
export async function pickDate(page: Page, trigger: Locator, date: string) {
  await trigger.click();
  await getSystemDialog(page).locator('input').fill(date);
  await confirmDialog(page, 'Done');
}
