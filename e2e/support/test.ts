import { test as baseTest, expect } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

const isExternalUrl = (url: URL) =>
  url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname);

/** Fails a test on an uncaught error, a console error, or a request that leaves the machine. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(`page error: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(`console error: ${message.text()}`);
        }
      });
      await context.route(isExternalUrl, (route) => {
        errors.push(`external request: ${route.request().url()}`);
        return route.abort();
      });

      await use(errors);

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
