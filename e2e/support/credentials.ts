import { expect, type Page } from '@playwright/test';

import { DEFAULT_TODAY, openApp, pickDate } from './app';
import { getButton, getHeading } from './locators';

export const FLORIDA_TEMPLATE = 'Florida Registered Nurse (RN)';
export const TEXAS_TEMPLATE = 'Texas Registered Nurse (RN)';

/** Answered by `mockLookupPage`. */
export const MOCK_LOOKUP_URL = 'https://board.example/lookup';

export async function mockLookupPage(page: Page) {
  await page.context().route(MOCK_LOOKUP_URL, (route) => route.fulfill({ body: 'Lookup' }));
}

/** Starts the app with the sample data and opens the Detail of the credential named `name`. */
export async function openSampleCredential(page: Page, name: string, today = DEFAULT_TODAY) {
  await openApp(page, { scenario: 'sample', today });
  await page.getByRole('button', { name }).last().click();
  await expect(getButton(page, 'Verify')).toBeVisible();
}

/** Starts on the Dashboard and ends on the prefilled form. */
export async function openTemplateForm(page: Page, query: string, templateName: string) {
  await getButton(page, /^Add (your first|a) license$/).click();
  const firstRow = getButton(page, 'Alabama Registered Nurse');
  await expect(firstRow).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search templates' }).fill(query);
  // The search replaces the list, which would cancel a press.
  await expect(firstRow).toBeHidden();
  await page.getByRole('button', { name: templateName }).click();
}

/** Sets the expiry date (YYYY-MM-DD) in the open credential form and saves it. */
export async function saveWithExpiryDate(page: Page, expiryDate: string) {
  await pickDate(page, getButton(page, 'Expires on'), expiryDate);
  await getButton(page, 'Save license').click();
}

/** Starts and ends on the Dashboard. */
async function addCredentialFromTemplate(
  page: Page,
  query: string,
  templateName: string,
  expiryDate: string,
) {
  await openTemplateForm(page, query, templateName);
  await saveWithExpiryDate(page, expiryDate);
  await expect(getButton(page, 'Verify')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Licenses')).toBeVisible();
}

export const addFloridaCredential = (page: Page) =>
  addCredentialFromTemplate(page, 'florida rn', FLORIDA_TEMPLATE, '2027-04-30');

export const addTexasCredential = (page: Page) =>
  addCredentialFromTemplate(page, 'texas rn', TEXAS_TEMPLATE, '2027-12-31');
