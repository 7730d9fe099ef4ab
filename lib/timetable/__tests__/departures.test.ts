import {
  buildTimetable,
  createStopRef,
  FRIDAY,
  SATURDAY,
  TUESDAY,
} from '../../../tests/builders/datasetBuilder';
import { formatServiceTime, parseClockTime } from '../clockTime';
import { findNextDeparture, listDepartures } from '../departures';
import { resolveLocation } from '../resolveLocation';
import type { Timetable } from '../timetable';

function createQuery(timetable: Timetable, stopId: string, date: string) {
  return { stopIndexes: resolveLocation(timetable, createStopRef(stopId))!.stopIndexes, date };
}

function listTimes(timetable: Timetable, stopId: string, date = TUESDAY): string[] {
  return listDepartures(timetable, createQuery(timetable, stopId, date)).map(({ minutes }) =>
    formatServiceTime(minutes),
  );
}

function findNext(timetable: Timetable, date: string, time: string): string | null {
  const next = findNextDeparture(timetable, {
    ...createQuery(timetable, 'A', date),
    fromMinutes: parseClockTime(time),
  });
  return next && `${next.date} ${formatServiceTime(next.departure.minutes)}`;
}

describe('listDepartures', () => {
  it('lists the date’s trips by time, with their time source', () => {
    const timetable = buildTimetable({
      trips: [
        { calls: ['B 09:00', 'C 09:10'] },
        { calls: ['A 08:00', 'B 08:10', 'C 08:20'] },
        { calls: ['B 07:00', 'C 07:10'], serviceId: 'saturday' },
      ],
    });
    expect(listDepartures(timetable, createQuery(timetable, 'B', TUESDAY))).toMatchObject([
      { minutes: 490, timeSource: 'estimated', headsign: 'C' },
      { minutes: 540, timeSource: 'official', headsign: 'C' },
    ]);
  });

  it('has no departure from the stop where a trip ends', () => {
    expect(listTimes(buildTimetable({ trips: [{ calls: ['A 08:00', 'C 08:20'] }] }), 'C')).toEqual([]);
  });

  it('has no departure from a call without pickup', () => {
    const calls = ['A 08:00', { stopId: 'B', departure: '08:10', pickupAllowed: false }, 'C 08:20'];
    expect(listTimes(buildTimetable({ trips: [{ calls }] }), 'B')).toEqual([]);
  });

  it('lists both visits of a loop', () => {
    const calls = ['A 08:00', 'B 08:10', 'C 08:20', 'B 08:30', 'D 08:40'];
    expect(listTimes(buildTimetable({ trips: [{ calls }] }), 'B')).toEqual(['08:10', '08:30']);
  });

  it('marks the last departure of each route and direction', () => {
    const timetable = buildTimetable({
      trips: [
        { calls: ['B 18:00', 'C 18:10'] },
        { calls: ['B 08:00', 'C 08:10'] },
        { calls: ['B 12:00', 'A 12:10'], directionId: 1 },
      ],
    });
    const departures = listDepartures(timetable, createQuery(timetable, 'B', TUESDAY));
    expect(departures.map(({ isLast }) => isLast)).toEqual([false, true, true]);
  });

  it('also marks the last departure that goes beyond a later short trip', () => {
    const timetable = buildTimetable({
      trips: [
        { calls: ['A 08:00', 'B 08:10'] },
        { calls: ['A 17:00', 'B 17:10', 'C 17:20'] },
        { calls: ['A 19:00', 'B 19:10'] },
      ],
    });
    const departures = listDepartures(timetable, createQuery(timetable, 'A', TUESDAY));
    expect(departures.map(({ isLast }) => isLast)).toEqual([false, true, true]);
  });

  it('runs only the Sunday trips on a Tuesday holiday', () => {
    const timetable = buildTimetable({
      services: [
        { id: 'weekday', exceptions: [{ date: TUESDAY, added: false, label: 'Holiday' }] },
        { id: 'sunday', exceptions: [{ date: TUESDAY, added: true, label: 'Holiday' }] },
      ],
      trips: [{ calls: ['A 08:00', 'B 08:10'] }, { calls: ['A 09:00', 'B 09:10'], serviceId: 'sunday' }],
    });
    expect(listTimes(timetable, 'A')).toEqual(['09:00']);
  });

  it.each(['2027-03-28', '2027-10-31'])('keeps a 09:00 bus at 09:00 on the clock change of %s', (date) => {
    const timetable = buildTimetable({ trips: [{ calls: ['A 09:00', 'B 09:10'], serviceId: 'sunday' }] });
    expect(listTimes(timetable, 'A', date)).toEqual(['09:00']);
  });

  it('is empty after the validity window, even while the service continues', () => {
    const timetable = buildTimetable({
      island: { validTo: '2027-01-11' },
      services: [{ id: 'weekday', endDate: '2027-12-31' }],
      trips: [{ calls: ['A 24:20', 'B 24:30'] }],
    });
    expect(listTimes(timetable, 'A')).toEqual([]);
  });
});

