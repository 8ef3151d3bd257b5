// Prints the fields of each certificate as one JSON line.
// Usage: npm run --silent extract -- FILE...
import path from 'node:path';

import { toCalendarDate } from '@/shared/lib/calendarDate';
import { extractFile } from '@dev/documentReader/extractFile';
import { createNodeDocumentReader } from '@dev/documentReader/nodeDocumentReader';
import { createNodeFileStore } from '@dev/node/nodeFileStore';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';

async function printExtractions(filePaths: string[]) {
  const rootDirectory = createTemporaryDirectory();
  const fileStore = createNodeFileStore(rootDirectory);
  const documentReader = createNodeDocumentReader(path.join(rootDirectory, 'cache/rendered'));
  const today = toCalendarDate(Date.now());
  for (const filePath of filePaths) {
    console.log(JSON.stringify(await extractFile({ documentReader, fileStore }, filePath, today)));
  }
  await documentReader.close();
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent extract -- FILE...');
  process.exitCode = 2;
} else {
  void printExtractions(filePaths);
}
