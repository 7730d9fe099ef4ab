import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useTheme } from '../../../lib/theme';
import type { Route, Stop } from '../../../lib/timetable/datasetSchema';
import type { GridFootnote, RouteGrid } from '../../../lib/timetable/grid/routeGrid';
import { AppText, BottomSheet } from '../../ui';
import { RouteStops } from '../RouteStops';
import { useServiceDayFormatters } from '../useServiceDayFormatters';
import { computeGridLayout, getInitialColumnIndex, getRowRange } from './gridLayout';
import { GridNotes } from './GridNotes';
import { StickyHeaderCell } from './StickyHeaderCell';
import { TripColumn } from './TripColumn';
import { SCROLL_STEP, type GridScroll } from './useGridScroll';

interface TimetableGridProps {
  route: Route;
  /** Has at least one column. */
  grid: RouteGrid;
  nextColumnIndex: number | null;
  runningColumnIndexes: readonly number[];
  scroll: GridScroll;
  onSelectStop(stop: Stop): void;
}

/** The stop column is fixed. Trips are a virtualised horizontal list, and each mounts only the rows near the viewport. */
export function TimetableGrid({
  route,
  grid,
  nextColumnIndex,
  runningColumnIndexes,
  scroll,
  onSelectStop,
}: TimetableGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNote, formatSpokenNote } = useServiceDayFormatters();
  const { width, height, fontScale } = useWindowDimensions();
  const [gridTop, setGridTop] = useState(0);
  const [openFootnote, setOpenFootnote] = useState<GridFootnote | null>(null);

  const layout = useMemo(() => computeGridLayout(grid, width, fontScale), [grid, width, fontScale]);
  const { rowOffsets, headerHeight, columnWidth, stopColumnWidth, visibleColumnCount } = layout;
  const maxTranslation = rowOffsets[grid.stops.length - 1] - headerHeight;
  const header = useMemo(
    () => ({ scrollOffset: scroll.offset, gridTop, maxTranslation, height: headerHeight }),
    [scroll.offset, gridTop, maxTranslation, headerHeight],
  );
  // With large text one column can fill the list, so the header says that there are more.
  const showsTripCount = visibleColumnCount === 1 && grid.columns.length > 1;
  // The latest running trip leads when it fits the viewport together with the next one.
  const firstColumnIndex =
    runningColumnIndexes.findLast(
      (columnIndex) => (nextColumnIndex ?? columnIndex) - columnIndex < visibleColumnCount,
    ) ?? nextColumnIndex;
  const viewportTop = scroll.steppedOffset - gridTop;
  const rowRange = getRowRange(layout, viewportTop - SCROLL_STEP, viewportTop + height + 2 * SCROLL_STEP);

  return (
    <View
      onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.y)}
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <View style={styles.table}>
        {rowOffsets.slice(1).map((top) => (
          <View key={top} style={[styles.rule, { top: top - 1, backgroundColor: colors.border }]} />
        ))}
        <View style={{ width: stopColumnWidth, paddingTop: headerHeight }}>
          <RouteStops route={route} stops={grid.stops} layout={layout} onSelectStop={onSelectStop} />
          <StickyHeaderCell header={header} background="surface" style={styles.stopHeader}>
            <AppText variant="overline" color="onSurfaceMuted" aria-hidden>
              {showsTripCount
                ? t('routes.grid.tripCount', { total: grid.columns.length })
                : t('routes.grid.stop')}
            </AppText>
          </StickyHeaderCell>
        </View>
        <FlatList
          horizontal
          tabIndex={0}
          data={grid.columns}
          keyExtractor={(_, columnIndex) => String(columnIndex)}
          getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
          initialScrollIndex={getInitialColumnIndex(layout, grid.columns.length, firstColumnIndex)}
          initialNumToRender={visibleColumnCount + 1}
          maxToRenderPerBatch={visibleColumnCount}
          windowSize={5}
          renderItem={({ index }) => (
            <TripColumn
              grid={grid}
              columnIndex={index}
              isNext={index === nextColumnIndex}
              isRunning={runningColumnIndexes.includes(index)}
              layout={layout}
              header={header}
              formatSpokenNote={formatSpokenNote}
              onSelectFootnote={setOpenFootnote}
              {...rowRange}
            />
          )}
        />
      </View>
      <GridNotes grid={grid} />
      {openFootnote && (
        <BottomSheet
          title={t('routes.grid.note', { marker: openFootnote.marker })}
          onClose={() => setOpenFootnote(null)}
        >
          <AppText>{formatNote(openFootnote.note)}</AppText>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderCurve: 'continuous',
  },
  table: { flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  stopHeader: { paddingLeft: spacing.screenMargin },
});
