import { MAX_DATASET_BYTES, MAX_STOP_TIME_COUNT } from '../../../lib/timetable/datasetSchema';
import {
  buildFeedFiles,
  buildZip,
  DEFAULT_FEED,
  importFeed,
  importFiles,
  STOP_TIMES_HEADER,
} from './feedBuilder';

function importZip(...parameters: Parameters<typeof buildZip>) {
  return importFiles({ 'feed.zip': buildZip(...parameters) });
}

function moveFiles(directory: string) {
  return Object.fromEntries(
    Object.entries(buildFeedFiles()).map(([file, content]) => [`${directory}${file}`, content]),
  );
}

describe('feed packaging', () => {
  it.each([
    ['at the root', buildFeedFiles()],
    ['in a directory, beside macOS metadata', { ...moveFiles('gtfs/'), ...moveFiles('__MACOSX/gtfs/._') }],
  ])('gives the same dataset as a directory for a zip with the files %s', async (_, files) => {
    const { dataset } = await importZip(files);
    expect(dataset).not.toBeNull();
    expect(dataset).toEqual((await importFeed()).dataset);
  });

  it('reads column names in any letter case', async () => {
    const { dataset } = await importFeed({
      'trips.txt': ['ROUTE_ID,service_id,trip_id,Direction_ID', 'R,S,T,1'],
    });
    expect(dataset?.trips[0].directionId).toBe(1);
  });

  it('refuses a zip with two feeds', async () => {
    const { errors } = await importZip({ ...moveFiles('summer/'), ...moveFiles('winter/') });
    expect(errors).toEqual(['feed.zip: error: The archive has two files of one name: "winter/agency.txt"']);
  });

  it('refuses a truncated zip', async () => {
    const { errors } = await importFiles({ 'feed.zip': buildZip(buildFeedFiles()).subarray(0, 300) });
    expect(errors).toEqual([expect.stringContaining('not a readable zip archive')]);
  });

  it('refuses an entry with a wrong CRC-32', async () => {
    const { errors } = await importZip(buildFeedFiles(), { checksum: 1 });
    expect(errors).toEqual(['agency.txt: error: The file cannot be read: "CRC-32 mismatch"']);
  });

  it('names every missing file', async () => {
    const { errors } = await importFeed({ 'routes.txt': null, 'calendar.txt': null });
    expect(errors).toEqual([expect.stringContaining('"routes.txt, calendar.txt or calendar_dates.txt"')]);
  });

  it('refuses a file that is not UTF-8', async () => {
    const stops = Buffer.from([...DEFAULT_FEED['stops.txt'], 'D,São João,38.47,-28.3'].join('\n'), 'latin1');
    const { errors } = await importFiles({ ...buildFeedFiles(), 'stops.txt': stops });
    expect(errors).toEqual([expect.stringMatching(/^stops.txt:5: error: The file is not UTF-8/)]);
  });
});

describe('feed limits', () => {
  it('refuses a zip that declares a file past the size limit', async () => {
    const { errors } = await importZip(buildFeedFiles(), { byteLength: MAX_DATASET_BYTES + 1 });
    expect(errors).toEqual([expect.stringContaining('exceeds the limit of 64 MB')]);
  });

  it('refuses an entry that expands past its declared size', async () => {
    const { errors } = await importZip(buildFeedFiles(), { byteLength: 10 });
    expect(errors).toEqual([expect.stringContaining('too many bytes')]);
  });

  it('refuses one stop time past the limit', async () => {
    const rows = 'T,,,A,1\r\n'.repeat(MAX_STOP_TIME_COUNT + 1);
    const { errors } = await importFeed({ 'stop_times.txt': [STOP_TIMES_HEADER, rows] });
    expect(errors).toEqual(['stop_times.txt:500002: error: The file exceeds the limit of 500000 rows']);
  });

  it('refuses an overlong line', async () => {
    const { errors } = await importFeed({ 'stop_times.txt': [STOP_TIMES_HEADER, ','.repeat(70_000)] });
    expect(errors).toEqual(['stop_times.txt:2: error: The line exceeds the limit of 65536 bytes']);
  });

  it('refuses frequencies that expand past the limit', async () => {
    const { errors } = await importFeed({
      'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'T,00:00:00,47:00:00,1'],
    });
    expect(errors).toEqual([
      expect.stringMatching(/^frequencies.txt:2: error: .* limit of 500000 stop times/),
    ]);
  });
});
