import { getBoxCentre, getVisibleBox, toScreenPoint, type Camera, type Size } from './camera';
import { LineMask } from './lineMask';
import type { MapScene, Marker, MarkerKind } from './mapScene';
import { expandBox, getDistance, isInsideBox, type Box, type Point } from './projection';

// Sizes in this file are in screen points.

const MARKER_RADII: Record<MarkerKind, number> = {
  start: 9,
  end: 9,
  transfer: 7.5,
  call: 4.75,
  town: 6,
  network: 4,
};
const SELECTED_RADIUS = 10;
/** Half of the minimum touch target. */
const HIT_RADIUS = 22;
/** Markers this far outside the view are drawn too, so that a pan finds them in place. */
const VIEW_MARGIN = 160;
const LABEL_GAP = 4;
const LABEL_PADDING = 6;
/** A lesser marker gets no label this close to a labelled one, where it would be unclear whose label it is. */
const MIN_LABELLED_DISTANCE = 54;
const MAX_OVERVIEW_ZOOM = 12;
/** Bounds the work of one layout. */
const MAX_LABEL_CANDIDATES = 60;
const NETWORK_LINE_COST = 1;
const HIGHLIGHTED_LINE_COST = 50;
/** Below the cost of one cell of a line, so that it only breaks ties. */
const MAX_INLAND_COST = 0.9;
/** Directions from a marker to its label. */
const LABEL_DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
].map(([x, y]): Point => ({ x, y }));

export interface PlacedMarker {
  marker: Marker;
  radius: number;
  isSelected: boolean;
  /** True for the selected stop, ends, transfers and towns. Their labels may cover lines and lesser markers. */
  isProminent: boolean;
  labelText: string;
  /** Relative to the marker's centre. Null when there is no room for a label. */
  labelBox: Box | null;
}

export interface MarkerLayoutOptions {
  camera: Camera;
  viewSize: Size;
  selectedStopId: string | null;
  /** The part of the view that labels may use, and the controls inside it that they must not be under. */
  labelArea: Box;
  controlBoxes: readonly Box[];
  measureLabel(text: string, isProminent: boolean): Size;
}

