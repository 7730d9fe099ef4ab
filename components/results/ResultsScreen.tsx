import { useRouter } from 'expo-router';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle, type ScrollView } from 'react-native';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { formatResultsParams } from '../../lib/navigation/links';
import { planTrip } from '../../lib/planner';
import { hasBusLeg, isWholeDayQuery } from '../../lib/planner/itineraryTimes';
import type { PlanQuery } from '../../lib/planner/types';
import { spacing } from '../../lib/theme';
import { isWithinValidity, resolveVisibleDate, type ServiceDate } from '../../lib/timetable/calendar';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { formatLocationKey } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import {
  Button,
  EmptyState,
  IconButton,
  NotFoundScreen,
  OutsideValidityState,
  PastDateNotice,
  SampleNotice,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  UpdatesLinkButton,
  ValidityNotice,
} from '../ui';
import { formatPairTitle } from './formatPairTitle';
import { ItineraryList } from './ItineraryList';
import { NoBusState } from './NoBusState';
import { NoStopNearbyState } from './NoStopNearbyState';
import { useDateSubtitle } from './useDateSubtitle';
import { WeekStrip } from './WeekStrip';

interface ResultsScreenProps {
  query: PlanQuery;
  isReturn: boolean;
}

function Results({
  timetable,
  title,
  query: linkQuery,
  isReturn,
}: ResultsScreenProps & { timetable: Timetable; title: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useAzoresToday();
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const query = useMemo(
    () => ({ ...linkQuery, date: resolveVisibleDate(linkQuery.date, today, timetable.island) }),
    [linkQuery, today, timetable],
  );
  const summary = useDateSubtitle(timetable, query.date, [
    isWholeDayQuery(query)
      ? t('results.when.allDay')
      : t(`results.when.${query.mode}`, { time: formatClockTime(query.timeMinutes) }),
  ]);
  const result = useMemo(() => planTrip(timetable, query), [timetable, query]);
  const { status } = result;
  const hasTimes = status === 'ok' || status === 'noneAtThisTime' || status === 'noneOnDate';
  const pairKey = `${formatLocationKey(query.origin)} ${formatLocationKey(query.destination)}`;

  const changeQuery = (changes: Partial<PlanQuery>) =>
    router.setParams(formatResultsParams({ ...query, ...changes }, { isReturn }));
  const showWholeDay = (date: ServiceDate) => changeQuery({ date, timeMinutes: 0, mode: 'departAfter' });
  const swapLocations = () =>
    router.setParams(formatResultsParams({ ...query, origin: query.destination, destination: query.origin }));

  function scrollIntoView({ y, height }: LayoutRectangle) {
    const overflow = y + height - windowHeight * 0.75;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ y: overflow, animated: false });
  }

  return (
    <Screen
      hasBackButton
      actions={<IconButton icon="swap-vertical" label={t('plan.swap')} onPress={swapLocations} />}
    >
      {/* Outside the scroll view, because "arrive by" opens scrolled down. */}
      {hasTimes && timetable.provenance.isSample && (
        <View style={styles.sampleNotice}>
          <SampleNotice provenance={timetable.provenance} />
        </View>
      )}
      <ScreenScrollView ref={scrollViewRef}>
        <ScreenTitle title={title} subtitle={summary} />
        {hasTimes && (
          <>
            {today >= timetable.island.validFrom && (
              <ValidityNotice validity={timetable.island} today={today} />
            )}
            <PastDateNotice date={query.date} today={today} onShowToday={() => showWholeDay(today)} />
            {result.itineraries.every(hasBusLeg) && (
              <WeekStrip key={pairKey} timetable={timetable} query={query} onSelectDate={showWholeDay} />
            )}
          </>
        )}
        {status === 'ok' && (
          <ItineraryList
            key={`${pairKey} ${summary}`}
            timetable={timetable}
            query={query}
            itineraries={result.itineraries}
            isReturn={isReturn}
            onLatestLayout={scrollIntoView}
          />
        )}
        {(status === 'noneAtThisTime' || status === 'noneOnDate') && (
          <NoBusState timetable={timetable} query={query} result={result} onSelectDate={showWholeDay} />
        )}
        {status === 'noStopNearby' && (
          <NoStopNearbyState
            timetable={timetable}
            location={query[result.endpoint]}
            result={result}
            onSelectStop={(stop) => changeQuery({ [result.endpoint]: stop })}
          />
        )}
        {status === 'outsideValidity' && (
          <OutsideValidityState island={timetable.island} date={query.date}>
            {isWithinValidity(today, timetable.island) && (
              <Button label={t('common.showToday')} onPress={() => showWholeDay(today)} />
            )}
            <UpdatesLinkButton />
          </OutsideValidityState>
        )}
        {(status === 'differentIslands' || status === 'samePlace') && (
          <EmptyState
            icon={status === 'samePlace' ? 'location' : 'boat'}
            title={t(`results.${status}.title`)}
            message={t(`results.${status}.message`)}
          >
            <Button label={t('results.changePlaces')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function ResultsScreen({ query, isReturn }: ResultsScreenProps) {
  const { t } = useTranslation();

  function renderResults(originTimetable: Timetable, destinationTimetable: Timetable) {
    const origin = resolveLocation(originTimetable, query.origin);
    const destination = resolveLocation(destinationTimetable, query.destination);
    if (!origin || !destination) return <NotFoundScreen />;
    const title = formatPairTitle(origin.name, destination.name, t);
    return <Results timetable={originTimetable} title={title} query={query} isReturn={isReturn} />;
  }

  return (
    <TimetableGate islandId={query.origin.islandId}>
      {(originTimetable) => (
        <TimetableGate islandId={query.destination.islandId}>
          {(destinationTimetable) => renderResults(originTimetable, destinationTimetable)}
        </TimetableGate>
      )}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  sampleNotice: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
