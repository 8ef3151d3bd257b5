import { expect, getButton, getCheckbox, getRing, openApp, reloadApp, test } from './support';
import { addFloridaCredential, FLORIDA_TEMPLATE } from './support/credentials';
import { importCertificates } from './support/imports';

test('a new user adds a license, imports a PDF and keeps the hours after a reload', async ({
  page,
}) => {
  const ring = getRing(page, `${FLORIDA_TEMPLATE}: 3 of 24 h`);
  await openApp(page, { tier: 'free' });
  await addFloridaCredential(page);

  await importCertificates(page, ['clean-1.pdf']);
  await expect(getCheckbox(page, FLORIDA_TEMPLATE)).toBeChecked();
  await getButton(page, 'Save activity').click();
  await getButton(page, 'Back').click();
  await expect(ring).toBeVisible();

  await reloadApp(page);
  await expect(ring).toBeVisible();
});
