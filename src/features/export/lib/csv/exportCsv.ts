import type { Services } from '@/shared/services/services';
import type { SharedFile } from '@/shared/services/shareSheet';

import type { ExportContent } from '../exportContent';
import { writeExportFile } from '../exportFiles';
import { formatActivitiesCsv } from './activitiesCsv';
import { formatCredentialsCsv } from './credentialsCsv';

const CSV_FORMATTERS = { activitiesCsv: formatActivitiesCsv, credentialsCsv: formatCredentialsCsv };

export type CsvFormat = keyof typeof CSV_FORMATTERS;

export function exportCsv(
  services: Services,
  format: CsvFormat,
  content: ExportContent,
): Promise<SharedFile> {
  const bytes = new TextEncoder().encode(CSV_FORMATTERS[format](content));
  return writeExportFile(services, format, content, bytes);
}
