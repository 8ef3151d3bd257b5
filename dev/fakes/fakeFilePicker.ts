import type { FilePicker, PickedFile } from '@/shared/services/filePicker';

import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeFilePicker extends FilePicker {
  cameraPermission: FakePermission;
  /** Queues the result of one picker call. With an empty queue a picker reports a cancellation. */
  queueFiles(files: PickedFile[]): void;
  /** Sets the next result of `takePendingPhotos`. */
  setPendingPhotos(files: PickedFile[]): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const cameraPermission = createFakePermission();
  const queuedResults: PickedFile[][] = [];
  let pendingPhotos: PickedFile[] = [];
  const takeQueuedResult = async () => queuedResults.shift() ?? [];

  return {
    cameraPermission,
    queueFiles: (files) => void queuedResults.push(files),
    setPendingPhotos(files) {
      pendingPhotos = [...files];
    },
    getCameraPermission: cameraPermission.getStatus,
    requestCameraPermission: cameraPermission.requestStatus,
    capturePhoto: takeQueuedResult,
    pickPhotos: takeQueuedResult,
    pickDocuments: takeQueuedResult,
    takePendingPhotos: async () => pendingPhotos.splice(0),
  };
}
