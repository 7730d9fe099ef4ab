export { filterRoutes, type RouteMatch } from './filterRoutes';
export { MAX_SEARCH_TEXT_LENGTH, searchLocations } from './searchLocations';
export { listSuggestedLocations } from './suggestedLocations';
export type { KnownPlaceResult, LocationResult, SearchResult } from './types';
export { tokenizeText } from './tokenize';
