import { EXPORT_DIRECTORY, toFileNamePart } from '@/shared/lib/exportDirectory';
import { collapseWhitespace } from '@/shared/lib/normalizeText';
import type { Services } from '@/shared/services/services';
import type { SharedFile } from '@/shared/services/shareSheet';

import type { ExportContent } from './exportContent';

const FILE_FORMATS = {
  transcript: { title: 'CE transcript', extension: 'pdf', mimeType: 'application/pdf' },
  activitiesCsv: { title: 'CE activities', extension: 'csv', mimeType: 'text/csv' },
  credentialsCsv: { title: 'Licenses', extension: 'csv', mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof FILE_FORMATS;

/** "CE transcript Florida RN 2027-01-10.pdf"; without the name for several credentials. */
function createFileName(format: ExportFormat, { credentials, today }: ExportContent): string {
  const { title, extension } = FILE_FORMATS[format];
  const name = credentials.length === 1 ? (credentials[0]?.credential.name ?? '') : '';
  return collapseWhitespace(`${title} ${toFileNamePart(name)} ${today}.${extension}`);
}

export async function writeExportFile(
  { cryptography, fileStore }: Pick<Services, 'cryptography' | 'fileStore'>,
  format: ExportFormat,
  content: ExportContent,
  bytes: Uint8Array,
): Promise<SharedFile> {
  // Its own directory: a mail draft can still refer to an earlier export with the same name.
  const path = `${EXPORT_DIRECTORY}/${cryptography.createUuid()}/${createFileName(format, content)}`;
  await fileStore.cache.writeFile(path, bytes);
  return { uri: await fileStore.cache.getUri(path), mimeType: FILE_FORMATS[format].mimeType };
}

export function deleteExportFiles({ fileStore }: Pick<Services, 'fileStore'>): Promise<void> {
  return fileStore.cache.deleteDirectory(EXPORT_DIRECTORY);
}
