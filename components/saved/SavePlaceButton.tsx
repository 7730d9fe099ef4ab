import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { useSavedPlaces } from '../../lib/saved-items';
import type { Timetable } from '../../lib/timetable/timetable';
import { IconButton, useShowToast } from '../ui';

interface SavePlaceButtonProps {
  timetable: Timetable;
  location: NamedLocation;
  /** Draws the star alone, for a list row. */
  isInline?: boolean;
}

export function SavePlaceButton({ timetable, location, isInline }: SavePlaceButtonProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { findSavedPlace, savePlace, deletePlace, restorePlace } = useSavedPlaces();
  const savedPlace = findSavedPlace(timetable, location.ref);
  const idleColor = isInline ? 'onSurfaceMuted' : 'onSurface';
  const showWriteError = () => showToast({ message: t('saved.writeFailed'), isError: true });

  function toggleSavedPlace() {
    if (savedPlace) {
      const undo = {
        label: t('saved.undo'),
        onPress: () => void restorePlace(savedPlace).catch(showWriteError),
      };
      deletePlace(savedPlace.id).then(
        () => showToast({ message: t('saved.deleted', { label: savedPlace.label }), action: undo }),
        () => showToast({ message: t('saved.deleteFailed'), isError: true }),
      );
      return;
    }
    savePlace(timetable, location.ref).then(() => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showToast({ message: t('saved.placeSaved', { name: location.name }) });
    }, showWriteError);
  }

  return (
    <IconButton
      icon={savedPlace ? 'star' : 'star-outline'}
      color={savedPlace ? 'primary' : idleColor}
      label={t(savedPlace ? 'saved.unsavePlace' : 'saved.savePlace', { name: location.name })}
      background={isInline ? null : 'surface'}
      onPress={toggleSavedPlace}
    />
  );
}
