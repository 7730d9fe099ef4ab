import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { createDayTripLink } from '../../lib/navigation/links';
import { explainMissingStop, findDayTrips } from '../../lib/planner';
import { spacing } from '../../lib/theme';
import {
  addServiceDays,
  isWithinValidity,
  resolveVisibleDate,
  type ServiceDate,
} from '../../lib/timetable/calendar';
import { formatLocationKey, type LocationRef } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { NoStopNearbyState } from '../results/NoStopNearbyState';
import {
  Button,
  EmptyState,
  Footnote,
  NotFoundScreen,
  OutsideValidityState,
  PastDateNotice,
  RowGroupItem,
  SampleNotice,
  Screen,
  ScreenTitle,
  SectionLabel,
  useScreenContentStyle,
} from '../ui';
import { DayTripFilters } from './DayTripFilters';
import { DayTripRow } from './DayTripRow';

const SECTION_KINDS = ['town', 'sight', 'village'] as const;

interface DayTripsScreenProps {
  origin: LocationRef;
  date: ServiceDate;
}

function DayTripList({
  timetable,
  origin,
  originName,
  date: linkDate,
}: DayTripsScreenProps & { timetable: Timetable; originName: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useAzoresNow();
  const contentStyle = useScreenContentStyle();
  const [backByMinutes, setBackByMinutes] = useState<number | null>(null);
  const { island } = timetable;
  const date = resolveVisibleDate(linkDate, now.date, island);
  const departAfterMinutes = date === now.date ? now.minutes : 0;
  const query = useMemo(
    () => ({ origin, date, departAfterMinutes, backByMinutes }),
    [origin, date, departAfterMinutes, backByMinutes],
  );
  const sections = useMemo(() => {
    const dayTrips = findDayTrips(timetable, query);
    return SECTION_KINDS.map((kind) => ({
      key: kind,
      data: dayTrips.filter(({ place }) => place.kind === kind),
    })).filter(({ data }) => data.length > 0);
  }, [timetable, query]);
  const changeDate = (selectedDate: ServiceDate) => router.setParams({ date: selectedDate });

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title={t('dayTrips.title')}
        subtitle={t(date === now.date ? 'dayTrips.subtitleToday' : 'dayTrips.subtitle')}
      />
      <SampleNotice provenance={timetable.provenance} />
      <PastDateNotice date={date} today={now.date} onShowToday={() => changeDate(now.date)} />
      <DayTripFilters
        query={query}
        originName={originName}
        validity={island}
        onChangeDate={changeDate}
        onChangeBackBy={setBackByMinutes}
      />
    </View>
  );

  function renderEmptyState() {
    if (!isWithinValidity(date, island)) return <OutsideValidityState island={island} date={date} />;
    const missingStop = explainMissingStop(timetable, origin, 'origin');
    if (missingStop) {
      return (
        <NoStopNearbyState
          timetable={timetable}
          location={origin}
          result={missingStop}
          onSelectStop={(stop) => router.setParams({ from: formatLocationKey(stop) })}
        />
      );
    }
    return (
      <EmptyState
        icon="moon"
        islandId={island.id}
        title={t('dayTrips.empty.title')}
        message={t('dayTrips.empty.message', { origin: originName })}
      >
        <Button label={t('results.empty.nextDay')} onPress={() => changeDate(addServiceDays(date, 1))} />
      </EmptyState>
    );
  }

  return (
    <Screen hasBackButton>
      <SectionList
        sections={sections}
        keyExtractor={({ place }) => place.id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          sections.length > 0 ? (
            <Footnote>{`${t('common.azoresTime')}. ${t('common.timeLegend')}`}</Footnote>
          ) : null
        }
        ListFooterComponentStyle={styles.spaced}
        renderSectionHeader={({ section }) => (
          <View style={styles.spaced}>
            <SectionLabel>{t(`dayTrips.kind.${section.key}`)}</SectionLabel>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.data.length}>
            <DayTripRow
              dayTrip={item}
              onPress={() =>
                router.push(
                  createDayTripLink(query, { islandId: island.id, type: 'place', id: item.place.id }),
                )
              }
            />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

export function DayTripsScreen(props: DayTripsScreenProps) {
  return (
    <TimetableGate islandId={props.origin.islandId}>
      {(timetable) => {
        const origin = resolveLocation(timetable, props.origin);
        return origin ? (
          <DayTripList timetable={timetable} originName={origin.name} {...props} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  spaced: { marginVertical: spacing.md },
});
