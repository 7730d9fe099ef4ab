import { formatServiceTime } from '../../lib/timetable/clockTime';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { buildDataset, type CallOptions, type PlaceOptions, type TripOptions } from './datasetBuilder';
import type { Random } from './random';

function buildRouteTrips(
  random: Random,
  routeId: string,
  stopIds: string[],
  startMinutes: number,
): TripOptions[] {
  // Stops are drawn with replacement, so some routes are loops.
  const calls = Array.from({ length: random.getInteger(2, 7) }, () => ({
    stopId: random.pickItem(stopIds),
    pickupAllowed: !random.isTrue(0.08),
    dropOffAllowed: !random.isTrue(0.08),
  }));
  const maxHopMinutes = random.pickItem([3, 10, 25]);

  return Array.from({ length: random.getInteger(1, 5) }, () => {
    let minutes = startMinutes + random.getInteger(0, 60) * 5;
    return {
      // Random ids make the trip id tie-break independent of the order of trips.
      id: `${random.getInteger(0, 1e9)}`,
      routeId,
      serviceId: random.pickItem(['weekday', 'weekday', 'weekday', 'saturday']),
      // Hop times are drawn per trip, so trips overtake each other.
      calls: (random.isTrue(0.3) ? [...calls].reverse() : calls).map((call): CallOptions => {
        const arrival = formatServiceTime((minutes += random.getInteger(0, maxHopMinutes)));
        if (random.isTrue(0.1)) minutes += random.getInteger(1, 5);
        return { ...call, arrival, departure: formatServiceTime(minutes) };
      }),
    };
  });
}

/** A small network with loops, overtaking, walks, same-name stops, localities, call limits and night trips. */
export function buildRandomDataset(random: Random): Dataset {
  const extentMeters = random.pickItem([1500, 2500, 4000]);
  const getOffset = () => ({
    eastMeters: random.getInteger(0, extentMeters),
    northMeters: random.getInteger(0, extentMeters),
  });
  const stops = Array.from({ length: random.getInteger(6, 13) }, (_, index) => {
    return { id: `S${index}`, name: `Stop ${index}`, ...getOffset() };
  });
  stops.push({ ...stops[0], id: 'S0-opposite', eastMeters: stops[0].eastMeters + random.getInteger(0, 150) });
  const stopIds = stops.map(({ id }) => id);

  const places = Array.from({ length: 5 }, (_, index): PlaceOptions => {
    const listedStopIds = Array.from({ length: random.getInteger(0, 3) }, () => random.pickItem(stopIds));
    const kind = listedStopIds.length > 0 ? 'village' : 'sight';
    return { id: `P${index}`, kind, stopIds: [...new Set(listedStopIds)], ...getOffset() };
  });

  const isNightNetwork = random.isTrue(0.3);
  const trips = Array.from({ length: random.getInteger(4, 10) }, (_, index) => {
    const startMinutes = isNightNetwork ? random.pickItem([0, 1260, 1260]) : 480;
    return buildRouteTrips(random, `R${index}`, stopIds, startMinutes);
  });
  return buildDataset({ stops, places, trips: trips.flat() });
}
