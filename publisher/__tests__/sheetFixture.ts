import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { Dataset } from '../../lib/timetable/datasetSchema';
import { isServiceActive } from '../../lib/timetable/serviceCalendar';
import { buildDataset } from '../buildDataset';
import { Diagnostics, formatDiagnostic, type Severity } from '../source/diagnostics';

/** Maps a relative path to its content. Null omits the file. */
export type SourceFiles = Record<string, string | Buffer | null>;

export const TODAY = '2027-01-11';
export const TABLE_FILE = 'tables/1.csv';

export function createIslandSheet(overrides: Record<string, string> = {}): string {
  const fields = {
    operator: 'Test Buses',
    source: 'Printed table',
    credit: 'Test Buses',
    'checked on': '2026-12-15',
    'valid from': '2027-01-01',
    'valid to': '2027-03-31',
    'valid to set by': 'operator',
    sample: 'no',
    ...overrides,
  };
  return Object.entries(fields)
    .map((row) => row.join(','))
    .join('\n');
}

export function createTable(...rows: string[]): string {
  return ['Line,1', 'Direction,outbound', ...rows].join('\n');
}

/** Three stops on Pico's meridian 28.3° W. Bravo is a quarter of the way from Alfa to São Carlos. */
export const BASE_FILES: Record<string, string> = {
  'island.csv': createIslandSheet(),
  'stops.csv': 'name,lat,lon\nAlfa,38.44,-28.3\nBravo,38.45,-28.3\nSão Carlos,38.48,-28.3',
  'routes.csv': 'line,name,colour\n1,Alfa - São Carlos,#1D3E8C',
  'holidays.csv': 'date,name\n2027-02-16,Feriado',
  [TABLE_FILE]: createTable('Days,Daily', 'Alfa,07:30', 'Bravo,', 'São Carlos,08:10'),
};

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'carreira-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function writeFiles(files: SourceFiles): string {
  const directory = createTemporaryDirectory();
  for (const [file, content] of Object.entries(files)) {
    if (content === null) continue;
    mkdirSync(dirname(join(directory, file)), { recursive: true });
    writeFileSync(join(directory, file), content);
  }
  return directory;
}

export function writeSheets(overrides: SourceFiles = {}): string {
  return writeFiles({ ...BASE_FILES, ...overrides });
}

export function listMessages(diagnostics: Diagnostics, severity: Severity): string[] {
  return diagnostics
    .listDiagnostics()
    .filter((diagnostic) => diagnostic.severity === severity)
    .map(formatDiagnostic);
}

export async function buildSource(sourcePath: string, { islandId = 'pico', today = TODAY } = {}) {
  const diagnostics = new Diagnostics();
  const dataset = await buildDataset({ islandId, sourcePath, today }, diagnostics);
  return {
    dataset,
    errors: listMessages(diagnostics, 'error'),
    warnings: listMessages(diagnostics, 'warning'),
    notes: listMessages(diagnostics, 'note'),
  };
}

export function buildSheets(overrides: SourceFiles = {}) {
  return buildSource(writeSheets(overrides));
}

export async function buildValidSheets(overrides: SourceFiles = {}): Promise<Dataset> {
  const { dataset, errors } = await buildSheets(overrides);
  if (!dataset) throw new Error(`Expected valid sheets, but got:\n${errors.join('\n')}`);
  return dataset;
}

/** Describes each trip that runs on `date` as its calls, such as "alfa 07:30, bravo ~07:40". */
export function describeTrips({ services, trips, stopTimes }: Dataset, date: string): string[] {
  const serviceIds = services
    .filter((service) => isServiceActive(service, date))
    .map((service) => service.id);
  return trips
    .filter((trip) => serviceIds.includes(trip.serviceId))
    .map((trip) =>
      stopTimes
        .filter((stopTime) => stopTime.tripId === trip.id)
        .map(
          ({ stopId, timeSource, departure }) =>
            `${stopId} ${timeSource === 'estimated' ? '~' : ''}${departure.slice(0, 5)}`,
        )
        .join(', '),
    );
}
