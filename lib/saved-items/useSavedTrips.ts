import { useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import { useDependencies } from '../dependencies/appDependencies';
import type { ItineraryDetail, PlanQuery } from '../planner/types';
import { createSavedTrip, type TripToSave } from './createSavedItems';
import type { SavedTrip } from './savedItemSchemas';
import { getItinerarySignature } from './snapshot';

function matchItinerary(query: PlanQuery, detail: ItineraryDetail) {
  const signature = getItinerarySignature(detail);
  return (trip: SavedTrip) =>
    trip.date === query.date &&
    trip.islandId === query.origin.islandId &&
    getItinerarySignature(trip.legsSnapshot) === signature;
}

/** Every action rejects, and changes nothing, when its write fails. */
export function useSavedTrips() {
  const dependencies = useDependencies();
  const { savedTripStore: store } = useAppStores();
  const { items, unreadableCount } = useSyncExternalStore(store.subscribe, store.getState);
  return {
    trips: items,
    unreadableCount,
    findSavedTrip: (query: PlanQuery, detail: ItineraryDetail) =>
      items.find(matchItinerary(query, detail)) ?? null,
    saveTrip: async (trip: TripToSave) =>
      store.addItem(createSavedTrip(dependencies, trip), matchItinerary(trip.query, trip.detail)),
    renameTrip: store.renameItem,
    deleteTrip: store.deleteItem,
    restoreTrip: store.restoreItem,
  };
}
