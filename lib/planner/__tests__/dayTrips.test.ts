import {
  buildTimetable,
  createPlaceRef,
  createStopRef,
  TUESDAY,
} from '../../../tests/builders/datasetBuilder';
import {
  findDayTrips,
  findReturnItineraries,
  planDayTrip,
  selectCatchableReturns,
  type DayTripQuery,
} from '..';
import { createQuery, formatTimes } from './planHelpers';

const timetable = buildTimetable({
  places: [
    { id: 'home', stopIds: ['A'] },
    { id: 'village', kind: 'village', stopIds: ['B'] },
    { id: 'town', stopIds: ['C'] },
    { id: 'airport', kind: 'airport', stopIds: ['C'] },
    { id: 'one-way', stopIds: ['D'] },
  ],
  trips: [
    { calls: ['A 08:00', 'B 08:30', 'C 09:00', 'D 09:30'] },
    { calls: ['A 15:00', 'B 15:30', 'C 16:01'] },
    { calls: ['C 12:00', 'B 12:30', 'A 13:00'] },
    { calls: ['C 17:00', 'B 17:30', 'A 18:00'] },
  ],
});
const query: DayTripQuery = {
  origin: createStopRef('A'),
  date: TUESDAY,
  departAfterMinutes: 0,
  backByMinutes: null,
};

function listStays(options: Partial<DayTripQuery>) {
  return findDayTrips(timetable, { ...query, ...options }).map(({ place, stayMinutes }) => [
    place.id,
    stayMinutes,
  ]);
}

describe('findDayTrips', () => {
  it('lists the other towns and villages with a return, the longest stay first', () => {
    expect(listStays({})).toEqual([
      ['village', 540],
      ['town', 480],
    ]);
  });

  it('gives the four times with their sources', () => {
    expect(findDayTrips(timetable, query)[0]).toMatchObject({
      outwardDeparture: { minutes: 480, timeSource: 'official' },
      outwardArrival: { minutes: 510, timeSource: 'estimated' },
      returnDeparture: { minutes: 1050, timeSource: 'estimated' },
      returnArrival: { minutes: 1080, timeSource: 'official' },
    });
  });

  it('takes the last return that is back in time', () => {
    expect(listStays({ backByMinutes: 13 * 60 })).toEqual([
      ['village', 240],
      ['town', 180],
    ]);
  });

  it('leaves out a stay of 59 minutes', () => {
    expect(listStays({ departAfterMinutes: 9 * 60 })).toEqual([['village', 120]]);
  });

  it('is empty outside the validity window', () => {
    expect(listStays({ date: '2028-01-04' })).toEqual([]);
  });
});

describe('planDayTrip', () => {
  it('gives both itineraries', () => {
    const { outwardItinerary, returnItinerary } = planDayTrip(timetable, query, createPlaceRef('town'))!;
    expect([outwardItinerary, returnItinerary].map(formatTimes)).toEqual(['08:00-09:00', '17:00-18:00']);
  });

  it('is null without a return', () => {
    expect(planDayTrip(timetable, query, createPlaceRef('one-way'))).toBeNull();
  });
});

describe('returns', () => {
  const returnItineraries = findReturnItineraries(timetable, createQuery({ from: 'A', to: 'C' }));

  it('are listed in departure order', () => {
    expect(returnItineraries.map(formatTimes)).toEqual(['12:00-13:00', '17:00-18:00']);
  });

  it.each([
    [1017, ['17:00-18:00']],
    [1018, []],
  ])('need 3 minutes after an outward arrival at minute %i', (arrivalMinutes, expected) => {
    expect(selectCatchableReturns(returnItineraries, { arrivalMinutes }).map(formatTimes)).toEqual(expected);
  });
});
