import { captureScreen, expect, getButton, openApp, test } from '../support';

for (const failure of ['startup', 'render'] as const) {
  test(`${failure} failure`, async ({ page, pageErrors }) => {
    await openApp(page, { failure });
    await expect(getButton(page, 'Retry')).toBeVisible();
    expect(pageErrors.splice(0)).toEqual([expect.stringContaining('Simulated failure')]);
    await captureScreen(page, `failure-${failure}`);
  });
}

const ROUTES_BY_NAME = {
  'activity-not-found': '/activities/unknown',
  'certificate-not-found': '/certificates/unknown',
  'credential-not-found': '/credentials/unknown',
  'review-not-found': '/review/unknown',
  'route-not-found': '/no-such-screen',
};

for (const [name, route] of Object.entries(ROUTES_BY_NAME)) {
  test(`a link to ${route}`, async ({ page }) => {
    await openApp(page, { route });
    await captureScreen(page, name);
  });
}
