import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { createItineraryLink, createResultsLink } from '../../lib/navigation/links';
import { describeItinerary, planDayTrip } from '../../lib/planner';
import type { DayTripQuery, PlanQuery } from '../../lib/planner/types';
import { formatClockTime } from '../../lib/timetable/clockTime';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { WithdrawnTripScreen, type PlannedItinerary } from '../itinerary/ItineraryGate';
import { ItineraryTimeline } from '../itinerary/ItineraryTimeline';
import { SaveTripButton } from '../itinerary/SaveTripButton';
import { TransferAdvice } from '../itinerary/TransferAdvice';
import { ItineraryCard } from '../results/ItineraryCard';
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

function ItinerarySection({
  title,
  isReturn,
  ...planned
}: PlannedItinerary & { title: string; isReturn: boolean }) {
  const router = useRouter();
  const { timetable, query, itinerary } = planned;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ItineraryCard
        timetable={timetable}
        itinerary={itinerary}
        onPress={() => router.push(createItineraryLink(query, itinerary.id, { isReturn }))}
      />
      <ItineraryTimeline
        detail={describeItinerary(timetable, query, itinerary)}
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
  const { formatDate, formatDuration } = useFormatters();
  const { origin, date, backByMinutes } = query;
  const dayTrip = useMemo(() => planDayTrip(timetable, query, destination), [timetable, query, destination]);
  const outwardQuery: PlanQuery = {
    origin,
    destination,
    date,
    timeMinutes: query.departAfterMinutes,
    mode: 'departAfter',
  };
  if (!dayTrip) return <WithdrawnTripScreen timetable={timetable} query={outwardQuery} />;

  const { outwardItinerary, returnItinerary, stayMinutes } = dayTrip;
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
  };
  const returnTitle =
    backByMinutes === null
      ? t('dayTrips.returnSection')
      : t('dayTrips.returnBySection', { time: formatClockTime(backByMinutes) });

  return (
    <Screen hasBackButton footer={<SaveTripButton plannedItineraries={[plannedOutward, plannedReturn]} />}>
      <ScreenScrollView>
        <ScreenTitle
          title={title}
          subtitle={`${formatDate(date, 'long')} · ${t('dayTrips.stay', { duration: formatDuration(stayMinutes) })}`}
        />
        <SampleNotice provenance={timetable.provenance} />
        <ItinerarySection title={t('dayTrips.outwardSection')} isReturn={false} {...plannedOutward} />
        <ItinerarySection title={returnTitle} isReturn {...plannedReturn} />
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
