import { useCallback, useState } from 'react';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import {
  compareItineraries,
  findReturnItineraries,
  listDayItineraries,
  MAX_ITINERARY_COUNT,
  selectCatchableReturns,
} from '../../lib/planner';
import { getBoardingTime, hasBusLeg } from '../../lib/planner/itineraryTimes';
import type { Itinerary, PlanQuery } from '../../lib/planner/types';
import { countMinutesUntil } from '../../lib/timetable/calendar';
import type { Timetable } from '../../lib/timetable/timetable';
import type { ItineraryBadge } from './ItineraryCard';
import { useDeferredResult } from './useDeferredResult';

export interface ItineraryListInput {
  timetable: Timetable;
  query: PlanQuery;
  /** The planner's answer to `query`; not empty. */
  itineraries: readonly Itinerary[];
  isReturn: boolean;
}

/** Splits the day's itineraries that are not in `itineraries` into those before and those after them. */
function splitRemainder(dayItineraries: readonly Itinerary[], { query, itineraries }: ItineraryListInput) {
  const remainder = dayItineraries.filter(({ id }) => !itineraries.some((itinerary) => itinerary.id === id));
  const isEarlier = (itinerary: Itinerary) =>
    query.mode === 'departAfter'
      ? itinerary.departureMinutes < query.timeMinutes
      : itinerary.arrivalMinutes <= query.timeMinutes;
  return {
    earlier: remainder.filter(isEarlier),
    later: remainder.filter((itinerary) => !isEarlier(itinerary)),
  };
}

function getDepartureExtreme(itineraries: readonly Itinerary[], select: (...minutes: number[]) => number) {
  const minutes = select(...itineraries.map((itinerary) => itinerary.departureMinutes));
  return itineraries.find((itinerary) => itinerary.departureMinutes === minutes);
}

export function useItineraryList(input: ItineraryListInput) {
  const { timetable, query, itineraries, isReturn } = input;
  const now = useAzoresNow();
  const [earlierCount, setEarlierCount] = useState(0);
  const [laterCount, setLaterCount] = useState(0);
  // Someone who can walk there can also walk back.
  const needsReturn = !isReturn && itineraries.every(hasBusLeg);

  const dayItineraries = useDeferredResult(
    useCallback(() => listDayItineraries(timetable, query), [timetable, query]),
  );
  const returnItineraries = useDeferredResult(
    useCallback(
      () => (needsReturn ? findReturnItineraries(timetable, query) : null),
      [needsReturn, timetable, query],
    ),
  );

  const { earlier, later } = splitRemainder(dayItineraries ?? [], input);
  const visibleItineraries = [
    ...earlier.slice(Math.max(0, earlier.length - earlierCount)),
    ...itineraries,
    ...later.slice(0, laterCount),
  ].sort(compareItineraries);

  const hasDeparted = (itinerary: Itinerary) =>
    hasBusLeg(itinerary) && countMinutesUntil(query.date, getBoardingTime(itinerary).minutes, now) < 0;
  const isUpcoming = (itinerary: Itinerary) => hasBusLeg(itinerary) && !hasDeparted(itinerary);
  // The day's next bus, which the list does not hold when the query starts later.
  const nextItinerary =
    query.date <= now.date
      ? getDepartureExtreme((dayItineraries ?? []).filter(isUpcoming), Math.min)
      : undefined;
  const latestItinerary = query.mode === 'arriveBy' ? getDepartureExtreme(itineraries, Math.max) : undefined;

  function listBadges(itinerary: Itinerary): ItineraryBadge[] {
    const badges: ItineraryBadge[] = [];
    if (itinerary.id === latestItinerary?.id) badges.push('latest');
    else if (itinerary.id === nextItinerary?.id) badges.push('next');
    if (hasDeparted(itinerary)) badges.push('departed');
    if (returnItineraries && selectCatchableReturns(returnItineraries, itinerary).length === 0)
      badges.push('noReturn');
    return badges;
  }

  return {
    visibleItineraries,
    latestItinerary,
    returnItineraries,
    listBadges,
    showEarlier:
      earlierCount < earlier.length ? () => setEarlierCount(earlierCount + MAX_ITINERARY_COUNT) : null,
    showLater: laterCount < later.length ? () => setLaterCount(laterCount + MAX_ITINERARY_COUNT) : null,
  };
}
