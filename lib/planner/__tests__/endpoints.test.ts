import { buildTimetable, createPlaceRef, createStopRef } from '../../../tests/builders/datasetBuilder';
import { isWithinWalk, planTrip } from '..';
import { createQuery, planItineraries, planLegs, planTimes } from './planHelpers';

describe('places within a walk', () => {
  const buildWithDistance = (northMeters: number) =>
    buildTimetable({
      stops: [
        { id: 'A', northMeters: 0 },
        { id: 'B', northMeters },
      ],
      trips: [{ calls: ['A 09:00', 'B 09:02'] }, { calls: ['A 10:00', 'C 10:15', 'B 10:30'] }],
    });

  it('get a walk from the requested time, and only the buses that take no longer', () => {
    expect(planLegs(buildWithDistance(300), { from: 'A', to: 'B', time: '08:00' })).toEqual([
      ['walk A B 08:00-08:06'],
      ['bus A B 09:00-09:02'],
    ]);
  });

  it('get a walk that ends at the deadline', () => {
    const times = planTimes(buildWithDistance(300), { from: 'A', to: 'B', time: '08:00', mode: 'arriveBy' });
    expect(times).toEqual(['07:54-08:00']);
  });

  it.each([
    [615, true],
    [616, false],
  ])('are at most 800 m apart after the detour factor: %i m in a line', (meters, expected) => {
    expect(isWithinWalk(buildWithDistance(meters), createQuery({ from: 'A', to: 'B' }))).toBe(expected);
  });

  it('count the walk toward the 8 results', () => {
    const timetable = buildTimetable({
      stops: [
        { id: 'A', eastMeters: 0 },
        { id: 'B', eastMeters: 500 },
      ],
      trips: Array.from({ length: 10 }, (_, index) => ({ calls: [`A 1${index}:00`, `B 1${index}:02`] })),
    });
    expect(planItineraries(timetable, { from: 'A', to: 'B' })).toHaveLength(8);
  });
});

describe('a town with three stops', () => {
  const town = createPlaceRef('town');
  const timetable = buildTimetable({
    stops: [
      { id: 'West', eastMeters: -1000 },
      { id: 'Centre', eastMeters: 100 },
      { id: 'East', eastMeters: 1000 },
    ],
    places: [{ id: 'town', stopIds: ['West', 'Centre', 'East'], eastMeters: 0 }],
    trips: [
      { calls: ['A 08:00', 'West 08:20', 'Centre 08:25', 'East 08:30', 'B 09:00'] },
      { calls: ['C 10:00', 'East 10:30'] },
    ],
  });

  it('is reached at the stop nearest its centre, with no walk', () => {
    expect(planLegs(timetable, { from: 'A', to: town })).toEqual([['bus A Centre 08:00-08:25']]);
  });

  it('is left from the stop nearest its centre', () => {
    expect(planLegs(timetable, { from: town, to: 'B' })).toEqual([['bus Centre B 08:25-09:00']]);
  });

  it('is not left from an outer stop after the bus has passed the centre', () => {
    expect(planTimes(timetable, { from: town, to: 'B', time: '08:26' })).toEqual([]);
  });

  it('is reached at an outer stop by a bus that calls nowhere else in it', () => {
    expect(planLegs(timetable, { from: 'C', to: town })).toEqual([['bus C East 10:00-10:30']]);
  });

  it('means its central stop from one of its outer stops', () => {
    expect(planLegs(timetable, { from: 'West', to: town })).toEqual([['bus West Centre 08:20-08:25']]);
  });

  it('is the same place as its central stop', () => {
    expect(planTrip(timetable, createQuery({ from: 'Centre', to: town })).status).toBe('samePlace');
  });
});

describe('a town and one of its own outer stops', () => {
  const town = createPlaceRef('town');
  const timetable = buildTimetable({
    stops: [
      { id: 'West', eastMeters: -1000 },
      { id: 'Centre', eastMeters: 0 },
      { id: 'Inner', eastMeters: 1700 },
      { id: 'Edge', eastMeters: 2000 },
    ],
    places: [{ id: 'town', stopIds: ['West', 'Centre', 'Inner', 'Edge'], eastMeters: 0 }],
    trips: [
      { calls: ['West 08:00', 'Edge 08:10'] },
      { calls: ['Edge 09:00', 'Inner 09:01', 'Centre 09:10'] },
    ],
  });

  it('are joined by a bus from the far side of the town', () => {
    expect(planLegs(timetable, { from: town, to: 'Edge' })).toEqual([['bus West Edge 08:00-08:10']]);
  });

  it('are not joined by a walk to the next outer stop', () => {
    expect(planLegs(timetable, { from: 'Edge', to: town })).toEqual([['bus Edge Centre 09:00-09:10']]);
  });
});

