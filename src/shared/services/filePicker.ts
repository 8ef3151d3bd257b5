import type { PermissionStatus } from './permission';

export interface PickedFile {
  uri: string;
  name: string;
}

/** `certificate` is a PDF or an image. */
export type DocumentKind = 'backup' | 'certificate' | 'csv';

/** Each picker resolves to an empty array when the user cancels. */
export interface FilePicker {
  getCameraPermission(): Promise<PermissionStatus>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Requires the camera permission. */
  capturePhoto(): Promise<PickedFile[]>;
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  pickDocuments(options: { kind: DocumentKind; allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Returns, once, the photos whose result was pending when Android killed the process. */
  takePendingPhotos(): Promise<PickedFile[]>;
}
