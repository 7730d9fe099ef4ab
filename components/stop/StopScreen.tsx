import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useIsDeviceOnAzoresTime } from '../../lib/clock/useIsDeviceOnAzoresTime';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createStopMapLink } from '../../lib/navigation/links';
import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { spacing } from '../../lib/theme';
import { isWithinValidity, resolveVisibleDate, type ServiceDate } from '../../lib/timetable/calendar';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { SavePlaceButton } from '../saved/SavePlaceButton';
import {
  Button,
  Footnote,
  IconButton,
  NotFoundScreen,
  RowGroupItem,
  SampleNotice,
  Screen,
  ScreenTitle,
  SectionLabel,
  useScreenContentStyle,
  ValidityNotice,
} from '../ui';
import { DepartureRow } from './DepartureRow';
import { NoDeparturesState } from './NoDeparturesState';
import { PlanButtons } from './PlanButtons';
import { StopDateControls } from './StopDateControls';
import { useDepartures } from './useDepartures';

interface StopDetailProps {
  timetable: Timetable;
  location: NamedLocation;
  initialDate: ServiceDate | undefined;
}

function StopDetail({ timetable, location, initialDate }: StopDetailProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnAzoresTime = useIsDeviceOnAzoresTime();
  const router = useRouter();
  const now = useAzoresNow();
  const { island, provenance } = timetable;

  // Null follows today, so a screen left open overnight moves to the new date.
  const toSelection = (date?: ServiceDate) => (date === undefined || date === now.date ? null : date);
  const [selectedDate, setSelectedDate] = useState(toSelection(initialDate));
  const [areEarlierShown, setAreEarlierShown] = useState(false);
  const date = resolveVisibleDate(selectedDate ?? now.date, now.date, island);
  const isValidDate = isWithinValidity(date, island);
  const { allDepartures, remainingDepartures, laterDeparture, nowMinutes } = useDepartures(
    timetable,
    location.ref.id,
    date,
    now,
  );
  const departures = areEarlierShown ? allDepartures : remainingDepartures;
  const hiddenCount = allDepartures.length - departures.length;

  function selectDate(newDate: ServiceDate) {
    setSelectedDate(toSelection(newDate));
    setAreEarlierShown(false);
  }

  const subtitleParts = [t('stop.subtitle', { island: island.name })];
  if (!isOnAzoresTime) subtitleParts.push(t('common.azoresTime'));

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={location.name} subtitle={subtitleParts.join(' · ')} />
      {isValidDate && (
        <>
          <StopDateControls
            timetable={timetable}
            location={location.ref}
            date={date}
            today={now.date}
            onSelectDate={selectDate}
          />
          <SampleNotice provenance={provenance} />
          {now.date >= island.validFrom && <ValidityNotice validity={island} today={now.date} />}
          <View style={styles.listHeading}>
            <SectionLabel>
              {nowMinutes === null ? formatDate(date, 'long') : t('stop.departuresToday')}
            </SectionLabel>
            {hiddenCount > 0 && (
              <Button
                variant="link"
                isCompact
                label={t('stop.showEarlier', { count: hiddenCount })}
                onPress={() => setAreEarlierShown(true)}
                style={styles.link}
              />
            )}
            {selectedDate !== null && isWithinValidity(now.date, island) && (
              <Button
                variant="link"
                isCompact
                label={t('common.showToday')}
                onPress={() => selectDate(now.date)}
                style={styles.link}
              />
            )}
          </View>
        </>
      )}
    </View>
  );

  return (
    <Screen
      hasBackButton
      actions={
        <>
          <IconButton
            icon="map-outline"
            label={t('common.viewOnMap')}
            onPress={() => router.push(createStopMapLink(island.id, location.ref.id))}
          />
          <SavePlaceButton timetable={timetable} location={location} />
        </>
      }
      footer={<PlanButtons location={location} date={isValidDate && date > now.date ? date : null} />}
    >
      <FlatList
        data={departures}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={departures.length}>
            <DepartureRow departure={item} date={date} nowMinutes={nowMinutes} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoDeparturesState
            island={island}
            date={date}
            today={now.date}
            hasServiceEnded={hiddenCount > 0}
            laterDeparture={laterDeparture}
            onSelectDate={selectDate}
          />
        }
        ListFooterComponent={departures.length > 0 ? <Footnote>{t('common.timeLegend')}</Footnote> : null}
        ListFooterComponentStyle={styles.legend}
        contentContainerStyle={useScreenContentStyle()}
      />
    </Screen>
  );
}

export function StopScreen({
  islandId,
  stopId,
  date,
}: {
  islandId: string;
  stopId: string;
  date?: ServiceDate;
}) {
  const ref: LocationRef = { islandId, type: 'stop', id: stopId };
  return (
    <TimetableGate islandId={islandId}>
      {(timetable) => {
        const stop = resolveLocation(timetable, ref);
        if (!stop) return <NotFoundScreen />;
        return (
          <StopDetail
            key={`${islandId} ${stopId} ${date}`}
            timetable={timetable}
            location={{ ref, name: stop.name }}
            initialDate={date}
          />
        );
      }}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  listHeading: { minHeight: 44, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  link: { paddingHorizontal: spacing.xs },
  legend: { marginTop: spacing.lg },
});
