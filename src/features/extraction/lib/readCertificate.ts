import type { CertificateMime } from '@/entities/certificate/model';
import { FIELD_NAMES, type StagedFields } from '@/entities/staged/lib/fields';
import { runYielding, yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type { PageText } from '@/shared/services/documentReader';
import type { Services } from '@/shared/services/services';

import { combinePages, confirmFields, isBundle, isEveryFieldPassing } from './combineFields';
import { type ExtractionContext, extractPageFields } from './extractPageFields';
import { isGarbled, isSparse } from './layout/textLayer';

type ReadingServices = Pick<Services, 'documentReader' | 'fileStore'>;

export interface CertificateFile {
  uri: string;
  mime: CertificateMime;
  pageCount: number;
}

/** A file with unread pages never files itself, because they could hold other certificates. */
const MAX_READ_PAGE_COUNT = 12;
const MAX_OCR_PAGE_COUNT = 4;

const OCR_LONG_EDGE_PX = 2200;
/** OCR drops a decimal point or a letter with high confidence, but rarely the same one at two sizes. */
const CONFIRMATION_LONG_EDGE_PX = 1700;
const OCR_JPEG_QUALITY = 0.92;

/** Below this score a title or a provider is a guess, and the right one may be in a picture. */
const MIN_NAME_SCORE = 0.6;

const EMPTY_LAYER: PageText = { width: 1, height: 1, lines: [] };

async function recognizePage(
  { documentReader, fileStore }: ReadingServices,
  { uri, mime }: CertificateFile,
  pageIndex: number,
  longEdgePx: number,
): Promise<PageText> {
  const image = await (mime === 'pdf'
    ? documentReader.renderPage(uri, pageIndex, longEdgePx)
    : documentReader.renderPhoto(uri, longEdgePx, OCR_JPEG_QUALITY));
  try {
    return await documentReader.recognizeText(image.uri);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

async function readTextLayer(services: ReadingServices, file: CertificateFile, pageIndex: number) {
  if (file.mime !== 'pdf') {
    return EMPTY_LAYER;
  }
  const layer = await services.documentReader.readPageLines(file.uri, pageIndex);
  return isGarbled(layer.lines) ? EMPTY_LAYER : layer;
}

const hasMissingField = (fields: StagedFields) =>
  FIELD_NAMES.some((name) => fields[name].value === null) ||
  Math.min(fields.provider.score, fields.title.score) < MIN_NAME_SCORE;

/**
 * Reads a stored certificate from its text layer, and from OCR where the layer leaves a field
 * missing. Rejects with `DocumentReaderError` when the file is locked or damaged.
 */
export async function readCertificate(
  services: ReadingServices,
  file: CertificateFile,
  context: ExtractionContext,
): Promise<StagedFields> {
  let ocrPageCount = 0;

  async function readWithOcr(layer: PageText, pageIndex: number, longEdgePx: number) {
    const { width, height, lines } = await recognizePage(services, file, pageIndex, longEdgePx);
    const content = { width, height, layerLines: layer.lines, ocrLines: lines };
    return {
      width,
      height,
      fields: await runYielding(extractPageFields(content, pageIndex, context)),
    };
  }

  async function readPage(pageIndex: number, followsCertificate: boolean): Promise<StagedFields> {
    const layer = await readTextLayer(services, file, pageIndex);
    const content = { ...layer, layerLines: layer.lines, ocrLines: [] };
    const layerFields = await runYielding(extractPageFields(content, pageIndex, context));
    if (!hasMissingField(layerFields) || (followsCertificate && !isSparse(layer.lines))) {
      return layerFields;
    }
    ocrPageCount += 1;
    const { fields, width, height } = await readWithOcr(layer, pageIndex, OCR_LONG_EDGE_PX);
    if (followsCertificate || !isEveryFieldPassing(fields)) {
      return fields;
    }
    // A small photo is never enlarged, so the second size must be below its own.
    const scale = CONFIRMATION_LONG_EDGE_PX / OCR_LONG_EDGE_PX;
    const second = await readWithOcr(layer, pageIndex, Math.round(scale * Math.max(width, height)));
    return confirmFields(fields, second.fields);
  }

  const pages: [StagedFields, ...StagedFields[]] = [await readPage(0, false)];
  const readablePageCount = Math.min(file.pageCount, MAX_READ_PAGE_COUNT);
  while (
    pages.length < readablePageCount &&
    ocrPageCount < MAX_OCR_PAGE_COUNT &&
    !isBundle(pages)
  ) {
    await yieldToEventLoop();
    pages.push(
      await readPage(
        pages.length,
        pages.some((page) => !hasMissingField(page)),
      ),
    );
  }
  return combinePages(pages, file.pageCount);
}
