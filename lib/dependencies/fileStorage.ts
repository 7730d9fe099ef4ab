export interface StoredFile {
  name: string;
  byteLength: number;
}

/** Files under the app's document directory. Paths are relative and use "/" separators. */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Resolves to null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Creates missing parent directories. Not atomic: an interruption can leave a partial file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames a file. An existing target is deleted first, so replacing one is not atomic. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Lists the files directly inside `directoryPath`; empty when it does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
}
