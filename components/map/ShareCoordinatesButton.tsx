import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { formatCoordinates } from '../../lib/map/mapContent';
import type { ColorToken } from '../../lib/theme';
import type { Coordinates } from '../../lib/timetable/geometry';
import { IconButton, useShowToast } from '../ui';

interface ShareCoordinatesButtonProps {
  location: Coordinates & { name: string };
  background: ColorToken | null;
}

export function ShareCoordinatesButton({ location, background }: ShareCoordinatesButtonProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function shareCoordinates() {
    Share.share({ message: `${location.name}\n${formatCoordinates(location)}` }).catch(() =>
      showToast({ message: t('map.shareFailed'), isError: true }),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      color="onSurfaceMuted"
      background={background}
      label={t('map.shareCoordinates', { name: location.name })}
      onPress={shareCoordinates}
    />
  );
}
