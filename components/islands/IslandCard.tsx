import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import type { IslandView } from '../../lib/datasets';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useFormatters } from '../../lib/i18n/useFormatters';
import {
  radii,
  spacing,
  useIsScreenNarrow,
  useIsTextCramped,
  useTheme,
  type ColorToken,
} from '../../lib/theme';
import { AppText, Icon, IconCircle, IslandSilhouette, ProgressBar, SkeletonBar, TouchableCard } from '../ui';

interface IslandCardProps {
  island: IslandView;
  manifestStatus: 'loading' | 'ready' | 'failed';
  isActive: boolean;
  onPress(): void;
}

interface DetailLine {
  text: string;
  color?: ColorToken;
  isStrong?: boolean;
}

function useDetailLines({ island, manifestStatus }: IslandCardProps): DetailLine[] {
  const { t } = useTranslation();
  const { formatDate, formatValidityWindow } = useFormatters();
  const today = useAzoresToday();
  const { covered, dataset, downloadState, progress } = island;
  if (!covered) return [{ text: t('islands.notCovered') }];
  if (!dataset) {
    if (manifestStatus === 'loading') return [];
    return [{ text: island.isUnpublished ? t('islands.notAvailable') : t('islands.notDownloaded') }];
  }

  const routeCount = t('common.routeCount', { count: dataset.routeCount });
  const stopCount = t('common.stopCount', { count: dataset.stopCount });
  const lines: DetailLine[] = [
    { text: dataset.operatorName, isStrong: true },
    { text: joinDetails([routeCount, stopCount]) },
  ];
  if (downloadState === 'downloading') {
    lines.push({ text: t('islands.downloading', { percent: Math.round((progress ?? 0) * 100) }) });
  } else if (downloadState === 'failed') {
    lines.push({ text: t('islands.downloadFailed'), color: 'danger' });
  } else if (today > dataset.validTo) {
    lines.push({
      text: t('islands.expired', { date: formatDate(dataset.validTo, 'withYear') }),
      color: 'danger',
    });
  } else {
    lines.push({ text: formatValidityWindow(dataset) });
  }
  if (dataset.isSample) lines.push({ text: t('common.sampleNotice'), color: 'warning', isStrong: true });
  return lines;
}

function StateIcon({ island, isActive }: Pick<IslandCardProps, 'island' | 'isActive'>) {
  const { colors } = useTheme();
  if (island.downloadState === 'failed') return <IconCircle name="refresh" />;
  if (island.downloadState !== 'ready') return <IconCircle name="arrow-down" />;
  if (!isActive) return <IconCircle name="checkmark" tone="success" />;
  return (
    <View style={[styles.activeIcon, { backgroundColor: colors.success }]}>
      <Icon name="checkmark" color="onStatus" />
    </View>
  );
}

export function IslandCard(props: IslandCardProps) {
  const { island, isActive, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsScreenNarrow();
  const isCramped = useIsTextCramped();
  const lines = useDetailLines(props);
  const isUnavailable = !island.covered || island.isUnpublished;
  const isDownloading = island.downloadState === 'downloading';
  const thumbnailWidth = isNarrow ? 48 : 78;
  const readyLabel = isActive ? t('islands.active') : t('islands.downloaded');
  const labelParts = [
    island.name,
    ...lines.map((line) => line.text),
    ...(island.downloadState === 'ready' ? [readyLabel] : []),
  ];

  return (
    <TouchableCard
      label={labelParts.join(', ')}
      aria-busy={isDownloading}
      onPress={onPress}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        isUnavailable && { backgroundColor: colors.surfaceMuted, boxShadow: 'none' },
      ]}
    >
      {!isCramped && (
        <View
          style={[
            styles.thumbnail,
            { width: thumbnailWidth },
            isUnavailable ? styles.dimmed : { backgroundColor: colors.islandContainer },
          ]}
        >
          <IslandSilhouette
            island={island}
            width={thumbnailWidth - 14}
            height={isUnavailable ? 40 : 50}
            color={isUnavailable ? 'onSurfaceMuted' : 'islandFill'}
          />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="cardTitle" color={isUnavailable ? 'onSurfaceMuted' : 'onSurface'}>
          {island.name}
        </AppText>
        {lines.map(({ text, color = 'onSurfaceMuted', isStrong }) => (
          <AppText key={text} variant={isStrong ? 'captionStrong' : 'caption'} color={color}>
            {text}
          </AppText>
        ))}
        {lines.length === 0 && (
          <View style={styles.footer}>
            <SkeletonBar width="45%" height={10} />
            <SkeletonBar width="70%" height={10} />
            <SkeletonBar width="85%" height={10} />
          </View>
        )}
        {isDownloading && (
          <View style={styles.footer}>
            <ProgressBar
              fraction={island.progress ?? 0}
              label={t('islands.downloadProgress', { island: island.name })}
            />
          </View>
        )}
      </View>
      {!isUnavailable && !isDownloading && <StateIcon island={island} isActive={isActive} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.md,
  },
  narrowCard: { gap: spacing.sm },
  thumbnail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  dimmed: { opacity: 0.45 },
  text: { flex: 1, paddingBottom: 2 },
  footer: { gap: 6, marginTop: 6 },
  activeIcon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
