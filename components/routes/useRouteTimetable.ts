import { useMemo, useState } from 'react';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { isWithinValidity, type ServiceDate } from '../../lib/timetable/calendar';
import type { DayType } from '../../lib/timetable/datasetSchema';
import { buildGridRows } from '../../lib/timetable/grid/gridRows';
import {
  buildRouteGrid,
  findNextColumnIndex,
  listRunningColumnIndexes,
} from '../../lib/timetable/grid/routeGrid';
import { getOperatingDayType } from '../../lib/timetable/grid/timetablePeriod';
import type { RouteSummary } from '../../lib/timetable/routeSummaries';
import type { Timetable } from '../../lib/timetable/timetable';

export interface RouteSelection {
  directionId?: 0 | 1;
  /** Selects the day type and the timetable period. Defaults to today. */
  date?: ServiceDate;
}

/** The state of Route detail: its direction, day type and timetable period, and the resulting grid. */
export function useRouteTimetable(
  timetable: Timetable,
  { route, directions }: RouteSummary,
  initial: RouteSelection,
) {
  const now = useAzoresNow();
  const [selectedDirectionId, setSelectedDirectionId] = useState(initial.directionId);
  const [selectedDate, setSelectedDate] = useState(initial.date ?? null);
  const [selectedDayType, setDayType] = useState<DayType | null>(null);

  const direction =
    directions.find(({ directionId }) => directionId === selectedDirectionId) ?? directions[0];
  const { directionId, tripIndexes } = direction;
  // A date in the past gives way to today, so that an ended timetable is never shown.
  const date = selectedDate !== null && selectedDate > now.date ? selectedDate : now.date;
  // Follows the date until a tab is tapped.
  const dayType =
    selectedDayType ??
    getOperatingDayType(timetable, initial.date && initial.date > now.date ? initial.date : now.date);

  const grid = useMemo(
    () =>
      isWithinValidity(date, timetable.island)
        ? buildRouteGrid(timetable, { routeId: route.id, directionId, dayType, date })
        : null,
    [timetable, route, directionId, dayType, date],
  );
  const stops = useMemo(() => buildGridRows(timetable, tripIndexes).stops, [timetable, tripIndexes]);
  const nextColumnIndex = useMemo(
    () => (grid && date === now.date ? findNextColumnIndex(timetable, grid, now) : null),
    [timetable, grid, date, now],
  );
  const runningColumnIndexes = useMemo(
    () => (grid && date === now.date ? listRunningColumnIndexes(timetable, grid, now) : []),
    [timetable, grid, date, now],
  );

  return {
    today: now.date,
    date,
    direction,
    dayType,
    /** Null outside the validity window. */
    grid,
    /** The direction's stops over all day types. */
    stops,
    nextColumnIndex,
    runningColumnIndexes,
    switchDirection: () => setSelectedDirectionId(directionId === 0 ? 1 : 0),
    selectDayType: setDayType,
    /** Null returns to today. */
    selectDate: setSelectedDate,
  };
}

export type RouteTimetable = ReturnType<typeof useRouteTimetable>;
