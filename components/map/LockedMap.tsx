import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getContentDate, listStopEntries, type MapContent } from '../../lib/map/mapContent';
import { createStopLink } from '../../lib/navigation/links';
import { spacing } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { UnlockCard } from '../pass/UnlockCard';
import { RowGroupItem, SampleNotice, Screen, ScreenTitle, SectionLabel, useScreenContentStyle } from '../ui';
import { MapSummary, useMapTitle } from './MapSummary';
import { StopEntryRow } from './StopEntryRow';

/** The map without the pass: the offer, then the same stops as a list. */
export function LockedMap({ timetable, content }: { timetable: Timetable; content: MapContent }) {
  const { t } = useTranslation();
  const router = useRouter();
  const title = useMapTitle(timetable, content);
  const entries = useMemo(() => listStopEntries(timetable, content), [content, timetable]);
  const islandId = timetable.island.id;

  const openStop = (stopId: string) => router.push(createStopLink(islandId, stopId, getContentDate(content)));
  return (
    <Screen hasBackButton>
      <FlatList
        data={entries}
        contentContainerStyle={useScreenContentStyle()}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.title}>
              <ScreenTitle title={title} />
              <MapSummary timetable={timetable} content={content} />
            </View>
            <SampleNotice provenance={timetable.provenance} />
            <UnlockCard islandId={islandId} />
            <SectionLabel>{t(`map.listTitle.${content.subject}`)}</SectionLabel>
          </View>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={entries.length}>
            <StopEntryRow entry={item} onSelectStop={openStop} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  title: { gap: spacing.xs },
});
