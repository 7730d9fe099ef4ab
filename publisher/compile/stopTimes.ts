import { formatServiceTime } from '../../lib/timetable/clockTime';
import type { StopTime } from '../../lib/timetable/datasetSchema';
import { getDistanceMeters, type Coordinates } from '../../lib/timetable/geometry';
import type { SourceCall } from '../source/sourceModel';

interface CallTimes {
  arrivalSeconds: number;
  departureSeconds: number;
}

/** A call with one time uses it for both. Returns null for a call without a time. */
export function getStatedTimes({ arrivalSeconds, departureSeconds }: SourceCall): CallTimes | null {
  const seconds = departureSeconds ?? arrivalSeconds;
  return seconds === null ? null : { arrivalSeconds: arrivalSeconds ?? seconds, departureSeconds: seconds };
}

/** Returns the distance from the first position to each one, along straight lines between them. */
export function getCumulativeMeters(positions: Coordinates[]): number[] {
  let totalMeters = 0;
  return positions.map((position, index) => {
    if (index > 0) totalMeters += getDistanceMeters(positions[index - 1], position);
    return totalMeters;
  });
}

/** Assumes constant speed between stated times. The first and the last call have one. */
function interpolateTimes(calls: SourceCall[], positions: Coordinates[]): CallTimes[] {
  const cumulativeMeters = getCumulativeMeters(positions);
  const times: CallTimes[] = [];
  calls.forEach((call, endIndex) => {
    const endTimes = getStatedTimes(call);
    if (!endTimes) return;
    const startIndex = times.length - 1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const startSeconds = times[startIndex].departureSeconds;
      const spanMeters = cumulativeMeters[endIndex] - cumulativeMeters[startIndex];
      const fraction =
        spanMeters > 0 ? (cumulativeMeters[index] - cumulativeMeters[startIndex]) / spanMeters : 0;
      // Rounding to seconds keeps floating-point error from moving an exact minute to the one before.
      const seconds = Math.round(startSeconds + fraction * (endTimes.arrivalSeconds - startSeconds));
      times.push({ arrivalSeconds: seconds, departureSeconds: seconds });
    }
    times.push(endTimes);
  });
  return times;
}

function formatWholeMinute(seconds: number): string {
  return `${formatServiceTime(Math.floor(seconds / 60))}:00`;
}

/**
 * Builds the stop times of a verified trip. `positions` has one entry per call. Fields at their default are
 * undefined, so they are absent from the file.
 */
export function buildStopTimes(tripId: string, calls: SourceCall[], positions: Coordinates[]): StopTime[] {
  const times = interpolateTimes(calls, positions);
  return calls.map((call, index) => {
    const arrival = formatWholeMinute(times[index].arrivalSeconds);
    const departure = formatWholeMinute(times[index].departureSeconds);
    const isEndOfTrip = index === 0 || index === calls.length - 1;
    return {
      tripId,
      stopId: call.stopId,
      sequence: index + 1,
      departure,
      arrival: arrival === departure ? undefined : arrival,
      timeSource: isEndOfTrip && !call.isApproximate ? 'official' : 'estimated',
      pickupAllowed: call.pickupAllowed ? undefined : false,
      dropOffAllowed: call.dropOffAllowed ? undefined : false,
    };
  });
}
