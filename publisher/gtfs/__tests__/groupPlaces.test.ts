import type { KnownPlace } from '../../../lib/islands';
import { groupPlaces } from '../groupPlaces';

const NORDESTE: KnownPlace = { name: 'Nordeste', kind: 'town', aliases: ['Vila do Nordeste'] };
const LAGOA: KnownPlace = { name: 'Lagoa', kind: 'town', aliases: [] };
const KILOMETERS_PER_DEGREE = 111;

/** Each entry is a stop's name and its distance north in kilometres. Stop ids are the indexes. */
function groupStops(entries: [name: string, kilometers: number][], knownPlaces: KnownPlace[] = []) {
  const stops = entries.map(([name, kilometers], index) => ({
    id: String(index),
    name,
    aliases: [],
    lat: kilometers / KILOMETERS_PER_DEGREE,
    lon: 0,
    location: { file: 'stops.txt' },
  }));
  return groupPlaces(stops, knownPlaces);
}

describe('groupPlaces', () => {
  it('groups the stops whose names start with one locality', () => {
    const places = groupStops([
      ['Maia (Escola)', 0],
      ['Maia - Porto', 1],
      ['Maia', 2],
      ['Lomba da Maia', 3],
    ]);
    expect(places).toMatchObject([{ id: 'maia', name: 'Maia', kind: 'village', stopIds: ['0', '1', '2'] }]);
  });

  it('merges the aliases of a known town and takes its kind', () => {
    const places = groupStops(
      [
        ['Nordeste (Escola)', 0],
        ['Vila do Nordeste (Terminal)', 1],
      ],
      [NORDESTE],
    );
    expect(places).toMatchObject([{ ...NORDESTE, stopIds: ['0', '1'] }]);
  });

  it('makes a place of a single stop only for a known locality', () => {
    const places = groupStops(
      [
        ['Lagoa', 0],
        ['Padaria', 1],
        ['Padaria', 1],
      ],
      [LAGOA],
    );
    expect(places.map((place) => place.name)).toEqual(['Lagoa']);
  });

  it('centres a place on its central landmark', () => {
    const [place] = groupStops([
      ['Maia (Igreja)', 0],
      ['Maia (Escola)', 1],
      ['Maia (Porto)', 2],
    ]);
    expect(place.lat).toBe(0);
  });

  it('separates distant villages of one name by their nearest towns', () => {
    const places = groupStops(
      [
        ['Lagoa', 0],
        ['Nordeste', 30],
        ['Salga (Alto)', 5],
        ['Salga (Porto)', 6],
        ['Salga (Alto)', 25],
        ['Salga (Ponte)', 26],
      ],
      [LAGOA, NORDESTE],
    );
    expect(places.slice(2)).toMatchObject([
      { name: 'Salga (Lagoa)', aliases: ['Salga'], stopIds: ['2', '3'] },
      { name: 'Salga (Nordeste)', aliases: ['Salga'], stopIds: ['4', '5'] },
    ]);
  });

  it('gives villages of one name distinct ids when no town is known', () => {
    const places = groupStops([
      ['Salga (Alto)', 5],
      ['Salga (Porto)', 6],
      ['Salga (Alto)', 25],
      ['Salga (Ponte)', 26],
    ]);
    expect(new Set(places.map((place) => place.id)).size).toBe(2);
  });

  it('groups neither streets nor stop codes', () => {
    expect(
      groupStops([
        ['Rua Nova (Escola)', 0],
        ['Rua Nova (Ponte)', 0],
        ['Seta (42)', 0],
        ['Seta (42A)', 0],
      ]),
    ).toEqual([]);
  });
});
