import {
  captureScreen,
  expect,
  getButton,
  openApp,
  pickDate,
  reloadApp,
  setToday,
  test,
} from '../support';
import {
  MOCK_LOOKUP_URL,
  mockLookupPage,
  openSampleCredential,
  openTemplateForm,
  saveWithExpiryDate,
} from '../support/credentials';

test('template picker and form', async ({ page }) => {
  await openApp(page, { route: '/credentials/templates' });
  await page.getByRole('searchbox').fill('astronaut');
  await captureScreen(page, 'credential-templates-no-results');
  await page.getByRole('searchbox').fill('FL nurse');
  await captureScreen(page, 'credential-templates');

  await getButton(page, 'Florida Registered Nurse').click();
  await captureScreen(page, 'credential-form');

  await pickDate(page, getButton(page, 'Expires on'), '2029-04-30');
  await getButton(page, 'Category minimums').click();
  await getButton(page, 'Yearly minimum and carryover').click();
  await getButton(page, 'Board and issue date').click();
  await captureScreen(page, 'credential-form-expanded');
});

test('custom credential with a long name', async ({ page }) => {
  await openApp(page, { route: '/credentials/new' });
  await getButton(page, 'Save license').click();
  await captureScreen(page, 'credential-form-errors');

  await page
    .getByLabel('Name')
    .fill('Board Certified Advanced Gastroenterology and Hepatology Nurse Practitioner');
  await page.getByLabel('Required hours').fill('120');
  await getButton(page, 'Yearly minimum and carryover').click();
  await page.getByLabel('Yearly minimum', { exact: true }).fill('20');
  await page.getByLabel('Hours carried in').fill('10,25');
  await saveWithExpiryDate(page, '2027-12-31');
  await captureScreen(page, 'credential-annual-minimum');
});

test('behind pace and the could-count offer', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN');
  await captureScreen(page, 'credential-behind');

  await getButton(page, /could count/).click();
  await captureScreen(page, 'credential-could-count');
});

test('registry problem', async ({ page }) => {
  await mockLookupPage(page);
  await openSampleCredential(page, 'Family NP certification');
  await getButton(page, 'Verify').click();
  await page.getByRole('textbox', { name: 'Lookup address' }).fill('http://board.example');
  await getButton(page, 'Save and open').click();
  await captureScreen(page, 'credential-verify-address');

  await page.getByRole('textbox', { name: 'Lookup address' }).fill(MOCK_LOOKUP_URL);
  await getButton(page, 'Save and open').click();
  await captureScreen(page, 'credential-verify-result');
  await getButton(page, /^Problem$/).click();
  await captureScreen(page, 'credential-registry-problem');
});

test('minimum owed, uncounted activities and overdue', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN');
  await getButton(page, /^Edit$/).click();
  await page.getByLabel('Required hours').fill('12');
  await pickDate(page, getButton(page, 'Cycle starts'), '2026-01-01');
  await getButton(page, 'Save license').click();
  await captureScreen(page, 'credential-minimum-owed');

  await setToday(page, '2027-05-03');
  await captureScreen(page, 'credential-overdue');
});

test('early renewal', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN', '2027-03-15');
  await getButton(page, 'Renew cycle').click();
  await captureScreen(page, 'credential-renew');
  await getButton(page, /^Renew$/).click();
  await captureScreen(page, 'credential-renewed-early');

  await getButton(page, /cycle May 2025/).click();
  await captureScreen(page, 'credential-cycle-selector');
  await page.getByRole('radio', { name: 'May 2027 – Apr 2029' }).click();
  await captureScreen(page, 'credential-not-started');
});

test('complete and archived', async ({ page }) => {
  await openSampleCredential(page, 'Texas RN');
  await captureScreen(page, 'credential-complete');
  await getButton(page, 'Archive license').click();
  await captureScreen(page, 'credential-archived');
});

test('card without hours', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await openTemplateForm(page, 'bls', 'Basic Life Support');
  await saveWithExpiryDate(page, '2027-06-30');
  await captureScreen(page, 'credential-date-only');
});

test('the template list', async ({ page }) => {
  await openApp(page, { route: '/credentials/templates' });
  await captureScreen(page, 'credential-templates-all');
});

test('editing a credential and its earlier cycle', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN');
  await getButton(page, 'Add an earlier cycle').click();
  await captureScreen(page, 'credential-cycle-new');
  await getButton(page, 'Save cycle').click();
  await captureScreen(page, 'credential-past-cycle');
  await getButton(page, 'Edit this cycle').click();
  await captureScreen(page, 'credential-cycle-edit');

  await openSampleCredential(page, 'Florida RN');
  await getButton(page, /^Edit$/).click();
  await captureScreen(page, 'credential-edit');
});

test('renewal after a short cycle', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN', '2027-05-03');
  await getButton(page, 'Renew cycle').click();
  await getButton(page, /^Renew$/).click();
  await captureScreen(page, 'credential-renewed-short');
  await getButton(page, 'Back').click();
  await expect(getButton(page, '8 h short last cycle')).toBeVisible();
  await captureScreen(page, 'dashboard-renewed-short');
});

test('renewal of a cycle that has not started', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN', '2025-04-01');
  await reloadApp(page, `${new URL(page.url()).pathname}/renew`);
  await captureScreen(page, 'credential-renew-unavailable');
});
