/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of an expo-sqlite connection that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SecureStore {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export interface StoredFile {
  path: string;
  bytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

/** Random access to a file, without loading it whole. */
export interface FileReader {
  bytes: number;
  readRange(start: number, end: number): Promise<Uint8Array>;
  close(): void;
}

/** Random-access output. Either call throws `not_enough_storage` when the disk fills. */
export interface FileWriter {
  writeRange(start: number, bytes: Uint8Array): void;
  close(): Promise<void>;
}

/** Files in the app's document directory. Each `path` is relative to it; parent directories are created as needed. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Lists the files below `directory`, recursively. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Lists the names of the files and directories in `directory` itself, without reading their sizes. */
  listEntryNames(directory: string): Promise<string[]>;
  getFreeBytes(): Promise<number>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates or truncates the file. */
  openWriter(path: string): Promise<FileWriter>;
  /** Throws `not_enough_storage` and leaves no partial file when the disk fills. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /**
   * Writes to `<path>.partial` and renames it when complete. A later call continues an interrupted download.
   * Throws `cancelled`, `offline`, `not_enough_storage`, `not_found` or `service_unavailable`.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Returns lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes temporary copies, exports and cached images. */
  clearCache(): Promise<void>;
}

export interface StorageAdapters {
  keyValueStore: KeyValueStore;
  openSqlConnection(): Promise<SqlConnection>;
  secureStore: SecureStore;
  files: FileStore;
}
