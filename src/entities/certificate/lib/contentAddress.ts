import type { CertificateMime } from '../model';

export const CERTIFICATE_DIRECTORY = 'certificates';

export const FILE_TYPES: Record<CertificateMime, { extension: string; mimeType: string }> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  png: { extension: 'png', mimeType: 'image/png' },
  heic: { extension: 'heic', mimeType: 'image/heic' },
};

const formatUuid = (hexDigits: string) =>
  hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');

export function getCertificatePath(sha256: string, mime: CertificateMime): string {
  return `${CERTIFICATE_DIRECTORY}/${sha256}.${FILE_TYPES[mime].extension}`;
}

// Both ids derive from the content, so two devices that file the same certificate agree on them.
export const getCertificateId = (sha256: string) => formatUuid(sha256.slice(0, 32));
export const getFirstActivityId = (sha256: string) => formatUuid(sha256.slice(32));
