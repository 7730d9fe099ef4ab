import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDatasetErrorMessage, type IslandView } from '../../lib/datasets';
import { getUpdateStatus } from '../../lib/datasets/updatePolicy';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { radii, spacing, useIsTextCramped, useTheme, type ColorToken } from '../../lib/theme';
import { getValidityStatus, type ServiceDate } from '../../lib/timetable/calendar';
import { AppText, Badge, Icon, IconCircle, IslandSilhouette, ProgressBar, Touchable } from '../ui';

interface DatasetRowProps {
  island: IslandView;
  today: ServiceDate;
  onPress(): void;
}

/** Returns the row's text lines and warning badges, in reading order. */
function useDatasetStatus(island: IslandView, today: ServiceDate) {
  const { t } = useTranslation();
  const { formatByteSize, formatDate, formatValidityWindow } = useFormatters();
  const { dataset, installed, published, progress, error, isDamaged } = island;
  const lines: { text: string; color: ColorToken }[] = [];
  const badges: string[] = [];
  const addLine = (text: string, color: ColorToken = 'onSurfaceMuted') => lines.push({ text, color });

  if (dataset) {
    addLine(formatValidityWindow(dataset));
    const version = t('more.version', { version: dataset.datasetVersion });
    addLine(`${version} · ${formatByteSize(dataset.byteLength)}`);
    if (dataset.isSample) addLine(t('common.sampleNotice'), 'warning');
    const validityStatus = getValidityStatus(today, dataset);
    if (validityStatus !== 'valid') badges.push(t(`more.data.${validityStatus}`));
  } else {
    addLine(t(island.isUnpublished ? 'islands.notAvailable' : 'more.data.notDownloaded'));
  }

  const updateStatus = installed ? getUpdateStatus(installed, published, today) : 'current';
  if (progress !== null) addLine(t('islands.downloading', { percent: Math.round(progress * 100) }));
  else if (error) addLine(getDatasetErrorMessage(error, t), 'danger');
  else if (isDamaged) addLine(t('more.data.damaged'), 'danger');
  else if (updateStatus === 'available') badges.push(t('more.data.updateAvailable'));
  else if (updateStatus === 'postponed' && published) {
    addLine(t('more.data.updatePostponed', { date: formatDate(published.validFrom, 'full') }), 'onSurface');
  }
  return { lines, badges };
}

/** An island's data status. It opens an installed dataset's details, and otherwise starts the download. */
export function DatasetRow({ island, today, onPress }: DatasetRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTextCramped = useIsTextCramped();
  const { lines, badges } = useDatasetStatus(island, today);
  const { name, installed, progress } = island;
  const isDownloadable = !installed && progress === null && !island.isUnpublished;
  const title = isDownloadable ? t('islands.download', { island: name }) : name;
  const actionIcon = installed ? (
    <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
  ) : (
    isDownloadable && <IconCircle name="arrow-down" size={34} />
  );
  return (
    <View>
      <Touchable
        label={[title, ...lines.map(({ text }) => text), ...badges].join(', ')}
        disabled={!installed && !isDownloadable}
        onPress={onPress}
        style={styles.row}
      >
        {!isTextCramped && (
          <View style={[styles.tile, { backgroundColor: colors.islandContainer }]}>
            <IslandSilhouette island={island} width={38} height={32} />
          </View>
        )}
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" style={styles.name}>
              {name}
            </AppText>
            {isTextCramped && actionIcon}
          </View>
          {lines.map(({ text, color }) => (
            <AppText key={text} variant="caption" color={color}>
              {text}
            </AppText>
          ))}
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((label) => (
                <Badge key={label} label={label} tone="warning" />
              ))}
            </View>
          )}
        </View>
        {!isTextCramped && actionIcon}
      </Touchable>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={t('islands.download', { island: name })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  text: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
