import type { PlaceKind } from '../timetable/datasetSchema';
import type { LocationRef } from '../timetable/locationRef';

interface NamedResult {
  name: string;
  islandId: string;
  islandName: string;
  type: 'stop' | 'locality';
  kind: PlaceKind | 'stop';
  /** The alias that matched, when it matches better than `name`. */
  alias: string | null;
}

/** A stop or a locality that can be planned from or to. */
export interface LocationResult extends NamedResult {
  availability: 'downloaded';
  location: LocationRef;
  /** Distinguishes stops that share a name but are too far apart to be one stop. Otherwise null. */
  nearestPlaceName: string | null;
}

/** A place from the bundled gazetteer, on an island without a timetable on the device. */
export interface KnownPlaceResult extends NamedResult {
  availability: 'notDownloaded' | 'notCovered';
}

export type SearchResult = LocationResult | KnownPlaceResult;
