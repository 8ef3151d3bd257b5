import { expect, test, vi } from 'vitest';

import { deviceFilePicker } from './filePicker';

const library = vi.hoisted(() => ({
  getDocumentAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));
vi.mock('expo-document-picker', () => library);
vi.mock('expo-image-picker', () => library);

test('a cancelled picker gives no files', async () => {
  library.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickDocuments({ kind: 'csv', allowsMultiple: false })).toEqual([]);
  expect(await deviceFilePicker.pickPhotos({ allowsMultiple: true })).toEqual([]);
});

test('a camera photo without a file name gets one', async () => {
  const assets = [{ uri: 'file:///cache/1.jpg', fileName: null }];
  library.launchCameraAsync.mockResolvedValue({ canceled: false, assets });

  expect(await deviceFilePicker.capturePhoto()).toEqual([
    { uri: 'file:///cache/1.jpg', name: 'Photo' },
  ]);
});

test('a photo taken while Android killed the process is recovered', async () => {
  const assets = [{ uri: 'file:///cache/1.jpg', fileName: '1.jpg' }];
  library.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });
  library.getPendingResultAsync.mockResolvedValue(null);

  expect(await deviceFilePicker.takePendingPhotos()).toEqual([
    { uri: 'file:///cache/1.jpg', name: '1.jpg' },
  ]);
  expect(await deviceFilePicker.takePendingPhotos()).toEqual([]);
});
