import { formatServiceTime } from '../../lib/timetable/clockTime';
import { indexById } from '../collections';
import { getCumulativeMeters, getStatedTimes } from '../compile/stopTimes';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceTimetable, SourceTrip } from '../source/sourceModel';

/** The dataset format ends at 47:59. */
const END_OF_SERVICE_DAY_SECONDS = 48 * 3600;
/** Measured along straight lines, which are shorter than any road. */
const MAX_SPEED_KMH = 100;
/** Slower than a walk for this long suggests a mistyped hour, or a cell in the wrong column. */
const MIN_SPEED_KMH = 4.5;
const MIN_SLOW_SECONDS = 3600;
/** Times are rounded to minutes, so a hop can take up to this much longer than it appears to. */
const ROUNDING_SECONDS = 60;

function formatSeconds(seconds: number): string {
  const secondsSuffix = seconds % 60 === 0 ? '' : `:${String(seconds % 60).padStart(2, '0')}`;
  return formatServiceTime(Math.floor(seconds / 60)) + secondsSuffix;
}

export function verifyTripTimes({ id, calls, callsFile }: SourceTrip, diagnostics: Diagnostics): void {
  let previousSeconds = 0;
  calls.forEach((call, index) => {
    const times = getStatedTimes(call);
    const reportError = (message: string, value: string) =>
      diagnostics.addError({ file: callsFile, line: call.line }, message, `${value} in trip ${id}`);
    if (!times) {
      if (index === 0 || index === calls.length - 1) {
        const message = 'The first and last call of a trip need a time (in a table, "-" means no call)';
        reportError(message, `blank at ${call.stopId}`);
      }
      return;
    }
    for (const seconds of [times.arrivalSeconds, times.departureSeconds]) {
      if (seconds < previousSeconds) {
        reportError(
          'Time runs backwards',
          `${formatSeconds(seconds)} after ${formatSeconds(previousSeconds)}`,
        );
      }
      previousSeconds = seconds;
    }
    if (previousSeconds >= END_OF_SERVICE_DAY_SECONDS) {
      reportError('A time must be before 48:00', formatSeconds(previousSeconds));
    }
  });
}

function describeSpeedProblem(meters: number, seconds: number): string | null {
  const speedKmh = (meters / (seconds + ROUNDING_SECONDS)) * 3.6;
  if (speedKmh > MAX_SPEED_KMH) return `Impossible speed, over ${MAX_SPEED_KMH} km/h`;
  if (speedKmh < MIN_SPEED_KMH && seconds >= MIN_SLOW_SECONDS)
    return `Implausible speed, under ${MIN_SPEED_KMH} km/h`;
  return null;
}

/** Compares consecutive stated times, and warns once for each pair of stops. */
export function verifySpeeds({ stops, trips }: SourceTimetable, diagnostics: Diagnostics): void {
  const stopById = indexById(stops);
  const reportedKeys = new Set<string>();
  for (const { calls, callsFile } of trips) {
    const tripStops = calls.flatMap((call) => stopById.get(call.stopId) ?? []);
    if (tripStops.length < calls.length) continue;
    const cumulativeMeters = getCumulativeMeters(tripStops);
    let previous: { index: number; departureSeconds: number } | null = null;
    for (const [index, call] of calls.entries()) {
      const times = getStatedTimes(call);
      if (!times) continue;
      if (previous && times.arrivalSeconds >= previous.departureSeconds) {
        const meters = cumulativeMeters[index] - cumulativeMeters[previous.index];
        const seconds = times.arrivalSeconds - previous.departureSeconds;
        const message = describeSpeedProblem(meters, seconds);
        const pair = message && `${tripStops[previous.index].name} to ${tripStops[index].name}`;
        if (pair && !reportedKeys.has(message + pair)) {
          reportedKeys.add(message + pair);
          diagnostics.addWarning(
            { file: callsFile, line: call.line },
            message,
            `${Math.round(meters)} m in ${seconds} s at ${formatSeconds(times.arrivalSeconds)}, ${pair}`,
          );
        }
      }
      previous = { index, departureSeconds: times.departureSeconds };
    }
  }
}
