import { buildTimetable, SATURDAY } from '../../../tests/builders/datasetBuilder';
import { planItineraries, planLegs, planTimes } from './planHelpers';

it.each([
  ['08:33', ['08:00-09:00']],
  ['08:32', []],
])('needs 3 minutes for a transfer: arrival 08:30, departure %s', (departure, expected) => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 08:30'] }, { calls: [`B ${departure}`, 'C 09:00'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'C' })).toEqual(expected);
});

describe('a transfer between stops 300 m apart', () => {
  const buildWithDeparture = (departure: string) =>
    buildTimetable({
      stops: [
        { id: 'B', eastMeters: 0 },
        { id: 'C', eastMeters: 300 },
      ],
      trips: [{ calls: ['A 08:00', 'B 08:30'] }, { calls: [`C ${departure}`, 'D 09:00'] }],
    });

  it('is a 6-minute walk and then a wait', () => {
    expect(planLegs(buildWithDeparture('08:39'), { from: 'A', to: 'D' })).toEqual([
      ['bus A B 08:00-08:30', 'walk B C 08:30-08:36', 'transfer C C 08:36-08:39', 'bus C D 08:39-09:00'],
    ]);
  });

  it('needs 3 minutes beyond the walk', () => {
    expect(planTimes(buildWithDeparture('08:38'), { from: 'A', to: 'D' })).toEqual([]);
  });
});

it('transfers at the stop that both buses serve, not after a walk from the one before', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'B', eastMeters: 0 },
      { id: 'C', eastMeters: 300 },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:20', 'C 08:30'] }, { calls: ['C 08:45', 'D 09:00'] }],
  });
  expect(planLegs(timetable, { from: 'A', to: 'D' })).toEqual([
    ['bus A C 08:00-08:30', 'transfer C C 08:30-08:45', 'bus C D 08:45-09:00'],
  ]);
});

it('transfers at the shared stop with the longest wait', () => {
  const timetable = buildTimetable({
    trips: [
      { calls: ['A 08:00', 'B 08:10', 'C 08:20', 'D 08:40'] },
      { calls: ['B 08:14', 'C 08:35', 'D 08:44', 'E 09:00'] },
    ],
  });
  expect(planLegs(timetable, { from: 'A', to: 'E' })[0][1]).toBe('transfer C C 08:20-08:35');
});

it('lists the only Saturday connection despite a 4-hour wait', () => {
  const timetable = buildTimetable({
    trips: [
      { serviceId: 'saturday', calls: ['A 08:00', 'B 09:00'] },
      { serviceId: 'saturday', calls: ['B 13:00', 'C 14:00'] },
    ],
  });
  expect(planTimes(timetable, { from: 'A', to: 'C', date: SATURDAY })).toEqual(['08:00-14:00']);
});

it.each([
  ['D', ['08:00-10:30']],
  ['E', []],
])('uses at most three buses: A to %s', (to, expected) => {
  const timetable = buildTimetable({
    trips: [
      { calls: ['A 08:00', 'B 08:30'] },
      { calls: ['B 09:00', 'C 09:30'] },
      { calls: ['C 10:00', 'D 10:30'] },
      { calls: ['D 11:00', 'E 11:30'] },
    ],
  });
  expect(planTimes(timetable, { from: 'A', to })).toEqual(expected);
});

it('never chains two walks', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'B', eastMeters: 0 },
      { id: 'C', eastMeters: 500 },
      { id: 'D', eastMeters: 1000 },
    ],
    trips: [{ calls: ['A 08:00', 'B 08:30'] }, { calls: ['D 10:00', 'E 10:30'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'E' })).toEqual([]);
});

it('does not ride out and back to join two walks', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', eastMeters: 0 },
      { id: 'B', eastMeters: 500 },
      { id: 'C', eastMeters: 1000 },
    ],
    trips: [{ calls: ['B 08:00', 'X 08:30'] }, { calls: ['X 09:00', 'B 09:30'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'C' })).toEqual([]);
});

it('never transfers to the bus that it is on', () => {
  const secondVisit = { stopId: 'X', arrival: '08:25', departure: '08:30' };
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', 'B 08:10', 'A 08:20', secondVisit, 'B 08:40'] }],
  });
  expect(planTimes(timetable, { from: 'A', to: 'B' })).toEqual(['08:00-08:10']);
});

it('does not depart from the stop where a trip ends', () => {
  const timetable = buildTimetable({ trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:20'] }] });
  expect(planTimes(timetable, { from: 'C', to: 'A' })).toEqual([]);
});

it.each([
  ['pickupAllowed', 'B', 'C'],
  ['dropOffAllowed', 'A', 'B'],
])('does not use a call whose %s is false', (field, from, to) => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', { stopId: 'B', departure: '08:10', [field]: false }, 'C 08:20'] }],
  });
  expect(planTimes(timetable, { from, to })).toEqual([]);
});

describe('a call with its own arrival time', () => {
  const timetable = buildTimetable({
    trips: [{ calls: ['A 08:00', { stopId: 'B', arrival: '08:10', departure: '08:20' }, 'C 08:30'] }],
  });

  it('is left at the arrival and boarded at the departure', () => {
    expect(planTimes(timetable, { from: 'A', to: 'B' })).toEqual(['08:00-08:10']);
    expect(planTimes(timetable, { from: 'B', to: 'C' })).toEqual(['08:20-08:30']);
  });
});

it.each([
  ['B', true],
  ['C', false],
])('is estimated only when a boarding or alighting time is: A to %s', (to, isEstimated) => {
  const timetable = buildTimetable({ trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:20'] }] });
  expect(planItineraries(timetable, { from: 'A', to })).toMatchObject([{ isEstimated }]);
});
