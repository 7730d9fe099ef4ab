import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { formatCoordinates, type StopEntry } from '../../lib/map/mapContent';
import { spacing } from '../../lib/theme';
import { AppText, RouteBadge, TimeLabel, Touchable } from '../ui';
import { ShareCoordinatesButton } from './ShareCoordinatesButton';

interface StopEntryRowProps {
  entry: StopEntry;
  onSelectStop(stopId: string): void;
}

export function StopEntryRow({ entry, onSelectStop }: StopEntryRowProps) {
  const { t } = useTranslation();
  const { formatSpokenTime } = useFormatters();
  const { stopId, name, time, boardedRoute } = entry;
  const spokenParts = [
    name,
    time && formatSpokenTime(time),
    boardedRoute && t('map.boardRoute', { route: boardedRoute.shortName }),
  ];
  return (
    <View style={styles.row}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        disabled={stopId === null}
        onPress={() => stopId !== null && onSelectStop(stopId)}
        style={styles.stop}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="onSurfaceMuted" style={styles.coordinates}>
            {formatCoordinates(entry)}
          </AppText>
        </View>
        {boardedRoute && <RouteBadge route={boardedRoute} />}
        {time && <TimeLabel time={time} />}
      </Touchable>
      <ShareCoordinatesButton location={entry} background={null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  // The badge and the time wrap below the name when they do not fit beside it.
  stop: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  coordinates: { fontVariant: ['tabular-nums'] },
});
