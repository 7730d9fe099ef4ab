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

  constructor(
    readonly files: FeedFiles,
    readonly diagnostics: Diagnostics,
  ) {}

  /** Records that a row with this id was reported, so that references to it are not reported again. */
  rejectId(idColumn: string, id: string): void {
    this.rejectedIds.set(idColumn, (this.rejectedIds.get(idColumn) ?? new Set<string>()).add(id));
  }

  isIdRejected(idColumn: string, id: string): boolean {
    return this.rejectedIds.get(idColumn)?.has(id) ?? false;
  }

  /** Streams the valid rows to `handleRecord`, and reports every invalid value. */
  async forEachRecord<Schema extends z.ZodObject>(
    { file, schema, idColumn, maxRowCount }: FeedTable<Schema>,
    handleRecord: (record: z.output<Schema>, line: number) => void,
  ): Promise<void> {
    await checkLineLimits(this.files.openFile(file), file, maxRowCount);
    let columns: [name: string, index: number][] | undefined;
    let invalidRowCount = 0;

    for await (const row of readCsvRows(this.files.openFile(file), file)) {
      if (!columns) {
        columns = locateColumns(schema, row, file);
        continue;
      }
      const { cells, line } = row;
      const values: Record<string, string | undefined> = {};
      for (const [name, index] of columns) values[name] = cells[index] || undefined;
      const result = schema.safeParse(values);
      if (result.success) {
        handleRecord(result.data, line);
        continue;
      }

      for (const { path, message } of result.error.issues) {
        const column = String(path[0]);
        this.diagnostics.addError({ file, line }, `${column} ${message}`, values[column] ?? '');
      }
      if (idColumn) this.rejectId(idColumn, values[idColumn] ?? '');
      invalidRowCount += 1;
      if (invalidRowCount === MAX_INVALID_ROW_COUNT) {
        throw new SourceError({ file, line }, `Reading stopped after ${MAX_INVALID_ROW_COUNT} invalid rows`);
      }
    }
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
}

/** Returns the index of each schema column in `header`. Extra columns are ignored. */
function locateColumns(schema: z.ZodObject, header: CsvRow, file: string): [string, number][] {
  const columns = Object.keys(schema.shape).map((name): [string, number] => [
    name,
    header.cells.indexOf(name),
  ]);
  const missingNames = columns
    .filter(([name, index]) => index === -1 && !schema.shape[name].safeParse(undefined).success)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    const message = `The header lacks the required columns ${missingNames.join(', ')}`;
    throw new SourceError({ file, line: header.line }, message, header.cells.join(','));
  }
  return columns.filter(([, index]) => index !== -1);
}
