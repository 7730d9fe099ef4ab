import type { Place } from '../timetable/datasetSchema';
import type { Coordinates } from '../timetable/geometry';
import knownPlacesData from './knownPlaces.json';
import outlinesData from './outlines.json';
import { getDistanceToPolygonMeters } from './polygon';

interface Bounds {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

/** A place that search can name before its island's dataset is downloaded. */
export type KnownPlace = Pick<Place, 'name' | 'kind' | 'aliases'>;

export interface IslandGazetteer {
  id: string;
  name: string;
  covered: boolean;
  knownPlaces: readonly KnownPlace[];
}

/** What the app knows about an island without a dataset or a connection. */
export interface BundledIsland extends IslandGazetteer {
  /** The centre of `bounds`. */
  centre: Coordinates;
  bounds: Bounds;
  /** The coastline. The last vertex connects to the first. */
  outline: readonly Coordinates[];
}

function getBounds(points: readonly Coordinates[]): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lon);
  return {
    minLat: Math.min(...latitudes),
    maxLat: Math.max(...latitudes),
    minLon: Math.min(...longitudes),
    maxLon: Math.max(...longitudes),
  };
}

function createGazetteer(
  id: keyof typeof knownPlacesData.places,
  name: string,
  { covered }: { covered: boolean },
): IslandGazetteer {
  // A JSON import widens `kind` to string. A test validates the file against the place schema.
  return { id, name, covered, knownPlaces: knownPlacesData.places[id] as KnownPlace[] };
}

function createIsland(
  id: keyof typeof outlinesData.outlines,
  name: string,
  coverage: { covered: boolean },
): BundledIsland {
  const outline = outlinesData.outlines[id].map(([lat, lon]) => ({ lat, lon }));
  const bounds = getBounds(outline);
  const centre = { lat: (bounds.minLat + bounds.maxLat) / 2, lon: (bounds.minLon + bounds.maxLon) / 2 };
  return { ...createGazetteer(id, name, coverage), centre, bounds, outline };
}

/** In the order of the Island chooser. */
export const ISLANDS: readonly BundledIsland[] = [
  createIsland('sao-miguel', 'São Miguel', { covered: true }),
  createIsland('terceira', 'Terceira', { covered: true }),
  createIsland('faial', 'Faial', { covered: true }),
  createIsland('pico', 'Pico', { covered: true }),
  createIsland('santa-maria', 'Santa Maria', { covered: true }),
  createIsland('graciosa', 'Graciosa', { covered: true }),
  createIsland('sao-jorge', 'São Jorge', { covered: false }),
  createIsland('flores', 'Flores', { covered: false }),
];

export const COVERED_ISLAND_IDS: readonly string[] = ISLANDS.filter(({ covered }) => covered).map(
  ({ id }) => id,
);

/** Corvo is not in the Island chooser, but search recognises its names and reports it as not covered. */
export const GAZETTEERS: readonly IslandGazetteer[] = [
  ...ISLANDS,
  createGazetteer('corvo', 'Corvo', { covered: false }),
];

export function findIsland(id: string): BundledIsland | undefined {
  return ISLANDS.find((island) => island.id === id);
}

/** Returns 0 on the island, and otherwise the distance to its outline. */
export function getDistanceToIslandMeters(island: BundledIsland, coordinates: Coordinates): number {
  return getDistanceToPolygonMeters(coordinates, island.outline);
}
