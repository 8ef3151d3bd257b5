import type { ActivityFields } from '@/entities/activity/model';
import { FILE_TYPES } from '@/entities/certificate/lib/contentAddress';
import type { Certificate } from '@/entities/certificate/model';
import { EXPORT_DIRECTORY, toFileNamePart } from '@/shared/lib/exportDirectory';
import type { Services } from '@/shared/services/services';

/** Shares the original bytes as "2026-12-15 Wound Care.pdf"; the stored name is only a hash. */
export async function shareCertificate(
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  { localPath, mime, sha256 }: Certificate,
  { completedOn, title }: Pick<ActivityFields, 'completedOn' | 'title'>,
): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[mime];
  const baseName = `${completedOn} ${toFileNamePart(title)}`.trim();
  const path = `${EXPORT_DIRECTORY}/${sha256}/${baseName}.${extension}`;

  const bytes = await fileStore.readBytes(await fileStore.documents.getUri(localPath));
  await fileStore.cache.writeFile(path, bytes);
  await shareSheet.shareFile({ uri: await fileStore.cache.getUri(path), mimeType });
}
