import {
  buildTimetable,
  createPlaceRef,
  createStopRef,
  TUESDAY,
} from '../../../tests/builders/datasetBuilder';
import { describeItinerary, planTrip, type PlanQuery } from '../../planner';
import { formatCoordinates, listStopEntries, resolveMapContent, type MapContent } from '../mapContent';
import { buildMapNetwork } from '../mapNetwork';
import { buildMapScene } from '../mapScene';
import { getBoundingBox, isInsideBox } from '../projection';

const timetable = buildTimetable({
  stops: [
    { id: 'A', name: 'Porto', eastMeters: 0 },
    { id: 'B', name: 'Água', eastMeters: 2000 },
    { id: 'C', name: 'Cais', eastMeters: 4000 },
    { id: 'C2', name: 'Cais', eastMeters: 4000, northMeters: 20 },
    { id: 'D', name: 'Monte', eastMeters: 4000, northMeters: 3000 },
    { id: 'E', name: 'Baía', eastMeters: 9000 },
  ],
  places: [
    { id: 'Lake', kind: 'sight', eastMeters: 4000, northMeters: 3400 },
    { id: 'Vila', kind: 'town', stopIds: ['A', 'B'], eastMeters: 1900 },
  ],
  trips: [
    { routeId: '1', calls: ['A 08:00', 'B 08:10', 'C 08:20', 'E 08:40'] },
    { routeId: '2', calls: ['C 08:30', 'D 08:45'] },
    { routeId: '2', directionId: 1, calls: ['D 09:00', 'C2 09:15'] },
  ],
});

function planToLake(): MapContent {
  const query: PlanQuery = {
    origin: createStopRef('A'),
    destination: createPlaceRef('Lake'),
    date: TUESDAY,
    timeMinutes: 0,
    mode: 'departAfter',
  };
  const [itinerary] = planTrip(timetable, query).itineraries;
  return { subject: 'itinerary', detail: describeItinerary(timetable, query, itinerary), date: TUESDAY };
}

const resolveRoute = (routeId: string) =>
  resolveMapContent(timetable, { subject: 'route', islandId: 'pico', routeId });
const resolveStop = (stopId: string) =>
  resolveMapContent(timetable, { subject: 'stop', islandId: 'pico', stopId });
const listNames = (content: MapContent) => listStopEntries(timetable, content).map(({ name }) => name);
const listKinds = (content: MapContent) =>
  Object.fromEntries(buildMapScene(timetable, content).markers.map(({ name, kind }) => [name, kind]));

describe('buildMapNetwork', () => {
  it('same-name stops are one stop with the routes of both', () => {
    expect(buildMapNetwork(timetable).stops.filter(({ name }) => name === 'Cais')).toMatchObject([
      { stopId: 'C', routeIds: ['1', '2'] },
    ]);
  });

  it('the stop nearest to the centre of a town comes first', () => {
    expect(buildMapNetwork(timetable).stops[0]).toMatchObject({ stopId: 'B', townName: 'Vila' });
  });
});

describe('buildMapScene', () => {
  it('an itinerary marks its start, calls, transfers and end', () => {
    expect(listKinds(planToLake())).toEqual({
      Porto: 'start',
      Água: 'call',
      Cais: 'transfer',
      Monte: 'transfer',
      Lake: 'end',
      Baía: 'network',
    });
  });

  it('an itinerary has a line for each bus and each walk', () => {
    const { highlightedLines, walks } = buildMapScene(timetable, planToLake());
    expect(highlightedLines.map(({ route }) => route.id)).toEqual(['1', '2']);
    expect(walks).toHaveLength(1);
  });

  it('an itinerary is fitted without the rest of its routes', () => {
    const { focusBox, markers } = buildMapScene(timetable, planToLake());
    expect(focusBox).toEqual(getBoundingBox(markers.filter(({ kind }) => kind !== 'network')));
  });

  it('a route marks both of its ends', () => {
    expect(listKinds(resolveRoute('1')!)).toEqual({
      Porto: 'start',
      Água: 'call',
      Cais: 'call',
      Baía: 'start',
      Monte: 'network',
    });
  });

  it('the island is fitted whole', () => {
    const { focusBox, outline } = buildMapScene(timetable, { subject: 'island' });
    expect(outline.every((point) => isInsideBox(point, focusBox))).toBe(true);
  });
});

describe('listStopEntries', () => {
  it('lists an itinerary in travel order, with the routes to board', () => {
    const entries = listStopEntries(timetable, planToLake());
    expect(entries.map(({ name, boardedRoute }) => [name, boardedRoute?.id])).toEqual([
      ['Porto', '1'],
      ['Água', undefined],
      ['Cais', undefined],
      ['Cais', '2'],
      ['Monte', undefined],
      ['Lake', undefined],
    ]);
  });

  it('lists a route in the order of its first direction', () => {
    expect(listNames(resolveRoute('1')!)).toEqual(['Porto', 'Água', 'Cais', 'Baía']);
  });

  it('lists an island by name, ignoring accents', () => {
    expect(listNames({ subject: 'island' })).toEqual(['Água', 'Baía', 'Cais', 'Monte', 'Porto']);
  });

  it('lists a stop, then its neighbours by distance', () => {
    expect(listNames(resolveStop('C2')!)).toEqual(['Cais', 'Água', 'Monte', 'Porto', 'Baía']);
  });
});

it('an unknown route or stop resolves to null', () => {
  expect([resolveRoute('99'), resolveStop('Z')]).toEqual([null, null]);
});

it('coordinates are formatted with five decimals', () => {
  expect(formatCoordinates({ lat: 38.5, lon: -28.524351 })).toBe('38.50000, -28.52435');
});
