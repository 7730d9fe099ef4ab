import {
  buildTimetable,
  createPlaceRef,
  createStopRef,
  TUESDAY,
} from '../../../tests/builders/datasetBuilder';
import { findDayTrips, findReturnItineraries } from '..';
import { createQuery, formatTimes, planTimes } from './planHelpers';

// From O, the first two buses connect in two ways: a short walk to U and a transfer at V, or a later start
// and a long walk from W to X. The shorter walk is kept, so the later start must not count anywhere.
const stops = [
  { id: 'O', eastMeters: 0 },
  { id: 'U', eastMeters: 300 },
  { id: 'W', eastMeters: 5000 },
  { id: 'X', eastMeters: 5500 },
];
const connectingTrips = [
  { calls: ['U 08:00', 'V 08:05', 'O 08:20', 'W 08:30'] },
  { calls: ['V 08:40', 'X 08:50', 'D 09:00'] },
];
const dayTripOptions = { date: TUESDAY, departAfterMinutes: 0, backByMinutes: null };

describe('a duplicate that leaves later but walks more', () => {
  it('does not dominate another itinerary', () => {
    const timetable = buildTimetable({
      stops,
      trips: [...connectingTrips, { calls: ['W 08:35', 'D 09:30'] }],
    });
    expect(planTimes(timetable, { from: 'O', to: 'D' })).toEqual(['07:54-09:00', '08:20-09:30']);
  });

  it('is not the outward itinerary of a day trip', () => {
    const timetable = buildTimetable({
      stops,
      places: [{ id: 'town', stopIds: ['D'] }],
      trips: [...connectingTrips, { calls: ['D 17:00', 'O 18:00'] }],
    });
    const dayTrips = findDayTrips(timetable, { ...dayTripOptions, origin: createStopRef('O') });
    expect(dayTrips).toMatchObject([{ outwardDeparture: { minutes: 474 } }]);
  });

  it('is not the last return, of a pair or of a day trip', () => {
    const timetable = buildTimetable({
      stops,
      places: [{ id: 'town', stopIds: ['O'] }],
      trips: [...connectingTrips, { calls: ['D 05:00', 'O 06:00'] }],
    });
    const query = createQuery({ from: 'D', to: createPlaceRef('town') });
    expect(findReturnItineraries(timetable, query).map(formatTimes)).toEqual(['07:54-09:00']);
    expect(findDayTrips(timetable, { ...dayTripOptions, origin: query.origin })).toMatchObject([
      { returnDeparture: { minutes: 474 } },
    ]);
  });
});

it.each(['D', 'Beyond'])(
  'omits a night bus past the destination and a morning bus back from %s',
  (stopId) => {
    const timetable = buildTimetable({
      trips: [
        { calls: ['O 23:30', 'D 23:40', 'Beyond 24:10'] },
        { calls: [`${stopId} 06:00`, 'Loop 06:10', 'D 06:20'] },
        { calls: ['O 07:00', 'D 07:10'] },
      ],
    });
    const query = { from: 'O', to: 'D', time: '08:00', mode: 'arriveBy' } as const;
    expect(planTimes(timetable, query)).toEqual(['07:00-07:10']);
  },
);
