import { getDistanceMeters } from '../../timetable/geometry';
import { MAX_ZOOM } from '../camera';
import {
  getDistance,
  getScale,
  getTileAt,
  getTileBox,
  getZoom,
  METERS_PER_MAP_UNIT,
  projectCoordinates,
} from '../projection';

const MADALENA = { lat: 38.5363, lon: -28.5243 };
const HORTA = { lat: 38.5347, lon: -28.6266 };

it('the equator meets the prime meridian at the corner of the four middle tiles', () => {
  const { left, top } = getTileBox({ zoom: 10, x: 512, y: 512 });
  const point = projectCoordinates({ lat: 0, lon: 0 });
  expect(point.x).toBeCloseTo(left);
  expect(point.y).toBeCloseTo(top);
});

it('a position lies in the tile that the XYZ formula gives', () => {
  const tileCount = 2 ** 15;
  const x = Math.floor(((MADALENA.lon + 180) / 360) * tileCount);
  const y = Math.floor(
    ((1 - Math.asinh(Math.tan((MADALENA.lat * Math.PI) / 180)) / Math.PI) / 2) * tileCount,
  );
  expect(getTileAt(projectCoordinates(MADALENA), 15)).toEqual({ zoom: 15, x, y });
});

it('a tile is 256 screen points wide at its own zoom', () => {
  const { left, right } = getTileBox({ zoom: 11, x: 861, y: 786 });
  expect((right - left) * getScale(11)).toBe(256);
});

it('getZoom inverts getScale', () => {
  expect(getZoom(getScale(12.3))).toBeCloseTo(12.3);
});

it('METERS_PER_MAP_UNIT converts a map distance to within 3%', () => {
  const mapMeters =
    getDistance(projectCoordinates(MADALENA), projectCoordinates(HORTA)) * METERS_PER_MAP_UNIT;
  expect(Math.abs(mapMeters / getDistanceMeters(MADALENA, HORTA) - 1)).toBeLessThan(0.03);
});

it.each([
  ['Flores', { lat: 39.5123, lon: -31.2687 }],
  ['Santa Maria', { lat: 36.9287, lon: -25.0171 }],
])('32-bit floats place %s within a twentieth of a point at the highest zoom', (_name, coordinates) => {
  const { x, y } = projectCoordinates(coordinates);
  const error = Math.max(Math.abs(Math.fround(x) - x), Math.abs(Math.fround(y) - y));
  expect(error * getScale(MAX_ZOOM)).toBeLessThan(0.05);
});
