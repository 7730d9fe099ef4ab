import { placeSchema } from '../../timetable/datasetSchema';
import { findIsland, GAZETTEERS, getDistanceToIslandMeters, ISLANDS } from '..';
import { getDistanceToPolygonMeters } from '../polygon';

describe('ISLANDS', () => {
  it('lists six covered islands, then São Jorge and Flores', () => {
    expect(ISLANDS.map((island) => island.covered)).toEqual([...Array(6).fill(true), false, false]);
    expect(ISLANDS.slice(6).map((island) => island.name)).toEqual(['São Jorge', 'Flores']);
  });

  it.each(GAZETTEERS)('has valid known places for $name', ({ knownPlaces }) => {
    const schema = placeSchema.pick({ name: true, kind: true, aliases: true }).array().nonempty();
    expect(schema.safeParse(knownPlaces).error).toBeUndefined();
  });

  it('does not find an unknown id', () => {
    expect(findIsland('madeira')).toBeUndefined();
  });
});

describe('getDistanceToIslandMeters', () => {
  const picoSummit = { lat: 38.4687, lon: -28.3993 };

  it('is 0 on the island', () => {
    expect(getDistanceToIslandMeters(findIsland('pico')!, picoSummit)).toBe(0);
  });

  it('is the distance to the coast from another island', () => {
    const distanceMeters = getDistanceToIslandMeters(findIsland('faial')!, picoSummit);
    expect(distanceMeters).toBeGreaterThan(18_000);
    expect(distanceMeters).toBeLessThan(22_000);
  });
});

describe('getDistanceToPolygonMeters', () => {
  it('measures to the nearest edge, including the closing edge', () => {
    const square = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 1 },
      { lat: 1, lon: 1 },
      { lat: 1, lon: 0 },
    ];
    expect(getDistanceToPolygonMeters({ lat: 0.5, lon: -0.01 }, square)).toBeCloseTo(1112, 0);
  });
});
