import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import { sortByIsland } from './islandOrder';
import { getLocationCatalog } from './locationCatalog';
import type { LocationResult } from './types';

interface SuggestionOptions {
  /** The downloaded islands. */
  timetables: readonly Timetable[];
  activeIslandId: string | null;
  limit: number;
}

const SUGGESTED_KINDS: readonly LocationResult['kind'][] = ['town', 'airport', 'port', 'village', 'stop'];
const SUGGESTIONS_PER_OTHER_ISLAND = 3;
/** The share of `limit` that other islands get when the active island could fill it alone. */
const OTHER_ISLANDS_SHARE = 0.25;

/** Each name appears once, so a locality stands for its same-name stop. */
const getIslandSuggestions = defineLazyIndex((timetable): LocationResult[] => {
  const resultByName = new Map<string, LocationResult>();
  for (const { name, callCount, result } of getLocationCatalog(timetable)) {
    const isSuggested = callCount > 0 && SUGGESTED_KINDS.includes(result.kind);
    if (isSuggested && !resultByName.has(name)) resultByName.set(name, result);
  }
  return Array.from(resultByName.values());
});

/** Lists the active island's served places and stops, towns first, then those of the nearest islands. */
export function listSuggestedLocations({
  timetables,
  activeIslandId,
  limit,
}: SuggestionOptions): LocationResult[] {
  const activeTimetable = timetables.find(({ island }) => island.id === activeIslandId);
  const otherSuggestions = sortByIsland(timetables, ({ island }) => island.id, activeIslandId)
    .filter((timetable) => timetable !== activeTimetable)
    .flatMap((timetable) => getIslandSuggestions(timetable).slice(0, SUGGESTIONS_PER_OTHER_ISLAND));

  const reservedCount = Math.min(otherSuggestions.length, Math.floor(limit * OTHER_ISLANDS_SHARE));
  const activeSuggestions = activeTimetable ? getIslandSuggestions(activeTimetable) : [];
  return [...activeSuggestions.slice(0, limit - reservedCount), ...otherSuggestions].slice(0, limit);
}
