import { buildTimetable } from '../../../tests/builders/datasetBuilder';
import { listSuggestedLocations } from '..';

const pico = buildTimetable({
  places: [
    { id: 'Monte', kind: 'village', stopIds: ['Monte'] },
    { id: 'Lajes', kind: 'town', stopIds: ['Lajes'] },
    { id: 'Madalena', kind: 'town', stopIds: ['Madalena'] },
    { id: 'Unserved', kind: 'town' },
  ],
  trips: [
    { calls: ['Madalena 08:00', 'Monte 08:10', 'Lajes 09:00'] },
    { calls: ['Madalena 10:00', 'Escola 10:10'] },
  ],
});
const faial = buildTimetable({
  island: { id: 'faial' },
  trips: [{ calls: ['Horta 08:00', 'Capelo 08:40'] }],
});
const terceira = buildTimetable({
  island: { id: 'terceira' },
  trips: [{ calls: ['Angra 08:00', 'Praia 08:50'] }],
});

function listNames(activeIslandId: string | null, limit: number): string[] {
  return listSuggestedLocations({ timetables: [terceira, faial, pico], activeIslandId, limit }).map(
    ({ name }) => name,
  );
}

describe('listSuggestedLocations', () => {
  it('lists served towns, villages and other stops, each name once and the most served first', () => {
    expect(listNames('pico', 20).slice(0, 4)).toEqual(['Madalena', 'Lajes', 'Monte', 'Escola']);
  });

  it('continues with the other islands, the nearest first', () => {
    expect(listNames('pico', 20).slice(4)).toEqual(['Horta', 'Capelo', 'Angra', 'Praia']);
  });

  it('keeps a quarter of the limit for other islands', () => {
    expect(listNames('pico', 4)).toEqual(['Madalena', 'Lajes', 'Monte', 'Horta']);
  });

  it('lists the downloaded islands when none is active', () => {
    expect(listNames(null, 2)).toEqual(['Angra', 'Praia']);
  });
});
