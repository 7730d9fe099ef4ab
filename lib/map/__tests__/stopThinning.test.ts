import fc from 'fast-check';

import { MAX_ZOOM } from '../camera';
import { getDistance, getScale } from '../projection';
import { computeMinZooms, getScatteredPriority, STOP_SPACING } from '../stopThinning';

it('the first point is drawn at every zoom', () => {
  expect(
    computeMinZooms([
      { x: 0, y: 0 },
      { x: 1, y: 0 },
    ])[0],
  ).toBe(-Infinity);
});

it('a point appears at the zoom where it is STOP_SPACING from an earlier one', () => {
  expect(
    computeMinZooms([
      { x: 0, y: 0 },
      { x: 0, y: 4 * STOP_SPACING },
    ])[1],
  ).toBe(12);
});

it('points at one position all appear before the highest zoom', () => {
  expect(
    computeMinZooms([
      { x: 5, y: 5 },
      { x: 5, y: 5 },
    ])[1],
  ).toBeLessThan(MAX_ZOOM);
});

it('no two drawn points are closer than STOP_SPACING', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const pointsArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(pointsArbitrary, fc.integer({ min: 9, max: 15 }), (points, zoom) => {
      const minZooms = computeMinZooms(points);
      const drawnPoints = points.filter((_point, index) => minZooms[index] <= zoom);
      return drawnPoints.every((point, index) =>
        drawnPoints
          .slice(0, index)
          .every((other) => getDistance(point, other) * getScale(zoom) > STOP_SPACING - 1e-6),
      );
    }),
    { seed: 1 },
  );
});

it('scattered priority thins a dense line evenly instead of hiding it', () => {
  const points = Array.from({ length: 100 }, (_, index) => ({
    x: index * 5,
    y: 0,
    priority: getScatteredPriority(index),
  }));
  const minZooms = computeMinZooms(points.sort((first, second) => second.priority - first.priority));
  expect(minZooms.filter((minZoom) => minZoom <= 14).length).toBeGreaterThan(15);
});
