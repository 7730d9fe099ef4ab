import type { ServiceDate, ValidityWindow } from '../../lib/timetable/calendar';
import { groupBy } from '../collections';
import { createActiveDateLookup } from '../compile/activeDates';
import type { SelectedTrip } from '../compile/selectTrips';
import { getStatedTimes } from '../compile/stopTimes';
import type { Diagnostics } from '../source/diagnostics';
import type { SourceTrip } from '../source/sourceModel';

function getOverlapKey({ trip: { routeId, directionId, calls } }: SelectedTrip): string {
  const startSeconds = getStatedTimes(calls[0])?.departureSeconds;
  return JSON.stringify([
    routeId,
    directionId,
    calls[0].stopId,
    startSeconds,
    calls[calls.length - 1].stopId,
  ]);
}

/**
 * Warns once for each set of trips that share a line, both ends, a start time and a date. They usually come from
 * an edited copy of a table, or from an old timetable period that was given no end.
 */
export function verifyOverlaps(
  selectedTrips: SelectedTrip[],
  window: ValidityWindow,
  diagnostics: Diagnostics,
): void {
  const listActiveDates = createActiveDateLookup(window);
  for (const group of groupBy(selectedTrips, getOverlapKey).values()) {
    if (group.length === 1) continue;
    const tripByDate = new Map<ServiceDate, SourceTrip>();
    for (const { trip, services } of group) {
      const dates = services.flatMap(listActiveDates).sort();
      const sharedDate = dates.find((date) => tripByDate.has(date));
      if (sharedDate !== undefined) {
        const { id, location } = tripByDate.get(sharedDate)!;
        diagnostics.addWarning(
          trip.location,
          'Two trips of a line start together between the same stops',
          `${trip.id} and ${id} (${location.file}), first on ${sharedDate}`,
        );
        break;
      }
      dates.forEach((date) => tripByDate.set(date, trip));
    }
  }
}
