/** Fractions of the upright page, from 0 to 1, with the origin at the top left. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  /** From 0 to 1. Always 1 for a PDF's text layer and form values. */
  confidence: number;
  box: Box;
}

/** `lines` are in no particular order, and one visual line can arrive as several fragments. */
export interface PageText {
  width: number;
  height: number;
  lines: TextLine[];
}

/** An upright JPEG without metadata. Release it with `FileStore.deleteTemporaryFile`. */
export interface RenderedImage {
  uri: string;
  width: number;
  height: number;
}

export class DocumentReaderError extends Error {
  constructor(
    readonly reason: 'damaged' | 'locked',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DocumentReaderError';
  }
}

/** Each call rejects with `DocumentReaderError` when the file cannot be decoded. */
export interface DocumentReader {
  getPageCount(pdfUri: string): Promise<number>;
  /** Returns the text layer and the form field values, with the page rotation applied. */
  readPageLines(pdfUri: string, pageIndex: number): Promise<PageText>;
  /** Draws the page, form field values included, on white. */
  renderPage(pdfUri: string, pageIndex: number, longEdgePx: number): Promise<RenderedImage>;
  /** Decodes a JPEG, PNG or HEIC file and applies its EXIF orientation. Never enlarges it. */
  renderPhoto(photoUri: string, longEdgePx: number, jpegQuality: number): Promise<RenderedImage>;
  /** `imageUri` is the `uri` of a `RenderedImage`. */
  recognizeText(imageUri: string): Promise<PageText>;
}
