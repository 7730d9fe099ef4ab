import { buildTimetable, type DatasetOptions } from '../../../tests/builders/datasetBuilder';
import type { Timetable } from '../../timetable/timetable';
import { MAX_SEARCH_TEXT_LENGTH, searchLocations, type SearchResult } from '..';

function buildIsland(stopNames: string[], options: Partial<DatasetOptions> = {}): Timetable {
  return buildTimetable({
    trips: stopNames.map((name) => ({ calls: [`${name} 08:00`, 'Z 09:00'] })),
    ...options,
  });
}

function searchIslands(text: string, timetables: Timetable[], limit = 20): SearchResult[] {
  return searchLocations({ text, timetables, activeIslandId: timetables[0]?.island.id ?? null, limit });
}

function searchNames(text: string, stopNames: string[]): string[] {
  const results = searchIslands(text, [buildIsland(stopNames)]);
  return results.filter(({ availability }) => availability === 'downloaded').map(({ name }) => name);
}

describe('matching', () => {
  it.each([
    ['sao joao', 'São João'],
    ['SÃO  JOÃO!', 'Sao Joao'],
    ['Sa\u0303o Joa\u0303o', 'São João'],
    ['agua d alto', "Água d'Alto"],
    ['pic laj', 'Lajes do Pico'],
    ['Lajes de Pico', 'Lajes do Pico'],
    ['do', 'Doze Ribeiras'],
    ['P. Delgada', 'Ponta Delgada'],
    ['ponta delgada', 'P. DELGADA (CENTRO)'],
    ['V. Franca', 'Vila Franca do Campo'],
    ['S. Roque', 'São Roque'],
    ['Sto. Amaro', 'Santo Amaro'],
    ['Stº Amaro', 'S. Amaro'],
    ['Sta. Luzia', 'Santa Luzia'],
    ['R. Grande', 'Ribeira Grande'],
    ['airport', 'Aeroporto'],
    ['Flughafen', 'Aeroporto'],
    ['Madelena', 'Madalena'],
    ['Madalna', 'Madalena'],
    ['Maddalena', 'Madalena'],
    ['Mdaalena', 'Madalena'],
    ['candal', 'Candelária'],
  ])('finds "%s" as %s', (text, stopName) => {
    expect(searchNames(text, [stopName, 'Other'])).toEqual([stopName]);
  });

  it.each([
    ['the middle of a word', 'dalen', 'Candelária'],
    ['two typos', 'Medelena', 'Madalena'],
    ['a changed first letter', 'hotel', 'Caldeirinha de Pêro Botelho'],
    ['a missing first letter', 'adalena', 'Madalena'],
    ['a typo in a short word', 'Lus', 'Luz'],
    ['another number', '12346', 'Km 12345'],
    ['two tokens on one word', 'S. Sebastião', 'Sebastião'],
    ['a missing word', 'Ribeira Seca', 'Ribeira Grande'],
  ])('does not match %s', (_, text, stopName) => {
    expect(searchNames(text, [stopName])).toEqual([]);
  });

  it.each(['', '   ', '.*(', '🚌', 'constructor', 'Monte 山'])('finds nothing for "%s"', (text) => {
    expect(searchIslands(text, [buildIsland(['Monte'])])).toEqual([]);
  });

  it('refuses text past the length limit', () => {
    expect(searchNames('Monte'.padEnd(MAX_SEARCH_TEXT_LENGTH + 1), ['Monte'])).toEqual([]);
  });

  it('reports the alias that matched', () => {
    const pico = buildIsland(['A'], {
      places: [{ id: 'spa', name: 'Termas', kind: 'sight', aliases: ['hot springs'] }],
    });
    expect(searchIslands('hot spr', [pico])[0]).toMatchObject({
      name: 'Termas',
      type: 'locality',
      kind: 'sight',
      alias: 'hot springs',
    });
  });

  it('reports no alias when the name matches as well', () => {
    const pico = buildIsland(['A'], { places: [{ id: 'Madalena', aliases: ['Madalena do Pico'] }] });
    expect(searchIslands('mada', [pico])).toMatchObject([{ name: 'Madalena', alias: null }]);
  });
});

describe('same-name stops', () => {
  const buildChurchIsland = (eastMeters: number) =>
    buildIsland(['west', 'east'], {
      stops: [
        { id: 'west', name: 'Adro', eastMeters: 0 },
        { id: 'east', name: 'Adro', eastMeters },
      ],
      places: [
        { id: 'Monte', stopIds: ['west'] },
        { id: 'Piedade', stopIds: ['east'] },
      ],
    });

  it('are one result within 200 m', () => {
    expect(searchIslands('adro', [buildChurchIsland(150)])).toMatchObject([
      { type: 'stop', nearestPlaceName: null },
    ]);
  });

  it('are told apart by their nearest place when farther apart', () => {
    expect(searchIslands('adro', [buildChurchIsland(5000)])).toMatchObject([
      { nearestPlaceName: 'Monte' },
      { nearestPlaceName: 'Piedade' },
    ]);
  });
});

describe('ranking', () => {
  const pico = buildIsland(['Ribeirinha', 'Horto']);
  const faial = buildIsland(['Ribeirinha', 'Horta'], { island: { id: 'faial', name: 'Faial' } });

  it('puts a whole name before a first word, and that before a later word', () => {
    expect(searchNames('monte', ['Largo do Monte', 'Monte Alto', 'Monte'])).toEqual([
      'Monte',
      'Monte Alto',
      'Largo do Monte',
    ]);
  });

  it('puts a locality before its same-name stop', () => {
    const timetable = buildIsland(['Monte'], {
      places: [{ id: 'm', name: 'Monte', kind: 'hamlet', stopIds: ['Monte'] }],
    });
    expect(searchIslands('monte', [timetable], 2).map(({ type }) => type)).toEqual(['locality', 'stop']);
  });

  it('puts the active island first, before limiting', () => {
    const results = searchLocations({
      text: 'Ribeirinha',
      timetables: [pico, faial],
      activeIslandId: 'faial',
      limit: 1,
    });
    expect(results).toMatchObject([{ location: { islandId: 'faial', type: 'stop', id: 'Ribeirinha' } }]);
  });

  it('puts a downloaded island before one that is not', () => {
    const islandIds = searchIslands('Ribeirinha', [pico, faial], 3).map(({ islandId }) => islandId);
    expect(islandIds).toEqual(['pico', 'faial', 'terceira']);
  });

  it('puts a literal match on another island before a typo match on the active one', () => {
    expect(searchIslands('Horta', [pico, faial]).map(({ name }) => name)).toEqual(['Horta', 'Horto']);
  });

  it('reads a trailing island name as the island', () => {
    expect(searchIslands('Ribeirinha, Faial', [pico, faial])).toMatchObject([
      { name: 'Ribeirinha', islandId: 'faial' },
    ]);
  });
});

describe('islands without a timetable', () => {
  it('offers the Faial download for Horta', () => {
    expect(searchIslands('Horta', [buildIsland(['A'])])[0]).toMatchObject({
      name: 'Horta',
      islandId: 'faial',
      availability: 'notDownloaded',
    });
  });

  it.each([
    ['Velas', 'São Jorge'],
    ['Fajã Grande', 'Flores'],
    ['Corvo', 'Corvo'],
  ])('reports %s on %s as not covered', (text, islandName) => {
    expect(searchIslands(text, [])[0]).toMatchObject({ islandName, availability: 'notCovered' });
  });

  it('ignores the bundled places of a downloaded island', () => {
    expect(searchIslands('Madalena', [buildIsland(['A'])])).toEqual([]);
  });
});
