import type { DocumentKind, FilePicker, PickedFile } from '@/shared/services/filePicker';
import type { FakePermission } from '@dev/fakes/fakePermission';

import { createBlobUri } from './blobDirectory';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  backup: '',
  certificate: 'application/pdf,image/*',
  csv: '.csv,.tsv,.txt',
};

function openFileChooser(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);

  return new Promise((resolve) => {
    const resolveSelection = () => {
      const files = Array.from(input.files ?? []);
      resolve(files.map((file) => ({ name: file.name, uri: createBlobUri(file, file.name) })));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export function createBrowserFilePicker(cameraPermission: FakePermission): FilePicker {
  return {
    getCameraPermission: cameraPermission.getStatus,
    requestCameraPermission: cameraPermission.requestStatus,
    capturePhoto: () => openFileChooser('image/*', false),
    pickPhotos: ({ allowsMultiple }) => openFileChooser('image/*', allowsMultiple),
    pickDocuments: ({ allowsMultiple, kind }) =>
      openFileChooser(ACCEPTED_TYPES[kind], allowsMultiple),
    takePendingPhotos: async () => [],
  };
}
