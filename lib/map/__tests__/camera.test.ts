import {
  bringIntoView,
  constrainCamera,
  fitCamera,
  getVisibleBox,
  interpolateCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  toMapPoint,
  toScreenPoint,
  zoomAboutPoint,
} from '../camera';
import type { Point } from '../projection';

const VIEW_SIZE = { width: 400, height: 800 };
const CAMERA = { x: 1000, y: -500, zoom: 12 };
const FINGER = { x: 70, y: 610 };
const SCREEN_BOX = { left: 20, top: 100, right: 380, bottom: 500 };

function closeToPoint({ x, y }: Point) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it('toMapPoint inverts toScreenPoint', () => {
  expect(toScreenPoint(toMapPoint(FINGER, CAMERA, VIEW_SIZE), CAMERA, VIEW_SIZE)).toEqual(
    closeToPoint(FINGER),
  );
});

describe('zoomAboutPoint', () => {
  it.each([
    [1.5, 13.5],
    [-2, 10],
    [20, MAX_ZOOM],
    [-20, MIN_ZOOM],
  ])('a delta of %d gives zoom %d and keeps the position under the finger', (zoomDelta, expectedZoom) => {
    const camera = zoomAboutPoint(CAMERA, FINGER, zoomDelta, VIEW_SIZE);
    expect(camera.zoom).toBe(expectedZoom);
    expect(toScreenPoint(toMapPoint(FINGER, CAMERA, VIEW_SIZE), camera, VIEW_SIZE)).toEqual(
      closeToPoint(FINGER),
    );
  });
});

it('panCamera moves the map with the finger', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -10 });
  expect(toScreenPoint(CAMERA, camera, VIEW_SIZE)).toEqual({ x: 230, y: 390 });
});

describe('interpolateCamera', () => {
  it('keeps the fixed point of a zoom fixed halfway through', () => {
    const camera = interpolateCamera(CAMERA, zoomAboutPoint(CAMERA, FINGER, 2, VIEW_SIZE), 0.5);
    expect(toScreenPoint(toMapPoint(FINGER, CAMERA, VIEW_SIZE), camera, VIEW_SIZE)).toEqual(
      closeToPoint(FINGER),
    );
  });

  it('extrapolates a pan without changing the zoom', () => {
    const camera = interpolateCamera(CAMERA, { ...CAMERA, x: 1002 }, 300);
    expect(camera).toEqual({ x: 1600, y: -500, zoom: expect.closeTo(12) });
  });
});

describe('fitCamera', () => {
  it('a wide box fills the width of the screen box and is centred in its height', () => {
    const camera = fitCamera({ left: 0, top: 0, right: 3600, bottom: 1000 }, SCREEN_BOX, VIEW_SIZE);
    expect(toScreenPoint({ x: 0, y: 0 }, camera, VIEW_SIZE)).toEqual(closeToPoint({ x: 20, y: 250 }));
    expect(toScreenPoint({ x: 3600, y: 1000 }, camera, VIEW_SIZE)).toEqual(closeToPoint({ x: 380, y: 350 }));
  });

  it('a single point is centred at a zoom that shows its surroundings', () => {
    const camera = fitCamera({ left: 5, top: 5, right: 5, bottom: 5 }, SCREEN_BOX, VIEW_SIZE);
    expect(camera.zoom).toBe(14);
    expect(toScreenPoint({ x: 5, y: 5 }, camera, VIEW_SIZE)).toEqual({ x: 200, y: 300 });
  });

  it('a screen box with no room gives the lowest zoom', () => {
    const camera = fitCamera(
      { left: 0, top: 0, right: 900, bottom: 900 },
      { ...SCREEN_BOX, bottom: 50 },
      VIEW_SIZE,
    );
    expect(camera.zoom).toBe(MIN_ZOOM);
  });
});

it('constrainCamera keeps a part of the box in view', () => {
  const mapBox = { left: 0, top: 0, right: 100, bottom: 100 };
  const visibleBox = getVisibleBox(
    constrainCamera({ x: 1e6, y: -1e6, zoom: 12 }, mapBox, VIEW_SIZE),
    VIEW_SIZE,
    0,
  );
  expect(visibleBox.left).toBeLessThan(mapBox.right);
  expect(visibleBox.bottom).toBeGreaterThan(mapBox.top);
});

describe('bringIntoView', () => {
  it('does not move for a point inside the screen box', () => {
    expect(bringIntoView(CAMERA, CAMERA, SCREEN_BOX, VIEW_SIZE)).toBeNull();
  });

  it('centres a point outside the screen box', () => {
    const mapPoint = toMapPoint(FINGER, CAMERA, VIEW_SIZE);
    const camera = bringIntoView(CAMERA, mapPoint, SCREEN_BOX, VIEW_SIZE)!;
    expect(toScreenPoint(mapPoint, camera, VIEW_SIZE)).toEqual(closeToPoint({ x: 200, y: 300 }));
  });
});
