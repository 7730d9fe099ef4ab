import { useRouter } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listStopEntries, type MapContent } from '../../lib/map/mapContent';
import { createStopLink } from '../../lib/navigation/links';
import { spacing } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import type { Stop } from '../../lib/timetable/datasetSchema';
import type { Timetable } from '../../lib/timetable/timetable';
import { NextDepartures } from '../stop/NextDepartures';
import { Button, SampleNotice, SectionLabel } from '../ui';
import { MapSheet } from './MapSheet';
import { MapSummary, useMapTitle } from './MapSummary';
import { OfflineMapControl } from './OfflineMapControl';
import { ShareCoordinatesButton } from './ShareCoordinatesButton';
import { StopEntryRow } from './StopEntryRow';

interface SheetProps {
  timetable: Timetable;
  onSelectStop(stopId: string | null): void;
  onHeightChange(height: number): void;
}

function useBottomPadding() {
  return { paddingBottom: Math.max(useSafeAreaInsets().bottom, spacing.lg) };
}

/** Describes what the map shows. Its list of stops is also how a screen reader reaches them. */
export const OverviewSheet = memo(function OverviewSheet({
  timetable,
  content,
  onSelectStop,
  onHeightChange,
}: SheetProps & { content: MapContent }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(
    () => (isExpanded ? listStopEntries(timetable, content) : []),
    [content, isExpanded, timetable],
  );
  const toggleList = () => setIsExpanded(!isExpanded);
  // A stop's own sheet opens first, so the sheet behind it describes the island.
  const summaryContent: MapContent = content.subject === 'stop' ? { subject: 'island' } : content;
  return (
    <MapSheet
      title={useMapTitle(timetable, summaryContent)}
      action={
        isExpanded
          ? { icon: 'chevron-down', label: t('map.hideStops'), swipeDirection: 'down', onPress: toggleList }
          : { icon: 'list', label: t('map.showStops'), swipeDirection: 'up', onPress: toggleList }
      }
      onHeightChange={onHeightChange}
    >
      <FlatList
        data={entries}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.list, useBottomPadding()]}
        ListHeaderComponent={
          <View style={styles.summary}>
            <MapSummary timetable={timetable} content={summaryContent} />
            <SampleNotice provenance={timetable.provenance} />
            <OfflineMapControl island={timetable.island} />
            {isExpanded && <SectionLabel>{t(`map.listTitle.${content.subject}`)}</SectionLabel>}
          </View>
        }
        renderItem={({ item }) => <StopEntryRow entry={item} onSelectStop={onSelectStop} />}
      />
    </MapSheet>
  );
});

export const StopSheet = memo(function StopSheet({
  timetable,
  stop,
  date,
  onSelectStop,
  onHeightChange,
}: SheetProps & { stop: Stop; date: ServiceDate | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MapSheet
      title={stop.name}
      action={{
        icon: 'close',
        label: t('map.closeStop'),
        swipeDirection: 'down',
        onPress: () => onSelectStop(null),
      }}
      onHeightChange={onHeightChange}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.stop, useBottomPadding()]}>
        <NextDepartures timetable={timetable} stopId={stop.id} />
        <View style={styles.stopActions}>
          <Button
            variant="tonal"
            isCompact
            label={t('map.allDepartures')}
            onPress={() => router.push(createStopLink(timetable.island.id, stop.id, date))}
            style={styles.departuresButton}
          />
          <ShareCoordinatesButton location={stop} background="surfaceInset" />
        </View>
      </ScrollView>
    </MapSheet>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg },
  stop: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xs },
  stopActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  departuresButton: { flex: 1 },
});
