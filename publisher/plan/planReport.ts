import {
  describeItinerary,
  type DayQuery,
  type Itinerary,
  type LegDetail,
  type PlanQuery,
  type PlanResult,
} from '../../lib/planner';
import { getArrivalTime, getDepartureTime } from '../../lib/planner/itineraryTimes';
import {
  formatClockTime,
  formatServiceTime,
  getDayOffset,
  type ScheduledTime,
} from '../../lib/timetable/clockTime';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';

function formatTime({ minutes, timeSource }: ScheduledTime): string {
  const dayOffset = getDayOffset(minutes);
  const dayMark = dayOffset === 0 ? '' : ` (day ${dayOffset > 0 ? '+' : ''}${dayOffset})`;
  return `${timeSource === 'estimated' ? '~' : ''}${formatClockTime(minutes)}${dayMark}`;
}

function formatLeg(leg: LegDetail): string {
  const { from, to } = leg;
  if (leg.type === 'transfer') return `Transfer at ${from.name}, ${to.minutes - from.minutes} min`;
  const action = leg.type === 'bus' ? `Bus ${leg.route.shortName}` : `Walk ${leg.distanceMeters} m`;
  return `${action}: ${formatTime(from)} ${from.name} to ${formatTime(to)} ${to.name}`;
}

function formatItinerary(timetable: Timetable, query: DayQuery, itinerary: Itinerary): string {
  const times = `${formatTime(getDepartureTime(itinerary))} to ${formatTime(getArrivalTime(itinerary))}`;
  const legLines = describeItinerary(timetable, query, itinerary).legs.map((leg) => `  ${formatLeg(leg)}`);
  return [`${times}, transfers: ${itinerary.transferCount}`, ...legLines].join('\n');
}

function formatOutcome(timetable: Timetable, query: PlanQuery, result: PlanResult): string[] {
  const { validFrom, validTo } = timetable.island;
  switch (result.status) {
    case 'ok':
      return result.itineraries.map((itinerary) => formatItinerary(timetable, query, itinerary));
    case 'samePlace':
      return ['The origin and the destination are the same place.'];
    case 'differentIslands':
      return ['These places are on different islands.'];
    case 'outsideValidity':
      return [`This timetable is valid from ${validFrom} to ${validTo}.`];
    case 'noStopNearby':
      return [
        `No stop is within a walk of the ${result.endpoint}. ` +
          `The nearest is ${result.nearestStop.name}, ${result.distanceMeters} m away in a straight line.`,
      ];
    case 'noneOnDate':
      return ['No bus connects these places on this day.'];
    case 'noneAtThisTime':
      return [
        `No bus at this time. The day's ${query.mode === 'arriveBy' ? 'first' : 'last'}:`,
        formatItinerary(timetable, query, result.closestItinerary),
      ];
  }
}

/** The heading names the locations that the search chose. "~" marks an estimated time. */
export function formatPlanResult(timetable: Timetable, query: PlanQuery, result: PlanResult): string {
  const [originLabel, destinationLabel] = [query.origin, query.destination].map(
    (ref) => `${resolveLocation(timetable, ref)!.name} (${ref.type} ${ref.id})`,
  );
  const constraint = `${query.mode === 'arriveBy' ? 'arrive by' : 'depart after'} ${formatServiceTime(query.timeMinutes)}`;
  const paragraphs = [`${originLabel} to ${destinationLabel}, ${query.date}, ${constraint}`];
  if (timetable.provenance.isSample) paragraphs.push('Sample timetable, not for travel');
  paragraphs.push(...formatOutcome(timetable, query, result));
  if ('nextAvailable' in result && result.nextAvailable) {
    const { date, itinerary } = result.nextAvailable;
    paragraphs.push(
      `Next date with a bus: ${date}`,
      formatItinerary(timetable, { ...query, date }, itinerary),
    );
  }
  return paragraphs.join('\n\n');
}
