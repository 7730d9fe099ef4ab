import { buildTimetable } from '../../../tests/builders/datasetBuilder';
import { formatServiceTime } from '../../timetable/clockTime';
import { listDayItineraries, PLAN_MODES } from '..';
import { createQuery, planItineraries, planLegs, planTimes } from './planHelpers';

describe('a loop', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:20', 'B 08:30', 'D 08:40'] }],
  });

  it('is boarded at its second visit', () => {
    expect(planTimes(timetable, { from: 'B', to: 'D' })).toEqual(['08:30-08:40']);
  });

  it('is left at its first visit', () => {
    expect(planTimes(timetable, { from: 'A', to: 'B' })).toEqual(['08:00-08:10']);
  });
});

describe('hourly trips from 06:00', () => {
  const timetable = buildTimetable({
    trips: Array.from({ length: 16 }, (_, index) => ({
      calls: [`A ${formatServiceTime(360 + index * 60)}`, `B ${formatServiceTime(390 + index * 60)}`],
    })),
  });

  it('give the 8 earliest arrivals, counting the bus at the requested minute', () => {
    const times = planTimes(timetable, { from: 'A', to: 'B', time: '07:00' });
    expect([times.length, times[0], times[7]]).toEqual([8, '07:00-07:30', '14:00-14:30']);
  });

  it('give the 8 latest departures that arrive by 18:00, sorted by arrival', () => {
    const times = planTimes(timetable, { from: 'A', to: 'B', time: '18:00', mode: 'arriveBy' });
    expect([times.length, times[0], times[7]]).toEqual([8, '10:00-10:30', '17:00-17:30']);
  });

  it('are all in the day list', () => {
    expect(listDayItineraries(timetable, createQuery({ from: 'A', to: 'B' }))).toHaveLength(16);
  });
});

it.each(PLAN_MODES)('drops a bus that another overtakes, in %s mode', (mode) => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 09:30'] }, { calls: ['A 08:10', 'B 08:50'] }],
  });
  const time = mode === 'arriveBy' ? '10:00' : '07:00';
  expect(planTimes(timetable, { from: 'A', to: 'B', time, mode })).toEqual(['08:10-08:50']);
});

it('waits at the origin instead of riding back to meet the same bus', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['B 08:00', 'A 08:20'] }, { calls: ['A 09:00', 'B 09:20', 'C 09:40'] }],
  });
  expect(planLegs(timetable, { from: 'B', to: 'C' })).toEqual([['bus B C 09:20-09:40']]);
});

it('stays on a bus when a faster one only leads back to it', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:50', 'D 09:00'] }, { calls: ['B 08:15', 'C 08:30'] }],
  });
  expect(planLegs(timetable, { from: 'A', to: 'D' })).toEqual([['bus A D 08:00-09:00']]);
});

it('keeps a slower direct bus beside a faster connection', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 08:10', 'C 09:30'] }, { calls: ['B 08:15', 'C 08:30'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'C' })).toEqual(['08:00-08:30', '08:00-09:30']);
});

it('sorts equal arrivals by transfers', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:20', 'B 08:30'] }, { calls: ['A 08:00', 'B 08:40', 'C 09:00'] }],
  });
  expect(planItineraries(timetable, { from: 'A', to: 'C' })).toMatchObject([
    { transferCount: 0 },
    { transferCount: 1 },
  ]);
});

it('keeps the lowest trip id of a full tie', () => {
  const calls = ['A 08:00', 'B 08:30'];
  const timetable = buildTimetable({ trips: ['y', 'x', 'z'].map((id) => ({ id, calls })) });
  expect(planItineraries(timetable, { from: 'A', to: 'B' })).toMatchObject([{ legs: [{ tripId: 'x' }] }]);
});

it('gives one itinerary for a bus that passes three stops near the destination', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'B', eastMeters: -400 },
      { id: 'C', eastMeters: 0 },
      { id: 'D', eastMeters: 400 },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:20', 'C 08:21', 'D 08:22'] }],
  });
  expect(planLegs(timetable, { from: 'A', to: 'C' })).toEqual([['bus A C 08:00-08:21']]);
});

describe('a bus that winds from the origin to a stop within a walk', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', eastMeters: 0 },
      { id: 'B', eastMeters: 400 },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:15', 'C 09:00'] }],
  });

  it('is boarded without a walk, although the walk leaves later', () => {
    expect(planLegs(timetable, { from: 'A', to: 'C' })).toEqual([['bus A C 08:00-09:00']]);
  });

  it('is caught on foot once it has left the origin', () => {
    expect(planLegs(timetable, { from: 'A', to: 'C', time: '08:01' })).toEqual([
      ['walk A B 08:08-08:15', 'bus B C 08:15-09:00'],
    ]);
  });
});
