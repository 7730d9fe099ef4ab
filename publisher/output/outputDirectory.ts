import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { manifestSchema, type Manifest, type ManifestEntry } from '../../lib/datasets/manifestSchema';
import { DATASET_FORMAT_VERSION, type Dataset } from '../../lib/timetable/datasetSchema';
import { SourceError } from '../source/diagnostics';
import { hasErrorCode } from '../systemError';
import { computeChecksum, type DatasetFile } from './datasetFile';

const MANIFEST_FILE = 'manifest.json';
const LOCK_FILE = '.manifest.lock';
const LOCK_RETRY_MILLISECONDS = 50;
const MAX_LOCK_ATTEMPTS = 60;

async function readOptionalFile(path: string): Promise<Buffer | null> {
  try {
    return await readFile(path);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}

/** Throws a `SourceError` for a damaged manifest, because replacing it would unpublish the other islands. */
export async function readManifest(outputDirectory: string): Promise<Manifest> {
  const file = join(outputDirectory, MANIFEST_FILE);
  const bytes = await readOptionalFile(file);
  if (!bytes) return { islands: [] };
  try {
    return manifestSchema.parse(JSON.parse(bytes.toString()));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SourceError(
      { file },
      'The manifest is damaged; restore it, or delete it and publish every island',
      cause,
    );
  }
}

/** Returns null when the file is missing, damaged or in another format version. */
export async function readPublishedDataset(
  outputDirectory: string,
  entry: ManifestEntry,
): Promise<Dataset | null> {
  const bytes = await readOptionalFile(join(outputDirectory, entry.url));
  if (!bytes || entry.formatVersion !== DATASET_FORMAT_VERSION || computeChecksum(bytes) !== entry.checksum) {
    return null;
  }
  // The checksum proves that these are the bytes that were validated at publication.
  return JSON.parse(bytes.toString()) as Dataset;
}

/** A reader of `path` gets either the previous or the new content, never a part. */
async function writeFileAtomically(path: string, content: Buffer | string): Promise<void> {
  const temporaryPath = join(dirname(path), `.${randomUUID()}.tmp`);
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function acquireLock(lockPath: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_LOCK_ATTEMPTS; attempt++) {
    try {
      return await writeFile(lockPath, '', { flag: 'wx' });
    } catch (error) {
      if (!hasErrorCode(error, 'EEXIST')) throw error;
      await setTimeout(LOCK_RETRY_MILLISECONDS);
    }
  }
  throw new SourceError(
    { file: lockPath },
    'Another publication holds this lock; if none is running, delete it',
  );
}

/**
 * Writes the dataset files and then replaces the manifest, keeping its other islands. No file is deleted, so a
 * client with an earlier manifest still finds the file that it names.
 */
export async function writePublication(outputDirectory: string, files: DatasetFile[]): Promise<Manifest> {
  for (const { entry, bytes } of files) await writeFileAtomically(join(outputDirectory, entry.url), bytes);

  // The manifest is read again under the lock, so concurrent publications keep each other's islands.
  const lockPath = join(outputDirectory, LOCK_FILE);
  await acquireLock(lockPath);
  try {
    const entries = [...(await readManifest(outputDirectory)).islands, ...files.map((file) => file.entry)];
    const entryById = new Map(entries.map((entry) => [entry.id, entry]));
    const manifest = { islands: [...entryById.values()].sort((a, b) => (a.id < b.id ? -1 : 1)) };
    await writeFileAtomically(join(outputDirectory, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
    return manifest;
  } finally {
    await rm(lockPath);
  }
}
