import type { Page } from '@playwright/test';

export const getTranscriptButton = (page: Page) =>
  page.getByRole('button', { name: 'Share PDF transcript' });

/** Holds each print request until the returned function is called. */
export async function pausePrinting(page: Page): Promise<() => void> {
  let resumePrinting: () => void = () => undefined;
  const resumed = new Promise<void>((resolve) => (resumePrinting = resolve));
  await page.route('**/print', (route) => resumed.then(() => route.continue()));
  return resumePrinting;
}

/** Leaves the records of JPEG certificates without their files, as an unfinished sync does. */
export function deleteStoredPhotos(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const awaitRequest = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
    const keys = await awaitRequest(store.getAllKeys());
    const photoKeys = keys.filter((key) => String(key).endsWith('.jpg'));
    await Promise.all(photoKeys.map((key) => awaitRequest(store.delete(key))));
  });
}
