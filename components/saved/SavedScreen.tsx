import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { useSavedPlaces, useSavedTrips } from '../../lib/saved-items';
import { partitionTrips } from '../../lib/saved-items/tripSchedule';
import { spacing } from '../../lib/theme';
import {
  Button,
  EmptyState,
  Notice,
  RowGroupItem,
  Screen,
  SectionLabel,
  TabTitle,
  useScreenContentStyle,
} from '../ui';
import { RenameSheet } from './RenameSheet';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SavedTripCard } from './SavedTripCard';
import { formatItemLabel, isTrip, useSavedItemActions, type SavedListItem } from './useSavedItemActions';

interface SavedSection {
  key: 'trips' | 'places' | 'pastTrips';
  data: SavedListItem[];
}

export function SavedScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useAzoresToday();
  const { places, unreadableCount: unreadablePlaceCount } = useSavedPlaces();
  const { trips, unreadableCount: unreadableTripCount } = useSavedTrips();
  const { deleteItem, renameItem } = useSavedItemActions();
  const [editedItem, setEditedItem] = useState<SavedListItem | null>(null);
  const unreadableCount = unreadablePlaceCount + unreadableTripCount;

  const sections = useMemo(() => {
    const { upcomingTrips, pastTrips } = partitionTrips(trips, today);
    const allSections: SavedSection[] = [
      { key: 'trips', data: upcomingTrips },
      { key: 'places', data: places },
      { key: 'pastTrips', data: pastTrips },
    ];
    return allSections.filter(({ data }) => data.length > 0);
  }, [places, today, trips]);

  return (
    <Screen>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={useScreenContentStyle()}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('common.tabs.saved')} />
            {unreadableCount > 0 && (
              <Notice
                icon="alert-circle-outline"
                message={t('saved.unreadable', { count: unreadableCount })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="star"
            title={t('saved.empty.title').replace('. ', '.\n')}
            message={t('saved.empty.message')}
          >
            <Button label={t('common.planTrip')} onPress={() => router.navigate('/')} />
          </EmptyState>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel>{t(`saved.sections.${section.key}`)}</SectionLabel>
          </View>
        )}
        renderItem={({ item, index, section }) =>
          isTrip(item) ? (
            <SavedTripCard trip={item} today={today} onEdit={setEditedItem} onDelete={deleteItem} />
          ) : (
            <RowGroupItem index={index} rowCount={section.data.length}>
              <SavedPlaceRow place={item} onEdit={setEditedItem} onDelete={deleteItem} />
            </RowGroupItem>
          )
        }
        renderSectionFooter={({ section }) =>
          section.key === 'places' ? <View style={styles.sectionHeader} /> : null
        }
      />
      {editedItem && (
        <RenameSheet
          label={formatItemLabel(editedItem, t)}
          onRename={(label) => renameItem(editedItem, label)}
          onDelete={() => {
            setEditedItem(null);
            void deleteItem(editedItem);
          }}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sectionHeader: { marginBottom: spacing.md },
});
