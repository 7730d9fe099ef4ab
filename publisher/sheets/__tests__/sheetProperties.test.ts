import fc from 'fast-check';

import { formatServiceTime } from '../../../lib/timetable/clockTime';
import {
  BASE_FILES,
  buildSheets,
  buildValidSheets,
  createTable,
  describeTrips,
  TABLE_FILE,
  type SourceFiles,
} from '../../__tests__/sheetFixture';

const SEED = 20270111;

const FULL_FILES: Record<string, string> = {
  ...BASE_FILES,
  'places.csv': 'name,kind,lat,lon,aliases,stops,position\nVila,town,38.445,-28.3,Town,Alfa|Bravo,',
  'periods.csv': 'name,from,to\nterm,2027-01-04,2027-02-28',
  [TABLE_FILE]: createTable(
    'Valid to,2027-03-15',
    'Headsign,Centre,',
    'Days,Mon-Fri term,Sun+hol',
    'Alfa,07:30,23:50',
    'Bravo,,-',
    'São Carlos,08:10,00:20',
  ),
};

const fileArbitrary = fc.constantFrom(...Object.keys(FULL_FILES));
const cellArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '-',
    '"',
    ',',
    ';',
    '\n',
    '~',
    '|',
    '0',
    '-0',
    '1e999',
    '00:00',
    '47:59',
    '99:00',
    'hol',
    '__proto__',
  ),
  fc.constantFrom('2000-01-01', '2027-03-31', '2029-12-31', '0000-00-00', '90', '-180'),
  fc.constantFrom(...Object.values(FULL_FILES).flatMap((content) => content.split(/[,\n]/))),
  fc.string({ unit: 'binary', maxLength: 8 }),
);

/** `buildDataset` ends with the app's validator. A source must fail earlier, with the file that caused it. */
async function expectDatasetOrClearError(overrides: SourceFiles): Promise<void> {
  const { dataset, errors } = await buildSheets({ ...FULL_FILES, ...overrides });
  expect(dataset === null).toBe(errors.length > 0);
  for (const error of errors) expect(error).toMatch(/^[\w/]+\.csv(:\d+)?: error: \S/);
}

describe('any input gives a valid dataset or a clear error', () => {
  it('holds for the unchanged sheets', async () => {
    expect((await buildSheets(FULL_FILES)).errors).toEqual([]);
  });

  it('holds when cells are replaced', async () => {
    const editsArbitrary = fc.array(fc.tuple(fc.nat(), cellArbitrary), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(fileArbitrary, editsArbitrary, (file, edits) => {
      // Separators are kept at the odd indexes.
      const parts = FULL_FILES[file].split(/([,\n])/);
      for (const [index, cell] of edits) parts[(index % Math.ceil(parts.length / 2)) * 2] = cell;
      return expectDatasetOrClearError({ [file]: parts.join('') });
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  it('holds when rows are deleted, repeated and reordered', async () => {
    const property = fc.asyncProperty(
      fileArbitrary,
      fc.array(fc.nat(), { maxLength: 12 }),
      (file, indexes) => {
        const rows = FULL_FILES[file].split('\n');
        return expectDatasetOrClearError({
          [file]: indexes.map((index) => rows[index % rows.length]).join('\n'),
        });
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 50 });
  });

  it('holds when a file is cut and continues with arbitrary bytes', async () => {
    const property = fc.asyncProperty(fileArbitrary, fc.nat(200), fc.uint8Array(), (file, length, bytes) =>
      expectDatasetOrClearError({
        [file]: Buffer.concat([Buffer.from(FULL_FILES[file]).subarray(0, length), bytes]),
      }),
    );
    await fc.assert(property, { seed: SEED, numRuns: 50 });
  });
});

it('publishes the typed times in any accepted spelling', async () => {
  const spellingArbitrary = fc.constantFrom(
    (time: string) => time,
    (time: string) => `${time}:00`,
    (time: string) => time.replace(/^0/, ''),
    (time: string) => ` ${time.replace(':', 'H')} `,
  );
  const property = fc.asyncProperty(
    fc.nat(1700),
    fc.nat(200),
    spellingArbitrary,
    fc.constantFrom(',', ';', '\t'),
    async (startMinutes, durationMinutes, spellTime, delimiter) => {
      const [start, end] = [startMinutes, startMinutes + durationMinutes].map(formatServiceTime);
      const table = createTable('Days,Tue', `Alfa,${spellTime(start)}`, `Bravo,${spellTime(end)}`);
      const dataset = await buildValidSheets({ [TABLE_FILE]: table.replaceAll(',', delimiter) });
      expect(describeTrips(dataset, '2027-01-12')).toEqual([`alfa ${start}, bravo ${end}`]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
