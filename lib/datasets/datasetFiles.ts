import { z } from 'zod';

import type { AppDependencies } from '../dependencies/appDependencies';
import type { FileStorage } from '../dependencies/fileStorage';
import { deleteRecord, readRecords, writeRecord } from '../storage/records';
import { provenanceSchema, type Dataset } from '../timetable/datasetSchema';
import { DatasetValidationError, validateDataset } from '../timetable/datasetValidation';
import { DatasetError } from './datasetError';
import { manifestEntrySchema, type ManifestEntry } from './manifestSchema';

const POINTER_KEY_PREFIX = 'installedDataset/';

const installedDatasetSchema = manifestEntrySchema.extend({ provenance: provenanceSchema });
/** Names the one file of an island that is in use. Writing it is the commit point of an install. */
const pointerSchema = z.object({ formatVersion: z.literal(1), dataset: installedDatasetSchema });

export type InstalledDataset = z.infer<typeof installedDatasetSchema>;

type FileDependencies = Pick<AppDependencies, 'fileStorage' | 'computeSha256'>;

function getDirectoryPath(islandId: string): string {
  return `datasets/${islandId}`;
}

function getFileName({ datasetVersion }: ManifestEntry): string {
  return `${datasetVersion}.json`;
}

function getFilePath(entry: ManifestEntry): string {
  return `${getDirectoryPath(entry.id)}/${getFileName(entry)}`;
}

function assertMatchesEntry({ formatVersion, island }: Dataset, entry: ManifestEntry): void {
  const actual = { ...island, formatVersion };
  for (const field of ['formatVersion', 'id', 'datasetVersion', 'validFrom', 'validTo'] as const) {
    if (actual[field] === entry[field]) continue;
    throw new DatasetError('corrupt', `${field} is ${actual[field]}; the manifest has ${entry[field]}`);
  }
}

/**
 * Resolves to the text at `path` when its bytes have the checksum of `entry`. The file is read twice, so that
 * both hashing and UTF-8 decoding run in native code.
 */
async function readVerifiedText(
  { fileStorage, computeSha256 }: FileDependencies,
  path: string,
  entry: ManifestEntry,
): Promise<string> {
  const bytes = await fileStorage.readBytes(path);
  if (bytes?.length !== entry.byteLength) {
    throw new DatasetError('storage', `${path} does not hold the ${entry.byteLength} bytes written`);
  }
  if ((await computeSha256(bytes)) !== entry.checksum) {
    throw new DatasetError('corrupt', `${path} does not have the checksum ${entry.checksum}`);
  }
  const text = await fileStorage.readText(path);
  if (text === null) throw new DatasetError('storage', `${path} does not exist`);
  return text;
}

async function parseAndValidate(text: string, onProgress: (fraction: number) => void): Promise<Dataset> {
  try {
    return await validateDataset(JSON.parse(text), onProgress);
  } catch (error) {
    const code = error instanceof DatasetValidationError && error.code !== 'invalid' ? error.code : 'corrupt';
    throw new DatasetError(code, String(error), error);
  }
}

/** Deletes an island's temporary and superseded files. A file that remains is retried at the next launch. */
async function deleteUnusedFiles(fileStorage: FileStorage, islandId: string, usedFileName: string | null) {
  const directoryPath = getDirectoryPath(islandId);
  const files = await fileStorage.listFiles(directoryPath).catch(() => []);
  const unusedFiles = files.filter(({ name }) => name !== usedFileName);
  await Promise.allSettled(unusedFiles.map(({ name }) => fileStorage.deleteFile(`${directoryPath}/${name}`)));
}

/**
 * Writes `bytes` to a temporary file, verifies that file, renames it and then switches the pointer.
 * An interruption at any step leaves the pointer on a complete file.
 */
export async function installDatasetFile(
  dependencies: FileDependencies,
  entry: ManifestEntry,
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<{ installed: InstalledDataset; dataset: Dataset }> {
  if (bytes.length !== entry.byteLength) {
    throw new DatasetError('corrupt', `${entry.url} has ${bytes.length} bytes; expected ${entry.byteLength}`);
  }
  const { fileStorage } = dependencies;
  const temporaryPath = `${getFilePath(entry)}.download`;
  try {
    await fileStorage.writeBytes(temporaryPath, bytes);
    const text = await readVerifiedText(dependencies, temporaryPath, entry);
    const dataset = await parseAndValidate(text, onProgress);
    assertMatchesEntry(dataset, entry);
    await fileStorage.moveFile(temporaryPath, getFilePath(entry));
    const { provenance } = dataset;
    const installed = { ...entry, isSample: provenance.isSample, provenance };
    const pointer: z.infer<typeof pointerSchema> = { formatVersion: 1, dataset: installed };
    await writeRecord(POINTER_KEY_PREFIX + entry.id, pointer);
    await deleteUnusedFiles(fileStorage, entry.id, getFileName(entry));
    return { installed, dataset };
  } catch (error) {
    await Promise.allSettled([fileStorage.deleteFile(temporaryPath)]);
    throw error;
  }
}

/** Reads a file that was validated at install. Rejects when it is missing or any byte has changed. */
export async function readDatasetFile(
  dependencies: FileDependencies,
  installed: InstalledDataset,
): Promise<Dataset> {
  const text = await readVerifiedText(dependencies, getFilePath(installed), installed);
  const dataset = JSON.parse(text) as Dataset;
  assertMatchesEntry(dataset, installed);
  return dataset;
}

export async function uninstallDatasetFile(fileStorage: FileStorage, islandId: string): Promise<void> {
  await deleteRecord(POINTER_KEY_PREFIX + islandId);
  await deleteUnusedFiles(fileStorage, islandId, null);
}

interface StoredDataset {
  islandId: string;
  /** Null when the pointer is unreadable. */
  installed: InstalledDataset | null;
  isDamaged: boolean;
}

/** Reads the pointers of `islandIds`, checks each file's size, and deletes what an interrupted install left. */
export async function recoverStoredDatasets(
  fileStorage: FileStorage,
  islandIds: readonly string[],
): Promise<StoredDataset[]> {
  const pointers = await readRecords(pointerSchema, POINTER_KEY_PREFIX);
  const recoverIsland = async (islandId: string): Promise<StoredDataset> => {
    const pointer = pointers.find(({ id }) => id === islandId);
    if (!pointer) {
      await deleteUnusedFiles(fileStorage, islandId, null);
      return { islandId, installed: null, isDamaged: false };
    }
    const installed = pointer.value?.dataset;
    if (installed?.id !== islandId) return { islandId, installed: null, isDamaged: true };
    await deleteUnusedFiles(fileStorage, islandId, getFileName(installed));
    const files = await fileStorage.listFiles(getDirectoryPath(islandId)).catch(() => []);
    const file = files.find(({ name }) => name === getFileName(installed));
    return { islandId, installed, isDamaged: file?.byteLength !== installed.byteLength };
  };
  return Promise.all(islandIds.map(recoverIsland));
}
