import type { Place, PlaceKind, Route, Stop } from '../timetable/datasetSchema';
import { getPatterns } from '../timetable/patterns';
import { getStopGroup, listStopGroups } from '../timetable/stopGroups';
import { defineLazyIndex, type Timetable } from '../timetable/timetable';
import { getDistance, projectCoordinates, type Point } from './projection';
import { buildRoutePolylines, projectShape, type Polyline } from './routeGeometry';
import { computeMinZooms, getScatteredPriority } from './stopThinning';

export interface RouteLine {
  route: Pick<Route, 'id' | 'color'>;
  polylines: Polyline[];
}

/** A same-name group of stops. */
export interface NetworkStop extends Point {
  stopId: string;
  name: string;
  /** Set at the stop nearest to the centre of a town. */
  townName: string | null;
  routeIds: string[];
  minZoom: number;
}

interface MapNetwork {
  lines: RouteLine[];
  /** Most important first. */
  stops: NetworkStop[];
}

const TERMINUS_PRIORITY = 3;
/** Given to the stop nearest to the centre of a place. */
const PLACE_PRIORITIES: Partial<Record<PlaceKind, number>> = { town: 40, airport: 20, port: 6, village: 4 };

/** Returns the stop indexes of each route's patterns, longest first. */
function groupPatternsByRoute(timetable: Timetable): Map<string, Int32Array[]> {
  const patternsByRouteId = new Map(timetable.routes.map(({ id }): [string, Int32Array[]] => [id, []]));
  for (const { stopIndexes, tripIndexes } of getPatterns(timetable)) {
    const routeIds = new Set(tripIndexes.map((tripIndex) => timetable.trips[tripIndex].routeId));
    routeIds.forEach((routeId) => patternsByRouteId.get(routeId)!.push(stopIndexes));
  }
  patternsByRouteId.forEach((patterns) => patterns.sort((first, second) => second.length - first.length));
  return patternsByRouteId;
}

/** `place` must list a stop. */
function findCentralStopIndex(timetable: Timetable, place: Place, stopPoints: Point[]): number {
  const centre = projectCoordinates(place);
  return place.stopIds
    .map((stopId) => timetable.stopIndexById.get(stopId)!)
    .reduce((nearest, stopIndex) =>
      getDistance(centre, stopPoints[stopIndex]) < getDistance(centre, stopPoints[nearest])
        ? stopIndex
        : nearest,
    );
}

function buildNetworkStops(
  timetable: Timetable,
  stopPoints: Point[],
  routeIdsByStop: string[][],
): NetworkStop[] {
  const stopPriorities = timetable.stops.map(({ isTerminus }): number =>
    isTerminus ? TERMINUS_PRIORITY : 0,
  );
  const townNameByGroup = new Map<Stop, string>();
  for (const place of timetable.places) {
    const priority = PLACE_PRIORITIES[place.kind];
    if (priority === undefined || place.stopIds.length === 0) continue;
    const stopIndex = findCentralStopIndex(timetable, place, stopPoints);
    stopPriorities[stopIndex] += priority;
    if (place.kind === 'town') townNameByGroup.set(getStopGroup(timetable, stopIndex).stop, place.name);
  }

  const rankedGroups = listStopGroups(timetable).map(({ stop, stopIndexes }, groupIndex) => {
    const routeIds =
      stopIndexes.length === 1
        ? routeIdsByStop[stopIndexes[0]]
        : [...new Set(stopIndexes.flatMap((stopIndex) => routeIdsByStop[stopIndex]))];
    const priority = stopIndexes.reduce(
      (sum, stopIndex) => sum + stopPriorities[stopIndex],
      Math.log2(1 + routeIds.length) + 2 * getScatteredPriority(groupIndex),
    );
    return { stop, point: stopPoints[stopIndexes[0]], routeIds, priority };
  });
  rankedGroups.sort((first, second) => second.priority - first.priority);

  const minZooms = computeMinZooms(rankedGroups.map(({ point }) => point));
  return rankedGroups.map(({ stop, point, routeIds }, rank) => {
    const townName = townNameByGroup.get(stop) ?? null;
    return {
      x: point.x,
      y: point.y,
      stopId: stop.id,
      name: stop.name,
      townName,
      routeIds,
      minZoom: minZooms[rank],
    };
  });
}

/** Projects every route and stop of `timetable` into map units. */
export function buildMapNetwork(timetable: Timetable): MapNetwork {
  const stopPoints = timetable.stops.map(projectCoordinates);
  const patternsByRouteId = groupPatternsByRoute(timetable);
  const routeIdsByStop = timetable.stops.map((): string[] => []);

  const lines = timetable.routes.map((route): RouteLine => {
    const patterns = patternsByRouteId.get(route.id)!.map((stopIndexes) => {
      const points: Polyline = [];
      stopIndexes.forEach((stopIndex) => {
        const routeIds = routeIdsByStop[stopIndex];
        if (routeIds[routeIds.length - 1] !== route.id) routeIds.push(route.id);
        points.push(stopPoints[stopIndex]);
      });
      return points;
    });
    return { route, polylines: buildRoutePolylines(projectShape(route), patterns) };
  });
  return { lines, stops: buildNetworkStops(timetable, stopPoints, routeIdsByStop) };
}

export const getMapNetwork = defineLazyIndex(buildMapNetwork);
