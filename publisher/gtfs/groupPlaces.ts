import type { KnownPlace } from '../../lib/islands';
import { getDistanceMeters, type Coordinates } from '../../lib/timetable/geometry';
import { toSlug } from '../sheets/cellValues';
import type { SourcePlace, SourceStop } from '../source/sourceModel';
import { getNameKey } from './nameWords';

/** A longer gap between stops of one locality name separates two villages of that name. */
const MAX_STOP_GAP_METERS = 2500;
/** No village has more stops, and clustering is quadratic in them. */
const MAX_LOCALITY_STOP_COUNT = 500;

/** Matches "Furnas (Caldeiras)" and "Furnas - Caldeiras". The detail has a word, so "Rua Nova (46)" does not match. */
const LOCALITY_PATTERN = /^(.+?)(?: ?\(| [-–] )(.*\p{L}{3}.*)$/u;
const STREET_PATTERN =
  /^(av|avenida|cam|caminho|canada|estr|estrada|r|rua|travessa) | (ave|dr|hwy|rd|road|st|street)$/;
const CENTRE_PATTERN = /\b(centro|terminal|praca|igreja)\b/;

interface Locality {
  name: string;
  knownPlace: KnownPlace | undefined;
  stops: SourceStop[];
}

/** Indexes by name and alias. A key that several places share maps to undefined. */
function indexKnownPlaces(knownPlaces: readonly KnownPlace[]): Map<string, KnownPlace | undefined> {
  const placeByKey = new Map<string, KnownPlace | undefined>();
  for (const place of knownPlaces) {
    for (const nameKey of new Set([place.name, ...place.aliases].map(getNameKey))) {
      placeByKey.set(nameKey, placeByKey.has(nameKey) ? undefined : place);
    }
  }
  return placeByKey;
}

function listLocalities(stops: readonly SourceStop[], knownPlaces: readonly KnownPlace[]): Locality[] {
  const knownPlaceByKey = indexKnownPlaces(knownPlaces);
  const localityByKey = new Map<string, Locality>();
  for (const stop of stops) {
    const prefix = LOCALITY_PATTERN.exec(stop.name)?.[1] ?? stop.name;
    const knownPlace = knownPlaceByKey.get(getNameKey(prefix));
    const name = knownPlace?.name ?? prefix;
    const nameKey = getNameKey(name);
    if (nameKey === '' || STREET_PATTERN.test(nameKey)) continue;
    const locality = localityByKey.get(nameKey) ?? { name, knownPlace, stops: [] };
    locality.stops.push(stop);
    localityByKey.set(nameKey, locality);
  }
  return [...localityByKey.values()].filter((locality) => locality.stops.length <= MAX_LOCALITY_STOP_COUNT);
}

/** Single-linkage clustering. The largest cluster comes first. */
function clusterStops(stops: readonly SourceStop[]): SourceStop[][] {
  let clusters: SourceStop[][] = [];
  for (const stop of stops) {
    const nearClusters = clusters.filter((cluster) =>
      cluster.some((member) => getDistanceMeters(member, stop) <= MAX_STOP_GAP_METERS),
    );
    clusters = [
      ...clusters.filter((cluster) => !nearClusters.includes(cluster)),
      [...nearClusters.flat(), stop],
    ];
  }
  return clusters.sort((first, second) => second.length - first.length);
}

function findNearest<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  target: Coordinates,
): Candidate {
  return candidates.reduce((nearest, candidate) =>
    getDistanceMeters(candidate, target) < getDistanceMeters(nearest, target) ? candidate : nearest,
  );
}

/** Prefers a stop named as the village alone, then one at a central landmark, then any; nearest to the mean. */
function findCentreStop(stops: readonly SourceStop[]): SourceStop {
  const getMean = (axis: keyof Coordinates) =>
    stops.reduce((sum, stop) => sum + stop[axis], 0) / stops.length;
  const bareStops = stops.filter((stop) => !LOCALITY_PATTERN.test(stop.name));
  const landmarkStops = stops.filter((stop) => CENTRE_PATTERN.test(getNameKey(stop.name)));
  const candidates = [bareStops, landmarkStops].find((group) => group.length > 0) ?? stops;
  return findNearest(candidates, { lat: getMean('lat'), lon: getMean('lon') });
}

/** A cluster is a place when it has two stop names, or when it is the main cluster of a known place. */
function listLocalityPlaces({ name, knownPlace, stops }: Locality): SourcePlace[] {
  return clusterStops(stops).flatMap((cluster, clusterIndex) => {
    const matchedPlace = clusterIndex === 0 ? knownPlace : undefined;
    if (!matchedPlace && new Set(cluster.map((stop) => stop.name)).size < 2) return [];
    const { lat, lon, location } = findCentreStop(cluster);
    return {
      id: toSlug(name),
      name,
      aliases: matchedPlace?.aliases ?? [],
      kind: matchedPlace?.kind ?? 'village',
      lat,
      lon,
      stopIds: cluster.map((stop) => stop.id),
      location,
    };
  });
}

/** Appends the nearest town to villages that share a name, as in "Santa Bárbara (Ribeira Grande)". */
function qualifyHomonyms(homonyms: SourcePlace[], towns: SourcePlace[]): SourcePlace[] {
  return homonyms.map((place) => {
    if (homonyms.length === 1 || place.kind === 'town' || towns.length === 0) return place;
    const name = `${place.name} (${findNearest(towns, place).name})`;
    return { ...place, id: toSlug(name), name, aliases: [place.name, ...place.aliases] };
  });
}

/** Groups stops into towns and villages by the locality that starts their names. */
export function groupPlaces(stops: readonly SourceStop[], knownPlaces: readonly KnownPlace[]): SourcePlace[] {
  const homonymGroups = listLocalities(stops, knownPlaces).map(listLocalityPlaces);
  const towns = homonymGroups.flat().filter((place) => place.kind === 'town');
  const placeIds = new Set<string>();
  return homonymGroups
    .flatMap((homonyms) => qualifyHomonyms(homonyms, towns))
    .map((place) => {
      const id = placeIds.has(place.id) ? `${place.id}@${place.stopIds[0]}` : place.id;
      placeIds.add(id);
      return { ...place, id };
    });
}
