import { imageSize } from 'image-size';

import { ExpectedError } from '@/shared/lib/errorMessage';
import { DocumentReaderError } from '@/shared/services/documentReader';
import type { Services } from '@/shared/services/services';

import type { CertificateMime } from '../model';

const MAX_MEGABYTES = 50;
const MAX_MEGAPIXELS = 100;
const MAX_PAGE_COUNT = 200;
export const MAX_CERTIFICATE_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

/** PDF viewers accept the header anywhere in the first 1,024 bytes. */
const PDF_HEADER_BYTE_COUNT = 1024;

/** Keys are the types that image-size reports; for HEIC they are the container's brands. */
const IMAGE_MIMES: Record<string, CertificateMime> = {
  jpg: 'jpeg',
  png: 'png',
  heic: 'heic',
  heix: 'heic',
  mif1: 'heic',
};

const USER_MESSAGES = {
  empty: 'This file is empty. Download it again and retry.',
  tooLarge: `This file is larger than the ${MAX_MEGABYTES} MB limit.`,
  tooManyPages: `This PDF is longer than the ${MAX_PAGE_COUNT}-page limit.`,
  tooManyPixels: `This photo is larger than the ${MAX_MEGAPIXELS}-megapixel limit.`,
  unsupported: 'This file type isn’t supported. Use a PDF, JPEG, PNG or HEIC file.',
};

class CertificateFileError extends ExpectedError<keyof typeof USER_MESSAGES> {
  constructor(reason: keyof typeof USER_MESSAGES, message: string, options?: ErrorOptions) {
    super(reason, USER_MESSAGES[reason], message, options);
  }
}

export interface InspectedFile {
  bytes: Uint8Array;
  mime: CertificateMime;
  pageCount: number;
  /** Set for a locked or damaged PDF, which can be stored but not read. */
  readerError: DocumentReaderError | null;
}

type InspectionServices = Pick<Services, 'documentReader' | 'fileStore'>;

function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTE_COUNT)).includes('%PDF-');
}

function readImageHeader(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch (cause) {
    throw new CertificateFileError('unsupported', 'bytes have no PDF or image header', { cause });
  }
}

function inspectImage(bytes: Uint8Array): InspectedFile {
  const { type = '', width, height } = readImageHeader(bytes);
  const mime = IMAGE_MIMES[type];
  if (mime === undefined) {
    throw new CertificateFileError('unsupported', `image type (${type}) is not supported`);
  }
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new CertificateFileError(
      'tooManyPixels',
      `image size (${width}x${height}) exceeds ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  return { bytes, mime, pageCount: 1, readerError: null };
}

async function inspectPdf(
  { documentReader }: InspectionServices,
  uri: string,
  bytes: Uint8Array,
): Promise<InspectedFile> {
  let pageCount: number;
  try {
    pageCount = await documentReader.getPageCount(uri);
  } catch (error) {
    if (error instanceof DocumentReaderError) {
      return { bytes, mime: 'pdf', pageCount: 0, readerError: error };
    }
    throw error;
  }
  if (pageCount > MAX_PAGE_COUNT) {
    throw new CertificateFileError(
      'tooManyPages',
      `pageCount (${pageCount}) exceeds ${MAX_PAGE_COUNT}`,
    );
  }
  return { bytes, mime: 'pdf', pageCount, readerError: null };
}

/** Reads the type from the bytes. Rejects with `CertificateFileError` when the file cannot be stored. */
export async function inspectCertificateFile(
  services: InspectionServices,
  uri: string,
): Promise<InspectedFile> {
  const byteCount = await services.fileStore.getByteCount(uri);
  if (byteCount === 0) {
    throw new CertificateFileError('empty', 'byteCount is 0');
  }
  if (byteCount > MAX_CERTIFICATE_BYTE_COUNT) {
    throw new CertificateFileError(
      'tooLarge',
      `byteCount (${byteCount}) exceeds ${MAX_CERTIFICATE_BYTE_COUNT}`,
    );
  }
  const bytes = await services.fileStore.readBytes(uri);
  return hasPdfHeader(bytes) ? inspectPdf(services, uri, bytes) : inspectImage(bytes);
}
