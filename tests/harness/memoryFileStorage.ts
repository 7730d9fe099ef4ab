import type { FileStorage, StoredFile } from '../../lib/dependencies/fileStorage';

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();

  readText = async (path: string): Promise<string | null> => {
    const bytes = this.files.get(path);
    return bytes ? Buffer.from(bytes).toString('utf8') : null;
  };

  readBytes = async (path: string): Promise<Uint8Array | null> => this.files.get(path) ?? null;

  writeBytes = async (path: string, bytes: Uint8Array): Promise<void> => {
    this.files.set(path, new Uint8Array(bytes));
  };

  moveFile = async (sourcePath: string, targetPath: string): Promise<void> => {
    const bytes = this.files.get(sourcePath);
    if (!bytes) throw new Error(`Cannot move "${sourcePath}": the file does not exist`);
    this.files.delete(sourcePath);
    this.files.set(targetPath, bytes);
  };

  deleteFile = async (path: string): Promise<void> => {
    this.files.delete(path);
  };

  deleteDirectory = async (path: string): Promise<void> => {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  };

  listFiles = async (directoryPath: string): Promise<StoredFile[]> =>
    [...this.files]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, bytes]) => ({ name: path.slice(directoryPath.length + 1), byteLength: bytes.length }))
      .filter(({ name }) => !name.includes('/'));
}
