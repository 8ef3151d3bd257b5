import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

type PathSegment = Entry | string;

class Entry {
  protected filePath: string;

  constructor(base: PathSegment, ...segments: string[]) {
    const basePath = typeof base === 'string' ? fileURLToPath(base) : base.filePath;
    this.filePath = path.resolve(basePath, ...segments);
  }

  get uri() {
    return pathToFileURL(this.filePath).href;
  }

  get name() {
    return path.basename(this.filePath);
  }

  get exists() {
    return fs.existsSync(this.filePath);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

/** As in expo-file-system, no call creates a missing parent directory or ignores a missing file. */
export class File extends Entry {
  get size() {
    return fs.statSync(this.filePath).size;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.filePath));
  }

  write(bytes: Uint8Array, options?: { append?: boolean }) {
    fs.writeFileSync(this.filePath, bytes, { flag: options?.append ? 'a' : 'w' });
  }

  async copy(destination: File) {
    await fs.promises.copyFile(this.filePath, destination.filePath, fs.constants.COPYFILE_EXCL);
  }

  moveSync(destination: File, options?: { overwrite?: boolean }) {
    if (destination.exists && !options?.overwrite) {
      throw new Error(`destination (${destination.uri}) exists`);
    }
    fs.renameSync(this.filePath, destination.filePath);
    this.filePath = destination.filePath;
  }

  open() {
    const content = new Uint8Array(fs.readFileSync(this.filePath));
    const handle = {
      offset: 0,
      readBytes: (byteCount: number) => content.slice(handle.offset, handle.offset + byteCount),
      close: () => undefined,
    };
    return handle;
  }
}

export class Directory extends Entry {
  override get uri() {
    return `${super.uri}/`;
  }

  create() {
    fs.mkdirSync(this.filePath, { recursive: true });
  }

  list() {
    return fs
      .readdirSync(this.filePath, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {} as { cache: Directory; document: Directory };

/** Points `Paths` at subdirectories of `rootDirectory`. Call it before each test. */
export function setRootDirectory(rootDirectory: string): void {
  const rootUri = pathToFileURL(rootDirectory).href;
  Paths.cache = new Directory(rootUri, 'cache');
  Paths.document = new Directory(rootUri, 'documents');
  Paths.cache.create();
  Paths.document.create();
}
