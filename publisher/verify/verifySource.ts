import { findIsland, getDistanceToIslandMeters } from '../../lib/islands';
import { getDistanceMeters } from '../../lib/timetable/geometry';
import { indexById } from '../collections';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceLocation, SourceStop, SourceTimetable } from '../source/sourceModel';
import { verifySpeeds, verifyTripTimes } from './verifyTimes';

const MAX_OFFSHORE_METERS = 1000;
/** The largest towns reach about this far from their centre. */
const MAX_PLACE_STOP_METERS = 5000;

function verifyUniqueIds(
  kind: string,
  records: { id: string; location: SourceLocation }[],
  diagnostics: Diagnostics,
) {
  const seenIds = new Set<string>();
  for (const { id, location } of records) {
    if (seenIds.has(id)) diagnostics.addError(location, `Duplicate ${kind} id`, id);
    seenIds.add(id);
  }
}

function verifyTripReferences(source: SourceTimetable, diagnostics: Diagnostics): void {
  const stopById = indexById(source.stops);
  const routeById = indexById(source.routes);
  const calendarById = indexById(source.calendars);
  for (const { routeId, calendarId, calls, callsFile, location } of source.trips) {
    if (!routeById.has(routeId)) diagnostics.addError(location, 'Unknown route', routeId);
    if (!calendarById.has(calendarId)) diagnostics.addError(location, 'Unknown service', calendarId);
    for (const { stopId, line } of calls) {
      if (!stopById.has(stopId)) diagnostics.addError({ file: callsFile, line }, 'Unknown stop', stopId);
    }
  }
}

function verifyPlaceStops(source: SourceTimetable, diagnostics: Diagnostics): void {
  const stopById = indexById(source.stops);
  for (const place of source.places) {
    for (const stopId of place.stopIds) {
      const stop = stopById.get(stopId);
      if (!stop) {
        diagnostics.addError(place.location, 'Unknown stop', stopId);
      } else if (getDistanceMeters(place, stop) > MAX_PLACE_STOP_METERS) {
        const message = `A listed stop is over ${MAX_PLACE_STOP_METERS} m from its place`;
        diagnostics.addWarning(place.location, message, `${stop.name} in ${place.name}`);
      }
    }
  }
}

/** Unserved stops are dropped, so their positions do not matter. A place can be an islet, so it only warns. */
function verifyPositions(source: SourceTimetable, islandId: string, diagnostics: Diagnostics): void {
  const island = findIsland(islandId);
  if (!island) return;
  const isOffIsland = (point: SourceStop) => getDistanceToIslandMeters(island, point) > MAX_OFFSHORE_METERS;
  const describePoint = ({ name, lat, lon }: SourceStop) => `${name} at ${lat}, ${lon}`;
  const problem = `is over ${MAX_OFFSHORE_METERS} m off ${island.name}`;

  const servedIds = new Set(source.trips.flatMap((trip) => trip.calls.map((call) => call.stopId)));
  for (const stop of source.stops.filter(({ id }) => servedIds.has(id)).filter(isOffIsland)) {
    diagnostics.addError(stop.location, `The stop ${problem}`, describePoint(stop));
  }
  for (const place of source.places.filter(isOffIsland)) {
    diagnostics.addWarning(place.location, `The place ${problem}`, describePoint(place));
  }
}

/** Checks ids, references, positions and times, for sheets and GTFS alike. */
export function verifySource(source: SourceTimetable, islandId: string, diagnostics: Diagnostics): void {
  verifyUniqueIds('stop', source.stops, diagnostics);
  verifyUniqueIds('place', source.places, diagnostics);
  verifyUniqueIds('route', source.routes, diagnostics);
  verifyUniqueIds('trip', source.trips, diagnostics);
  verifyUniqueIds('service', source.calendars, diagnostics);
  verifyTripReferences(source, diagnostics);
  verifyPlaceStops(source, diagnostics);
  verifyPositions(source, islandId, diagnostics);
  for (const trip of source.trips) verifyTripTimes(trip, diagnostics);
  verifySpeeds(source, diagnostics);
}
