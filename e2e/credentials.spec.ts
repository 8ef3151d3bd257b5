import {
  confirmDialog,
  expect,
  getButton,
  getCheckbox,
  getHeading,
  getInput,
  getRing,
  openApp,
  pickDate,
  reloadApp,
  test,
} from './support';
import {
  addFloridaCredential,
  addTexasCredential,
  FLORIDA_TEMPLATE,
  MOCK_LOOKUP_URL,
  mockLookupPage,
  openSampleCredential,
  openTemplateForm,
  saveWithExpiryDate,
} from './support/credentials';

test('acceptance 1: template prefill', async ({ page }) => {
  await openApp(page);
  await openTemplateForm(page, 'florida rn', FLORIDA_TEMPLATE);
  await expect(page.getByLabel('Required hours')).toHaveValue('24');
  await expect(page.getByText('fills in for a 2-year cycle')).toBeInViewport();
  await expect(page.getByText('verify them with your board')).toBeInViewport();

  await pickDate(page, getButton(page, 'Expires on'), '2027-04-30');
  await expect(getButton(page, 'Cycle starts, May 1, 2025')).toBeVisible();
  await getButton(page, 'Save license').dblclick();
  await expect(page.getByText('May 1, 2025 – Apr 30, 2027 · 110 days left')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Licenses')).toBeVisible();
  await reloadApp(page);
  await expect(getRing(page, `${FLORIDA_TEMPLATE}: 0 of 24 h`)).toBeVisible();
  await expect(getRing(page, / of \d+ h/)).toHaveCount(1);
});

test('acceptance 6: free credential limit', async ({ page }) => {
  await openApp(page, { tier: 'free' });
  await addFloridaCredential(page);
  await addTexasCredential(page);

  await openTemplateForm(page, 'bls', 'Basic Life Support');
  await saveWithExpiryDate(page, '2027-06-30');
  await expect(page).toHaveURL(/\/paywall/);

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Expires on, Jun 30, 2027')).toBeVisible();
});

test('acceptance 10: registry check', async ({ page }) => {
  await mockLookupPage(page);
  await openSampleCredential(page, 'Family NP certification');
  await getButton(page, 'Verify').click();
  await getInput(page, 'Lookup address').fill('board.example/lookup');
  const [lookupPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Save and open').click(),
  ]);
  await expect(lookupPage).toHaveURL(MOCK_LOOKUP_URL);
  await lookupPage.close();
  await expect(page.getByText('F05240001 is copied')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Not verified yet')).toBeVisible();

  await getButton(page, 'Verify').click();
  await getButton(page, 'Active').click();
  await expect(page.getByText('Verified Jan 10, 2027')).toBeVisible();
});

test('a renewal can be undone, and keeps the old cycle in the selector', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN', '2027-05-03');
  const renewCycle = async () => {
    await getButton(page, 'Renew cycle').click();
    await expect(page.getByText('Renewing doesn’t change that')).toBeVisible();
    await getButton(page, /^Renew$/).click();
    await expect(getRing(page, 'Florida RN: 0 of 24 h')).toBeVisible();
  };

  await renewCycle();
  await getButton(page, 'Undo').click();
  await expect(getRing(page, 'Florida RN: 16 of 24 h, 8 h short')).toBeVisible();

  await renewCycle();
  await getButton(page, /cycle May 2027 – Apr 2029/).click();
  await page.getByRole('radio', { name: 'May 2025 – Apr 2027' }).click();
  await expect(page.getByText('Ended 8 h short on Apr 30, 2027')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Licenses')).toBeVisible();
});

test('an earlier cycle offers its unlinked activities, and can be removed', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN');
  await getButton(page, 'Add an earlier cycle').click();
  await getButton(page, 'Save cycle').click();
  await expect(page.getByText('May 1, 2023 – Apr 30, 2025')).toBeVisible();

  await getButton(page, '2 activities (42 h) could count').click();
  await getCheckbox(page, 'Women’s Health Review').click();
  await getButton(page, 'Count it').click();
  await expect(getRing(page, 'Florida RN: 22 of 24 h')).toBeVisible();

  await getButton(page, 'Remove this cycle').click();
  await confirmDialog(page, 'Remove');
  await expect(getRing(page, 'Florida RN: 16 of 24 h')).toBeVisible();
});

test('an archived credential leaves the Dashboard until it is unarchived', async ({ page }) => {
  await openSampleCredential(page, 'Texas RN');
  await getButton(page, 'Archive license').click();
  await getButton(page, 'Back').click();
  await expect(getRing(page, 'Texas RN')).toHaveCount(0);

  await getButton(page, /^Archived/).click();
  await getButton(page, 'Texas RN').click();
  await getButton(page, 'Unarchive').click();
  await getButton(page, 'Back').click();
  await expect(getRing(page, 'Texas RN')).toBeVisible();
});

test('undoing a deletion restores the credential with its hours', async ({ page }) => {
  await openSampleCredential(page, 'Florida RN');
  await getButton(page, 'Delete license').click();
  await confirmDialog(page, 'Delete');
  await expect(getHeading(page, 'Licenses')).toBeVisible();
  await expect(getRing(page, 'Florida RN')).toHaveCount(0);

  await getButton(page, 'Undo').click();
  await expect(getRing(page, 'Florida RN: 16 of 24 h')).toBeVisible();
});
