import { MIN_TOUCH_TARGET } from '../../../lib/theme/tokens';
import { hasNightTimes, type RouteGrid } from '../../../lib/timetable/grid/routeGrid';

/** The stop column and the trip columns are separate views, so both take their sizes from here. */
export interface GridLayout {
  stopColumnWidth: number;
  columnWidth: number;
  headerHeight: number;
  /** Row `n` spans `rowOffsets[n]` to `rowOffsets[n + 1]`, measured from the top of the header. */
  rowOffsets: number[];
  nameLineCounts: number[];
  /** The columns that fit whole beside the stop column. At least 1. */
  visibleColumnCount: number;
}

export const RAIL_WIDTH = 40;
export const NAME_MARGIN = 4;
export const NAME_LINE_HEIGHT = 18;

// These sizes are in points at a font scale of 1.
const TIME_WIDTH = 50;
const DAY_MARKER_WIDTH = 12;
const COLUMN_PADDING = 9;
const MAX_COLUMN_GROWTH = 24;
const NAME_WIDTH = 114;
/** Above Inter Medium's average at 14 points, so that an estimate errs towards a spare line. */
const CHARACTER_WIDTH = 7.6;
const ROW_PADDING = 8;
const MAX_NAME_LINE_COUNT = 6;
const MAX_FONT_SCALE = 2;
const PARTIAL_COLUMN = 0.6;

function estimateLineCount(name: string, charactersPerLine: number): number {
  let lineCount = 1;
  let lineLength = -1;
  for (const word of name.split(' ')) {
    const fitsLine = lineLength + 1 + word.length <= charactersPerLine;
    if (!fitsLine) lineCount += Math.ceil(word.length / charactersPerLine) - (lineLength < 0 ? 1 : 0);
    lineLength = fitsLine ? lineLength + 1 + word.length : ((word.length - 1) % charactersPerLine) + 1;
  }
  return Math.min(lineCount, MAX_NAME_LINE_COUNT);
}

/** Columns that all fit share the spare width. Otherwise part of one more shows, as a cue to scroll. */
function getColumnWidth(availableWidth: number, minColumnWidth: number, columnCount: number): number {
  const fittingCount = availableWidth / minColumnWidth;
  const shownCount =
    columnCount <= fittingCount ? columnCount : Math.floor(fittingCount - PARTIAL_COLUMN) + PARTIAL_COLUMN;
  if (shownCount < 1) return minColumnWidth;
  return Math.min(Math.floor(availableWidth / shownCount), minColumnWidth + MAX_COLUMN_GROWTH);
}

export function computeGridLayout(grid: RouteGrid, width: number, fontScale: number): GridLayout {
  const { stops, columns } = grid;
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const minColumnWidth = Math.ceil(
    (TIME_WIDTH + (hasNightTimes(grid) ? DAY_MARKER_WIDTH : 0)) * scale + COLUMN_PADDING,
  );
  const minStopColumnWidth = Math.min(RAIL_WIDTH + NAME_WIDTH * scale, width - minColumnWidth);

  const columnWidth = getColumnWidth(width - minStopColumnWidth, minColumnWidth, columns.length);
  const stopColumnWidth = Math.max(minStopColumnWidth, width - columnWidth * columns.length);

  const charactersPerLine = Math.max(
    1,
    Math.floor((stopColumnWidth - RAIL_WIDTH - NAME_MARGIN) / (CHARACTER_WIDTH * scale)),
  );
  const nameLineCounts = stops.map(({ name }) => estimateLineCount(name, charactersPerLine));
  const headerHeight = Math.ceil(MIN_TOUCH_TARGET * Math.max(1, scale * 0.85));
  const rowOffsets = [headerHeight];
  nameLineCounts.forEach((lineCount, rowIndex) => {
    const height = Math.max(MIN_TOUCH_TARGET, Math.ceil(lineCount * NAME_LINE_HEIGHT * scale) + ROW_PADDING);
    rowOffsets.push(rowOffsets[rowIndex] + height);
  });

  const visibleColumnCount = Math.max(1, Math.floor((width - stopColumnWidth) / columnWidth));
  return { stopColumnWidth, columnWidth, headerHeight, rowOffsets, nameLineCounts, visibleColumnCount };
}

/** Returns the first column to show: the next trip's, as far as the list can scroll. */
export function getInitialColumnIndex(
  { visibleColumnCount }: GridLayout,
  columnCount: number,
  nextColumnIndex: number | null,
): number {
  return Math.max(0, Math.min(nextColumnIndex ?? 0, columnCount - visibleColumnCount));
}

/** Returns the rows that intersect `top` to `bottom`. `endRowIndex` is exclusive. */
export function getRowRange({ rowOffsets }: GridLayout, top: number, bottom: number) {
  return {
    startRowIndex: rowOffsets.slice(1).filter((rowBottom) => rowBottom <= top).length,
    endRowIndex: rowOffsets.slice(0, -1).filter((rowTop) => rowTop < bottom).length,
  };
}
