export interface SharedFile {
  /** The receiver sees the last segment of the file's path as its name. */
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(file: SharedFile): Promise<void>;
}
