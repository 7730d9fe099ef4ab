import { findIsland } from '../islands';
import type { ItineraryDetail, LegDetail, Waypoint } from '../planner/types';
import type { Route, Stop } from '../timetable/datasetSchema';
import type { Timetable } from '../timetable/timetable';
import { findGroupStop, type MapContent } from './mapContent';
import { getMapNetwork, type NetworkStop, type RouteLine } from './mapNetwork';
import { getBoundingBox, getDistance, projectCoordinates, type Box, type Point } from './projection';
import { projectShape, traceStops, type Polyline } from './routeGeometry';
import { computeMinZooms, getScatteredPriority } from './stopThinning';

/**
 * `call` is a stop of the highlighted route or itinerary, and `network` is any other stop. While nothing is
 * highlighted, the central stop of a town is a `town`.
 */
export type MarkerKind = 'start' | 'end' | 'transfer' | 'call' | 'town' | 'network';

export interface Marker extends Point {
  /** The id that stands for the stop's group. Null at a place that is reached on foot. */
  stopId: string | null;
  name: string;
  /** Replaces `name` on the map until the zoom is high enough to tell a town's stops apart. */
  townName?: string;
  kind: MarkerKind;
  /** The route whose colour the marker takes. Null for a neutral marker. */
  route: Pick<Route, 'color'> | null;
  minZoom: number;
}

/** Everything that the map draws above its tiles, in map units. */
export interface MapScene {
  outline: Polyline;
  networkLines: RouteLine[];
  highlightedLines: RouteLine[];
  walks: Polyline[];
  /** Most important first. */
  markers: Marker[];
  /** What the map fits when it opens. */
  focusBox: Box;
  /** The island and all of its stops. */
  contentBox: Box;
}

const NEIGHBOUR_COUNT = 2;

type UnthinnedMarker = Omit<Marker, 'minZoom'>;

interface Highlight {
  lines: RouteLine[];
  walks: Polyline[];
  markers: UnthinnedMarker[];
}

function highlightRoute(timetable: Timetable, route: Route, orderedStops: Stop[]): Highlight {
  const { lines, stops } = getMapNetwork(timetable);
  const [startStopId, endStopId] = [orderedStops[0], orderedStops[orderedStops.length - 1]].map(
    (stop) => stop && findGroupStop(timetable, stop.id)!.id,
  );
  const markers = stops
    .filter(({ routeIds }) => routeIds.includes(route.id))
    .map(({ x, y, stopId, name }): UnthinnedMarker => {
      // A route runs both ways, so its two ends look alike.
      const kind = stopId === startStopId || stopId === endStopId ? 'start' : 'call';
      return { x, y, stopId, name, route, kind };
    });
  return { lines: lines.filter((line) => line.route.id === route.id), walks: [], markers };
}

function highlightItinerary(timetable: Timetable, { legs }: ItineraryDetail): Highlight {
  const highlight: Highlight = { lines: [], walks: [], markers: [] };
  const calls: { marker: UnthinnedMarker; priority: number }[] = [];

  function createMarker(waypoint: Waypoint, kind: MarkerKind, leg: LegDetail): UnthinnedMarker {
    const stopId = waypoint.stopId === null ? null : findGroupStop(timetable, waypoint.stopId)!.id;
    const route = leg.type === 'bus' ? leg.route : null;
    return { ...projectCoordinates(waypoint), stopId, name: waypoint.name, kind, route };
  }

  const lastLeg = legs[legs.length - 1];
  highlight.markers.push(
    createMarker(legs[0].from, 'start', legs[0]),
    createMarker(lastLeg.to, 'end', lastLeg),
  );
  for (const leg of legs) {
    if (leg.type === 'walk') highlight.walks.push([leg.from, leg.to].map(projectCoordinates));
    if (leg.type !== 'bus') continue;
    const stops = [leg.from, ...leg.intermediateCalls, leg.to].map(projectCoordinates);
    const shape = projectShape(timetable.routeById.get(leg.route.id)!);
    highlight.lines.push({ route: leg.route, polylines: [traceStops(stops, shape)] });
    highlight.markers.push(createMarker(leg.from, 'transfer', leg), createMarker(leg.to, 'transfer', leg));
    for (const call of leg.intermediateCalls) {
      calls.push({ marker: createMarker(call, 'call', leg), priority: getScatteredPriority(calls.length) });
    }
  }
  calls.sort((first, second) => second.priority - first.priority);
  highlight.markers.push(...calls.map(({ marker }) => marker));
  return highlight;
}

/** Keeps the first marker of each stop, puts ends and transfers before calls, and thins them in that order. */
function thinMarkers(markers: UnthinnedMarker[]): Marker[] {
  const uniqueMarkers = markers.filter(
    ({ stopId }, index) => stopId === null || markers.findIndex((other) => other.stopId === stopId) === index,
  );
  const orderedMarkers = [
    ...uniqueMarkers.filter(({ kind }) => kind !== 'call'),
    ...uniqueMarkers.filter(({ kind }) => kind === 'call'),
  ];
  const minZooms = computeMinZooms(orderedMarkers);
  return orderedMarkers.map((marker, index) => ({ ...marker, minZoom: minZooms[index] }));
}

function createNetworkMarker(timetable: Timetable, stop: NetworkStop, hasHighlight: boolean): Marker {
  const { x, y, stopId, name, townName, routeIds, minZoom } = stop;
  const route = routeIds.length === 1 ? timetable.routeById.get(routeIds[0])! : null;
  const kind = townName !== null && !hasHighlight ? 'town' : 'network';
  return { x, y, stopId, name, townName: townName ?? undefined, kind, route, minZoom };
}

function getHighlight(timetable: Timetable, content: MapContent): Highlight {
  if (content.subject === 'route') return highlightRoute(timetable, content.route, content.stops);
  if (content.subject === 'itinerary') return highlightItinerary(timetable, content.detail);
  return { lines: [], walks: [], markers: [] };
}

/** Returns two corners of the square about `centre` that reaches its `NEIGHBOUR_COUNT` nearest `stops`. */
function listSurroundingCorners(centre: Point, stops: readonly Point[]): Point[] {
  const distances = stops.map((stop) => getDistance(centre, stop)).sort((first, second) => first - second);
  const radius = distances[Math.min(NEIGHBOUR_COUNT, distances.length - 1)];
  return [-radius, radius].map((offset) => ({ x: centre.x + offset, y: centre.y + offset }));
}

export function buildMapScene(timetable: Timetable, content: MapContent): MapScene {
  const network = getMapNetwork(timetable);
  const outline = findIsland(timetable.island.id)?.outline.map(projectCoordinates) ?? [];
  const contentBox = getBoundingBox([...outline, ...network.stops]);

  const highlight = getHighlight(timetable, content);
  const highlightedStopIds = new Set(highlight.markers.map(({ stopId }) => stopId));
  const networkMarkers = network.stops
    .filter(({ stopId }) => !highlightedStopIds.has(stopId))
    .map((stop) => createNetworkMarker(timetable, stop, highlight.markers.length > 0));
  const focusPoints =
    content.subject === 'stop'
      ? listSurroundingCorners(projectCoordinates(content.stop), network.stops)
      : [...highlight.markers, ...highlight.lines.flatMap(({ polylines }) => polylines.flat())];

  return {
    outline,
    networkLines: network.lines,
    highlightedLines: highlight.lines,
    walks: highlight.walks,
    markers: [...thinMarkers(highlight.markers), ...networkMarkers],
    focusBox: focusPoints.length > 0 ? getBoundingBox(focusPoints) : contentBox,
    contentBox,
  };
}
