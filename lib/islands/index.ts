export { COVERED_ISLAND_IDS, findIsland, GAZETTEERS, getDistanceToIslandMeters, ISLANDS } from './islands';
export type { BundledIsland, IslandGazetteer, KnownPlace } from './islands';
