import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { readCsvRows, type CsvRow } from '../source/csv';
import { SourceError, type Diagnostics } from '../source/diagnostics';
import { hasErrorCode } from '../systemError';

export interface SheetDirectory {
  path: string;
  diagnostics: Diagnostics;
}

/** Identifies the row that gives a sheet its structure. */
interface SheetHeader {
  description: string;
  matches(cells: string[]): boolean;
}

export interface Sheet {
  file: string;
  /** Cells are in Unicode NFC, with single spaces. */
  rows: CsvRow[];
  headerIndex: number;
}

const MAX_SHEET_BYTES = 16 * 1024 * 1024;
const MAX_ROW_COUNT = 100_000;
const MAX_HEADER_LINE = 100;
const DELIMITERS = [',', ';', '\t'];

async function readSheetBytes(path: string, file: string): Promise<Buffer> {
  try {
    const { size } = await stat(path);
    if (size <= MAX_SHEET_BYTES) return await readFile(path);
    throw new SourceError({ file }, `The sheet exceeds the limit of ${MAX_SHEET_BYTES} bytes`, String(size));
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) throw new SourceError({ file }, 'The required sheet is missing');
    throw error;
  }
}

/** Returns null when `header` does not appear with this `delimiter`. */
async function parseSheet(bytes: Buffer, file: string, header: SheetHeader, delimiter: string) {
  const rows: CsvRow[] = [];
  let headerIndex: number | null = null;
  for await (const { cells, line } of readCsvRows(Readable.from(splitChunks(bytes)), file, delimiter)) {
    const row = { cells: cells.map((cell) => cell.normalize('NFC').replace(/\s+/g, ' ')), line };
    if (headerIndex === null && header.matches(row.cells)) headerIndex = rows.length;
    if (headerIndex === null && line > MAX_HEADER_LINE) return null;
    if (rows.push(row) > MAX_ROW_COUNT) {
      throw new SourceError({ file, line }, `The sheet exceeds the limit of ${MAX_ROW_COUNT} rows`);
    }
  }
  return headerIndex === null ? null : { file, rows, headerIndex };
}

/** The parser consumes a whole chunk at once, so small chunks let a reader stop early. */
function* splitChunks(bytes: Buffer): Generator<Buffer> {
  const chunkLength = 64 * 1024;
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    yield bytes.subarray(offset, offset + chunkLength);
  }
}

/**
 * Reads `file` with the delimiter under which `header` appears. Returns null after reporting a file that is
 * missing, malformed or without that header.
 */
export function readSheet(
  { path, diagnostics }: SheetDirectory,
  file: string,
  header: SheetHeader,
): Promise<Sheet | null> {
  return diagnostics.catchSourceError(async () => {
    const bytes = await readSheetBytes(join(path, file), file);
    const parseErrors: SourceError[] = [];
    for (const delimiter of DELIMITERS) {
      try {
        const sheet = await parseSheet(bytes, file, header, delimiter);
        if (sheet) return sheet;
      } catch (error) {
        // Quoting that is valid under one delimiter can be invalid under another.
        if (!(error instanceof SourceError)) throw error;
        parseErrors.push(error);
      }
    }
    // The delimiter that parsed furthest is the file's own.
    const [furthestError] = parseErrors.sort((a, b) => (b.location.line ?? 0) - (a.location.line ?? 0));
    if (furthestError) throw furthestError;
    const [firstLine] = bytes
      .toString()
      .trim()
      .split(/[\r\n]/, 1);
    const message = `Expected ${header.description}, separated by commas, semicolons or tabs; the sheet starts with`;
    throw firstLine === ''
      ? new SourceError({ file }, 'The sheet is empty')
      : new SourceError({ file }, message, firstLine);
  });
}

export function listFilledCells({ cells }: CsvRow): string[] {
  return cells.filter((cell) => cell !== '');
}
