import { buildFeedFiles, buildZip, DEFAULT_FEED, importFiles, type FeedLines } from './feedBuilder';

const PLACES_HEADER = 'name,kind,lat,lon,stops';

/** Imports a zipped feed, whose first two stops form the village Monte, with `sheets` beside it. */
async function importWithSheets(sheets: Record<string, string[]>, overrides: FeedLines = {}) {
  const stops = DEFAULT_FEED['stops.txt'].map((line) => line.replace(/Alfa|Bravo/, 'Monte ($&)'));
  const sheetFiles = Object.entries(sheets).map(([file, lines]) => [file, Buffer.from(lines.join('\n'))]);
  const { dataset, errors } = await importFiles({
    'feed.zip': buildZip(buildFeedFiles({ 'stops.txt': stops, ...overrides })),
    ...Object.fromEntries(sheetFiles),
  });
  expect(errors).toEqual([]);
  return dataset!;
}

describe('sheets beside a feed', () => {
  it('replaces the provenance and keeps the window of the feed', async () => {
    const dataset = await importWithSheets({
      'island.csv': [
        'operator,Costa Bus',
        'source,Test feed',
        'credit,Nobody',
        'checked on,2027-01-02',
        'valid to set by,maintainer',
        'sample,yes',
      ],
    });
    expect(dataset.provenance).toMatchObject({
      source: 'Test feed',
      checkedOn: '2027-01-02',
      isSample: true,
    });
    expect(dataset.island).toMatchObject({ operatorName: 'Costa Bus', validFrom: '2027-01-04' });
  });

  it('adds a place that lists a GTFS stop id', async () => {
    const { places } = await importWithSheets({
      'places.csv': [PLACES_HEADER, 'Gruta,sight,38.47,-28.40,C'],
    });
    expect(places).toMatchObject([
      { name: 'Gruta', stopIds: ['C'] },
      { name: 'Monte', stopIds: ['A', 'B'] },
    ]);
  });

  it('gives the stops of a generated place to the place that replaces it', async () => {
    const { places } = await importWithSheets({
      'places.csv': [PLACES_HEADER, 'Monte,town,38.471,-28.435,'],
    });
    expect(places).toMatchObject([{ name: 'Monte', kind: 'town', lat: 38.471, stopIds: ['A', 'B'] }]);
  });

  it('labels the exception on a holiday', async () => {
    const { services } = await importWithSheets(
      { 'holidays.csv': ['date,name', '2027-02-09,Carnaval'] },
      { 'calendar_dates.txt': ['service_id,date,exception_type', 'S,20270209,2'] },
    );
    expect(services[0].exceptions).toEqual([{ date: '2027-02-09', added: false, label: 'Carnaval' }]);
  });
});
