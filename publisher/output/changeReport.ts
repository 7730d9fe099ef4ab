import type { Dataset } from '../../lib/timetable/datasetSchema';
import { groupBy, indexById } from '../collections';
import { getServiceSignature } from '../compile/selectTrips';
import { formatWindow } from '../verify/verifyDates';

const MAX_EXAMPLE_COUNT = 5;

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

/** Trip ids are not stable between exports, so a trip is identified by line, day type, origin and start. */
function indexTrips(dataset: Dataset): ComparableByKey {
  const stopById = indexById(dataset.stops);
  const routeById = indexById(dataset.routes);
  const serviceById = indexById(dataset.services);
  const stopTimesByTripId = groupBy(dataset.stopTimes, (stopTime) => stopTime.tripId);
  // A longer window changes every calendar, and is reported once, so only the weekdays count here.
  const trips = dataset.trips.map(({ id, routeId, serviceId, headsign }) => {
    const stopTimes = stopTimesByTripId.get(id)!;
    const { dayType, operatingWeekdays } = serviceById.get(serviceId)!;
    const { stopId, departure } = stopTimes[0];
    const calls = stopTimes.map((stopTime) => ({ ...stopTime, tripId: undefined }));
    return {
      key: JSON.stringify([routeId, dayType, stopId, departure]),
      label: `line ${routeById.get(routeId)!.shortName}, ${dayType} ${departure.slice(0, 5)} from ${stopById.get(stopId)!.name}`,
      content: JSON.stringify([headsign, operatingWeekdays, calls]),
    };
  });
  return new Map(
    [...groupBy(trips, (trip) => trip.key)].map(([key, group]) => {
      const contents = group.map((trip) => trip.content).sort();
      return [key, { label: group[0].label, content: contents.join() }];
    }),
  );
}

function indexServices({ services }: Dataset): ComparableByKey {
  return new Map(
    services.map((service) => [service.id, { label: service.id, content: getServiceSignature(service) }]),
  );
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
    ...compare('Places', ({ places }) => indexRecords(places, (place) => place.name)),
    ...compare('Trips', indexTrips),
    ...compare('Calendars', indexServices),
  ];
  return changes.length > 0 ? changes : ['Only ids, names or the order of records changed'];
}
