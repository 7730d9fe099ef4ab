export type { RecentSearch, SavedPlace, SavedTrip } from './savedItemSchemas';
export { useRecentSearches } from './useRecentSearches';
export { useLinkedSavedPlaces, useSavedPlaces, type LinkedSavedPlace } from './useSavedPlaces';
export { useSavedTrips } from './useSavedTrips';
