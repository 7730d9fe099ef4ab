import type { ServiceDate, ValidityWindow } from '../../lib/timetable/calendar';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { getDistanceMeters } from '../../lib/timetable/geometry';
import { groupBy, indexById } from '../collections';
import { createActiveDateLookup } from '../compile/activeDates';
import { formatWindow } from '../verify/verifyDates';

const MAX_EXAMPLE_COUNT = 5;
const MIN_MOVE_METERS = 50;

/** A record's description for the maintainer, and the content whose change is reported. */
interface Comparable {
  label: string;
  content: string;
}

type ComparableByKey = Map<string, Comparable>;

function describeList(title: string, labels: string[]): string[] {
  if (labels.length === 0) return [];
  const ellipsis = labels.length > MAX_EXAMPLE_COUNT ? '; …' : '';
  return [`${title} (${labels.length}): ${labels.slice(0, MAX_EXAMPLE_COUNT).join('; ')}${ellipsis}`];
}

function compareRecords(title: string, previous: ComparableByKey, next: ComparableByKey): string[] {
  const added: string[] = [];
  const changed: string[] = [];
  for (const [key, { label, content }] of next) {
    const previousRecord = previous.get(key);
    if (!previousRecord) added.push(label);
    else if (previousRecord.content !== content) changed.push(label);
  }
  const removed = [...previous].filter(([key]) => !next.has(key)).map(([, { label }]) => label);
  return [
    ...describeList(`${title} added`, added),
    ...describeList(`${title} removed`, removed),
    ...describeList(`${title} changed`, changed),
  ];
}

function indexRecords<Item extends { id: string }>(
  items: Item[],
  getLabel: (item: Item) => string,
): ComparableByKey {
  return new Map(items.map((item) => [item.id, { label: getLabel(item), content: JSON.stringify(item) }]));
}

/** The trips of one line, day type, origin and start. Trip ids are not stable between exports. */
interface TripGroup extends Comparable {
  dates: ServiceDate[];
}

function indexTrips(dataset: Dataset, window: ValidityWindow): Map<string, TripGroup> {
  const stopById = indexById(dataset.stops);
  const routeById = indexById(dataset.routes);
  const serviceById = indexById(dataset.services);
  const stopTimesByTripId = groupBy(dataset.stopTimes, (stopTime) => stopTime.tripId);
  const listActiveDates = createActiveDateLookup(window);
  const trips = dataset.trips.map(({ id, routeId, serviceId, headsign }) => {
    const stopTimes = stopTimesByTripId.get(id)!;
    const service = serviceById.get(serviceId)!;
    const { stopId, departure } = stopTimes[0];
    const calls = stopTimes.map((stopTime) => ({ ...stopTime, tripId: undefined }));
    return {
      key: JSON.stringify([routeId, service.dayType, stopId, departure]),
      label: `line ${routeById.get(routeId)!.shortName}, ${service.dayType} ${departure.slice(0, 5)} from ${stopById.get(stopId)!.name}`,
      content: JSON.stringify([headsign, calls]),
      dates: listActiveDates(service),
    };
  });
  return new Map(
    [...groupBy(trips, (trip) => trip.key)].map(([key, group]) => {
      const contents = new Set(group.map((trip) => trip.content));
      const dates = group.flatMap((trip) => trip.dates).sort();
      return [key, { label: group[0].label, content: [...contents].sort().join(), dates }];
    }),
  );
}

/** Compares dates only where both windows hold, because a longer window is reported once. */
function compareTrips(previous: Dataset, next: Dataset): string[] {
  const sharedWindow = {
    validFrom: [previous.island.validFrom, next.island.validFrom].sort()[1],
    validTo: [previous.island.validTo, next.island.validTo].sort()[0],
  };
  const previousTrips = indexTrips(previous, sharedWindow);
  const nextTrips = indexTrips(next, sharedWindow);
  const redatedLabels = [...nextTrips].flatMap(([key, { label, dates }]) => {
    const previousDates = previousTrips.get(key)?.dates ?? dates;
    const [firstChangedDate] = [
      dates.find((date, index) => date !== previousDates[index]),
      previousDates.find((date, index) => date !== dates[index]),
    ].sort();
    return firstChangedDate ? `${label}, first on ${firstChangedDate}` : [];
  });
  return [
    ...compareRecords('Trips', previousTrips, nextTrips),
    ...describeList('Trips with other dates', redatedLabels),
  ];
}

function listMovedStops(previous: Dataset, next: Dataset): string[] {
  const previousStopById = indexById(previous.stops);
  return next.stops
    .map((stop) => ({
      name: stop.name,
      meters: getDistanceMeters(previousStopById.get(stop.id) ?? stop, stop),
    }))
    .filter(({ meters }) => meters >= MIN_MOVE_METERS)
    .sort((first, second) => second.meters - first.meters)
    .map(({ name, meters }) => `${name} by ${Math.round(meters)} m`);
}

function describeValue(title: string, previous: string, next: string): string[] {
  return previous === next ? [] : [`${title}: ${next} (was ${previous})`];
}

/** Describes how `next` differs from `previous`, in one line for each kind of change. */
export function listChanges(previous: Dataset, next: Dataset): string[] {
  const compare = (title: string, index: (dataset: Dataset) => ComparableByKey) =>
    compareRecords(title, index(previous), index(next));
  const hasSameProvenance = JSON.stringify(previous.provenance) === JSON.stringify(next.provenance);
  const changes = [
    ...describeValue('Validity', formatWindow(previous.island), formatWindow(next.island)),
    ...describeValue('Operator', previous.island.operatorName, next.island.operatorName),
    ...(hasSameProvenance ? [] : ['Provenance changed']),
    ...compare('Routes', ({ routes }) => indexRecords(routes, (route) => route.shortName)),
    ...compare('Stops', ({ stops }) => indexRecords(stops, (stop) => stop.name)),
    ...describeList('Stops moved', listMovedStops(previous, next)),
    ...compare('Places', ({ places }) => indexRecords(places, (place) => place.name)),
    ...compareTrips(previous, next),
  ];
  return changes.length > 0 ? changes : ['No stop, place, time or date changed'];
}