interface ScreenMarker {
  placed: PlacedMarker;
  position: Point;
  box: Box;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function translateBox({ left, top, right, bottom }: Box, { x, y }: Point): Box {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

function getLabelBox(direction: Point, radius: number, { width, height }: Size): Box {
  const offset = (radius + LABEL_GAP) / Math.hypot(direction.x, direction.y);
  const left = direction.x * (offset + width / 2) - width / 2;
  const top = direction.y * (offset + height / 2) - height / 2;
  return { left, top, right: left + width, bottom: top + height };
}

/** Names the locality rather than the stop: "Cedros" for "Cedros (Praça)". */
function getShortName({ name, townName }: Marker): string {
  return townName ?? name.replace(/ \([^()]*\)$/, '');
}

/** Thins the markers by zoom, then drops those that would touch a selected or highlighted one. */
function listScreenMarkers(
  markers: readonly Marker[],
  { camera, viewSize, selectedStopId }: MarkerLayoutOptions,
) {
  const visibleBox = getVisibleBox(camera, viewSize, VIEW_MARGIN);
  const selectedMarker =
    selectedStopId === null ? undefined : markers.find(({ stopId }) => stopId === selectedStopId);
  const candidates = markers.filter(
    (marker) => marker.minZoom <= camera.zoom && marker !== selectedMarker && isInsideBox(marker, visibleBox),
  );
  const screenMarkers: ScreenMarker[] = [];
  const occupiedBoxes: Box[] = [];

  for (const marker of selectedMarker ? [selectedMarker, ...candidates] : candidates) {
    const isSelected = marker === selectedMarker;
    const isProminent = isSelected || (marker.kind !== 'call' && marker.kind !== 'network');
    const radius = isSelected ? SELECTED_RADIUS : MARKER_RADII[marker.kind];
    const position = toScreenPoint(marker, camera, viewSize);
    const box = translateBox({ left: -radius, top: -radius, right: radius, bottom: radius }, position);
    if (!isProminent && occupiedBoxes.some((other) => isOverlapping(box, other))) continue;
    if (isSelected || marker.kind !== 'network') occupiedBoxes.push(box);
    const labelText = !isSelected && camera.zoom < MAX_OVERVIEW_ZOOM ? getShortName(marker) : marker.name;
    screenMarkers.push({
      placed: { marker, radius, isSelected, isProminent, labelText, labelBox: null },
      position,
      box,
    });
  }
  return screenMarkers;
}

/** Most stops are on the coast, where a label reads best over the sea. This is 0 straight away from the island. */
function getInlandCost(marker: Marker, direction: Point, islandBox: Box): number {
  const centre = getBoxCentre(islandBox);
  // The normal of the ellipse in `islandBox` that passes through the marker.
  const normalX = (marker.x - centre.x) / (islandBox.right - islandBox.left) ** 2;
  const normalY = (marker.y - centre.y) / (islandBox.bottom - islandBox.top) ** 2;
  const angle = Math.atan2(direction.y, direction.x) - Math.atan2(normalY, normalX);
  return (MAX_INLAND_COST * (1 - Math.cos(angle))) / 2;
}

/** Returns the cost from which a marker goes without a label. */
function getCostLimit({ marker, isProminent }: PlacedMarker, scene: MapScene, zoom: number): number {
  if (isProminent) return Infinity;
  // In an overview, a stop beside the highlight is labelled only over the sea, where it does not compete.
  const isContext =
    marker.kind === 'network' && scene.highlightedLines.length > 0 && zoom < MAX_OVERVIEW_ZOOM;
  return isContext ? MAX_INLAND_COST / 2 : HIGHLIGHTED_LINE_COST;
}

function createLineMask({ networkLines, highlightedLines, walks }: MapScene, camera: Camera, viewSize: Size) {
  const lineMask = new LineMask(camera, viewSize);
  for (const { polylines } of networkLines) lineMask.addPolylines(polylines, NETWORK_LINE_COST);
  for (const { polylines } of highlightedLines) lineMask.addPolylines(polylines, HIGHLIGHTED_LINE_COST);
  lineMask.addPolylines(walks, HIGHLIGHTED_LINE_COST);
  return lineMask;
}

/** Returns the markers to draw, most important first, with labels that overlap neither each other nor a control. */
export function layoutMarkers(scene: MapScene, options: MarkerLayoutOptions): PlacedMarker[] {
  const { camera, viewSize, labelArea, controlBoxes, measureLabel } = options;
  const screenMarkers = listScreenMarkers(scene.markers, options);
  const lineMask = createLineMask(scene, camera, viewSize);
  const reservedBoxes = [...controlBoxes];
  const labelledMarkers: ScreenMarker[] = [];

  /** Returns Infinity where the label must not go. */
  function getPlacementCost(box: Box, owner: ScreenMarker): number {
    const isInsideArea =
      box.left >= labelArea.left &&
      box.right <= labelArea.right &&
      box.top >= labelArea.top &&
      box.bottom <= labelArea.bottom;
    if (!isInsideArea || reservedBoxes.some((other) => isOverlapping(box, other))) return Infinity;
    let cost = lineMask.getCost(box);
    // A label that almost touches another marker would read as that marker's.
    const clearanceBox = expandBox(box, LABEL_GAP);
    for (const other of screenMarkers) {
      if (other === owner || !isOverlapping(clearanceBox, other.box)) continue;
      if (other.placed.isProminent || !owner.placed.isProminent) return Infinity;
      cost += HIGHLIGHTED_LINE_COST;
    }
    return cost;
  }

  const candidates = screenMarkers.filter(({ position }) => isInsideBox(position, labelArea));
  for (const owner of candidates.slice(0, MAX_LABEL_CANDIDATES)) {
    const { placed, position } = owner;
    const isCrowded = labelledMarkers.some(
      (other) => getDistance(position, other.position) < MIN_LABELLED_DISTANCE,
    );
    const isRepeated = labelledMarkers.some((other) => other.placed.labelText === placed.labelText);
    if (isRepeated || (isCrowded && !placed.isProminent)) continue;
    const size = measureLabel(placed.labelText, placed.isProminent);
    let minCost = getCostLimit(placed, scene, camera.zoom);
    for (const direction of LABEL_DIRECTIONS) {
      const labelBox = getLabelBox(direction, placed.radius, size);
      const cost =
        getPlacementCost(translateBox(labelBox, position), owner) +
        getInlandCost(placed.marker, direction, scene.contentBox);
      if (cost >= minCost) continue;
      minCost = cost;
      placed.labelBox = labelBox;
    }
    if (!placed.labelBox) continue;
    reservedBoxes.push(expandBox(translateBox(placed.labelBox, position), LABEL_PADDING));
    labelledMarkers.push(owner);
  }
  return screenMarkers.map(({ placed }) => placed);
}

/** Returns the stop whose marker is nearest to `screenPoint`, within `HIT_RADIUS`, or whose label is under it. */
export function findStopIdAt(
  placedMarkers: readonly PlacedMarker[],
  screenPoint: Point,
  camera: Camera,
  viewSize: Size,
): string | null {
  let nearestStopId: string | null = null;
  let minDistance = HIT_RADIUS;
  for (const { marker, labelBox } of placedMarkers) {
    if (marker.stopId === null) continue;
    const position = toScreenPoint(marker, camera, viewSize);
    const isOnLabel = labelBox !== null && isInsideBox(screenPoint, translateBox(labelBox, position));
    const distance = isOnLabel ? 0 : getDistance(screenPoint, position);
    if (distance >= minDistance) continue;
    minDistance = distance;
    nearestStopId = marker.stopId;
  }
  return nearestStopId;
}
