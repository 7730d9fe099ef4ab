import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';

import { buildDataset } from '../../buildDataset';
import { Diagnostics, formatDiagnostic } from '../../source/diagnostics';
import { readGtfsFeed } from '../readGtfsFeed';

/** The lines of each file. Null omits a default file. */
export type FeedLines = Record<string, string[] | null>;
export type FileContents = Record<string, Buffer>;

export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** One weekday trip on Pico, through three stops from west to east. */
export const DEFAULT_FEED = {
  'agency.txt': ['agency_name,agency_url,agency_timezone', 'Pico Bus,https://example.org,Atlantic/Azores'],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Alfa,38.47,-28.44',
    'B,Bravo,38.47,-28.43',
    'C,Charlie,38.47,-28.40',
  ],
  'routes.txt': ['route_id,route_short_name,route_long_name,route_type', 'R,1,Alfa - Charlie,3'],
  'calendar.txt': [CALENDAR_HEADER, 'S,1,1,1,1,1,0,0,20270104,20270228'],
  'trips.txt': ['route_id,service_id,trip_id', 'R,S,T'],
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    'T,08:00:00,08:00:00,A,1',
    'T,08:10:00,08:10:00,B,2',
    'T,08:20:00,08:20:00,C,3',
  ],
};

export function buildFeedFiles(overrides: FeedLines = {}): FileContents {
  const files = Object.entries<string[] | null>({ ...DEFAULT_FEED, ...overrides });
  return Object.fromEntries(
    files.flatMap(([file, lines]) => (lines ? [[file, Buffer.from(lines.join('\n'))]] : [])),
  );
}

function encodeIntegers(byteLength: 2 | 4, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(byteLength * values.length);
  values.forEach((value, index) => buffer.writeUIntLE(value, index * byteLength, byteLength));
  return buffer;
}

/** Writes a deflated zip archive. `declared` replaces the true size or CRC-32 of every entry. */
export function buildZip(
  files: FileContents,
  declared: { byteLength?: number; checksum?: number } = {},
): Buffer {
  let entries = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const [file, content] of Object.entries(files)) {
    const [name, data] = [Buffer.from(file), deflateRawSync(content)];
    const header = Buffer.concat([
      encodeIntegers(2, 20, 0, 8, 0, 0),
      encodeIntegers(
        4,
        declared.checksum ?? crc32(content),
        data.length,
        declared.byteLength ?? content.length,
      ),
      encodeIntegers(2, name.length, 0),
    ]);
    const directoryFields = [
      encodeIntegers(2, 20),
      header,
      Buffer.alloc(10),
      encodeIntegers(4, entries.length),
    ];
    directory = Buffer.concat([directory, encodeIntegers(4, 0x02014b50), ...directoryFields, name]);
    entries = Buffer.concat([entries, encodeIntegers(4, 0x04034b50), header, name, data]);
  }
  const entryCount = Object.keys(files).length;
  const endFields = [
    encodeIntegers(2, entryCount, entryCount),
    encodeIntegers(4, directory.length, entries.length),
  ];
  return Buffer.concat([entries, directory, encodeIntegers(4, 0x06054b50, 0), ...endFields, Buffer.alloc(2)]);
}

async function runOnFiles<Result>(
  files: FileContents,
  run: (directory: string, diagnostics: Diagnostics) => Promise<Result>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'carreira-gtfs-'));
  try {
    await Promise.all(
      Object.entries(files).map(([file, content]) => writeFile(path.join(directory, file), content)),
    );
    const diagnostics = new Diagnostics();
    const result = await diagnostics.catchSourceError(() => run(directory, diagnostics));
    const listMessages = (severity: string) =>
      diagnostics
        .listDiagnostics()
        .filter((diagnostic) => diagnostic.severity === severity)
        .map(formatDiagnostic);
    return {
      result,
      errors: listMessages('error'),
      warnings: listMessages('warning'),
      notes: listMessages('note'),
    };
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs the GTFS reader alone, and expects no error. */
export async function readFeed(overrides: FeedLines = {}) {
  const { result, errors } = await runOnFiles(buildFeedFiles(overrides), readGtfsFeed);
  expect(errors).toEqual([]);
  return result!;
}

/** Runs the reader, verification and compilation on a directory that holds `files`. */
export async function importFiles(files: FileContents) {
  const { result: dataset, ...messages } = await runOnFiles(files, (sourcePath, diagnostics) =>
    buildDataset({ islandId: 'pico', sourcePath, today: '2027-01-04' }, diagnostics),
  );
  return { dataset, ...messages };
}

export function importFeed(overrides: FeedLines = {}) {
  return importFiles(buildFeedFiles(overrides));
}
