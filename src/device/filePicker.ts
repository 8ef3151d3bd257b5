import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { DocumentKind, FilePicker, PickedFile } from '@/shared/services/filePicker';

import { getPermissionStatus, getRequestStatus } from './permissionStatus';

// Android providers disagree on the type of a CSV or zip file, and gray out any that is not listed.
const MIME_TYPES: Record<DocumentKind, string[]> = {
  backup: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  certificate: ['application/pdf', 'image/*'],
  csv: ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'],
};

const CAMERA_JPEG_QUALITY = 0.9;
const UNNAMED_PHOTO_NAME = 'Photo';

function toPickedPhotos(result: ImagePicker.ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? UNNAMED_PHOTO_NAME,
  }));
}

export const deviceFilePicker: FilePicker = {
  getCameraPermission: async () =>
    getPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
  requestCameraPermission: async () =>
    getRequestStatus(await ImagePicker.requestCameraPermissionsAsync()),
  capturePhoto: async () =>
    toPickedPhotos(
      await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: CAMERA_JPEG_QUALITY }),
    ),
  async pickPhotos({ allowsMultiple }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: allowsMultiple,
      // Full quality avoids re-encoding, so the same photo has the same sha256 each time.
      quality: 1,
    });
    return toPickedPhotos(result);
  },
  async pickDocuments({ kind, allowsMultiple }) {
    const result = await getDocumentAsync({ type: MIME_TYPES[kind], multiple: allowsMultiple });
    return (result.assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result !== null && 'code' in result) {
      throw new Error(`The pending picker result failed with code ${result.code}`, {
        cause: result,
      });
    }
    return result === null ? [] : toPickedPhotos(result);
  },
};
