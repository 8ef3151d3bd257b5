import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile } from '@/shared/services/filePicker';

import { reserveTemporaryFile } from './cacheDirectories';

const isFilePayload = ({ shareType }: SharePayload) => shareType !== 'text' && shareType !== 'url';

const getShareKey = (payloads: SharePayload[]) => payloads.map(({ value }) => value).join('\n');

/** iOS payloads are files already. Resolving them would fetch any link that Safari attached. */
async function resolveFiles(filePayloads: SharePayload[]): Promise<PickedFile[]> {
  if (Platform.OS === 'ios' || filePayloads.length === 0) {
    return filePayloads.map(({ value }) => ({ uri: value, name: new File(value).name }));
  }
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName }) =>
    contentUri === null ? [] : [{ uri: contentUri, name: originalName ?? 'Shared file' }],
  );
}

async function copyToCache(file: PickedFile): Promise<PickedFile> {
  const source = new File(file.uri);
  // A file that the sender failed to provide is passed on, so that the import reports it by name.
  if (!source.exists) {
    return file;
  }
  const copy = reserveTemporaryFile();
  await source.copy(copy);
  return { uri: copy.uri, name: file.name };
}

/** Returns, once, the files of the latest share. After a rejection the share is still pending. */
export async function takeSharedFiles(): Promise<PickedFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) {
    return [];
  }
  const files = await resolveFiles(payloads.filter(isFilePayload));
  const copies = await Promise.all(files.map(copyToCache));
  // Clearing deletes the files, and would discard a newer share that arrived during the copy.
  if (getShareKey(getSharedPayloads()) === getShareKey(payloads)) {
    clearSharedPayloads();
  }
  return copies;
}
