import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAzoresToday } from '../../lib/clock/useAzoresNow';
import { createResultsLink } from '../../lib/navigation/links';
import { findItinerary } from '../../lib/planner';
import type { Itinerary, PlanQuery } from '../../lib/planner/types';
import { isWithinValidity, resolveVisibleDate } from '../../lib/timetable/calendar';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { Button, EmptyState, NotFoundScreen, OutsideValidityState, Screen, ScreenScrollView } from '../ui';

export interface PlannedItinerary {
  timetable: Timetable;
  query: PlanQuery;
  itinerary: Itinerary;
  /** The way back of a trip, for which no further return is offered. */
  isReturn?: boolean;
}

interface ItineraryGateProps {
  query: PlanQuery;
  itineraryId: string;
  children(planned: PlannedItinerary): ReactNode;
}

/** Shown when `query` no longer has the itinerary that a link names. */
export function WithdrawnTripScreen({ timetable, query }: Pick<PlannedItinerary, 'timetable' | 'query'>) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen hasBackButton>
      <ScreenScrollView>
        {isWithinValidity(query.date, timetable.island) ? (
          <EmptyState
            icon="bus"
            islandId={timetable.island.id}
            title={t('itinerary.withdrawn.title')}
            message={t('itinerary.withdrawn.message')}
          >
            <Button
              label={t('itinerary.withdrawn.action')}
              onPress={() => router.replace(createResultsLink(query))}
            />
          </EmptyState>
        ) : (
          <OutsideValidityState island={timetable.island} date={query.date} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function ItineraryLookup({
  timetable,
  query,
  itineraryId,
  children,
}: ItineraryGateProps & { timetable: Timetable }) {
  const date = resolveVisibleDate(query.date, useAzoresToday(), timetable.island);
  const itinerary = useMemo(
    () => findItinerary(timetable, { ...query, date }, itineraryId),
    [timetable, query, date, itineraryId],
  );
  return itinerary ? (
    children({ timetable, query, itinerary })
  ) : (
    <WithdrawnTripScreen timetable={timetable} query={{ ...query, date }} />
  );
}

/** Renders `children` for the itinerary that a link names, and a whole screen when it cannot be found. */
export function ItineraryGate(props: ItineraryGateProps) {
  const { origin, destination } = props.query;
  return (
    <TimetableGate islandId={origin.islandId}>
      {(timetable) =>
        resolveLocation(timetable, origin) && resolveLocation(timetable, destination) ? (
          <ItineraryLookup timetable={timetable} {...props} />
        ) : (
          <NotFoundScreen />
        )
      }
    </TimetableGate>
  );
}
