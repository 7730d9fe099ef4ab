import { useMemo } from 'react';

import type { AzoresTime, ServiceDate } from '../../lib/timetable/calendar';
import { findNextDeparture, listDepartures } from '../../lib/timetable/departures';
import { getStopGroup } from '../../lib/timetable/stopGroups';
import type { Timetable } from '../../lib/timetable/timetable';

/** Splits the departures of a stop's same-name group on `date` at the current time. `stopId` must exist. */
export function useDepartures(timetable: Timetable, stopId: string, date: ServiceDate, now: AzoresTime) {
  const { stopIndexes } = getStopGroup(timetable, timetable.stopIndexById.get(stopId)!);
  const nowMinutes = date === now.date ? now.minutes : null;
  const allDepartures = useMemo(
    () => listDepartures(timetable, { stopIndexes, date }),
    [timetable, stopIndexes, date],
  );

  return useMemo(() => {
    const fromMinutes = nowMinutes ?? 0;
    const remainingDepartures = allDepartures.filter(({ minutes }) => minutes >= fromMinutes);
    const laterDeparture =
      remainingDepartures.length === 0
        ? findNextDeparture(timetable, { stopIndexes, date, fromMinutes })
        : null;
    return { allDepartures, remainingDepartures, laterDeparture, nowMinutes };
  }, [allDepartures, timetable, stopIndexes, date, nowMinutes]);
}
