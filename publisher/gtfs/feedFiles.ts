import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';

import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { MAX_DATASET_BYTES } from '../../lib/timetable/datasetSchema';
import { SourceError } from '../source/diagnostics';

const MAX_ZIP_ENTRY_COUNT = 1000;
/** Wider than GTFS allows, so that a misnamed file such as "Calendar_Dates.csv" can be reported. */
const FEED_FILE_NAME_PATTERN = /^[a-z_]+(\.(txt|csv))+$/i;

interface FeedFile {
  /** The size after decompression. */
  byteLength: number;
  readChunks(): AsyncIterable<Buffer>;
}

export interface FeedFiles {
  fileNames: string[];
  /** The stream fails with a `SourceError` when the file is unreadable. */
  openFile(file: string): Readable;
  close(): void;
}

function toSourceError(error: unknown, file: string, message: string): SourceError {
  return error instanceof SourceError ? error : new SourceError({ file }, message, (error as Error).message);
}

/** yauzl stops an entry that expands past its declared size, but does not verify its CRC-32. */
async function* readZipEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('CRC-32 mismatch');
}

/** Ignores directory names, so that an archive of the feed's enclosing directory is also a feed. */
async function listZipFiles(zipFile: ZipFile, zipName: string): Promise<Map<string, FeedFile>> {
  if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
    const message = `The archive has more than ${MAX_ZIP_ENTRY_COUNT} entries`;
    throw new SourceError({ file: zipName }, message, String(zipFile.entryCount));
  }
  const files = new Map<string, FeedFile>();
  for await (const entry of zipFile.eachEntry()) {
    const file = path.posix.basename(entry.fileName);
    if (!FEED_FILE_NAME_PATTERN.test(file)) continue;
    if (files.has(file)) {
      throw new SourceError({ file: zipName }, 'The archive has two files of one name', entry.fileName);
    }
    files.set(file, { byteLength: entry.uncompressedSize, readChunks: () => readZipEntry(zipFile, entry) });
  }
  return files;
}

async function listDirectoryFiles(directory: string): Promise<Map<string, FeedFile>> {
  const files = new Map<string, FeedFile>();
  for (const file of await readdir(directory)) {
    if (!FEED_FILE_NAME_PATTERN.test(file)) continue;
    const filePath = path.join(directory, file);
    files.set(file, {
      byteLength: (await stat(filePath)).size,
      readChunks: () => createReadStream(filePath),
    });
  }
  return files;
}

function checkFileSizes(files: Map<string, FeedFile>): void {
  for (const [file, { byteLength }] of files) {
    if (byteLength > MAX_DATASET_BYTES) {
      const message = `The uncompressed file exceeds the limit of ${MAX_DATASET_BYTES / 1024 / 1024} MB`;
      throw new SourceError({ file }, message, `${byteLength} bytes`);
    }
  }
}

async function* readFeedFile(files: Map<string, FeedFile>, file: string): AsyncGenerator<Buffer> {
  try {
    yield* files.get(file)?.readChunks() ?? [];
  } catch (error) {
    throw toSourceError(error, file, 'The file cannot be read');
  }
}

/** Opens a zip archive or a directory without extracting anything. Sizes are checked before any file is read. */
export async function openFeedFiles(feedPath: string): Promise<FeedFiles> {
  const feedName = path.basename(feedPath);
  let zipFile: ZipFile | undefined;
  try {
    if (!(await stat(feedPath)).isDirectory()) zipFile = await openPromise(feedPath, { autoClose: false });
    const files = zipFile ? await listZipFiles(zipFile, feedName) : await listDirectoryFiles(feedPath);
    checkFileSizes(files);
    return {
      fileNames: [...files.keys()].sort(),
      openFile: (file) => Readable.from(readFeedFile(files, file), { objectMode: false }),
      close: () => zipFile?.close(),
    };
  } catch (error) {
    zipFile?.close();
    throw toSourceError(error, feedName, 'The feed is not a readable zip archive or directory');
  }
}
