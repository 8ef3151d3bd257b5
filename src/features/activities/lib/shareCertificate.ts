import type { ActivityFields } from '@/entities/activity/model';
import { FILE_TYPES } from '@/entities/certificate/lib/contentAddress';
import type { Certificate } from '@/entities/certificate/model';
import { collapseWhitespace } from '@/shared/lib/normalizeText';
import type { Services } from '@/shared/services/services';

/** Inside the export directory, which is deleted at each launch. */
const SHARED_COPY_DIRECTORY = 'exports/certificates';
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_TITLE_CODE_POINT_COUNT = 58;

/** Shares the original bytes as "2026-12-15 Wound Care.pdf"; the stored name is only a hash. */
export async function shareCertificate(
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  { localPath, mime, sha256 }: Certificate,
  { completedOn, title }: Pick<ActivityFields, 'completedOn' | 'title'>,
): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[mime];
  const safeTitle = collapseWhitespace(
    title.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}-]/gu, ' '),
  );
  const baseName =
    `${completedOn} ${[...safeTitle].slice(0, MAX_TITLE_CODE_POINT_COUNT).join('')}`.trim();
  const path = `${SHARED_COPY_DIRECTORY}/${sha256}/${baseName}.${extension}`;

  const bytes = await fileStore.readBytes(await fileStore.documents.getUri(localPath));
  await fileStore.cache.writeFile(path, bytes);
  await shareSheet.shareFile({ uri: await fileStore.cache.getUri(path), mimeType });
}
