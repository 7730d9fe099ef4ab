import fc from 'fast-check';

import { buildDataset } from '../../../tests/builders/datasetBuilder';
import { mutateJson } from '../../../tests/builders/jsonMutation';
import { datasetSchema, MAX_STOP_TIME_COUNT, type Dataset } from '../datasetSchema';
import { DatasetValidationError, validateDataset } from '../datasetValidation';
import { createTimetable } from '../timetable';

function createValidDataset(): Dataset {
  return buildDataset({
    places: [{ id: 'town', stopIds: ['A'] }],
    trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:20'] }, { calls: ['C 23:50', 'A 24:20'] }],
  });
}

const INVALID_CASES: [name: string, edit: (dataset: Dataset) => unknown, expectedMessage: string][] = [
  ['a malformed time', ({ stopTimes }) => (stopTimes[1].departure = '8:10'), 'stopTimes[1].departure'],
  ['a latitude out of range', ({ stops }) => (stops[2].lat = 91), 'stops[2].lat'],
  ['a missing table', (dataset) => Reflect.deleteProperty(dataset, 'trips'), 'trips: Invalid input'],
  ['a version that is a path', ({ island }) => (island.datasetVersion = '../x'), 'island.datasetVersion'],
  ['a reversed window', ({ island }) => (island.validTo = '2026-01-01'), 'is before validFrom'],
  ['a wrong stop count', ({ island }) => island.stopCount++, 'island.stopCount'],
  ['a wrong route count', ({ island }) => island.routeCount++, 'island.routeCount'],
  ['a stop of another island', ({ stops }) => (stops[0].islandId = 'faial'), 'stops[0].islandId'],
  ['a duplicate stop id', ({ stops }) => (stops[1].id = 'A'), 'stops[1].id: duplicate id "A"'],
  ['a duplicate trip id', ({ trips }) => (trips[1].id = 'trip-1'), 'trips[1].id: duplicate'],
  ['a place with an unknown stop', ({ places }) => places[0].stopIds.push('X'), 'unknown stop "X"'],
  ['an unknown route', ({ trips }) => (trips[0].routeId = 'X'), 'unknown route "X"'],
  ['an unknown service', ({ trips }) => (trips[0].serviceId = 'X'), 'unknown service "X"'],
  ['a call at an unknown stop', ({ stopTimes }) => (stopTimes[1].stopId = 'X'), 'unknown stop "X"'],
  ['a reversed service period', ({ services }) => (services[0].endDate = '2026-01-01'), 'before startDate'],
  ['a weekday service on Sundays', ({ services }) => (services[0].operatingWeekdays = [7]), 'weekday 7'],
  [
    'two exceptions on one date',
    ({ services }) =>
      services[0].exceptions.push({ date: '2027-05-01', added: true }, { date: '2027-05-01', added: false }),
    'duplicate date 2027-05-01',
  ],
  ['a repeated sequence', ({ stopTimes }) => (stopTimes[1].sequence = 0), 'sequence 0 after sequence 0'],
  ['a time that goes back', ({ stopTimes }) => (stopTimes[1].departure = '07:59:00'), 'previous departure'],
  [
    'a departure before the arrival',
    ({ stopTimes }) => (stopTimes[1].arrival = '08:11:00'),
    'before its arrival',
  ],
  [
    'an official time mid-trip',
    ({ stopTimes }) => (stopTimes[1].timeSource = 'official'),
    'between its first',
  ],
  ['an official time off a terminus', ({ stops }) => (stops[0].isTerminus = false), 'not a terminus'],
  ['a trip with one call', ({ stopTimes }) => stopTimes.pop(), 'expected at least 2'],
  ['stop times out of trip order', ({ trips }) => trips.reverse(), 'in trip order'],
  ['stop times of an unknown trip', ({ trips }) => trips.pop(), 'trip "trip-2" is unknown'],
];

describe('validateDataset', () => {
  it('returns a valid dataset unchanged', async () => {
    await expect(validateDataset(createValidDataset())).resolves.toEqual(createValidDataset());
  });

  it.each(INVALID_CASES)('rejects %s and names it', async (_name, edit, expectedMessage) => {
    const dataset = createValidDataset();
    edit(dataset);
    await expect(validateDataset(dataset)).rejects.toMatchObject({
      code: 'invalid',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('reports an unknown format version before any shape problem', async () => {
    await expect(validateDataset({ formatVersion: 2 })).rejects.toMatchObject({ code: 'unsupportedFormat' });
  });

  it('refuses too many stop times without reading them', async () => {
    const dataset = { ...createValidDataset(), stopTimes: new Array(MAX_STOP_TIME_COUNT + 1) };
    await expect(validateDataset(dataset)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  it('yields to the event loop between chunks, with increasing progress', async () => {
    const dataset = buildDataset({ trips: Array(4000).fill({ calls: ['A 08:00', 'B 08:10'] }) });
    const fractions: number[] = [];
    let reportCountAtTimer = 0;
    setTimeout(() => (reportCountAtTimer = fractions.length), 0);

    await validateDataset(dataset, (fraction) => fractions.push(fraction));

    expect(reportCountAtTimer).toBe(1);
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('reports progress while it checks the references of the stop times', async () => {
    const dataset = buildDataset({ trips: Array(20).fill({ calls: Array(2000).fill('A 08:00') }) });
    const fractions: number[] = [];

    await validateDataset(dataset, (fraction) => fractions.push(fraction));

    expect(fractions.filter((fraction) => fraction > 0.9 && fraction < 1)).toHaveLength(1);
  });

  it('gives a loadable dataset or a validation error for any input', async () => {
    const inputs = fc.oneof(fc.jsonValue(), { arbitrary: mutateJson(createValidDataset()), weight: 9 });
    const property = fc.asyncProperty(inputs, async (input) => {
      const result = await validateDataset(input).catch((error: unknown) => error);
      if (result instanceof DatasetValidationError) return expect(result.message).not.toBe('');
      const { calls } = createTimetable(datasetSchema.parse(result));
      expect([...calls.stopIndexes]).not.toContain(-1);
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