describe('a stop within a walk of a town’s outer stop', () => {
  const town = createPlaceRef('town');
  const timetable = buildTimetable({
    stops: [
      { id: 'Centre', eastMeters: 0 },
      { id: 'Edge', eastMeters: 2000 },
      { id: 'Beach', eastMeters: 2300 },
    ],
    places: [{ id: 'town', stopIds: ['Centre', 'Edge'] }],
    trips: [{ calls: ['Edge 08:00', 'A 08:30'] }, { calls: ['A 09:00', 'Edge 09:30'] }],
  });

  it('gets a walk to the town instead of a ride out and back', () => {
    expect(planLegs(timetable, { from: 'Beach', to: town, time: '07:00' })).toEqual([
      ['walk Beach Edge 07:00-07:06'],
    ]);
  });

  it('gets a walk from the town', () => {
    expect(planLegs(timetable, { from: town, to: 'Beach', time: '07:00' })).toEqual([
      ['walk Edge Beach 07:00-07:06'],
    ]);
  });
});

it('rides between two villages whose outer stops are within a walk', () => {
  const timetable = buildTimetable({
    stops: [0, 1500, 1800, 3300].map((eastMeters, index) => ({ id: 'ABCD'[index], eastMeters })),
    places: [
      { id: 'west', stopIds: ['A', 'B'] },
      { id: 'east', stopIds: ['D', 'C'] },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:05', 'C 08:06', 'D 08:12'] }],
  });
  const query = { from: createPlaceRef('west'), to: createPlaceRef('east') };
  expect(planLegs(timetable, query)).toEqual([['bus A D 08:00-08:12']]);
});

it('uses a stop of the same name within 200 m without a walk', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'north', name: 'Igreja', northMeters: 150 },
      { id: 'south', name: 'Igreja', northMeters: 0 },
    ],
    trips: [{ calls: ['south 08:00', 'B 08:30'] }],
  });
  expect(planLegs(timetable, { from: 'north', to: 'B' })).toEqual([['bus south B 08:00-08:30']]);
});

describe('a sight that lists no stop', () => {
  const timetable = buildTimetable({
    stops: [{ id: 'B', northMeters: 0 }],
    places: [
      { id: 'near', kind: 'sight', northMeters: -300 },
      { id: 'far', kind: 'sight', northMeters: -2000 },
      { id: 'uncertain', kind: 'sight', northMeters: -300, isPositionEstimated: true },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:30'] }],
  });

  it('is reached by a walk to its position, which makes the arrival estimated', () => {
    const query = { from: 'A', to: createPlaceRef('near') };
    expect(planLegs(timetable, query)).toEqual([['bus A B 08:00-08:30', 'walk B null 08:30-08:36']]);
    expect(planItineraries(timetable, query)).toMatchObject([
      { isEstimated: true, arrivalTimeSource: 'estimated' },
    ]);
  });

  it('names the nearest stop when none is within a walk', () => {
    expect(planTrip(timetable, createQuery({ from: 'A', to: createPlaceRef('far') }))).toMatchObject({
      status: 'noStopNearby',
      endpoint: 'destination',
      nearestStop: { id: 'B' },
      distanceMeters: 2000,
    });
  });

  it('passes over a nearer stop where no bus can be boarded', () => {
    const result = planTrip(timetable, createQuery({ from: createPlaceRef('far'), to: 'B' }));
    expect(result).toMatchObject({ endpoint: 'origin', nearestStop: { id: 'A' } });
  });

  it('gets no walk when its position is estimated', () => {
    const result = planTrip(timetable, createQuery({ from: 'B', to: createPlaceRef('uncertain') }));
    expect(result).toMatchObject({ status: 'noStopNearby', endpoint: 'destination' });
  });
});

describe('invalid pairs', () => {
  const timetable = buildTimetable({ trips: [{ calls: ['A 08:00', 'B 08:30'] }] });

  it('reports the same place twice', () => {
    expect(planTrip(timetable, createQuery({ from: 'A', to: 'A' }))).toEqual({
      status: 'samePlace',
      itineraries: [],
    });
  });

  it('reports different islands', () => {
    const query = createQuery({ from: 'A', to: createStopRef('horta', 'faial') });
    expect(planTrip(timetable, query)).toEqual({ status: 'differentIslands', itineraries: [] });
  });

  it('throws for an unknown id', () => {
    expect(() => planTrip(timetable, createQuery({ from: 'A', to: 'Z' }))).toThrow('"pico:stop:Z" is not in');
  });
});
