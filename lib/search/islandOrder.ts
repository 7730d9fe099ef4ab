import { findIsland } from '../islands';
import { getDistanceMeters } from '../timetable/geometry';

function getSeparationMeters(islandId: string, activeIslandId: string | null): number {
  if (islandId === activeIslandId) return 0;
  const island = findIsland(islandId);
  const activeIsland = activeIslandId === null ? undefined : findIsland(activeIslandId);
  return island && activeIsland ? getDistanceMeters(island.centre, activeIsland.centre) : Number.MAX_VALUE;
}

/** Returns a copy with the active island first, then by distance from its centre. */
export function sortByIsland<Item>(
  items: readonly Item[],
  getIslandId: (item: Item) => string,
  activeIslandId: string | null,
): Item[] {
  const getDistance = (item: Item) => getSeparationMeters(getIslandId(item), activeIslandId);
  return [...items].sort((first, second) => getDistance(first) - getDistance(second));
}
