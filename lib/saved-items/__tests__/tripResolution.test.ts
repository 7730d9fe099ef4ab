import {
  buildDataset,
  buildTimetable,
  createStopRef,
  FRIDAY,
  SATURDAY,
  TUESDAY,
  type DatasetOptions,
  type TripOptions,
} from '../../../tests/builders/datasetBuilder';
import { buildSavedTrip, type SavedTripOptions } from '../../../tests/builders/savedItemBuilder';
import { describeItinerary, findFallbackItinerary, planTrip } from '../../planner';
import { formatClockTime } from '../../timetable/clockTime';
import { createSavedTrip } from '../createSavedItems';
import { relinkSnapshot } from '../relinking';
import { resolveSavedTrip, summarizeSavedTrip } from '../tripResolution';
import { isTripOnDate, partitionTrips, selectCurrentTrip } from '../tripSchedule';

const STOPS = [
  { id: 'A', name: 'Madalena', eastMeters: 0 },
  { id: 'B', name: 'Candelária', eastMeters: 5000 },
  { id: 'C', name: 'Lajes', eastMeters: 10_000 },
];
const MORNING_TRIP = { calls: ['A 08:00', 'C 09:00'] };
const NIGHT_TRIP = { calls: ['A 23:15', 'C 24:10'] };

function saveTrip(trips: TripOptions[], options: Partial<SavedTripOptions> = {}, stops = STOPS) {
  const query = { origin: createStopRef('A'), destination: createStopRef('C'), time: '07:00' };
  return buildSavedTrip(buildDataset({ stops, trips }), { label: 'Trip', ...query, ...options });
}

function buildUpdate(trips: TripOptions[], options: Partial<DatasetOptions> = {}) {
  return buildTimetable({
    stops: STOPS,
    trips,
    ...options,
    island: { datasetVersion: 'v2', ...options.island },
  });
}

describe('resolveSavedTrip', () => {
  const savedTrip = saveTrip([MORNING_TRIP]);

  it('matches although every trip, route and stop id has changed', () => {
    const timetable = buildUpdate([{ id: 'new', routeId: 'r9', calls: ['A2 08:00', 'C2 09:00'] }], {
      stops: STOPS.map((stop) => ({ ...stop, id: `${stop.id}2` })),
      routes: [{ id: 'r9', shortName: '1' }],
    });
    expect(resolveSavedTrip(savedTrip, timetable, TUESDAY).status).toBe('unchanged');
  });

  it('follows the nearest time, not the trip id', () => {
    const timetable = buildUpdate([{ calls: ['A 07:35', 'C 08:35'] }, { calls: ['A 08:05', 'C 09:05'] }]);
    expect(resolveSavedTrip(savedTrip, timetable, TUESDAY)).toMatchObject({
      status: 'changed',
      itinerary: { departureMinutes: 8 * 60 + 5 },
    });
  });

  it('notices a change that affects only the connection', () => {
    const buildConnection = (arrival: string) => [
      { calls: ['A 08:00', `B ${arrival}`] },
      { routeId: '2', calls: ['B 08:40', 'C 09:00'] },
    ];
    const resolution = resolveSavedTrip(
      saveTrip(buildConnection('08:20')),
      buildUpdate(buildConnection('08:30')),
      TUESDAY,
    );
    expect(resolution.status).toBe('changed');
  });

  it('offers the three nearest alternatives to a withdrawn trip', () => {
    const timetable = buildUpdate(
      ['06', '07', '09', '15'].map((hour) => ({ calls: [`A ${hour}:00`, `C ${hour}:50`] })),
    );
    const resolution = resolveSavedTrip(savedTrip, timetable, TUESDAY);
    const alternatives = resolution.status === 'outdated' ? resolution.alternatives : [];
    expect(alternatives.map(({ departureMinutes }) => formatClockTime(departureMinutes))).toEqual([
      '06:00',
      '07:00',
      '09:00',
    ]);
  });

  it('does not match another route at the same time', () => {
    const timetable = buildUpdate([{ ...MORNING_TRIP, routeId: '2' }]);
    expect(resolveSavedTrip(savedTrip, timetable, TUESDAY).status).toBe('outdated');
  });

  it('neither plans to nor links a village that was given the stop’s id', () => {
    const timetable = buildUpdate([MORNING_TRIP], {
      stops: [STOPS[0], { id: 'C', name: 'Piedade', eastMeters: 20_000 }],
    });
    expect(resolveSavedTrip(savedTrip, timetable, TUESDAY)).toEqual({
      status: 'outdated',
      query: null,
      alternatives: [],
    });
    expect(relinkSnapshot(timetable, savedTrip.legsSnapshot).legs).toMatchObject([
      { from: { stopId: 'A' }, to: { stopId: null, name: 'Lajes' } },
    ]);
  });

  it('has no times after a shortened window, and has them on its last day', () => {
    const resolveWithEnd = (validTo: string) =>
      resolveSavedTrip(savedTrip, buildUpdate([MORNING_TRIP], { island: { validTo } }), '2027-01-05');
    expect(resolveWithEnd('2027-01-11').status).toBe('outsideValidity');
    expect(resolveWithEnd(TUESDAY).status).toBe('unchanged');
  });

  it('has no times once the timetable has expired', () => {
    expect(resolveSavedTrip(savedTrip, buildUpdate([MORNING_TRIP]), '2028-01-01').status).toBe(
      'outsideValidity',
    );
  });

  it('matches a trip that leaves the evening before its date', () => {
    const trip = saveTrip([NIGHT_TRIP], { date: SATURDAY, time: '00:30', mode: 'arriveBy' });
    expect(resolveSavedTrip(trip, buildUpdate([NIGHT_TRIP]), TUESDAY)).toMatchObject({
      status: 'unchanged',
      itinerary: { departureMinutes: -45 },
    });
  });

  it('matches a walk', () => {
    const stops = [STOPS[0], { ...STOPS[2], eastMeters: 300 }];
    const trip = saveTrip([MORNING_TRIP], {}, stops);
    expect(resolveSavedTrip(trip, buildUpdate([MORNING_TRIP], { stops }), TUESDAY).status).toBe('unchanged');
  });

  it('matches a fallback itinerary from its transfer stop', () => {
    const timetable = buildUpdate([
      { calls: ['A 08:00', 'B 08:20'] },
      ...['08', '10'].map((hour) => ({ routeId: '2', calls: [`B ${hour}:30`, `C ${hour}:50`] })),
    ]);
    const query = {
      origin: createStopRef('A'),
      destination: createStopRef('C'),
      date: TUESDAY,
      timeMinutes: 0,
      mode: 'departAfter',
    } as const;
    const fallback = findFallbackItinerary(timetable, query, planTrip(timetable, query).itineraries[0], 1);
    const detail = describeItinerary(timetable, query, fallback!);
    const source = { createUuid: () => 'id', clock: { getEpochMilliseconds: () => 0 } };

    const trip = createSavedTrip(source, { timetable, query, detail, label: 'Fallback' });

    expect(trip.origin.name).toBe('Candelária');
    expect(resolveSavedTrip(trip, timetable, TUESDAY).status).toBe('unchanged');
  });
});

