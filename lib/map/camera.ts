import { getScale, getZoom, isInsideBox, type Box, type Point } from './projection';

// Functions marked 'worklet' also run on the UI thread, and may call only worklets declared above them.

/** The map position at the centre of the view, and the zoom level. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 8.5;
export const MAX_ZOOM = 17;
/** A single stop or a short walk is shown with its surroundings. */
const MAX_FIT_ZOOM = 14;
/** How far the centre of the view can leave the map's content, as a fraction of the view. */
const MAX_OVERSCROLL = 0.35;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function toScreenPoint(mapPoint: Point, camera: Camera, viewSize: Size): Point {
  'worklet';
  const scale = getScale(camera.zoom);
  return {
    x: (mapPoint.x - camera.x) * scale + viewSize.width / 2,
    y: (mapPoint.y - camera.y) * scale + viewSize.height / 2,
  };
}

export function toMapPoint(screenPoint: Point, camera: Camera, viewSize: Size): Point {
  'worklet';
  const scale = getScale(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - viewSize.width / 2) / scale,
    y: camera.y + (screenPoint.y - viewSize.height / 2) / scale,
  };
}

/** Returns the camera at `zoom` that shows `mapPoint` at `screenPoint`. */
function anchorCamera(mapPoint: Point, screenPoint: Point, zoom: number, viewSize: Size): Camera {
  'worklet';
  const scale = getScale(zoom);
  return {
    x: mapPoint.x - (screenPoint.x - viewSize.width / 2) / scale,
    y: mapPoint.y - (screenPoint.y - viewSize.height / 2) / scale,
    zoom,
  };
}

/** Changes the zoom, within its limits, and keeps the map position under `screenPoint` where it is. */
export function zoomAboutPoint(
  camera: Camera,
  screenPoint: Point,
  zoomDelta: number,
  viewSize: Size,
): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return anchorCamera(toMapPoint(screenPoint, camera, viewSize), screenPoint, zoom, viewSize);
}

/** Moves the map by `screenDelta`. */
export function panCamera(camera: Camera, screenDelta: Point): Camera {
  'worklet';
  const scale = getScale(camera.zoom);
  return { x: camera.x - screenDelta.x / scale, y: camera.y - screenDelta.y / scale, zoom: camera.zoom };
}

/** Keeps a part of `mapBox` in view. */
export function constrainCamera(camera: Camera, mapBox: Box, viewSize: Size): Camera {
  'worklet';
  const scale = getScale(camera.zoom);
  const marginX = (viewSize.width * MAX_OVERSCROLL) / scale;
  const marginY = (viewSize.height * MAX_OVERSCROLL) / scale;
  return {
    x: clampNumber(camera.x, mapBox.left - marginX, mapBox.right + marginX),
    y: clampNumber(camera.y, mapBox.top - marginY, mapBox.bottom + marginY),
    zoom: camera.zoom,
  };
}

/** Interpolates the visible area linearly, so that the fixed point of a zoom stays fixed throughout. */
export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  'worklet';
  const unitsPerPoint = (1 - progress) / getScale(from.zoom) + progress / getScale(to.zoom);
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    zoom: getZoom(1 / unitsPerPoint),
  };
}

export function getBoxCentre({ left, top, right, bottom }: Box): Point {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the camera that centres `mapPoint` in `screenBox`, or null when it is inside the box already. */
export function bringIntoView(
  camera: Camera,
  mapPoint: Point,
  screenBox: Box,
  viewSize: Size,
): Camera | null {
  'worklet';
  if (isInsideBox(toScreenPoint(mapPoint, camera, viewSize), screenBox)) return null;
  return anchorCamera(mapPoint, getBoxCentre(screenBox), camera.zoom, viewSize);
}

/** Returns the camera that centres `mapBox` in `screenBox`, as large as fits. */
export function fitCamera(mapBox: Box, screenBox: Box, viewSize: Size): Camera {
  const scale = Math.min(
    Math.max(1, screenBox.right - screenBox.left) / (mapBox.right - mapBox.left),
    Math.max(1, screenBox.bottom - screenBox.top) / (mapBox.bottom - mapBox.top),
  );
  const zoom = clampNumber(getZoom(scale), MIN_ZOOM, MAX_FIT_ZOOM);
  return anchorCamera(getBoxCentre(mapBox), getBoxCentre(screenBox), zoom, viewSize);
}

/** Returns the part of the map that is in view, plus `screenMargin` on every side. */
export function getVisibleBox(camera: Camera, viewSize: Size, screenMargin: number): Box {
  const scale = getScale(camera.zoom);
  const halfWidth = (viewSize.width / 2 + screenMargin) / scale;
  const halfHeight = (viewSize.height / 2 + screenMargin) / scale;
  return {
    left: camera.x - halfWidth,
    top: camera.y - halfHeight,
    right: camera.x + halfWidth,
    bottom: camera.y + halfHeight,
  };
}
