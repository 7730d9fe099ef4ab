import { pipeline, type Readable } from 'node:stream';

import { CsvError, parse, type Info } from 'csv-parse';

import { SourceError } from './diagnostics';

export interface CsvRow {
  /** Trimmed. Rows can differ in length. */
  cells: string[];
  /** The line on which the row ends, starting at 1. */
  line: number;
}

const MAX_ROW_BYTES = 1024 * 1024;

/** Decoding replaces invalid UTF-8 with U+FFFD, and UTF-16 or binary content contains NUL. */
const INVALID_TEXT_PATTERN = /[\uFFFD\0]/;

async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/**
 * Streams the non-empty rows of a UTF-8 CSV file, without its byte-order mark. Leaving the loop destroys `input`.
 * Throws a `SourceError` for invalid encoding or quoting, and rethrows any error of `input`.
 */
export async function* readCsvRows(input: Readable, file: string, delimiter = ','): AsyncGenerator<CsvRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  });
  // `pipeline` destroys `parser` with any upstream error, which the loop below then throws.
  pipeline(input, decodeUtf8, parser, () => undefined);
  try {
    for await (const { record, info } of parser as AsyncIterable<{ record: string[]; info: Info }>) {
      const invalidCell = record.find((cell) => INVALID_TEXT_PATTERN.test(cell));
      if (invalidCell !== undefined) {
        const message = 'The file is not UTF-8 text; save it as "CSV UTF-8"';
        throw new SourceError({ file, line: info.lines }, message, invalidCell);
      }
      yield { cells: record.map((cell) => cell.trim()), line: info.lines };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SourceError({ file, line: parser.info.lines }, 'The file is not valid CSV', error.message);
  }
}
