import type { FileStorage } from '../../lib/dependencies/fileStorage';

export const DATABASE_NAME = 'carreira-files';
export const STORE_NAME = 'files';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForRequest(request);
}

/** The keys of every file under `directoryPath`, at any depth. "0" is the character after "/". */
function getDirectoryRange(directoryPath: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}0`, false, true);
}

/** File storage for the browser preview, where expo-file-system is unavailable. Keys are paths. */
export function createIndexedDbFileStorage(): FileStorage {
  const databasePromise = openDatabase();

  async function openStoreForReading(): Promise<IDBObjectStore> {
    return (await databasePromise).transaction(STORE_NAME).objectStore(STORE_NAME);
  }

  /** Resolves when the transaction has committed, so that a reload cannot lose the change. */
  async function updateStore(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
    applyChange(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function readBytes(path: string): Promise<Uint8Array | null> {
    const store = await openStoreForReading();
    return (await waitForRequest<Uint8Array | undefined>(store.get(path))) ?? null;
  }

  return {
    readBytes,

    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },

    writeBytes: (path, bytes) => updateStore((store) => store.put(bytes, path)),

    async moveFile(sourcePath, targetPath) {
      const bytes = await readBytes(sourcePath);
      if (!bytes) throw new Error(`Cannot move "${sourcePath}": the file does not exist`);
      await updateStore((store) => {
        store.delete(sourcePath);
        store.put(bytes, targetPath);
      });
    },

    deleteFile: (path) => updateStore((store) => store.delete(path)),

    deleteDirectory: (path) => updateStore((store) => store.delete(getDirectoryRange(path))),

    async listFiles(directoryPath) {
      const store = await openStoreForReading();
      const range = getDirectoryRange(directoryPath);
      const [paths, contents] = await Promise.all([
        waitForRequest(store.getAllKeys(range)),
        waitForRequest<Uint8Array[]>(store.getAll(range)),
      ]);
      return paths
        .map((path, index) => ({
          name: String(path).slice(directoryPath.length + 1),
          byteLength: contents[index].byteLength,
        }))
        .filter(({ name }) => !name.includes('/'));
    },
  };
}
