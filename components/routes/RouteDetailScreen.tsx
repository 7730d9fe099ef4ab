import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createRouteMapLink, createStopLink } from '../../lib/navigation/links';
import { spacing } from '../../lib/theme';
import type { Stop } from '../../lib/timetable/datasetSchema';
import { getOperatingDayType } from '../../lib/timetable/grid/timetablePeriod';
import { findRouteSummary, type RouteSummary } from '../../lib/timetable/routeSummaries';
import { findNextOrdinaryDate } from '../../lib/timetable/serviceCalendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { AppText, DayTypeSwitch, IconButton, NotFoundScreen, RouteBadge, Screen } from '../ui';
import { DirectionSwitch } from './DirectionSwitch';
import { TimetableGrid } from './grid/TimetableGrid';
import { useGridScroll } from './grid/useGridScroll';
import { RouteNotices } from './RouteNotices';
import { RouteWithoutTimes } from './RouteWithoutTimes';
import { useRouteTimetable, type RouteSelection } from './useRouteTimetable';

interface RouteDetailProps {
  timetable: Timetable;
  summary: RouteSummary;
  selection: RouteSelection;
}

function RouteDetail({ timetable, summary, selection }: RouteDetailProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const state = useRouteTimetable(timetable, summary, selection);
  const { scroll, scrollViewProps } = useGridScroll();
  const { island } = timetable;
  const { route } = summary;
  const { grid, direction, dayType, date } = state;
  const stopCount = new Set(state.stops).size;

  // Stop detail opens on a date of the tab's day type, so that it lists the times that the grid shows.
  const openStop = useCallback(
    (stop: Stop) => {
      const isOtherDayType = grid !== null && getOperatingDayType(timetable, date) !== dayType;
      const stopDate = (isOtherDayType && findNextOrdinaryDate(timetable, date, dayType)) || date;
      router.push(createStopLink(stop.islandId, stop.id, stopDate));
    },
    [router, timetable, grid, dayType, date],
  );

  return (
    <Screen
      hasBackButton
      actions={
        <IconButton
          icon="map-outline"
          label={t('routes.routeMap')}
          onPress={() => router.push(createRouteMapLink(island.id, route.id))}
        />
      }
    >
      <Animated.ScrollView contentContainerStyle={styles.content} {...scrollViewProps}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <RouteBadge route={route} isLarge />
            <View style={styles.titles}>
              <AppText role="heading" variant="cardTitle">
                {route.longName}
              </AppText>
              <AppText variant="small" color="onSurfaceMuted">
                {`${island.operatorName} · ${t('common.stopCount', { count: stopCount })}`}
              </AppText>
            </View>
          </View>
          {summary.directions.length > 1 && (
            <DirectionSwitch headsign={direction.headsign} onPress={state.switchDirection} />
          )}
          {grid && <DayTypeSwitch dayType={dayType} onSelect={state.selectDayType} />}
          {grid && <RouteNotices timetable={timetable} state={state} />}
        </View>
        {grid && grid.columns.length > 0 ? (
          <TimetableGrid
            key={`${direction.directionId} ${dayType} ${date}`}
            route={route}
            grid={grid}
            nextColumnIndex={state.nextColumnIndex}
            runningColumnIndexes={state.runningColumnIndexes}
            scroll={scroll}
            onSelectStop={openStop}
          />
        ) : (
          <RouteWithoutTimes island={island} summary={summary} state={state} onSelectStop={openStop} />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

export function RouteDetailScreen({
  islandId,
  routeId,
  ...selection
}: { islandId: string; routeId: string } & RouteSelection) {
  return (
    <TimetableGate islandId={islandId}>
      {(timetable) => {
        const summary = findRouteSummary(timetable, routeId);
        if (!summary) return <NotFoundScreen />;
        return (
          <RouteDetail
            key={`${islandId} ${routeId}`}
            timetable={timetable}
            summary={summary}
            selection={selection}
          />
        );
      }}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    gap: 10,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, marginBottom: 2 },
  titles: { flexGrow: 1, flexBasis: 200 },
});
