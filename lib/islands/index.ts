export { findIsland, GAZETTEERS, getDistanceToIslandMeters, ISLANDS } from './islands';
export type { Bounds, BundledIsland, IslandGazetteer, KnownPlace } from './islands';
