import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../lib/theme';
import type { ScheduledTime } from '../../lib/timetable/clockTime';
import { TimeLabel } from '../ui';

/** A bus's line colour, a dotted line for a walk or a wait, or no line. */
export type RailStyle = { color: string } | 'dotted' | null;

const RAIL_WIDTH = 28;
const TIME_COLUMN_WIDTH = 62;
/** Above this font scale a time moves from its column to the line above the stop's name. */
const MAX_COLUMN_FONT_SCALE = 1.3;
const DOT_COUNT = 60;

function RailLine({ rail }: { rail: RailStyle }) {
  const { colors } = useTheme();
  if (rail === null) return <View style={styles.railSection} />;
  if (rail !== 'dotted')
    return <View style={[styles.railSection, styles.solidLine, { backgroundColor: rail.color }]} />;
  // iOS cannot dot a single border, so the dots are views, clipped to the row's height.
  return (
    <View style={[styles.railSection, styles.dottedLine]}>
      <View style={styles.dots}>
        {Array.from({ length: DOT_COUNT }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, { backgroundColor: colors.onSurfaceMuted }]} />
        ))}
      </View>
    </View>
  );
}

function useTimeColumnWidth(hasTimes: boolean): number {
  const { fontScale } = useWindowDimensions();
  return hasTimes && fontScale <= MAX_COLUMN_FONT_SCALE ? TIME_COLUMN_WIDTH * Math.max(1, fontScale) : 0;
}

interface TimelinePointProps {
  /** Null when times are hidden. */
  time: ScheduledTime | null;
  railAbove: RailStyle;
  railBelow: RailStyle;
  isMinor?: boolean;
  children: ReactNode;
}

export function TimelinePoint({ time, railAbove, railBelow, isMinor, children }: TimelinePointProps) {
  const { colors } = useTheme();
  const timeColumnWidth = useTimeColumnWidth(time !== null);
  const busRail = [railBelow, railAbove].find((rail) => rail !== null && rail !== 'dotted');
  const timeLabel = time && (
    <TimeLabel
      time={time}
      variant={isMinor ? 'small' : 'body'}
      color={isMinor ? 'onSurfaceMuted' : 'onSurface'}
    />
  );
  return (
    <View style={styles.row}>
      {timeColumnWidth > 0 && (
        <View style={[styles.timeColumn, { width: timeColumnWidth }]}>{timeLabel}</View>
      )}
      <View style={styles.rail}>
        <RailLine rail={railAbove} />
        <View
          style={[
            isMinor ? styles.minorMarker : styles.marker,
            { borderColor: busRail?.color ?? colors.onSurfaceMuted, backgroundColor: colors.surface },
          ]}
        />
        <RailLine rail={railBelow} />
      </View>
      <View style={[styles.pointContent, time && timeColumnWidth === 0 && styles.stackedPoint]}>
        {timeColumnWidth === 0 && timeLabel}
        {children}
      </View>
    </View>
  );
}

interface TimelineSegmentProps {
  rail: RailStyle;
  hasTimes: boolean;
  children: ReactNode;
}

export function TimelineSegment({ rail, hasTimes, children }: TimelineSegmentProps) {
  return (
    <View style={[styles.row, { paddingLeft: useTimeColumnWidth(hasTimes) }]}>
      <View style={styles.rail}>
        <RailLine rail={rail} />
      </View>
      <View style={styles.segmentContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  timeColumn: { alignItems: 'flex-end', justifyContent: 'center' },
  rail: { width: RAIL_WIDTH, marginHorizontal: 2, alignItems: 'center' },
  railSection: { flex: 1 },
  solidLine: { width: 6, marginVertical: -1 },
  dottedLine: { width: 3, overflow: 'hidden' },
  dots: { position: 'absolute', top: 2, gap: 4 },
  dot: { width: 3, height: 3, borderRadius: radii.pill, opacity: 0.6 },
  marker: { width: 16, height: 16, borderWidth: 4, borderRadius: radii.pill, zIndex: 1 },
  minorMarker: { width: 11, height: 11, borderWidth: 2.5, borderRadius: radii.pill, zIndex: 1 },
  pointContent: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  stackedPoint: { paddingTop: spacing.lg },
  segmentContent: { flex: 1, gap: spacing.sm },
});
