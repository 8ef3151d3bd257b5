import { type PDFDocument, PDFPage } from 'pdf-lib/cjs';

import type { Certificate } from '@/entities/certificate/model';
import { DocumentReaderError } from '@/shared/services/documentReader';
import type { Services } from '@/shared/services/services';

import type { OmissionReason } from '../certificateOutcome';
import type { Checkpoint } from './checkpoint';
import { copyPdfPages } from './copyPdfPages';
import { FOOTER_HEIGHT, LETTER } from './pageGeometry';

const IMAGE_MARGIN = 24;
const RENDERED_PAGE_LONG_EDGE_PX = 2000;
/** A heavier PDF is a full-resolution scan. Rendering it bounds the memory and the file size. */
const MAX_COPIED_BYTES_PER_PAGE = 2_000_000;
/** Keeps a transcript of 50 photos under 20 MB. */
const MAX_PHOTO_BYTE_COUNT = 380_000;
/** Tried in order until the photo fits. The last is still about 120 dpi on Letter paper. */
const PHOTO_ENCODINGS = [
  { longEdgePx: 2000, jpegQuality: 0.7 },
  { longEdgePx: 1600, jpegQuality: 0.6 },
  { longEdgePx: 1200, jpegQuality: 0.5 },
];

export interface PageContext {
  services: Pick<Services, 'documentReader' | 'fileStore'>;
  target: PDFDocument;
  checkpoint: Checkpoint;
}

export async function consumeTemporaryFile(
  { fileStore }: Pick<Services, 'fileStore'>,
  uri: string,
): Promise<Uint8Array> {
  try {
    return await fileStore.readBytes(uri);
  } finally {
    await fileStore.deleteTemporaryFile(uri);
  }
}

/** Centers the image on a page that is Letter size once it has its footer. */
async function createImagePage(target: PDFDocument, jpegBytes: Uint8Array): Promise<PDFPage> {
  const image = await target.embedJpg(jpegBytes);
  const isLandscape = image.width > image.height;
  const width = isLandscape ? LETTER.longEdge : LETTER.shortEdge;
  const height = (isLandscape ? LETTER.shortEdge : LETTER.longEdge) - FOOTER_HEIGHT;
  const size = image.scaleToFit(width - 2 * IMAGE_MARGIN, height - 2 * IMAGE_MARGIN);
  const page = PDFPage.create(target);
  page.setSize(width, height);
  page.drawImage(image, { ...size, x: (width - size.width) / 2, y: (height - size.height) / 2 });
  return page;
}

async function createPhotoPage({ services, target }: PageContext, uri: string): Promise<PDFPage> {
  let jpegBytes: Uint8Array = new Uint8Array();
  for (const { longEdgePx, jpegQuality } of PHOTO_ENCODINGS) {
    const image = await services.documentReader.renderPhoto(uri, longEdgePx, jpegQuality);
    jpegBytes = await consumeTemporaryFile(services, image.uri);
    if (jpegBytes.length <= MAX_PHOTO_BYTE_COUNT) {
      break;
    }
  }
  return createImagePage(target, jpegBytes);
}

async function renderPdfPages(context: PageContext, uri: string): Promise<PDFPage[]> {
  const { services, target, checkpoint } = context;
  const { documentReader } = services;
  const pageCount = await documentReader.getPageCount(uri);
  const pages: PDFPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await checkpoint();
    const image = await documentReader.renderPage(uri, pageIndex, RENDERED_PAGE_LONG_EDGE_PX);
    pages.push(await createImagePage(target, await consumeTemporaryFile(services, image.uri)));
  }
  return pages;
}

async function createPdfPages(context: PageContext, uri: string, expectedPageCount: number) {
  const bytes = await context.services.fileStore.readBytes(uri);
  if (bytes.length > expectedPageCount * MAX_COPIED_BYTES_PER_PAGE) {
    return renderPdfPages(context, uri);
  }
  // The system's renderer reads what pdf-lib rejects, such as a file with an owner password.
  const pages = await copyPdfPages(context.target, bytes).catch(() => null);
  return pages?.length === expectedPageCount ? pages : renderPdfPages(context, uri);
}

/** Returns every page of the certificate, not yet in the page tree, or the reason for none. */
export async function createCertificatePages(
  context: PageContext,
  { localPath, mime, pageCount }: Certificate,
): Promise<OmissionReason | PDFPage[]> {
  const { documents } = context.services.fileStore;
  if (!(await documents.hasFile(localPath))) {
    return 'missingFile';
  }
  const uri = await documents.getUri(localPath);
  try {
    const pages =
      mime === 'pdf'
        ? await createPdfPages(context, uri, pageCount)
        : [await createPhotoPage(context, uri)];
    return pages.length > 0 ? pages : 'damaged';
  } catch (error) {
    if (error instanceof DocumentReaderError) {
      return error.reason;
    }
    throw error;
  }
}
