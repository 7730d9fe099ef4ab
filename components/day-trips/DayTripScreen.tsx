import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createItineraryLink, createResultsLink } from '../../lib/navigation/links';
import { describeItinerary, planDayTrip } from '../../lib/planner';
import type { DayTripQuery, PlanQuery } from '../../lib/planner/types';
import { resolveVisibleDate } from '../../lib/timetable/calendar';
import { formatClockTime } from '../../lib/timetable/clockTime';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { DistantStopNotices } from '../itinerary/DistantStopNotices';
import { WithdrawnTripScreen, type PlannedItinerary } from '../itinerary/ItineraryGate';
import { ItineraryTimeline } from '../itinerary/ItineraryTimeline';
import { SaveTripButton } from '../itinerary/SaveTripButton';
import { TransferAdvice } from '../itinerary/TransferAdvice';
import { ItineraryCard } from '../results/ItineraryCard';
import { useDateSubtitle } from '../results/useDateSubtitle';
import {
  Button,
  Footnote,
  NotFoundScreen,
  SampleNotice,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  SectionLabel,
} from '../ui';

interface DayTripScreenProps {
  query: DayTripQuery;
  destination: LocationRef;
}

function ItinerarySection({ title, ...planned }: PlannedItinerary & { title: string }) {
  const router = useRouter();
  const { timetable, query, itinerary, isReturn } = planned;
  const detail = describeItinerary(timetable, query, itinerary);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ItineraryCard
        timetable={timetable}
        itinerary={itinerary}
        onPress={() => router.push(createItineraryLink(query, itinerary.id, { isReturn }))}
      />
      <DistantStopNotices timetable={timetable} query={query} detail={detail} />
      <ItineraryTimeline
        detail={detail}
        islandId={timetable.island.id}
        date={query.date}
        renderTransfer={(legIndex) => <TransferAdvice {...planned} legIndex={legIndex} />}
      />
    </>
  );
}

function DayTripContent({
  timetable,
  title,
  query,
  destination,
}: DayTripScreenProps & { timetable: Timetable; title: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration } = useFormatters();
  const { origin, backByMinutes } = query;
  const date = resolveVisibleDate(query.date, useAzoresToday(), timetable.island);
  const dayTrip = useMemo(
    () => planDayTrip(timetable, { ...query, date }, destination),
    [timetable, query, date, destination],
  );
  const subtitle = useDateSubtitle(timetable, date, [
    t('dayTrips.stay', { duration: formatDuration(dayTrip?.stayMinutes ?? 0) }),
  ]);
  const outwardQuery: PlanQuery = {
    origin,
    destination,
    date,
    timeMinutes: query.departAfterMinutes,
    mode: 'departAfter',
  };
  if (!dayTrip) return <WithdrawnTripScreen timetable={timetable} query={outwardQuery} />;

  const { outwardItinerary, returnItinerary } = dayTrip;
  const createReturnQuery = (timeMinutes: number): PlanQuery => ({
    ...outwardQuery,
    origin: destination,
    destination: origin,
    timeMinutes,
  });
  const plannedOutward = { timetable, query: outwardQuery, itinerary: outwardItinerary };
  const plannedReturn = {
    timetable,
    query: createReturnQuery(returnItinerary.departureMinutes),
    itinerary: returnItinerary,
    isReturn: true,
  };
  const returnTitle =
    backByMinutes === null
      ? t('dayTrips.returnSection')
      : t('dayTrips.returnBySection', { time: formatClockTime(backByMinutes) });

  return (
    <Screen hasBackButton footer={<SaveTripButton plannedItineraries={[plannedOutward, plannedReturn]} />}>
      <ScreenScrollView>
        <ScreenTitle title={title} subtitle={subtitle} />
        <SampleNotice provenance={timetable.provenance} />
        <ItinerarySection title={t('dayTrips.outwardSection')} {...plannedOutward} />
        <ItinerarySection title={returnTitle} {...plannedReturn} />
        <Button
          variant="link"
          label={t('dayTrips.allReturns')}
          onPress={() =>
            router.push(
              createResultsLink(createReturnQuery(outwardItinerary.arrivalMinutes), { isReturn: true }),
            )
          }
        />
        <Footnote>{t('common.confirmNote')}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}

export function DayTripScreen(props: DayTripScreenProps) {
  return (
    <TimetableGate islandId={props.query.origin.islandId}>
      {(timetable) => {
        const destination = resolveLocation(timetable, props.destination);
        if (!destination || !resolveLocation(timetable, props.query.origin)) return <NotFoundScreen />;
        return <DayTripContent timetable={timetable} title={destination.name} {...props} />;
      }}
    </TimetableGate>
  );
}
