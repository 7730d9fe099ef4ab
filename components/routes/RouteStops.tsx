import { memo } from 'react';

import { getRouteLineColor, useTheme } from '../../lib/theme';
import type { Route, Stop } from '../../lib/timetable/datasetSchema';
import type { GridLayout } from './grid/gridLayout';
import { StopRow } from './StopRow';

interface RouteStopsProps {
  route: Route;
  stops: readonly Stop[];
  /** Set when the stops are the grid's fixed column. */
  layout?: GridLayout;
  onSelectStop(stop: Stop): void;
}

/** Every row is mounted, so that a screen reader can walk the whole line. */
export const RouteStops = memo(function RouteStops({ route, stops, layout, onSelectStop }: RouteStopsProps) {
  const lineColor = getRouteLineColor(route.color, useTheme().colors);
  return stops.map((stop, rowIndex) => (
    <StopRow
      key={rowIndex}
      name={stop.name}
      lineColor={lineColor}
      isFirst={rowIndex === 0}
      isLast={rowIndex === stops.length - 1}
      size={
        layout && {
          height: layout.rowOffsets[rowIndex + 1] - layout.rowOffsets[rowIndex],
          lineCount: layout.nameLineCounts[rowIndex],
        }
      }
      onPress={() => onSelectStop(stop)}
    />
  ));
});
