import { SourceError } from '../source/diagnostics';

const MAX_LINE_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/**
 * Refuses a file with too many rows, or an overlong one, in a fraction of the time that parsing it takes.
 * GTFS forbids line breaks inside values, so every non-empty line after the header is one row.
 */
export async function checkLineLimits(
  chunks: AsyncIterable<Buffer>,
  file: string,
  maxRowCount: number,
): Promise<void> {
  let line = 1;
  let lineByteCount = 0;
  let rowCount = -1;
  for await (const chunk of chunks) {
    for (let byteIndex = 0; byteIndex < chunk.length; byteIndex += 1) {
      const byte = chunk[byteIndex];
      if (byte === LINE_FEED) line += 1;
      lineByteCount = byte === LINE_FEED || byte === CARRIAGE_RETURN ? 0 : lineByteCount + 1;
      if (lineByteCount === 1) rowCount += 1;

      if (rowCount > maxRowCount) {
        throw new SourceError({ file, line }, `The file exceeds the limit of ${maxRowCount} rows`);
      }
      if (lineByteCount > MAX_LINE_BYTES) {
        throw new SourceError({ file, line }, `The line exceeds the limit of ${MAX_LINE_BYTES} bytes`);
      }
    }
  }
}
