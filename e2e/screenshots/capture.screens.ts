import {
  captureScreen,
  expect,
  getButton,
  getCheckbox,
  getInput,
  openApp,
  pickFiles,
  reloadApp,
  test,
} from '../support';
import {
  importCertificates,
  pauseOcr,
  pickCertificates,
  READING_TIMEOUT,
} from '../support/imports';

const CLEAN_FILES = ['clean-1.pdf', 'clean-2.pdf', 'clean-3.pdf'];

test('capture and the empty queue', async ({ page }) => {
  await openApp(page, { route: '/capture' });
  await captureScreen(page, 'capture');

  await openApp(page, { route: '/capture', camera: 'denied' });
  await captureScreen(page, 'capture-denied');

  await openApp(page, { route: '/review' });
  await captureScreen(page, 'review-queue-empty');
});

test('bulk import', async ({ page }) => {
  test.slow();
  await openApp(page, { scenario: 'sample' });
  await importCertificates(page, [
    ...CLEAN_FILES,
    'clean-3.pdf',
    'truncated.pdf',
    'smudged-date.jpg',
    'blurred-1.pdf',
  ]);
  await expect(getButton(page, 'Reading')).toBeVisible();
  await captureScreen(page, 'import-progress');
  await expect(getButton(page, '7 files checked')).toBeVisible(READING_TIMEOUT);
  await captureScreen(page, 'import-result');

  await getButton(page, '7 files checked').click();
  await captureScreen(page, 'review-queue');

  await getButton(page, 'Interpreting').click();
  await captureScreen(page, 'review-doubtful');
});

test('a bulk import without a license', async ({ page }) => {
  await openApp(page, { route: '/capture' });
  await pickCertificates(page, CLEAN_FILES);
  await getButton(page, '3 files checked').click();
  await captureScreen(page, 'review-queue-unlinked');
});

test('a bulk import at the free limit', async ({ page }) => {
  await openApp(page, { route: '/capture', scenario: 'large', tier: 'free' });
  await pickCertificates(page, CLEAN_FILES);
  await getButton(page, '3 files checked').click();
  await captureScreen(page, 'review-queue-held');
});

test('single files', async ({ page }) => {
  await openApp(page, { route: '/capture', scenario: 'sample' });
  await pickCertificates(page, ['clean-1.pdf']);
  await expect(getButton(page, 'Save activity')).toBeVisible();
  await captureScreen(page, 'review-clean');
  await getButton(page, 'Save activity').click();
  await expect(page).toHaveURL(/activities/);

  await reloadApp(page, '/capture');
  await pickCertificates(page, ['clean-1.pdf']);
  await expect(getButton(page, 'Skip')).toBeVisible();
  await captureScreen(page, 'review-duplicate');
  await getButton(page, 'Use for another activity').click();
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await captureScreen(page, 'review-possible-duplicate');

  await reloadApp(page, '/capture');
  await pickCertificates(page, ['truncated.pdf']);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'review-failed');
  await getButton(page, 'Enter manually').click();
  await captureScreen(page, 'review-manual');

  await reloadApp(page, '/capture');
  await pickCertificates(page, ['blurred-2.pdf']);
  await captureScreen(page, 'review-reading');
});

test('the queue before the first result', async ({ page }) => {
  await openApp(page, { route: '/capture' });
  await pauseOcr(page);
  await pickCertificates(page, ['blurred-1.pdf', 'blurred-2.pdf']);
  await getButton(page, 'Reading').click();
  await captureScreen(page, 'review-queue-reading');
});

test('a file with several courses', async ({ page }) => {
  await openApp(page, { route: '/capture' });
  await pickFiles(page, getButton(page, 'Files'), ['bundle-three-certificates.pdf']);
  await getCheckbox(page, 'Add another course').click();
  await captureScreen(page, 'review-several-courses');

  await getButton(page, 'Save and add another').click();
  await expect(getInput(page, 'Title')).toHaveValue('');
  await captureScreen(page, 'review-next-course');

  await reloadApp(page, '/');
  await captureScreen(page, 'dashboard-empty-to-review');
});
