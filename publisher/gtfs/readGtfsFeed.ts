import path from 'node:path';

import { getDistanceToIslandMeters, ISLANDS, type BundledIsland } from '../../lib/islands';
import { SourceError, type Diagnostics } from '../source/diagnostics';
import { reportMisnamedFiles } from '../source/fileNames';
import type { SourceStop, SourceTimetable, SourceTrip } from '../source/sourceModel';
import { expandFrequencies } from './expandFrequencies';
import { openFeedFiles, type FeedFiles } from './feedFiles';
import { FeedReader } from './feedReader';
import { groupPlaces } from './groupPlaces';
import { inferDirections } from './inferDirections';
import { collapseSpaces, createNameFormatter, type NameFormatter } from './nameFormatter';
import { readCalendars } from './readCalendars';
import { AZORES_TIME_ZONE, readMetadata } from './readMetadata';
import { readRoutes } from './readRoutes';
import { readRouteShapes } from './readRouteShapes';
import { readStops } from './readStops';
import { readTrips } from './readTrips';

/** The feed needs one file of each inner list. */
const REQUIRED_FILES = [
  ['agency.txt'],
  ['stops.txt'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

const OPTIONAL_FILES = ['frequencies.txt', 'shapes.txt', 'feed_info.txt', 'attributions.txt'];

const ISLAND_SAMPLE_STOP_COUNT = 20;

function checkRequiredFiles(files: FeedFiles, feedPath: string): void {
  const missingFiles = REQUIRED_FILES.filter(
    (alternatives) => !alternatives.some((file) => files.fileNames.includes(file)),
  );
  if (missingFiles.length === 0) return;
  const names = missingFiles.map((alternatives) => alternatives.join(' or ')).join(', ');
  throw new SourceError({ file: path.basename(feedPath) }, 'The feed lacks required files', names);
}

/** Goes by position, so that the result does not depend on the island id under which the feed is published. */
function findFeedIsland(stops: readonly SourceStop[]): BundledIsland | undefined {
  const sampleStops = stops.slice(0, ISLAND_SAMPLE_STOP_COUNT);
  return ISLANDS.find((island) => sampleStops.some((stop) => getDistanceToIslandMeters(island, stop) === 0));
}

/** A name that changes is kept as an alias, because it is what the stop's sign shows. */
function formatStop(stop: SourceStop, formatName: NameFormatter): SourceStop {
  const name = formatName(stop.name);
  const originalNames = new Set([stop.name, ...stop.aliases].map(collapseSpaces));
  return { ...stop, name, aliases: [...originalNames].filter((alias) => alias !== name) };
}

function dependsOnRejectedRow(trip: SourceTrip, reader: FeedReader): boolean {
  return (
    reader.isIdRejected('trip_id', trip.id) ||
    reader.isIdRejected('route_id', trip.routeId) ||
    reader.isIdRejected('service_id', trip.calendarId) ||
    trip.calls.some((call) => reader.isIdRejected('stop_id', call.stopId))
  );
}

async function readTimetable(reader: FeedReader): Promise<SourceTimetable> {
  const { metadata, firstAgency, isPortuguese } = await readMetadata(reader);
  const feedStops = await readStops(reader);
  const calendars = await readCalendars(reader);
  const feedTrips = await readTrips(reader);

  const island = findFeedIsland(feedStops);
  if (island && firstAgency && firstAgency.agency_timezone !== AZORES_TIME_ZONE) {
    const message = `agency_timezone is not ${AZORES_TIME_ZONE}; check that the times are the island's local times`;
    reader.diagnostics.addWarning(firstAgency.location, message, firstAgency.agency_timezone ?? '');
  }
  const knownPlaces = (island?.knownPlaces ?? []).filter(({ kind }) => kind === 'town' || kind === 'village');
  const formatName = createNameFormatter({
    isPortuguese,
    localityNames: knownPlaces.flatMap((place) => [place.name, ...place.aliases]),
    stopNames: feedStops.map((stop) => stop.name),
  });

  const stops = feedStops.map((stop) => formatStop(stop, formatName));
  const trips = inferDirections(feedTrips, stops).map((trip) => ({
    ...trip,
    headsign: trip.headsign && formatName(trip.headsign),
  }));
  const expandedTrips = await expandFrequencies(reader, trips);
  const routes = await readRoutes(reader, await readRouteShapes(reader, feedTrips), formatName);

  return {
    metadata,
    stops,
    places: groupPlaces(stops, knownPlaces),
    routes,
    // Verification would report these trips again, as broken references or missing times.
    trips: expandedTrips.filter((trip) => !dependsOnRejectedRow(trip, reader)),
    calendars,
    holidays: [],
  };
}

/**
 * Reads a GTFS zip archive or directory. Invalid rows and files are reported to `diagnostics` and omitted.
 * Throws a `SourceError` when a required file is missing or a file cannot be opened, or when the feed exceeds a limit.
 */
export async function readGtfsFeed(feedPath: string, diagnostics: Diagnostics): Promise<SourceTimetable> {
  const files = await openFeedFiles(feedPath);
  try {
    reportMisnamedFiles(files.fileNames, [...REQUIRED_FILES.flat(), ...OPTIONAL_FILES], diagnostics);
    checkRequiredFiles(files, feedPath);
    return await readTimetable(new FeedReader(files, diagnostics));
  } finally {
    files.close();
  }
}
