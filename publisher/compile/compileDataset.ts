import { findIsland } from '../../lib/islands';
import type { ValidityWindow } from '../../lib/timetable/calendar';
import {
  DATASET_FORMAT_VERSION,
  type Dataset,
  type DayType,
  type Place,
  type Route,
  type Service,
  type Stop,
  type StopTime,
  type Trip,
} from '../../lib/timetable/datasetSchema';
import { groupBy, indexById } from '../collections';
import { checkDatasetByteLength, checkStopTimeCount } from '../limits';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceStop, SourceTimetable, SourceTrip } from '../source/sourceModel';
import { verifyOverlaps } from '../verify/verifyOverlaps';
import { resolveCalendar } from './activeCalendar';
import { selectTrips, type SelectedTrip } from './selectTrips';
import { splitIntoServices } from './services';
import { buildStopTimes } from './stopTimes';

type GetStops = (trip: SourceTrip) => SourceStop[];

const TRIP_ID_SUFFIXES: Record<DayType, string> = { weekday: 'week', saturday: 'sat', sunday: 'sun' };

function buildServicesByCalendarId(source: SourceTimetable, window: ValidityWindow): Map<string, Service[]> {
  const holidayNameByDate = new Map(source.holidays.map(({ date, name }) => [date, name]));
  return new Map(
    source.calendars.map((calendar) => {
      const activeCalendar = resolveCalendar(calendar, window);
      return [
        calendar.id,
        activeCalendar ? splitIntoServices(calendar.id, activeCalendar, holidayNameByDate) : [],
      ];
    }),
  );
}

/** Refuses an oversized dataset before its stop times are built. The stop ids alone are a lower bound on its size. */
function checkLimits(selectedTrips: SelectedTrip[]): void {
  let stopTimeCount = 0;
  let idLength = 0;
  for (const { trip, services } of selectedTrips) {
    stopTimeCount += trip.calls.length * services.length;
    for (const call of trip.calls) idLength += call.stopId.length * services.length;
    checkStopTimeCount(stopTimeCount, trip.location);
    checkDatasetByteLength(idLength, trip.location);
  }
}

function buildStops(
  source: SourceTimetable,
  islandId: string,
  trips: SourceTrip[],
  diagnostics: Diagnostics,
) {
  const servedIds = new Set(trips.flatMap((trip) => trip.calls.map((call) => call.stopId)));
  const terminusIds = new Set(
    trips.flatMap(({ calls }) => [calls[0].stopId, calls[calls.length - 1].stopId]),
  );
  return source.stops.flatMap(({ id, name, aliases, lat, lon, location }): Stop[] => {
    if (servedIds.has(id))
      return [{ id, islandId, name, aliases, lat, lon, isTerminus: terminusIds.has(id) }];
    diagnostics.addNote(location, 'Dropped a stop that no trip serves', `${id} (${name})`);
    return [];
  });
}

function buildPlaces(source: SourceTimetable, stops: Stop[]): Place[] {
  const stopById = indexById(stops);
  return source.places.map(({ id, name, aliases, kind, lat, lon, stopIds, isPositionEstimated }) => ({
    id,
    name,
    aliases,
    kind,
    lat,
    lon,
    stopIds: stopIds.filter((stopId) => stopById.has(stopId)),
    isPositionEstimated: isPositionEstimated || undefined,
  }));
}

function buildRoutes(
  source: SourceTimetable,
  islandId: string,
  trips: SourceTrip[],
  getStops: GetStops,
  diagnostics: Diagnostics,
) {
  const tripsByRouteId = groupBy(trips, (trip) => trip.routeId);
  return source.routes.flatMap(({ id, shortName, longName, color, shape, location }): Route[] => {
    const routeTrips = tripsByRouteId.get(id);
    if (!routeTrips) {
      diagnostics.addNote(location, 'Dropped a route without trips', id);
      return [];
    }
    const longestTrip = routeTrips.reduce((a, b) => (b.calls.length > a.calls.length ? b : a));
    const stopShape = getStops(longestTrip).map(({ lat, lon }): [number, number] => [lat, lon]);
    return [{ id, islandId, shortName, longName, color, shape: shape.length > 0 ? shape : stopShape }];
  });
}

/**
 * Numbers the trips in the order of their source ids, which breaks the planner's ties. A trip's id is repeated
 * on each of its stop times, so a source's long ids would make the file a quarter larger and slower to load.
 */
function numberTrips(selectedTrips: SelectedTrip[]): Map<string, string> {
  const sourceIds = selectedTrips.map(({ trip }) => trip.id).sort();
  const digitCount = String(sourceIds.length).length;
  return new Map(sourceIds.map((id, index) => [id, String(index + 1).padStart(digitCount, '0')]));
}

/** Writes each trip once per day type. */
function buildTrips(selectedTrips: SelectedTrip[], getStops: GetStops) {
  const numberBySourceId = numberTrips(selectedTrips);
  const trips: Trip[] = [];
  const stopTimes: StopTime[] = [];
  for (const { trip, services } of selectedTrips) {
    const stops = getStops(trip);
    const headsign = trip.headsign ?? stops[stops.length - 1].name;
    for (const service of services) {
      const id = `${numberBySourceId.get(trip.id)}:${TRIP_ID_SUFFIXES[service.dayType]}`;
      trips.push({
        id,
        routeId: trip.routeId,
        directionId: trip.directionId,
        headsign,
        serviceId: service.id,
      });
      for (const stopTime of buildStopTimes(id, trip.calls, stops)) stopTimes.push(stopTime);
    }
  }
  return { trips, stopTimes };
}

/**
 * Compiles a source that passed `verifySource`. `datasetVersion` is empty until the dataset is serialised.
 * Throws a `SourceError` when a limit is exceeded.
 */
export function compileDataset(
  source: SourceTimetable,
  islandId: string,
  window: ValidityWindow,
  diagnostics: Diagnostics,
): Dataset {
  const selectedTrips = selectTrips(source.trips, buildServicesByCalendarId(source, window), diagnostics);
  checkLimits(selectedTrips);
  verifyOverlaps(selectedTrips, window, diagnostics);

  const sourceStopById = indexById(source.stops);
  const getStops: GetStops = (trip) => trip.calls.map((call) => sourceStopById.get(call.stopId)!);
  const sourceTrips = selectedTrips.map(({ trip }) => trip);
  const stops = buildStops(source, islandId, sourceTrips, diagnostics);
  const routes = buildRoutes(source, islandId, sourceTrips, getStops, diagnostics);
  const { islandName, operatorName, provenance } = source.metadata;
  return {
    formatVersion: DATASET_FORMAT_VERSION,
    island: {
      id: islandId,
      name: islandName ?? findIsland(islandId)?.name ?? islandId,
      covered: true,
      operatorName,
      datasetVersion: '',
      validFrom: window.validFrom,
      validTo: window.validTo,
      stopCount: stops.length,
      routeCount: routes.length,
    },
    provenance,
    stops,
    places: buildPlaces(source, stops),
    routes,
    ...buildTrips(selectedTrips, getStops),
    services: [...new Set(selectedTrips.flatMap(({ services }) => services))],
  };
}
