import { buildTimetable, type DatasetOptions } from '../../../tests/builders/datasetBuilder';
import { describeItinerary, findFallbackItinerary, findItinerary, getTransferRisk, planTrip } from '..';
import { createQuery, formatLegs } from './planHelpers';

const query = createQuery({ from: 'A', to: 'C' });
const FIRST_BUS = { calls: ['A 08:00', 'B 08:30'] };

function planConnection(options: DatasetOptions) {
  const timetable = buildTimetable(options);
  const [itinerary] = planTrip(timetable, query).itineraries;
  const legIndex = itinerary.legs.findIndex((leg) => leg.type === 'transfer');
  const fallback = findFallbackItinerary(timetable, query, itinerary, legIndex);
  return { timetable, itinerary, fallback, risk: getTransferRisk(itinerary, legIndex) };
}

describe('getTransferRisk', () => {
  it.each([
    ['9 minutes between official times', ['B 08:39', 'C 09:00'], 9, false],
    ['9 minutes before an estimated time', ['X 08:00', 'B 08:39', 'C 09:00'], 9, true],
    ['10 minutes before an estimated time', ['X 08:00', 'B 08:40', 'C 09:00'], 10, false],
  ])('rates %s', (_, calls, transferSlackMinutes, isTight) => {
    expect(planConnection({ trips: [FIRST_BUS, { calls }] }).risk).toEqual({ transferSlackMinutes, isTight });
  });

  it('subtracts a walk, and treats it as an estimate', () => {
    const stops = [
      { id: 'B', eastMeters: 0 },
      { id: 'X', eastMeters: 300 },
    ];
    const { risk } = planConnection({ stops, trips: [FIRST_BUS, { calls: ['X 08:45', 'C 09:00'] }] });
    expect(risk).toEqual({ transferSlackMinutes: 9, isTight: true });
  });

  it('throws for the index of another kind of leg', () => {
    const { itinerary } = planConnection({ trips: [FIRST_BUS, { calls: ['B 08:40', 'C 09:00'] }] });
    expect(() => getTransferRisk(itinerary, 0)).toThrow('transferLegIndex 0');
  });
});

describe('findFallbackItinerary', () => {
  const trips = [FIRST_BUS, { calls: ['B 08:35', 'C 09:00'] }, { calls: ['B 12:00', 'C 12:30'] }];

  it('gives the next way from the transfer stop', () => {
    expect(formatLegs(planConnection({ trips }).fallback!)).toEqual(['bus B C 12:00-12:30']);
  });

  it('is null when the missed bus is the last', () => {
    expect(planConnection({ trips: trips.slice(0, 2) }).fallback).toBeNull();
  });

  it('does not chase the missed bus to a later stop', () => {
    const { fallback } = planConnection({
      stops: [
        { id: 'B', eastMeters: 0 },
        { id: 'X', eastMeters: 300 },
      ],
      trips: [FIRST_BUS, { calls: ['B 08:35', 'X 08:50', 'C 09:00'] }, { calls: ['B 08:38', 'C 09:30'] }],
    });
    expect(formatLegs(fallback!)).toEqual(['bus B C 08:38-09:30']);
  });

  it('can be found and described with the original query', () => {
    const { timetable, fallback } = planConnection({ trips });
    expect(findItinerary(timetable, query, fallback!.id)).toEqual(fallback);
    expect(describeItinerary(timetable, query, fallback!)).toMatchObject({
      originName: 'B',
      destinationName: 'C',
    });
  });
});
