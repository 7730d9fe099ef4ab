import { useMemo, useSyncExternalStore } from 'react';

import { useAppStores } from '../app-state/appStores';
import { useDependencies } from '../dependencies/appDependencies';
import type { LocationRef } from '../timetable/locationRef';
import { resolveLocation, type ResolvedLocation } from '../timetable/resolveLocation';
import type { Timetable } from '../timetable/timetable';
import { createSavedPlace } from './createSavedItems';
import { isSavedPlaceAt, relinkSavedPlace } from './relinking';
import type { SavedPlace } from './savedItemSchemas';

interface LinkedSavedPlace {
  place: SavedPlace;
  location: LocationRef;
  kind: ResolvedLocation['kind'];
}

/** Every action rejects, and changes nothing, when its write fails. */
export function useSavedPlaces() {
  const dependencies = useDependencies();
  const { savedPlaceStore: store } = useAppStores();
  const { items, unreadableCount } = useSyncExternalStore(store.subscribe, store.getState);
  return {
    places: items,
    unreadableCount,
    findSavedPlace: (timetable: Timetable, location: LocationRef) =>
      items.find((place) => isSavedPlaceAt(timetable, place, location)) ?? null,
    savePlace: async (timetable: Timetable, location: LocationRef) =>
      store.addItem(createSavedPlace(dependencies, timetable, location), (place) =>
        isSavedPlaceAt(timetable, place, location),
      ),
    renamePlace: store.renameItem,
    deletePlace: store.deleteItem,
    restorePlace: store.restoreItem,
  };
}

/** The saved places that one of `timetables` still serves, newest first. */
export function useLinkedSavedPlaces(timetables: readonly Timetable[]): LinkedSavedPlace[] {
  const { places } = useSavedPlaces();
  return useMemo(
    () =>
      places.flatMap((place) => {
        const timetable = timetables.find(({ island }) => island.id === place.islandId);
        const location = timetable && relinkSavedPlace(timetable, place);
        return location ? [{ place, location, kind: resolveLocation(timetable, location)!.kind }] : [];
      }),
    [places, timetables],
  );
}
