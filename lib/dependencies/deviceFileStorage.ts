import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './fileStorage';

// The document directory's absolute path changes between iOS app updates, so each call resolves it again.
function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const deviceFileStorage: FileStorage = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async readBytes(path) {
    const file = resolveFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeBytes(path, bytes) {
    const file = resolveFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },

  async moveFile(sourcePath, targetPath) {
    const sourceFile = resolveFile(sourcePath);
    // With `overwrite`, iOS deletes the target before it finds that the source is missing.
    if (!sourceFile.exists) throw new Error(`Cannot move "${sourcePath}": the file does not exist`);
    const targetFile = resolveFile(targetPath);
    createParentDirectory(targetFile);
    await sourceFile.move(targetFile, { overwrite: true });
  },

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },

  async listFiles(directoryPath) {
    const directory = resolveDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteLength: file.size }));
  },
};
