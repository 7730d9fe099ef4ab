import { getDistanceMeters, type Coordinates } from '../../lib/timetable/geometry';
import { indexById } from '../collections';
import type { SourceStop, SourceTrip } from '../source/sourceModel';
import { findMainTrips, type FeedTrip } from './readTrips';

/** Bounds the comparison of two trips, which is quadratic in their points. */
const MAX_PATH_POINT_COUNT = 40;

/** Returns evenly spaced stop positions, including the first and the last. */
function samplePath({ calls }: FeedTrip, stopById: ReadonlyMap<string, SourceStop>): Coordinates[] {
  const stride = Math.ceil(calls.length / MAX_PATH_POINT_COUNT);
  return calls
    .filter((_, callIndex) => callIndex % stride === 0 || callIndex === calls.length - 1)
    .flatMap((call) => stopById.get(call.stopId) ?? []);
}

/** Compares positions, not stop ids, because the two directions of a road usually have separate stops. */
function isOppositePath(path: Coordinates[], mainPath: Coordinates[]): boolean {
  if (path.length < 2 || mainPath.length < 2) return false;
  const nearestIndexes = path.map((point) => {
    const distances = mainPath.map((mainPoint) => getDistanceMeters(point, mainPoint));
    return distances.indexOf(Math.min(...distances));
  });
  const forwardStepBalance = nearestIndexes
    .slice(1)
    .reduce(
      (balance, nearestIndex, stepIndex) => balance + Math.sign(nearestIndex - nearestIndexes[stepIndex]),
      0,
    );
  if (forwardStepBalance !== 0) return forwardStepBalance < 0;

  // A branch that shares no road with the main path is opposite when it ends nearer to that path's start.
  return getDistanceMeters(path[path.length - 1], mainPath[0]) < getDistanceMeters(path[0], mainPath[0]);
}

/** Gives a trip without direction_id the direction of its route's main trip, or the other one when it is opposite. */
export function inferDirections(trips: readonly FeedTrip[], stops: readonly SourceStop[]): SourceTrip[] {
  const stopById = indexById(stops);
  const mainTripByRouteId = findMainTrips(trips);
  const directionByPattern = new Map<string, 0 | 1>();

  function inferDirection(trip: FeedTrip): 0 | 1 {
    const patternKey = JSON.stringify([trip.routeId, trip.calls.map((call) => call.stopId)]);
    let directionId = directionByPattern.get(patternKey);
    if (directionId === undefined) {
      const mainTrip = mainTripByRouteId.get(trip.routeId) ?? trip;
      const isOpposite =
        trip !== mainTrip && isOppositePath(samplePath(trip, stopById), samplePath(mainTrip, stopById));
      directionId = isOpposite === (mainTrip.directionId === 1) ? 0 : 1;
      directionByPattern.set(patternKey, directionId);
    }
    return directionId;
  }

  // A main trip defines the direction of its own pattern, even when its path crosses itself.
  mainTripByRouteId.forEach(inferDirection);
  return trips.map((trip) => ({ ...trip, directionId: trip.directionId ?? inferDirection(trip) }));
}
