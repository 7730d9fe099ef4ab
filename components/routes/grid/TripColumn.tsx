import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../lib/i18n/useFormatters';
import { useTheme } from '../../../lib/theme';
import type { ScheduledTime } from '../../../lib/timetable/clockTime';
import type { GridFootnote, RouteGrid } from '../../../lib/timetable/grid/routeGrid';
import { AppText, TimeLabel, Touchable } from '../../ui';
import type { ServiceDayFormatters } from '../useServiceDayFormatters';
import type { GridLayout } from './gridLayout';
import { StickyHeaderCell, type StickyHeader } from './StickyHeaderCell';

interface TripColumnProps {
  grid: RouteGrid;
  columnIndex: number;
  isNext: boolean;
  isRunning: boolean;
  layout: GridLayout;
  header: StickyHeader;
  /** Only these rows are mounted. `endRowIndex` is exclusive. */
  startRowIndex: number;
  endRowIndex: number;
  formatSpokenNote: ServiceDayFormatters['formatSpokenNote'];
  onSelectFootnote(footnote: GridFootnote): void;
}

/** Keeps "Next" on one line of its column in every language. */
const MAX_HEADER_FONT_SCALE = 1.6;

const TimeCell = memo(function TimeCell({
  time,
  top,
  height,
}: {
  time: ScheduledTime | null;
  top: number;
  height: number;
}) {
  return (
    <View style={[styles.cell, { top, height }]}>
      {time ? (
        <TimeLabel time={time} variant="small" numberOfLines={1} />
      ) : (
        <AppText variant="small" color="onSurfaceMuted">
          –
        </AppText>
      )}
    </View>
  );
});

/** A screen reader reads the column as one element: the whole trip, including its unmounted rows. */
export const TripColumn = memo(function TripColumn({
  grid,
  columnIndex,
  isNext,
  isRunning,
  layout,
  header,
  startRowIndex,
  endRowIndex,
  formatSpokenNote,
  onSelectFootnote,
}: TripColumnProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSpokenTime } = useFormatters();
  const { times, headsign, footnote } = grid.columns[columnIndex];
  const { rowOffsets, columnWidth } = layout;

  const label = useMemo(() => {
    const calls = times.flatMap((time, rowIndex) =>
      time ? `${grid.stops[rowIndex].name}, ${formatSpokenTime(time)}` : [],
    );
    const sentences = [
      isNext && t('routes.grid.nextTrip'),
      isRunning && t('routes.grid.runningTrip'),
      t('routes.grid.trip', { number: columnIndex + 1, total: grid.columns.length, headsign }),
      footnote && formatSpokenNote(footnote.note),
      ...calls,
    ];
    return sentences.filter(Boolean).join('. ');
  }, [
    grid,
    columnIndex,
    times,
    headsign,
    footnote,
    isNext,
    isRunning,
    t,
    formatSpokenNote,
    formatSpokenTime,
  ]);

  const headerLabels = (
    <>
      {(isNext || isRunning) && (
        <AppText
          variant="overline"
          color={isNext ? 'onPrimaryContainer' : 'success'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.next}
        >
          {t(isNext ? 'routes.grid.next' : 'routes.grid.running')}
        </AppText>
      )}
      {footnote && (
        <AppText variant="smallStrong" color="warning" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {footnote.marker}
        </AppText>
      )}
    </>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[
        { width: columnWidth, height: rowOffsets[times.length] },
        isNext && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {times.slice(startRowIndex, endRowIndex).map((time, position) => {
        const rowIndex = startRowIndex + position;
        const top = rowOffsets[rowIndex];
        return <TimeCell key={rowIndex} time={time} top={top} height={rowOffsets[rowIndex + 1] - top} />;
      })}
      <StickyHeaderCell header={header} background={isNext ? 'primaryContainer' : 'surface'}>
        {footnote ? (
          <Touchable
            label={t('routes.grid.note', { marker: footnote.marker })}
            onPress={() => onSelectFootnote(footnote)}
            style={styles.headerLabels}
          >
            {headerLabels}
          </Touchable>
        ) : (
          <View style={styles.headerLabels}>{headerLabels}</View>
        )}
      </StickyHeaderCell>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  headerLabels: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  next: { letterSpacing: 0.2 },
});
