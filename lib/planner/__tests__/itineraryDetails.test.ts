import { buildTimetable, createPlaceRef, SATURDAY, SUNDAY } from '../../../tests/builders/datasetBuilder';
import { describeItinerary, findItinerary, planTrip } from '..';
import { createQuery } from './planHelpers';

const timetable = buildTimetable({
  stops: [{ id: 'D', name: 'Porto', northMeters: 0 }],
  places: [{ id: 'lake', name: 'Lagoa', kind: 'sight', northMeters: -300 }],
  trips: [
    { routeId: '7', calls: ['A 08:00', 'B 08:10', 'C 08:20'] },
    { routeId: '9', calls: ['C 08:30', 'D 09:00'] },
    { calls: ['X 24:10', 'Y 24:20', 'Z 24:30'] },
  ],
});
const query = createQuery({ from: 'A', to: createPlaceRef('lake') });
const [itinerary] = planTrip(timetable, query).itineraries;

describe('describeItinerary', () => {
  it('resolves the names, routes and time sources of each leg', () => {
    expect(describeItinerary(timetable, query, itinerary)).toMatchObject({
      originName: 'A',
      destinationName: 'Lagoa',
      legs: [
        {
          type: 'bus',
          route: { shortName: '7' },
          headsign: 'C',
          from: { name: 'A', minutes: 480, timeSource: 'official' },
          intermediateCalls: [{ name: 'B', minutes: 490, timeSource: 'estimated' }],
        },
        { type: 'transfer', from: { minutes: 500, timeSource: 'official' }, to: { minutes: 510 } },
        { type: 'bus', to: { name: 'Porto', timeSource: 'official' }, intermediateCalls: [] },
        { type: 'walk', to: { stopId: null, name: 'Lagoa', minutes: 546, timeSource: 'estimated' } },
      ],
    });
  });

  it('puts the calls of the previous date’s night trip on the query’s clock', () => {
    const nightQuery = createQuery({ from: 'X', to: 'Z', date: SATURDAY });
    const detail = describeItinerary(timetable, nightQuery, planTrip(timetable, nightQuery).itineraries[0]);
    expect(detail.legs).toMatchObject([{ intermediateCalls: [{ name: 'Y', minutes: 20 }] }]);
  });
});

describe('findItinerary', () => {
  it('finds an itinerary that leaves before the query’s time', () => {
    const laterQuery = { ...query, timeMinutes: 1200 };
    expect(findItinerary(timetable, laterQuery, itinerary.id)).toEqual(itinerary);
  });

  it('is null on a date when the buses do not run', () => {
    expect(findItinerary(timetable, { ...query, date: SUNDAY }, itinerary.id)).toBeNull();
  });

  it('is null for another pair', () => {
    expect(findItinerary(timetable, createQuery({ from: 'B', to: 'D' }), itinerary.id)).toBeNull();
  });

  it.each([
    '',
    'walk',
    't480',
    't480_99.0.0.1',
    't480_0.0.0.9',
    't480_0.0.2.1',
    's99t480',
    't481_0.0.0.2_1.0.0.1',
  ])('is null for the id "%s"', (itineraryId) => {
    expect(findItinerary(timetable, query, itineraryId)).toBeNull();
  });
});
