import type { RenderedImage } from '@/shared/services/documentReader';
import type { Services } from '@/shared/services/services';

import type { Certificate } from '../model';

const JPEG_QUALITY = 0.85;

/** Release the result with `FileStore.deleteTemporaryFile`. */
export async function renderCertificatePage(
  { documentReader, fileStore }: Pick<Services, 'documentReader' | 'fileStore'>,
  { localPath, mime }: Certificate,
  pageIndex: number,
  longEdgePx: number,
): Promise<RenderedImage> {
  const uri = await fileStore.documents.getUri(localPath);
  return mime === 'pdf'
    ? documentReader.renderPage(uri, pageIndex, longEdgePx)
    : documentReader.renderPhoto(uri, longEdgePx, JPEG_QUALITY);
}
