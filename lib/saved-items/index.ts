export type { SavedPlace, SavedTrip } from './savedItemSchemas';
export { useRecentSearches } from './useRecentSearches';
export { useLinkedSavedPlaces, useSavedPlaces } from './useSavedPlaces';
export { useSavedTrips } from './useSavedTrips';
