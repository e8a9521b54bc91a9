/** An in-memory replacement for the part of expo-file-system that src/device uses. */

const DEFAULT_FREE_BYTES = 10_000_000_000;

export const mockDisk = {
  contents: new Map<string, Uint8Array>(),
  freeBytes: DEFAULT_FREE_BYTES,
  afterCopy: (): void => undefined,
};

export function resetMockDisk(): void {
  Object.assign(mockDisk, { contents: new Map(), freeBytes: DEFAULT_FREE_BYTES, afterCopy: () => undefined });
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  private listUris(): string[] {
    return [...mockDisk.contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return this.listUris().length > 0;
  }

  /** Directories exist only through their files. */
  create(): void {}

  delete(): void {
    this.listUris().forEach((uri) => mockDisk.contents.delete(uri));
  }

  list(): Entry[] {
    const names = new Set(this.listUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0] ?? ''));
    return [...names].map((name) => (new File(this, name).exists ? new File(this, name) : new Directory(this, name)));
  }
}

export class File extends Entry {
  private get content(): Uint8Array {
    const content = mockDisk.contents.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist.`);
    return content;
  }

  get exists(): boolean {
    return mockDisk.contents.has(this.uri);
  }

  get size(): number {
    return this.content.length;
  }

  get extension(): string {
    return /\.[^.]*$/.exec(this.name)?.[0] ?? '';
  }

  create(): void {
    mockDisk.contents.set(this.uri, new Uint8Array());
  }

  write(text: string): void {
    mockDisk.contents.set(this.uri, new TextEncoder().encode(text));
  }

  delete(): void {
    mockDisk.contents.delete(this.uri);
  }

  async copy(destination: File): Promise<void> {
    mockDisk.contents.set(destination.uri, this.content);
    mockDisk.afterCopy();
  }

  async move(destination: File): Promise<void> {
    mockDisk.contents.set(destination.uri, this.content);
    this.delete();
  }

  open(): object {
    const handle = {
      offset: 0,
      size: this.size,
      readBytes: (length: number) => this.content.slice(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) => {
        const content = new Uint8Array(Math.max(this.size, handle.offset + bytes.length));
        content.set(this.content);
        content.set(bytes, handle.offset);
        mockDisk.contents.set(this.uri, content);
      },
      close: () => undefined,
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  get availableDiskSpace(): number {
    return mockDisk.freeBytes;
  },
};
