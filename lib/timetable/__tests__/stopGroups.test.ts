import { buildTimetable, createStopRef } from '../../../tests/builders/datasetBuilder';
import { resolveLocation } from '../resolveLocation';
import { listStopGroups } from '../stopGroups';

const timetable = buildTimetable({
  stops: [
    { id: 'A', name: 'Igreja', northMeters: 0 },
    { id: 'B', name: 'Igreja', northMeters: 199 },
    { id: 'C', name: 'Igreja', northMeters: 400 },
    { id: 'D', name: 'Escola', northMeters: 10 },
  ],
  trips: [{ calls: ['A 08:00', 'B 08:01', 'C 08:02', 'D 08:03'] }],
});

it('groups only the stops of one name within 200 m', () => {
  expect(listStopGroups(timetable).map(({ stopIndexes }) => stopIndexes)).toEqual([[0, 1], [2], [3]]);
});

it('resolves any member to the whole group', () => {
  expect(resolveLocation(timetable, createStopRef('B'))).toMatchObject({
    name: 'Igreja',
    stopIndexes: [0, 1],
  });
});

it.each([createStopRef('unknown'), createStopRef('A', 'faial')])('does not resolve %j', (ref) => {
  expect(resolveLocation(timetable, ref)).toBeNull();
});
