import type { Page } from '@playwright/test';

import { pauseRequests } from './app';

export const getTranscriptButton = (page: Page) =>
  page.getByRole('button', { name: 'Share PDF transcript' });

/** Holds each print request until the returned function is called. */
export const pausePrinting = (page: Page) => pauseRequests(page, '**/print');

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
