import path from 'node:path';

import {
  createNodeDocumentReader,
  type NodeDocumentReader,
} from '@dev/documentReader/nodeDocumentReader';

const readers: NodeDocumentReader[] = [];

/** Renders into the cache of the file store at `rootDirectory`, as the phone's reader does. */
export function createTestDocumentReader(rootDirectory: string): NodeDocumentReader {
  const reader = createNodeDocumentReader(path.join(rootDirectory, 'cache/rendered'));
  readers.push(reader);
  return reader;
}

/** Terminates every OCR worker. A reader that is used again starts a new one. */
export async function closeDocumentReaders(): Promise<void> {
  await Promise.all(readers.map((reader) => reader.close()));
}

/** Closes every reader and stops tracking it. */
export async function releaseDocumentReaders(): Promise<void> {
  await closeDocumentReaders();
  readers.length = 0;
}
