import { useRouter } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { createIslandMapLink } from '../../lib/navigation/links';
import { filterRoutes, MAX_SEARCH_TEXT_LENGTH } from '../../lib/search';
import { useSettings } from '../../lib/settings/useSettings';
import { spacing } from '../../lib/theme';
import type { Timetable } from '../../lib/timetable/timetable';
import { IslandPill } from '../islands/IslandPill';
import { TimetableGate } from '../islands/TimetableGate';
import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  KeyboardFrame,
  RowGroupItem,
  SampleNotice,
  Screen,
  SearchField,
  TabTitle,
  useScreenContentStyle,
  ValidityNotice,
} from '../ui';
import { RouteRow } from './RouteRow';
import { useServiceDayFormatters } from './useServiceDayFormatters';

function RouteList({ timetable }: { timetable: Timetable }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useAzoresToday();
  const formatters = useServiceDayFormatters();
  const [text, setText] = useState('');
  const filterText = useDeferredValue(text);
  const matches = useMemo(() => filterRoutes(timetable, filterText), [timetable, filterText]);
  const { island, provenance } = timetable;

  const header = (
    <View style={styles.header}>
      <TabTitle
        title={t('common.tabs.routes')}
        action={
          <IconButton
            icon="map-outline"
            label={t('routes.islandMap', { island: island.name })}
            onPress={() => router.push(createIslandMapLink(island.id))}
          />
        }
      />
      <View style={styles.island}>
        <IslandPill />
        <AppText variant="small" color="onSurfaceMuted" style={styles.operator}>
          {`${island.operatorName} · ${t('common.routeCount', { count: timetable.routes.length })}`}
        </AppText>
      </View>
      <ValidityNotice validity={island} today={today} />
      <SampleNotice provenance={provenance} />
      <SearchField
        label={t('routes.filterLabel')}
        placeholder={t('routes.filterPlaceholder')}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </View>
  );

  return (
    <Screen>
      <KeyboardFrame>
        <FlatList
          data={matches}
          keyExtractor={({ summary }) => summary.route.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={matches.length}>
              <RouteRow match={item} formatters={formatters} />
            </RowGroupItem>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('routes.noMatch.title')}
              message={t('routes.noMatch.message', { island: island.name })}
            >
              <Button variant="secondary" label={t('routes.noMatch.action')} onPress={() => setText('')} />
            </EmptyState>
          }
          contentContainerStyle={useScreenContentStyle()}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </KeyboardFrame>
    </Screen>
  );
}

export function RoutesScreen() {
  const { activeIslandId } = useSettings();
  if (activeIslandId === null) return null;
  return (
    <TimetableGate islandId={activeIslandId} isTab>
      {(timetable) => <RouteList key={activeIslandId} timetable={timetable} />}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  island: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  operator: { flexShrink: 1 },
});