describe('summarizeSavedTrip', () => {
  const savedTrip = saveTrip([MORNING_TRIP]);

  it('builds no planner index for the version that the trip was saved on', () => {
    const timetable = buildTimetable({ stops: STOPS, trips: [MORNING_TRIP] });
    expect(summarizeSavedTrip(savedTrip, timetable, TUESDAY).status).toBe('unchanged');
    expect(timetable.lazyIndexes.size).toBe(0);
  });

  it('keeps the sample flag of the times that it shows', () => {
    const sampleTrip = { ...savedTrip, isSample: true };
    expect(summarizeSavedTrip(sampleTrip, null, TUESDAY)).toMatchObject({
      status: 'outdated',
      isSample: true,
    });
    expect(summarizeSavedTrip(sampleTrip, buildUpdate([MORNING_TRIP]), TUESDAY).isSample).toBe(false);
  });
});

describe('the schedule of saved trips', () => {
  it('lists upcoming and past trips from today outwards', () => {
    const trips = ['11', '15', '08', '12'].map((day) =>
      saveTrip([MORNING_TRIP], { label: day, date: `2027-01-${day}` }),
    );
    expect(partitionTrips(trips, TUESDAY)).toMatchObject({
      upcomingTrips: [{ label: '12' }, { label: '15' }],
      pastTrips: [{ label: '11' }, { label: '08' }],
    });
  });

  it('counts a trip past midnight on both of its dates', () => {
    const trip = saveTrip([NIGHT_TRIP], { date: FRIDAY });
    expect(['14', '15', '16', '17'].map((day) => isTripOnDate(trip, `2027-01-${day}`))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('makes the next trip current when the one before it has arrived', () => {
    const timetable = buildUpdate([MORNING_TRIP, NIGHT_TRIP]);
    const trips = [
      saveTrip([NIGHT_TRIP], { label: 'night' }),
      saveTrip([MORNING_TRIP], { label: 'morning' }),
    ].map((trip) => ({ trip, summary: summarizeSavedTrip(trip, timetable, TUESDAY) }));
    expect(selectCurrentTrip(trips, { date: TUESDAY, minutes: 9 * 60 })?.trip.label).toBe('morning');
    expect(selectCurrentTrip(trips, { date: TUESDAY, minutes: 9 * 60 + 1 })?.trip.label).toBe('night');
  });
});
