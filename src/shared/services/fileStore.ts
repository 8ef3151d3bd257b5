/** A directory that the app owns. Each `path` is relative to it and uses `/` separators. */
export interface AppDirectory {
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI of an existing file that images, `DocumentReader` and `ShareSheet` accept. */
  getUri(path: string): Promise<string>;
  /** Creates parent directories. After a failure `path` holds its previous content or none. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its parent directories when they do not exist. */
  appendToFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the paths of the files directly inside `directoryPath`; empty when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}

/** A `uri` comes from `AppDirectory.getUri`, `FilePicker`, `DocumentReader` or `PdfPrinter`. */
export interface FileStore {
  documents: AppDirectory;
  /** The system can purge this directory whenever the app is not running. */
  cache: AppDirectory;
  getByteCount(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readByteRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes a picker's copy or a rendered image. Ignores a `uri` outside the app's cache. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes `cache` and every temporary file. */
  clearCache(): Promise<void>;
}
