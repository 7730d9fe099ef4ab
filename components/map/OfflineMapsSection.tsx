import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIslands } from '../../lib/datasets';
import { useDependencies } from '../../lib/dependencies/appDependencies';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { COVERED_ISLAND_IDS, type BundledIsland } from '../../lib/islands';
import { isMapComplete, type OfflineMapStatus } from '../../lib/map/offlineMap';
import { useOfflineMaps } from '../../lib/map/useOfflineMaps';
import { useSettings } from '../../lib/settings/useSettings';
import { spacing } from '../../lib/theme';
import {
  AppText,
  BottomSheet,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SectionLabel,
  useShowToast,
} from '../ui';
import { OfflineMapControl } from './OfflineMapControl';

interface StoredMapProps {
  island: BundledIsland;
  status: OfflineMapStatus;
}

function DeleteMapSheet({ island, status, onClose }: StoredMapProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { offlineMapStore } = useOfflineMaps();
  const showToast = useShowToast();

  async function confirmDeletion() {
    onClose();
    try {
      await offlineMapStore.deleteMap(island.id);
      showToast({ message: t('map.storage.deleted', { island: island.name }) });
    } catch {
      showToast({ message: t('map.storage.deleteFailed'), isError: true });
    }
  }

  return (
    <BottomSheet title={t('map.storage.confirmTitle', { island: island.name })} onClose={onClose}>
      <AppText color="onSurfaceMuted">
        {t('map.storage.confirmMessage', { size: formatByteSize(status.storedBytes) })}
      </AppText>
      <Button variant="danger" label={t('map.storage.confirm')} onPress={confirmDeletion} />
      <Button variant="inset" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}

function StoredMapRow({ island, status, canSave }: StoredMapProps & { canSave: boolean }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const isComplete = isMapComplete(status);
  const hasTiles = status.storedBytes > 0;
  const size = formatByteSize(status.storedBytes);
  return (
    <View>
      <ListRow
        icon="map-outline"
        iconTone={isComplete ? 'success' : 'neutral'}
        title={island.name}
        subtitle={
          hasTiles
            ? t(isComplete ? 'map.storage.complete' : 'map.storage.partial', { size })
            : t('map.storage.empty')
        }
        trailing={
          hasTiles && (
            <IconButton
              icon="trash-outline"
              color="onSurfaceMuted"
              background={null}
              label={t('map.storage.delete', { island: island.name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {canSave && !isComplete && (
        <View style={styles.control}>
          <OfflineMapControl island={island} />
        </View>
      )}
      {isConfirming && (
        <DeleteMapSheet island={island} status={status} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}

/** Lists each island that has stored tiles, or whose map the user can save. Renders nothing when there is none. */
export function OfflineMapsSection() {
  const { t } = useTranslation();
  const { tileSource } = useDependencies();
  const { passOwned } = useSettings();
  const { islands } = useIslands();
  const { offlineMapStore, getIslandState } = useOfflineMaps();

  // Viewing the map stores tiles, so the sizes are read again whenever the screen comes into view.
  useFocusEffect(
    useCallback(() => {
      if (!passOwned) return;
      for (const islandId of COVERED_ISLAND_IDS) void offlineMapStore.refreshStatus(islandId);
    }, [offlineMapStore, passOwned]),
  );

  const rows = islands.flatMap((island) => {
    const { status } = getIslandState(island.id);
    const canSave = tileSource !== null && island.installed !== null;
    if (!status || (status.storedBytes === 0 && !canSave)) return [];
    return <StoredMapRow key={island.id} island={island} status={status} canSave={canSave} />;
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('map.storage.title')}</SectionLabel>
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
