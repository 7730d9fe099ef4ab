import { DEFAULT_FEED, importFeed, readFeed } from './feedBuilder';

const STATION_HEADER = 'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station';

describe('stops', () => {
  it('keeps a zero-padded id', async () => {
    const { stops } = await readFeed({
      'stops.txt': [DEFAULT_FEED['stops.txt'][0], '007,Alfa,38.47,-28.44'],
    });
    expect(stops[0].id).toBe('007');
  });

  it('keeps the original of a reformatted name as an alias', async () => {
    const { stops } = await readFeed({
      'stops.txt': [DEFAULT_FEED['stops.txt'][0], 'A,STA.  LUZIA,38.47,-28.44'],
    });
    expect(stops[0]).toMatchObject({ name: 'Santa Luzia', aliases: ['STA. LUZIA'] });
  });

  it('names platforms after their station, and omits the station and its entrances', async () => {
    const { stops } = await readFeed({
      'stops.txt': [
        STATION_HEADER,
        'A,Cais 1,38.471,-28.44,0,P',
        'B,,,,,P',
        'P,Terminal,38.47,-28.44,1,',
        'E,Porta,38.47,-28.44,2,P',
      ],
    });
    expect(stops).toMatchObject([
      { id: 'A', name: 'Terminal', aliases: ['Cais 1'], lat: 38.471 },
      { id: 'B', name: 'Terminal', aliases: [], lat: 38.47 },
    ]);
  });
});

describe('routes', () => {
  it('substitutes one name for the other and normalises the colour', async () => {
    const { routes } = await readFeed({
      'routes.txt': ['route_id,route_short_name,route_long_name,route_color', 'R,1,,00a7e2', 'Q,,Costa,'],
    });
    expect(routes).toMatchObject([
      { shortName: '1', longName: '1', color: '00A7E2' },
      { shortName: 'Costa', longName: 'Costa', color: null },
    ]);
  });

  it('orders, simplifies and rounds the shape', async () => {
    const { routes } = await readFeed({
      'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,S,T,H'],
      'shapes.txt': [
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
        'H,38.48,-28.4000012,10',
        'H,38.47,-28.44,1',
        'H,38.47001,-28.42,2',
        'H,38.47,-28.40,3',
      ],
    });
    expect(routes[0].shape).toEqual([
      [38.47, -28.44],
      [38.47, -28.4],
      [38.48, -28.4],
    ]);
  });
});

describe('provenance', () => {
  it('credits the agency of a bare feed, and claims no check', async () => {
    expect((await importFeed()).dataset?.provenance).toEqual({
      source: 'GTFS feed: Pico Bus',
      credit: 'Pico Bus',
      operatorContact: { website: 'https://example.org' },
      validToSetBy: 'operator',
      isSample: false,
    });
  });

  it('takes the publisher, credits and window from feed_info.txt and attributions.txt', async () => {
    const { dataset } = await importFeed({
      'feed_info.txt': [
        'feed_publisher_name,feed_version,feed_start_date,feed_end_date',
        'Open Data,7,20270111,20270131',
      ],
      'attributions.txt': ['organization_name', 'Mappers'],
    });
    expect(dataset).toMatchObject({
      island: { operatorName: 'Pico Bus', validFrom: '2027-01-11', validTo: '2027-01-31' },
      provenance: { source: 'GTFS feed: Open Data, version 7', credit: 'Open Data; Mappers' },
    });
  });

  it('names every agency and gives no contact when there are several', async () => {
    const { metadata } = await readFeed({
      'agency.txt': [...DEFAULT_FEED['agency.txt'], 'Costa Bus,https://example.com'],
    });
    expect([metadata.operatorName, metadata.provenance.operatorContact]).toEqual(['Pico Bus; Costa Bus', {}]);
  });
});
