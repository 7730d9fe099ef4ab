import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../lib/dependencies/appDependencies';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { getSavedPercent, isMapComplete } from '../../lib/map/offlineMap';
import { useOfflineMaps } from '../../lib/map/useOfflineMaps';
import { useIsOnline } from '../../lib/network/connectivity';
import { spacing, type ColorToken } from '../../lib/theme';
import {
  AlertText,
  AppText,
  Icon,
  IconButton,
  IconCircle,
  ProgressBar,
  Touchable,
  type IconName,
} from '../ui';

/** Viewing the map stores a few tiles, which is not yet a download to resume. */
const MIN_RESUMABLE_PERCENT = 10;

function StatusLine({ icon, color, text }: { icon: IconName; color: ColorToken; text: string }) {
  return (
    <View accessible aria-live="polite" style={styles.statusLine}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="smallMedium" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Saves, stops or resumes an island's offline map. Renders nothing in a build without a tile provider. */
export function OfflineMapControl({ island }: { island: { id: string; name: string } }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { tileSource } = useDependencies();
  const isOnline = useIsOnline();
  const { offlineMapStore, getIslandState } = useOfflineMaps();
  const { status, downloadState } = getIslandState(island.id);
  if (!tileSource || !status) return null;

  const percent = getSavedPercent(status);
  const size = formatByteSize(status.estimatedRemainingBytes);
  if (isMapComplete(status)) {
    return (
      <StatusLine
        icon="checkmark-circle"
        color="success"
        text={t('map.offline.saved', { island: island.name })}
      />
    );
  }
  if (downloadState === 'downloading') {
    const title = t('map.offline.saving', { island: island.name });
    return (
      <View style={styles.row}>
        <View style={[styles.text, styles.progress]}>
          <AppText variant="smallStrong">{title}</AppText>
          <ProgressBar fraction={percent / 100} label={title} />
          <AppText variant="caption" color="onSurfaceMuted">
            {t('map.offline.progress', { percent, size })}
          </AppText>
        </View>
        <IconButton
          icon="stop"
          label={t('map.offline.cancel')}
          background="surfaceInset"
          onPress={() => offlineMapStore.cancelDownload(island.id)}
        />
      </View>
    );
  }
  if (!isOnline) {
    return (
      <StatusLine
        icon="cloud-offline-outline"
        color="onSurfaceMuted"
        text={t('map.offline.needsConnection')}
      />
    );
  }

  const hasFailed = downloadState === 'failed';
  const isResumable = downloadState !== 'idle' || percent >= MIN_RESUMABLE_PERCENT;
  const title = t(isResumable ? 'map.offline.resume' : 'map.offline.save');
  const estimate = isResumable
    ? t('map.offline.remaining', { percent, size })
    : t('map.offline.estimate', { size });
  const subtitle = hasFailed ? t('map.offline.failed') : estimate;
  return (
    <Touchable
      label={`${title}, ${subtitle}, ${island.name}`}
      onPress={() => offlineMapStore.saveMap(island.id)}
      style={styles.row}
    >
      <IconCircle name={hasFailed ? 'refresh' : 'arrow-down'} tone={hasFailed ? 'danger' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{title}</AppText>
        {hasFailed ? (
          <AlertText variant="caption" color="danger">
            {subtitle}
          </AlertText>
        ) : (
          <AppText variant="caption" color="onSurfaceMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
  progress: { gap: spacing.xs },
});
