import type { z } from 'zod';

import { readCsvRows, type CsvRow } from '../source/csv';
import { SourceError, type Diagnostics } from '../source/diagnostics';
import type { SourceLocation } from '../source/sourceModel';
import { checkLineLimits } from './checkLineLimits';
import type { FeedFiles } from './feedFiles';
import type { FeedTable } from './tableSchemas';

/** Past this count the fault is systematic, and reading on only delays the report. */
const MAX_INVALID_ROW_COUNT = 10_000;

export type FeedRecord<Table extends { schema: z.ZodObject }> = z.output<Table['schema']> & {
  location: Required<SourceLocation>;
};

/** Reads a feed's files as validated records. A file that the feed lacks has no records. */
export class FeedReader {
  private readonly rejectedIds = new Map<string, Set<string>>();
  private readonly unreadableIdColumns = new Set<string>();

  constructor(
    readonly files: FeedFiles,
    readonly diagnostics: Diagnostics,
  ) {}

  /** Records that a row with this id was reported, so that references to it are not reported again. */
  rejectId(idColumn: string, id: string): void {
    this.rejectedIds.set(idColumn, (this.rejectedIds.get(idColumn) ?? new Set<string>()).add(id));
  }

  /** True for every id of `idColumn` when a file that holds such ids is unreadable. */
  isIdRejected(idColumn: string, id: string): boolean {
    return this.unreadableIdColumns.has(idColumn) || (this.rejectedIds.get(idColumn)?.has(id) ?? false);
  }

  /**
   * Streams the valid rows to `handleRecord`, and reports every invalid value. A malformed file is reported and
   * the other files are still read. Throws a `SourceError` when the file exceeds a limit or cannot be opened.
   */
  async forEachRecord<Schema extends z.ZodObject>(
    table: FeedTable<Schema>,
    handleRecord: (record: z.output<Schema>, line: number) => void,
  ): Promise<void> {
    const { file, idColumn, maxRowCount } = table;
    if (!this.files.fileNames.includes(file)) return;
    await checkLineLimits(this.files.openFile(file), file, maxRowCount);
    const result = await this.diagnostics.catchSourceError(() => this.parseRecords(table, handleRecord));
    if (result === null && idColumn) this.unreadableIdColumns.add(idColumn);
  }

  async listRecords<Schema extends z.ZodObject>(
    table: FeedTable<Schema>,
  ): Promise<FeedRecord<FeedTable<Schema>>[]> {
    const records: FeedRecord<FeedTable<Schema>>[] = [];
    await this.forEachRecord(table, (record, line) => {
      records.push({ ...record, location: { file: table.file, line } });
    });
    return records;
  }

  private async parseRecords<Schema extends z.ZodObject>(
    { file, schema, idColumn }: FeedTable<Schema>,
    handleRecord: (record: z.output<Schema>, line: number) => void,
  ): Promise<void> {
    let header: FeedHeader | undefined;
    let invalidRowCount = 0;

    for await (const row of readCsvRows(this.files.openFile(file), file)) {
      if (!header) {
        header = parseHeader(schema, row, file);
        continue;
      }
      const { cells, line } = row;
      const values: Record<string, string | undefined> = {};
      for (const [name, index] of header.columns) values[name] = cells[index] || undefined;
      const extraCell = cells.slice(header.cellCount).find((cell) => cell !== '');
      const result = schema.safeParse(values);
      if (extraCell !== undefined) {
        const message = 'A cell has no column header; quote a value that contains a comma';
        this.diagnostics.addError({ file, line }, message, extraCell);
      } else if (result.success) {
        handleRecord(result.data, line);
        continue;
      }

      for (const { path, message } of result.error?.issues ?? []) {
        const column = String(path[0]);
        this.diagnostics.addError({ file, line }, `${column} ${message}`, values[column] ?? '');
      }
      if (idColumn) this.rejectId(idColumn, values[idColumn] ?? '');
      invalidRowCount += 1;
      if (invalidRowCount === MAX_INVALID_ROW_COUNT) {
        throw new SourceError({ file, line }, `Reading stopped after ${MAX_INVALID_ROW_COUNT} invalid rows`);
      }
    }
    if (!header) throw new SourceError({ file }, 'The file is empty; it needs at least a header row');
  }
}

interface FeedHeader {
  /** The schema's columns that the file has. Other columns are ignored. */
  columns: [name: string, index: number][];
  cellCount: number;
}

/** Matches in any letter case, because an ignored "Pickup_Type" would change the timetable. */
function parseHeader(schema: z.ZodObject, { cells, line }: CsvRow, file: string): FeedHeader {
  const headerNames = cells.map((cell) => cell.toLowerCase());
  const names = Object.keys(schema.shape);
  const missingNames = names.filter(
    (name) => !headerNames.includes(name) && !schema.shape[name].safeParse(undefined).success,
  );
  if (missingNames.length > 0) {
    const message = `The first row must be a comma-separated header with ${missingNames.join(', ')}`;
    throw new SourceError({ file, line }, message, cells.join(','));
  }
  const duplicateName = names.find((name) => headerNames.indexOf(name) !== headerNames.lastIndexOf(name));
  if (duplicateName) throw new SourceError({ file, line }, 'Duplicate column', duplicateName);
  return {
    columns: names
      .filter((name) => headerNames.includes(name))
      .map((name) => [name, headerNames.indexOf(name)]),
    cellCount: cells.length,
  };
}
