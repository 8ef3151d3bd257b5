import type { Services } from '@/shared/services/services';

import { type CsvTable, readCsvTable } from './readCsvTable';

export interface PickedTable {
  fileName: string;
  table: CsvTable;
}

/** Returns null when the user cancels. Rejects with `CsvFileError`. */
export async function pickCsvTable({
  filePicker,
  fileStore,
}: Pick<Services, 'filePicker' | 'fileStore'>): Promise<null | PickedTable> {
  const [file] = await filePicker.pickDocuments({ kind: 'csv', allowsMultiple: false });
  if (file === undefined) {
    return null;
  }
  try {
    return { fileName: file.name, table: await readCsvTable(fileStore, file.uri) };
  } finally {
    await fileStore.deleteTemporaryFile(file.uri);
  }
}
