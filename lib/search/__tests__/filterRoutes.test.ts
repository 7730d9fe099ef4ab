import { buildTimetable } from '../../../tests/builders/datasetBuilder';
import { filterRoutes } from '..';

const timetable = buildTimetable({
  routes: [
    { id: '205', longName: 'Horta – Capelo' },
    { id: '2', longName: 'Madalena – Lajes' },
    { id: '1', longName: 'Madalena – Piedade' },
  ],
  trips: [
    { routeId: '205', calls: ['Horta 08:00', 'Capelo 08:40'] },
    { routeId: '2', calls: ['Madalena 08:00', 'Candelária 08:20', 'Lajes 09:00'] },
    { routeId: '1', calls: ['Madalena 08:00', 'Lajes 08:40', 'Piedade 09:00'] },
  ],
});

function listMatches(text: string): [string, string | null][] {
  return filterRoutes(timetable, text).map(({ summary, stopName }) => [summary.route.id, stopName]);
}

describe('filterRoutes', () => {
  it('lists every route for blank text', () => {
    expect(listMatches(' ').map(([routeId]) => routeId)).toEqual(['1', '2', '205']);
  });

  it('puts the exact number before longer numbers', () => {
    expect(listMatches('2').map(([routeId]) => routeId)).toEqual(['2', '205']);
  });

  it('lists matches by name before matches by stop', () => {
    expect(listMatches('lajes')).toEqual([
      ['2', null],
      ['1', 'Lajes'],
    ]);
  });

  it('forgives a typo', () => {
    expect(listMatches('candalaria')).toEqual([['2', 'Candelária']]);
  });
});
