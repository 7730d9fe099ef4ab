import fc from 'fast-check';

import { addServiceDays, getIsoWeekday, isWithinValidity } from '../../../lib/timetable/calendar';
import { isServiceActive } from '../../../lib/timetable/serviceCalendar';
import { createNameFormatter } from '../nameFormatter';
import {
  buildFeedFiles,
  buildZip,
  CALENDAR_HEADER,
  DEFAULT_FEED,
  importFeed,
  importFiles,
  STOP_TIMES_HEADER,
} from './feedBuilder';

const RUN_OPTIONS = { seed: 20270111, numRuns: 150 };
const TEST_TIMEOUT_MILLISECONDS = 60_000;
const DATES = Array.from({ length: 45 }, (_, dayOffset) => addServiceDays('2027-03-01', dayOffset));

const FULL_FEED: Record<string, string[]> = {
  ...DEFAULT_FEED,
  'feed_info.txt': [
    'feed_publisher_name,feed_lang,feed_start_date,feed_end_date',
    'Open Data,pt,20270104,20270228',
  ],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station',
    'A,CAIS 1,38.47,-28.44,0,P',
    'B,S. MATEUS (R. NOVA),38.47,-28.43,,',
    'C,S. MATEUS (IGREJA),38.47,-28.42,,',
    'P,TERMINAL,38.47,-28.44,1,',
  ],
  'trips.txt': ['route_id,service_id,trip_id,direction_id,shape_id,trip_headsign', 'R,S,T,,H,'],
  'calendar_dates.txt': ['service_id,date,exception_type', 'S,20270109,1'],
  'frequencies.txt': ['trip_id,start_time,end_time,headway_secs,exact_times', 'T,06:00:00,06:10:00,300,1'],
  'shapes.txt': [
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
    'H,38.47,-28.44,1',
    'H,38.47,-28.42,2',
  ],
};

const cellArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(FULL_FEED).flatMap((lines) => lines.join(',').split(','))),
  fc.constantFrom('', '"', '-1', '1e999', '__proto__', '47:59:59', '00000101', '99991231', 'ÁÁ.', '((', '\n'),
  fc.string({ unit: 'binary', maxLength: 8 }),
);

function toFeedDate(date: string): string {
  return date.replaceAll('-', '');
}

/** A dataset has passed the app's validator. An error from that validator means that a reader check is missing. */
function expectDatasetOrError({ dataset, errors }: Awaited<ReturnType<typeof importFiles>>): void {
  expect(dataset === null).toBe(errors.length > 0);
  for (const error of errors) {
    expect(error).toMatch(/^\S+(:\d+)?: error: \w/);
    expect(error).not.toContain('The app would reject');
  }
}

jest.setTimeout(TEST_TIMEOUT_MILLISECONDS);

it('gives a valid dataset or a located error for any edited cells', async () => {
  const editArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(FULL_FEED)),
    fc.nat(),
    fc.nat(),
    cellArbitrary,
  );
  const property = fc.asyncProperty(fc.array(editArbitrary, { maxLength: 3 }), async (edits) => {
    const feed = { ...FULL_FEED };
    for (const [file, rowSeed, columnSeed, cell] of edits) {
      const rows = feed[file].map((line) => line.split(','));
      const row = rows[rowSeed % rows.length];
      row[columnSeed % row.length] = cell;
      feed[file] = rows.map((cells) => cells.join(','));
    }
    expectDatasetOrError(await importFeed(feed));
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('gives the original dataset or an error for any corrupt byte of a required zip entry', async () => {
  const zip = buildZip(buildFeedFiles());
  const expectedDataset = (await importFeed()).dataset;
  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (byteIndex, byte) => {
    const result = await importFiles({ 'feed.zip': Buffer.from(zip).fill(byte, byteIndex, byteIndex + 1) });
    expectDatasetOrError(result);
    expect([null, expectedDataset]).toContainEqual(result.dataset);
  });
  await fc.assert(property, RUN_OPTIONS);
});

it('runs a trip exactly once on each date of any calendar, and on no other date', async () => {
  const dateArbitrary = fc.constantFrom(...DATES);
  const weeklyArbitrary = fc.record({
    flags: fc.array(fc.boolean(), { minLength: 7, maxLength: 7 }),
    range: fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.sort()),
  });
  const exceptionsArbitrary = fc.dictionary(dateArbitrary, fc.boolean(), {
    maxKeys: DATES.length,
    size: 'max',
  });

  const property = fc.asyncProperty(
    fc.option(weeklyArbitrary, { freq: 3 }),
    exceptionsArbitrary,
    async (weekly, exceptions) => {
      const { dataset } = await importFeed({
        'calendar.txt': weekly && [
          CALENDAR_HEADER,
          ['S', ...weekly.flags.map(Number), ...weekly.range.map(toFeedDate)].join(),
        ],
        'calendar_dates.txt': [
          'service_id,date,exception_type',
          ...Object.entries(exceptions).map(([date, isAdded]) => `S,${toFeedDate(date)},${isAdded ? 1 : 2}`),
        ],
      });
      const matchesWeekly = (date: string) =>
        weekly?.flags[getIsoWeekday(date) - 1] && weekly.range[0] <= date && date <= weekly.range[1];
      const listTripDates = (serviceId: string) => {
        const service = dataset!.services.find(({ id }) => id === serviceId)!;
        return DATES.filter(
          (date) => isWithinValidity(date, dataset!.island) && isServiceActive(service, date),
        );
      };
      const tripDates = dataset?.trips.flatMap((trip) => listTripDates(trip.serviceId)) ?? [];
      expect(tripDates.sort()).toEqual(DATES.filter((date) => exceptions[date] ?? matchesWeekly(date)));
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('gives the same dataset for any order of stop_times.txt', async () => {
  const rows = DEFAULT_FEED['stop_times.txt'].slice(1);
  const expectedDataset = (await importFeed()).dataset;
  const property = fc.asyncProperty(
    fc.shuffledSubarray(rows, { minLength: rows.length }),
    async (shuffledRows) => {
      const { dataset } = await importFeed({ 'stop_times.txt': [STOP_TIMES_HEADER, ...shuffledRows] });
      expect(dataset).toEqual(expectedDataset);
    },
  );
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 10 });
});

it('never formats a name as an empty string', () => {
  const fragmentArbitrary = fc.constantFrom(
    'P.',
    'R.',
    'S.',
    'STº',
    'DA',
    'LAGOA',
    '1º',
    ' ',
    '(',
    ')',
    ' - ',
    '/',
    '.',
  );
  const nameArbitrary = fc.string({ unit: fragmentArbitrary, minLength: 1 });
  const property = fc.property(nameArbitrary, nameArbitrary, (name, otherName) => {
    const formatName = createNameFormatter({
      isPortuguese: true,
      localityNames: ['Lagoa'],
      stopNames: [otherName],
    });
    expect(formatName(name)).not.toBe('');
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 1000 });
});