describe('same-name stops', () => {
  const stops = [
    { id: 'north', name: 'Igreja', eastMeters: 0 },
    { id: 'south', name: 'Igreja', eastMeters: 30 },
  ];

  it('lists the departures of the whole group', () => {
    const trips = [{ calls: ['north 08:00', 'A 08:10'] }, { calls: ['south 09:00', 'B 09:10'] }];
    expect(listTimes(buildTimetable({ stops, trips }), 'north')).toEqual(['08:00', '09:00']);
  });

  it('lists consecutive calls in the group once', () => {
    const trips = [{ calls: ['north 08:00', 'south 08:01', 'A 08:10'] }];
    expect(listTimes(buildTimetable({ stops, trips }), 'south')).toEqual(['08:00']);
  });

  it('has no departure for a trip that ends inside the group', () => {
    const trips = [{ calls: ['A 08:00', 'north 08:10', 'south 08:11'] }];
    expect(listTimes(buildTimetable({ stops, trips }), 'north')).toEqual([]);
  });
});

describe('a Friday-only 24:20 bus', () => {
  const timetable = buildTimetable({
    services: [{ id: 'friday', operatingWeekdays: [5] }],
    trips: [{ calls: ['A 24:20', 'B 24:40'], serviceId: 'friday' }, { calls: ['A 07:00', 'B 07:20'] }],
  });

  it('is listed at the end of Friday', () => {
    expect(listTimes(timetable, 'A', FRIDAY)).toEqual(['07:00', '24:20']);
  });

  it('is listed at 00:20 on Saturday, as part of Friday’s service', () => {
    expect(listDepartures(timetable, createQuery(timetable, 'A', SATURDAY))).toMatchObject([
      { minutes: 20, serviceDate: FRIDAY },
    ]);
  });

  it('is next on Saturday at 00:05', () => {
    expect(findNext(timetable, SATURDAY, '00:05')).toBe(`${SATURDAY} 00:20`);
  });

  it('is not next on Friday at 00:05', () => {
    expect(findNext(timetable, FRIDAY, '00:05')).toBe(`${FRIDAY} 07:00`);
  });

  it('is dated Saturday when it is next on Friday evening', () => {
    expect(findNext(timetable, FRIDAY, '23:00')).toBe(`${SATURDAY} 00:20`);
  });
});

describe('findNextDeparture', () => {
  const trips = [{ calls: ['A 08:00', 'B 08:10'] }];

  it('includes a departure at the given minute', () => {
    expect(findNext(buildTimetable({ trips }), FRIDAY, '08:00')).toBe(`${FRIDAY} 08:00`);
  });

  it('skips dates without service', () => {
    expect(findNext(buildTimetable({ trips }), FRIDAY, '08:01')).toBe('2027-01-18 08:00');
  });

  it('is null when the validity window ends first', () => {
    expect(findNext(buildTimetable({ trips, island: { validTo: SATURDAY } }), FRIDAY, '08:01')).toBeNull();
  });
});
