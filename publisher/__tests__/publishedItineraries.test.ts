import { join } from 'node:path';

import { findReturnItineraries, planTrip, selectCatchableReturns, type Itinerary } from '../../lib/planner';
import { formatClockTime } from '../../lib/timetable/clockTime';
import { createTimetable, type Timetable } from '../../lib/timetable/timetable';
import { buildDataset } from '../buildDataset';
import { parsePlanRequest } from '../plan/planInput';
import { Diagnostics } from '../source/diagnostics';
import { TIMETABLES_DIRECTORY } from '../sourceDirectories';

async function buildIslandTimetable(islandId: string): Promise<Timetable> {
  const sourcePath = join(TIMETABLES_DIRECTORY, islandId);
  return createTimetable(
    (await buildDataset({ islandId, sourcePath, today: '2027-01-11' }, new Diagnostics()))!,
  );
}

function formatTimes(itinerary: Itinerary): string {
  const formatTime = (minutes: number, source: string) =>
    (source === 'estimated' ? '~' : '') + formatClockTime(minutes);
  const departure = formatTime(itinerary.departureMinutes, itinerary.departureTimeSource);
  return `${departure} to ${formatTime(itinerary.arrivalMinutes, itinerary.arrivalTimeSource)}`;
}

describe('Madalena to Lajes do Pico', () => {
  let timetable: Timetable;
  const createQuery = (date: string, time: string) =>
    parsePlanRequest(timetable, { from: 'Madalena', to: 'Lajes do Pico', date, time });

  beforeAll(async () => {
    timetable = await buildIslandTimetable('pico');
  });

  it('has three buses after 09:30 on a Tuesday', () => {
    expect(planTrip(timetable, createQuery('2027-01-12', '09:30')).itineraries.map(formatTimes)).toEqual([
      '10:00 to ~11:01',
      '13:35 to 14:24',
      '17:45 to ~18:46',
    ]);
  });

  it('has one bus after 08:00 on a Sunday', () => {
    const { itineraries } = planTrip(timetable, createQuery('2027-01-17', '08:00'));
    expect(itineraries.map(formatTimes)).toEqual(['09:15 to ~10:16']);
  });

  it('has its last two returns at ~14:05 and 17:50 on a Tuesday', () => {
    const returnItineraries = findReturnItineraries(timetable, createQuery('2027-01-12', '09:30'));
    const departures = returnItineraries.slice(-2).map((itinerary) => formatTimes(itinerary).split(' ')[0]);
    expect(departures).toEqual(['~14:05', '17:50']);
  });

  it('has no return after the 17:45', () => {
    const query = createQuery('2027-01-12', '17:45');
    const [outwardItinerary] = planTrip(timetable, query).itineraries;
    expect(selectCatchableReturns(findReturnItineraries(timetable, query), outwardItinerary)).toEqual([]);
  });
});

it('has no bus from Horta to Capelo on a Sunday', async () => {
  const timetable = await buildIslandTimetable('faial');
  const query = parsePlanRequest(timetable, {
    from: 'Horta',
    to: 'Capelo',
    date: '2027-01-17',
    time: '08:00',
  });
  expect(planTrip(timetable, query)).toMatchObject({
    status: 'noneOnDate',
    nextAvailable: { date: '2027-01-18' },
  });
});
