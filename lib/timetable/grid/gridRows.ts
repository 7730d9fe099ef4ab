import type { Stop } from '../datasetSchema';
import { getStopGroup } from '../stopGroups';
import type { Timetable } from '../timetable';
import { alignSequence, mergeStopOrder } from './stopOrder';

interface GridRows {
  /** A loop lists a stop once per visit. Same-name stops are represented by their group's stop. */
  stops: Stop[];
  /** For each given trip, the index in `stops` of each call. Trips with the same stops share one array. */
  rowIndexesByTrip: (readonly number[])[];
}

/** Merges the branches and short trips of `tripIndexes` into one list of stops. */
export function buildGridRows(timetable: Timetable, tripIndexes: readonly number[]): GridRows {
  const { tripOffsets, stopIndexes } = timetable.calls;
  const sequenceByKey = new Map<string, number[]>();
  const tripKeys = tripIndexes.map((tripIndex) => {
    const tripStopIndexes = stopIndexes.subarray(tripOffsets[tripIndex], tripOffsets[tripIndex + 1]);
    const key = tripStopIndexes.join();
    if (!sequenceByKey.has(key)) {
      sequenceByKey.set(
        key,
        Array.from(tripStopIndexes, (index) => getStopGroup(timetable, index).stopIndexes[0]),
      );
    }
    return key;
  });

  const stopOrder = mergeStopOrder(Array.from(sequenceByKey.values()));
  const rowIndexesByKey = new Map<string, number[]>();
  sequenceByKey.forEach((sequence, key) => rowIndexesByKey.set(key, alignSequence(stopOrder, sequence)!));
  return {
    stops: stopOrder.map((stopIndex) => timetable.stops[stopIndex]),
    rowIndexesByTrip: tripKeys.map((key) => rowIndexesByKey.get(key)!),
  };
}
