import type { TFunction } from 'i18next';

import { LANGUAGES } from '../../lib/i18n/languages';
import type { SavedTrip } from '../../lib/saved-items';
import { createDefaultLabel } from '../../lib/saved-items/label';

function getEndpointNames({ legsSnapshot }: SavedTrip) {
  return { origin: legsSnapshot.originName, destination: legsSnapshot.destinationName };
}

export function formatTripEndpoints(trip: SavedTrip, t: TFunction): string {
  return t('common.fromTo', getEndpointNames(trip));
}

/** A default label is stored in the language that was active when the trip was saved. */
export function hasDefaultLabel(trip: SavedTrip, t: TFunction): boolean {
  return LANGUAGES.some(
    (lng) => trip.label === createDefaultLabel(t('common.fromTo', { ...getEndpointNames(trip), lng })),
  );
}

/** Returns the user's own label, or else the default label in the current language. */
export function formatTripLabel(trip: SavedTrip, t: TFunction): string {
  return hasDefaultLabel(trip, t) ? createDefaultLabel(formatTripEndpoints(trip, t)) : trip.label;
}
