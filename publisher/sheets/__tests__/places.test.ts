import {
  buildSheets,
  buildSource,
  buildValidSheets,
  createIslandSheet,
  writeFiles,
  type SourceFiles,
} from '../../__tests__/sheetFixture';

const HEADER = 'name,kind,lat,lon,aliases,stops,position';

const FEED_FILES: SourceFiles = {
  'agency.txt': 'agency_name,agency_url,agency_timezone\nFeed Buses,https://example.org,Atlantic/Azores',
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    '001,Alfa (Igreja),38.44,-28.3',
    '002,Alfa (Escola),38.443,-28.3',
    '003,Bravo,38.48,-28.3',
  ].join('\n'),
  'routes.txt': 'route_id,route_short_name,route_long_name,route_type\nr,1,Coast,3',
  'trips.txt': 'route_id,service_id,trip_id\nr,s,t',
  'stop_times.txt': [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
    't,07:00:00,07:00:00,001,1',
    't,07:05:00,07:05:00,002,2',
    't,07:30:00,07:30:00,003,3',
  ].join('\n'),
  'calendar.txt': [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    's,1,1,1,1,1,0,0,20270101,20270331',
  ].join('\n'),
  'calendar_dates.txt': 'service_id,date,exception_type\ns,20270216,2',
};

async function buildFeed(sideSheets: SourceFiles) {
  const { dataset, errors } = await buildSource(writeFiles({ ...FEED_FILES, ...sideSheets }));
  expect(errors).toEqual([]);
  return dataset!;
}

describe('places.csv', () => {
  it('resolves listed stops by name or id', async () => {
    const { places } = await buildValidSheets({
      'places.csv': `${HEADER}\nVila Nova,Town,38.445,-28.3,New Town | Vila,Alfa|bravo,`,
    });
    expect(places).toEqual([
      {
        id: 'vila-nova',
        name: 'Vila Nova',
        aliases: ['New Town', 'Vila'],
        kind: 'town',
        lat: 38.445,
        lon: -28.3,
        stopIds: ['alfa', 'bravo'],
      },
    ]);
  });

  it('keeps the mark on an estimated position', async () => {
    const { places } = await buildValidSheets({
      'places.csv': `${HEADER}\nCave,sight,38.445,-28.3,,,estimated`,
    });
    expect(places).toMatchObject([{ stopIds: [], isPositionEstimated: true }]);
  });

  it('reports an unknown stop', async () => {
    const { errors } = await buildSheets({ 'places.csv': `${HEADER}\nVila,town,38.445,-28.3,,Delta,` });
    expect(errors).toEqual(['places.csv:2: error: Unknown stop: "Delta"']);
  });

  it('warns about a listed stop that is far from its place', async () => {
    const { warnings } = await buildSheets({ 'places.csv': `${HEADER}\nVila,town,38.52,-28.32,,Alfa,` });
    expect(warnings).toEqual([expect.stringMatching(/^places.csv:2: .*"Alfa in Vila"$/)]);
  });
});

describe('sheets beside a GTFS feed', () => {
  it('takes the provenance from island.csv and the window from the feed', async () => {
    const { island, provenance } = await buildFeed({
      'island.csv': createIslandSheet({ 'valid from': '', 'valid to': '' }),
    });
    expect(island).toMatchObject({
      operatorName: 'Test Buses',
      validFrom: '2027-01-01',
      validTo: '2027-03-31',
    });
    expect(provenance).toMatchObject({ source: 'Printed table', checkedOn: '2026-12-15' });
  });

  it('replaces a generated place of the same name and keeps its stops', async () => {
    const { places } = await buildFeed({ 'places.csv': `${HEADER}\nAlfa,town,38.441,-28.3,Capital,,` });
    expect(places.filter((place) => place.name === 'Alfa')).toMatchObject([
      { kind: 'town', aliases: ['Capital'], stopIds: ['001', '002'] },
    ]);
  });

  it("names the feed's exceptions from holidays.csv", async () => {
    const { services } = await buildFeed({
      'holidays.csv': 'date,name\n2027-02-16,Feriado\n2027-02-17,Other',
    });
    expect(services[0].exceptions).toEqual([{ date: '2027-02-16', added: false, label: 'Feriado' }]);
  });

  it('refuses a misnamed island.csv, which could mark the feed as a sample', async () => {
    const files = { ...FEED_FILES, 'Island.csv': createIslandSheet({ sample: 'yes' }) };
    const { errors } = await buildSource(writeFiles(files));
    expect(errors).toEqual([expect.stringMatching(/^Island.csv: .*"island.csv"$/)]);
  });

  it('refuses a directory with both tables and a feed', async () => {
    const { errors } = await buildSheets(FEED_FILES);
    expect(errors).toEqual([expect.stringContaining('Expected one source')]);
  });
});
