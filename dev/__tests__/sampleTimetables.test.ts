import path from 'node:path';

import {
  findDayTrips,
  getTransferRisk,
  listDayItineraries,
  planTrip,
  type DayQuery,
} from '../../lib/planner';
import { searchLocations } from '../../lib/search';
import { getHolidayLabel } from '../../lib/timetable/serviceCalendar';
import { createTimetable, type Timetable } from '../../lib/timetable/timetable';
import { buildDataset } from '../../publisher/buildDataset';
import { Diagnostics, formatDiagnostic } from '../../publisher/source/diagnostics';

const ISLAND_IDS = ['sao-miguel', 'terceira', 'santa-maria', 'graciosa'];
const [TUESDAY, WEDNESDAY, THURSDAY] = ['2027-01-12', '2027-01-13', '2027-01-14'];

const samples: Record<string, { timetable: Timetable; diagnostics: Diagnostics }> = {};

beforeAll(async () => {
  for (const islandId of ISLAND_IDS) {
    const diagnostics = new Diagnostics();
    const sourcePath = path.join(__dirname, '../timetables', islandId);
    const dataset = await buildDataset({ islandId, sourcePath, today: TUESDAY }, diagnostics);
    if (!dataset) throw new Error(diagnostics.listDiagnostics().map(formatDiagnostic).join('\n'));
    samples[islandId] = { timetable: createTimetable(dataset), diagnostics };
  }
});

describe.each(ISLAND_IDS)('the %s sample', (islandId) => {
  it('is marked as a sample', () => {
    expect(samples[islandId].timetable.provenance.isSample).toBe(true);
  });

  it('publishes without warnings and without dropping anything', () => {
    const messages = samples[islandId].diagnostics.listDiagnostics().map(formatDiagnostic);
    expect(messages.filter((message) => !message.includes('No service on a holiday'))).toEqual([]);
  });

  it('is valid from 2026-09-01 to 2028-08-31', () => {
    expect(samples[islandId].timetable.island).toMatchObject({
      validFrom: '2026-09-01',
      validTo: '2028-08-31',
    });
  });

  it.each(['2027-05-17', '2028-06-05'])('names the holiday on %s', (date) => {
    expect(getHolidayLabel(samples[islandId].timetable, date)).toBe('Dia dos Açores');
  });
});

it('has at least 12 lines on Terceira', () => {
  expect(samples.terceira.timetable.routes.length).toBeGreaterThanOrEqual(12);
});

describe('the São Miguel network', () => {
  const getTimetable = () => samples['sao-miguel'].timetable;

  function findLocation(text: string) {
    const [result] = searchLocations({
      text,
      timetables: [getTimetable()],
      activeIslandId: 'sao-miguel',
      limit: 1,
    });
    if (result.availability !== 'downloaded') throw new Error(`"${text}" is not a location of the sample`);
    return result.location;
  }

  function createQuery(originName: string, destinationName: string, date = TUESDAY): DayQuery {
    return { origin: findLocation(originName), destination: findLocation(destinationName), date };
  }

  function listItineraries(...parameters: Parameters<typeof createQuery>) {
    return listDayItineraries(getTimetable(), createQuery(...parameters));
  }

  it('has at least 20 lines and 100 stops', () => {
    expect(getTimetable().routes.length).toBeGreaterThanOrEqual(20);
    expect(getTimetable().stops.length).toBeGreaterThanOrEqual(100);
  });

  it.each(['Sete Cidades', 'Mosteiros', 'Furnas', 'Ribeira Grande', 'Vila Franca do Campo', 'Nordeste'])(
    'offers a day trip from Ponta Delgada to %s',
    (placeName) => {
      const query = {
        origin: findLocation('Ponta Delgada'),
        date: TUESDAY,
        departAfterMinutes: 0,
        backByMinutes: null,
      };
      expect(findDayTrips(getTimetable(), query).map(({ place }) => place.name)).toContain(placeName);
    },
  );

  it('has a loop', () => {
    const { tripOffsets, stopIndexes } = getTimetable().calls;
    const isLoop = (tripIndex: number) =>
      stopIndexes[tripOffsets[tripIndex]] === stopIndexes[tripOffsets[tripIndex + 1] - 1];
    expect([...getTimetable().trips.keys()].some(isLoop)).toBe(true);
  });

  it('has a trip that arrives after midnight', () => {
    expect(listItineraries('Ponta Delgada', 'Ribeira Grande').at(-1)?.arrivalMinutes).toBeGreaterThan(
      24 * 60,
    );
  });

  it('has a line that runs on Tuesdays and Thursdays only', () => {
    const hasDirectBus = (date: string) =>
      listItineraries('Nordeste', 'Povoação', date).some((itinerary) => itinerary.transferCount === 0);
    expect([TUESDAY, WEDNESDAY, THURSDAY].map(hasDirectBus)).toEqual([true, false, true]);
  });

  it('has a transfer with a walk', () => {
    const legTypes = listItineraries('Sete Cidades', 'Furnas').map(({ legs }) => legs.map((leg) => leg.type));
    expect(legTypes).toContainEqual(['bus', 'walk', 'transfer', 'bus']);
  });

  it('has a tight transfer', () => {
    const transferRisks = listItineraries('Ponta Delgada', 'Ribeira Quente').flatMap((itinerary) =>
      itinerary.legs.flatMap((leg, legIndex) =>
        leg.type === 'transfer' ? getTransferRisk(itinerary, legIndex) : [],
      ),
    );
    expect(transferRisks).toContainEqual(expect.objectContaining({ isTight: true }));
  });

  it.each(['Lagoa do Fogo', 'Vista do Rei'])('has no bus to %s', (sightName) => {
    const query = {
      ...createQuery('Ponta Delgada', sightName),
      timeMinutes: 0,
      mode: 'departAfter' as const,
    };
    expect(planTrip(getTimetable(), query).status).toBe('noStopNearby');
  });
});
