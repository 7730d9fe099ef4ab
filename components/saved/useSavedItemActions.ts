import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedPlaces, useSavedTrips, type SavedPlace, type SavedTrip } from '../../lib/saved-items';
import { useShowToast } from '../ui';
import { formatTripLabel } from './formatTripLabel';

export type SavedListItem = SavedPlace | SavedTrip;

export function isTrip(item: SavedListItem): item is SavedTrip {
  return 'legsSnapshot' in item;
}

export function formatItemLabel(item: SavedListItem, t: TFunction): string {
  return isTrip(item) ? formatTripLabel(item, t) : item.label;
}

export function useSavedItemActions() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { renamePlace, deletePlace, restorePlace } = useSavedPlaces();
  const { renameTrip, deleteTrip, restoreTrip } = useSavedTrips();

  /** Offers Undo. Resolves to false, after an error toast, when the item could not be deleted. */
  const deleteItem = useCallback(
    async (item: SavedListItem): Promise<boolean> => {
      function undoDeletion() {
        (isTrip(item) ? restoreTrip(item) : restorePlace(item)).catch(() =>
          // The toast holds the only copy of the item, so it offers another attempt.
          showToast({
            message: t('saved.writeFailed'),
            isError: true,
            action: { label: t('common.retry'), onPress: undoDeletion },
          }),
        );
      }
      try {
        await (isTrip(item) ? deleteTrip : deletePlace)(item.id);
      } catch {
        showToast({ message: t('saved.deleteFailed'), isError: true });
        return false;
      }
      void impactAsync(ImpactFeedbackStyle.Medium);
      showToast({
        message: t('saved.deleted', { label: formatItemLabel(item, t) }),
        action: { label: t('saved.undo'), onPress: undoDeletion },
      });
      return true;
    },
    [deletePlace, deleteTrip, restorePlace, restoreTrip, showToast, t],
  );

  const renameItem = (item: SavedListItem, label: string) =>
    (isTrip(item) ? renameTrip : renamePlace)(item.id, label);
  return { deleteItem, renameItem };
}
