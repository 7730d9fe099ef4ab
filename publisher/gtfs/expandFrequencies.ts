import { formatServiceTime } from '../../lib/timetable/clockTime';
import { checkStopTimeCount } from '../limits';
import type { SourceTrip } from '../source/sourceModel';
import type { FeedReader, FeedRecord } from './feedReader';
import { FREQUENCIES_TABLE } from './tableSchemas';

type Frequency = FeedRecord<typeof FREQUENCIES_TABLE>;

/** No departure is at `end_time` itself. */
function countDepartures(frequency: Frequency): number {
  return Math.ceil((frequency.end_time - frequency.start_time) / frequency.headway_secs);
}

function formatSeconds(seconds: number): string {
  return `${formatServiceTime(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the valid intervals of each trip, in time order. */
async function readFrequencies(
  reader: FeedReader,
  tripIds: ReadonlySet<string>,
): Promise<Map<string, Frequency[]>> {
  const frequenciesByTripId = new Map<string, Frequency[]>();
  const records = await reader.listRecords(FREQUENCIES_TABLE);
  for (const frequency of records.sort((first, second) => first.start_time - second.start_time)) {
    const { trip_id: tripId, start_time: startSeconds, end_time: endSeconds, location } = frequency;
    const frequencies = frequenciesByTripId.get(tripId) ?? [];
    if (reader.isIdRejected('trip_id', tripId)) continue;
    if (!tripIds.has(tripId)) {
      reader.diagnostics.addError(location, 'trip_id is not in trips.txt', tripId);
    } else if (endSeconds <= startSeconds) {
      reader.diagnostics.addError(location, 'end_time is not after start_time', formatSeconds(endSeconds));
    } else if (startSeconds < (frequencies.at(-1)?.end_time ?? 0)) {
      const message = 'start_time is inside another interval of its trip';
      reader.diagnostics.addError(location, message, formatSeconds(startSeconds));
    } else {
      frequencies.push(frequency);
      frequenciesByTripId.set(tripId, frequencies);
    }
  }
  return frequenciesByTripId;
}

/** Counts before allocating, because one row can describe 172,800 trips. */
function checkExpandedSize(
  trips: readonly SourceTrip[],
  frequenciesByTripId: Map<string, Frequency[]>,
): void {
  const fixedTrips = trips.filter((trip) => !frequenciesByTripId.has(trip.id));
  let stopTimeCount = fixedTrips.reduce((count, trip) => count + trip.calls.length, 0);
  for (const trip of trips) {
    for (const frequency of frequenciesByTripId.get(trip.id) ?? []) {
      stopTimeCount += countDepartures(frequency) * Math.max(1, trip.calls.length);
      checkStopTimeCount(stopTimeCount, frequency.location);
    }
  }
}

/** Without exact_times the operator promises a headway and no departure time, so every call is approximate. */
function listDepartures(template: SourceTrip, frequency: Frequency): SourceTrip[] {
  const firstCall = template.calls.at(0);
  const templateSeconds = firstCall?.departureSeconds ?? firstCall?.arrivalSeconds ?? 0;
  return Array.from({ length: countDepartures(frequency) }, (_, departureIndex) => {
    const startSeconds = frequency.start_time + departureIndex * frequency.headway_secs;
    // The arrival at the first stop can precede a departure at 00:00.
    const shiftTime = (seconds: number | null) =>
      seconds === null ? null : Math.max(0, seconds - templateSeconds + startSeconds);
    return {
      ...template,
      id: `${template.id}@${formatSeconds(startSeconds)}`,
      calls: template.calls.map((call) => ({
        ...call,
        arrivalSeconds: shiftTime(call.arrivalSeconds),
        departureSeconds: shiftTime(call.departureSeconds),
        isApproximate: call.isApproximate || frequency.exact_times !== '1',
      })),
    };
  });
}

/** Replaces each trip in frequencies.txt, whose own times only give its run times, with one trip per departure. */
export async function expandFrequencies(
  reader: FeedReader,
  trips: readonly SourceTrip[],
): Promise<SourceTrip[]> {
  const frequenciesByTripId = await readFrequencies(reader, new Set(trips.map((trip) => trip.id)));
  checkExpandedSize(trips, frequenciesByTripId);
  return trips.flatMap(
    (trip) =>
      frequenciesByTripId.get(trip.id)?.flatMap((frequency) => listDepartures(trip, frequency)) ?? trip,
  );
}
