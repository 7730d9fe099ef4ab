import { buildTimetable, FRIDAY, SATURDAY, SUNDAY, TUESDAY } from '../../../tests/builders/datasetBuilder';
import { listDaySummaries, planTrip } from '..';
import { createQuery, planItineraries, planTimes } from './planHelpers';

describe('a Friday-only 24:20 bus', () => {
  const timetable = buildTimetable({
    services: [{ id: 'friday', operatingWeekdays: [5] }],
    trips: [{ serviceId: 'friday', calls: ['A 24:20', 'B 24:50'] }],
  });

  it.each([
    [SATURDAY, 20],
    [FRIDAY, 1460],
  ])('leaves on %s at minute %i', (date, departureMinutes) => {
    expect(planItineraries(timetable, { from: 'A', to: 'B', date, time: '00:05' })).toMatchObject([
      { departureMinutes },
    ]);
  });
});

describe('a bus from 23:15 to 24:10, planned on the next date', () => {
  const timetable = buildTimetable({ trips: [{ calls: ['A 23:15', 'B 24:10'] }] });
  const query = { from: 'A', to: 'B', date: SATURDAY, mode: 'arriveBy' } as const;

  it('does not arrive by 00:05', () => {
    expect(planItineraries(timetable, { ...query, time: '00:05' })).toEqual([]);
  });

  it('arrives by 00:10, with a negative departure', () => {
    expect(planItineraries(timetable, { ...query, time: '00:10' })).toMatchObject([
      { departureMinutes: -45, arrivalMinutes: 10 },
    ]);
  });
});

it('connects the previous date’s night trip to a morning trip', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 24:30', 'B 25:00'] }, { serviceId: 'saturday', calls: ['B 05:00', 'C 05:30'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'C', date: SATURDAY })).toEqual(['00:30-05:30']);
});

it.each(['2027-03-28', '2027-10-31'])('keeps a 09:00 bus at 09:00 on the clock change of %s', (date) => {
  const timetable = buildTimetable({ trips: [{ serviceId: 'sunday', calls: ['A 09:00', 'B 09:30'] }] });
  expect(planTimes(timetable, { from: 'A', to: 'B', date })).toEqual(['09:00-09:30']);
});

describe('a timetable with holidays', () => {
  const holiday = { date: TUESDAY, label: 'Feriado municipal' };
  const newYear = { date: '2027-01-01', added: false, label: 'Ano Novo' };
  const timetable = buildTimetable({
    island: { validTo: '2027-01-30' },
    services: [
      { id: 'weekday', exceptions: [newYear, { ...holiday, added: false }] },
      { id: 'sunday', exceptions: [{ ...holiday, added: true }] },
    ],
    trips: [
      { calls: ['A 08:00', 'B 08:30'] },
      { calls: ['A 17:00', 'B 17:30'] },
      { serviceId: 'sunday', calls: ['A 10:00', 'B 10:30'] },
    ],
  });
  const planPair = (options: { date: string; time?: string; mode?: 'arriveBy' }) =>
    planTrip(timetable, createQuery({ from: 'A', to: 'B', ...options }));

  it('runs only the Sunday trips on a Tuesday holiday', () => {
    expect(planTimes(timetable, { from: 'A', to: 'B', date: TUESDAY })).toEqual(['10:00-10:30']);
  });

  it('runs nothing on 1 January, and names the next date with a bus', () => {
    expect(planPair({ date: '2027-01-01' })).toMatchObject({
      status: 'noneOnDate',
      itineraries: [],
      nextAvailable: { date: '2027-01-03', itinerary: { departureMinutes: 600 } },
    });
  });

  it('gives the last bus and the next date’s first when it is too late', () => {
    expect(planPair({ date: FRIDAY, time: '18:00' })).toMatchObject({
      status: 'noneAtThisTime',
      closestItinerary: { departureMinutes: 1020 },
      nextAvailable: { date: SUNDAY },
    });
  });

  it('gives the first bus when the deadline is too early', () => {
    expect(planPair({ date: FRIDAY, time: '07:00', mode: 'arriveBy' })).toMatchObject({
      status: 'noneAtThisTime',
      closestItinerary: { departureMinutes: 480 },
    });
  });

  it('plans on the last valid date, and offers no date after it', () => {
    expect(planPair({ date: '2027-01-30' })).toMatchObject({ status: 'noneOnDate', nextAvailable: null });
  });

  it.each(['2026-12-31', '2027-01-31'])('gives no times on %s, outside the validity window', (date) => {
    expect(planPair({ date })).toEqual({ status: 'outsideValidity', itineraries: [] });
  });

  it('summarizes each date with its count and holiday', () => {
    expect(listDaySummaries(timetable, createQuery({ from: 'A', to: 'B', date: '2027-01-11' }), 3)).toEqual([
      { date: '2027-01-11', itineraryCount: 2, holidayLabel: null },
      { date: TUESDAY, itineraryCount: 1, holidayLabel: 'Feriado municipal' },
      { date: '2027-01-13', itineraryCount: 2, holidayLabel: null },
    ]);
  });

  it('ends the summaries with the validity window', () => {
    const summaries = listDaySummaries(timetable, createQuery({ from: 'A', to: 'B', date: '2027-01-29' }), 7);
    expect(summaries.map(({ date }) => date)).toEqual(['2027-01-29', '2027-01-30']);
  });
});
