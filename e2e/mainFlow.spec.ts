import { expect, openApp, reloadApp, test } from './support';
import { addCredentialFromTemplate } from './support/credentials';
import { getButton, importCertificates } from './support/imports';

const TEMPLATE_NAME = 'Florida Registered Nurse (RN)';

test('a new user adds a license, imports a PDF and keeps the hours after a reload', async ({
  page,
}) => {
  const ring = page.getByRole('img', { name: `${TEMPLATE_NAME}: 3 of 24 h` });
  await openApp(page, { tier: 'free' });
  await addCredentialFromTemplate(page, 'florida rn', TEMPLATE_NAME, '2027-04-30');

  await importCertificates(page, ['clean-1.pdf']);
  await expect(page.getByRole('checkbox', { name: TEMPLATE_NAME })).toBeChecked();
  await getButton(page, 'Save activity').click();
  await getButton(page, 'Back').click();
  await expect(ring).toBeVisible();

  await reloadApp(page);
  await expect(ring).toBeVisible();
});
