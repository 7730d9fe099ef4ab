import type { TFunction } from 'i18next';

import { getArrivalTime, getBoardingTime, getDurationMinutes } from '../../lib/planner/itineraryTimes';
import type { DayQuery, Itinerary } from '../../lib/planner/types';
import { countMinutesUntil, type AzoresTime } from '../../lib/timetable/calendar';
import type { ScheduledTime } from '../../lib/timetable/clockTime';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { formatTransferSummary } from './formatTransferSummary';

export interface ReturnOptions {
  timetable: Timetable;
  /** The outward query. */
  query: DayQuery;
  /** In departure order. */
  returnItineraries: readonly Itinerary[];
  /** When set, `returnItineraries` are those that leave after its arrival. */
  outwardItinerary?: Itinerary;
  /** True when no listed outward itinerary arrives in time for any of `returnItineraries`. */
  isUnreachable?: boolean;
}

/** Returns `TimeSentence` templates about the last return. `returnItineraries` must not be empty. */
export function describeReturns(
  { timetable, query, returnItineraries, outwardItinerary, isUnreachable }: ReturnOptions,
  now: AzoresTime,
  t: TFunction,
  formatMinutes: (minutes: number) => string,
) {
  const [last, ...earlierItineraries] = [...returnItineraries].reverse();
  const origin = resolveLocation(timetable, query.origin)!.name;
  const destination = resolveLocation(timetable, query.destination)!.name;
  // The times are those of the buses, not of the walks to them, so that the advice to be early applies to them.
  const times: Record<string, ScheduledTime> = { time: getBoardingTime(last), arrival: getArrivalTime(last) };

  if (countMinutesUntil(query.date, times.time.minutes, now) < 0) {
    return { title: t('results.return.departed'), detail: t('results.return.noneLeft', { origin }), times };
  }

  const sentences: string[] = [];
  if (isUnreachable) sentences.push(t('results.return.beforeArrival'));
  if (outwardItinerary) {
    const duration = formatMinutes(last.departureMinutes - outwardItinerary.arrivalMinutes);
    sentences.push(t('results.return.stay', { destination, duration }));
  }
  const walkMinutes = times.time.minutes - last.departureMinutes;
  if (walkMinutes > 0) sentences.push(t('results.return.walk', { duration: formatMinutes(walkMinutes) }));
  if (last.transferCount > 0) {
    const values = {
      duration: formatMinutes(getDurationMinutes(last)),
      transfers: formatTransferSummary(last, t),
    };
    sentences.push(t('results.return.indirect', values));
  }
  sentences.push(t('results.return.arrival', { origin }));

  const [previous] = earlierItineraries;
  const lastDirect =
    last.transferCount > 0 && earlierItineraries.find(({ transferCount }) => transferCount === 0);
  if (previous && previous !== lastDirect) {
    times.previous = getBoardingTime(previous);
    sentences.push(t('results.return.previous'));
  }
  if (lastDirect) {
    times.direct = getBoardingTime(lastDirect);
    sentences.push(t('results.return.lastDirect'));
  }
  return { title: t('results.return.last'), detail: sentences.join(' '), times };
}
