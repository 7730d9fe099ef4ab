import type { SourceCall, SourceTrip } from '../source/sourceModel';
import type { FeedReader } from './feedReader';
import { STOP_TIMES_TABLE, TRIPS_TABLE } from './tableSchemas';

const NO_BOARDING_TYPE = '1';
const PHONE_BOARDING_TYPE = '2';

/** A trip as the feed states it, before its direction is inferred. */
export interface FeedTrip extends Omit<SourceTrip, 'directionId'> {
  directionId: 0 | 1 | null;
  shapeId: string | null;
}

interface SequencedCall extends SourceCall {
  sequence: number;
  headsign: string | undefined;
}

/** stop_times.txt can be in any order, so each trip's calls are sorted after the whole file is read. */
async function readCallsByTripId(
  reader: FeedReader,
  tripIds: string[],
): Promise<Map<string, SequencedCall[]>> {
  const { file } = STOP_TIMES_TABLE;
  const { diagnostics } = reader;
  const callsByTripId = new Map(tripIds.map((tripId): [string, SequencedCall[]] => [tripId, []]));

  await reader.forEachRecord(STOP_TIMES_TABLE, (record, line) => {
    const calls = callsByTripId.get(record.trip_id);
    if (!calls && !reader.isIdRejected('trip_id', record.trip_id)) {
      diagnostics.addError({ file, line }, 'trip_id is not in trips.txt', record.trip_id);
    }
    if (record.pickup_type === PHONE_BOARDING_TYPE) {
      const message = 'pickup_type 2 requires a phone call, but the app shows an ordinary departure';
      diagnostics.addWarning({ file, line }, message, record.trip_id);
    }
    calls?.push({
      stopId: record.stop_id,
      arrivalSeconds: record.arrival_time ?? null,
      departureSeconds: record.departure_time ?? null,
      isApproximate: record.timepoint === '0',
      pickupAllowed: record.pickup_type !== NO_BOARDING_TYPE,
      dropOffAllowed: record.drop_off_type !== NO_BOARDING_TYPE,
      line,
      sequence: record.stop_sequence,
      headsign: record.stop_headsign,
    });
  });

  for (const [tripId, calls] of callsByTripId) {
    calls.sort((first, second) => first.sequence - second.sequence);
    calls.forEach(({ sequence, line }, callIndex) => {
      if (callIndex === 0 || sequence !== calls[callIndex - 1].sequence) return;
      diagnostics.addError({ file, line }, 'stop_sequence is repeated within its trip', String(sequence));
      reader.rejectId('trip_id', tripId);
    });
  }
  return callsByTripId;
}

export async function readTrips(reader: FeedReader): Promise<FeedTrip[]> {
  const records = await reader.listRecords(TRIPS_TABLE);
  const callsByTripId = await readCallsByTripId(
    reader,
    records.map((record) => record.trip_id),
  );
  return records.map((record) => {
    const calls = callsByTripId.get(record.trip_id) ?? [];
    // A repeated trip_id gets no calls, so it cannot multiply the stop times before it is reported.
    callsByTripId.delete(record.trip_id);
    return {
      id: record.trip_id,
      routeId: record.route_id,
      calendarId: record.service_id,
      directionId: record.direction_id ?? null,
      headsign: record.trip_headsign ?? calls.at(0)?.headsign ?? null,
      shapeId: record.shape_id ?? null,
      calls,
      callsFile: STOP_TIMES_TABLE.file,
      location: record.location,
    };
  });
}

/** Finds the longest trip of each route. A trip in direction 0 is preferred to any longer trip. */
export function findMainTrips<Trip extends Pick<FeedTrip, 'routeId' | 'directionId' | 'calls'>>(
  trips: readonly Trip[],
): Map<string, Trip> {
  const mainTripByRouteId = new Map<string, Trip>();
  const getRank = (trip: Trip) => (trip.directionId === null ? 0 : 2 - trip.directionId);
  for (const trip of trips) {
    const mainTrip = mainTripByRouteId.get(trip.routeId);
    if (!mainTrip || (getRank(trip) - getRank(mainTrip) || trip.calls.length - mainTrip.calls.length) > 0) {
      mainTripByRouteId.set(trip.routeId, trip);
    }
  }
  return mainTripByRouteId;
}
