import {
  CALENDAR_HEADER,
  DEFAULT_FEED,
  importFeed,
  readFeed,
  STOP_TIMES_HEADER,
  type FeedLines,
} from './feedBuilder';

const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs,exact_times';

/** Lists each call as "stop departure", with "~" before an estimated time. */
async function listCalls(overrides: FeedLines): Promise<string[]> {
  const { dataset, errors } = await importFeed(overrides);
  expect(errors).toEqual([]);
  return dataset!.stopTimes.map(
    ({ stopId, departure, timeSource }) =>
      `${stopId} ${timeSource === 'official' ? '' : '~'}${departure.slice(0, 5)}`,
  );
}

function createTripRows(tripId: string, stopIds: string): string[] {
  return [...stopIds].map((stopId, index) => `${tripId},0${index}:00:00,0${index}:00:00,${stopId},${index}`);
}

describe('stop times', () => {
  it('orders calls by numeric stop_sequence', async () => {
    const rows = ['T,8:20:00,8:20:00,C,100', 'T,8:00:00,8:00:00,A,9', 'T,8:10:00,8:10:00,B,20'];
    expect(await listCalls({ 'stop_times.txt': [STOP_TIMES_HEADER, ...rows] })).toEqual([
      'A 08:00',
      'B ~08:10',
      'C 08:20',
    ]);
  });

  it('keeps times past 24:00 and rounds seconds down', async () => {
    const rows = ['T,23:50:59,23:50:59,A,1', 'T,24:10:30,24:10:30,C,2'];
    expect(await listCalls({ 'stop_times.txt': [STOP_TIMES_HEADER, ...rows] })).toEqual([
      'A 23:50',
      'C 24:10',
    ]);
  });

  it('interpolates a blank time by distance', async () => {
    const rows = ['T,08:00:00,08:00:00,A,1', 'T,,,B,2', 'T,08:22:00,08:22:00,C,3'];
    expect(await listCalls({ 'stop_times.txt': [STOP_TIMES_HEADER, ...rows] })).toContain('B ~08:05');
  });

  it('marks a terminus time with timepoint 0 as estimated', async () => {
    const rows = ['T,08:00:00,08:00:00,A,1,', 'T,08:20:00,08:20:00,C,2,0'];
    const calls = await listCalls({ 'stop_times.txt': [`${STOP_TIMES_HEADER},timepoint`, ...rows] });
    expect(calls).toEqual(['A 08:00', 'C ~08:20']);
  });

  it('forbids boarding and alighting only for type 1', async () => {
    const rows = ['T,8:00:00,8:00:00,A,1,3,1', 'T,8:10:00,8:10:00,B,2,1,3', 'T,8:20:00,8:20:00,C,3'];
    const { trips } = await readFeed({
      'stop_times.txt': [`${STOP_TIMES_HEADER},pickup_type,drop_off_type`, ...rows],
    });
    expect(trips[0].calls).toMatchObject([
      { pickupAllowed: true, dropOffAllowed: false },
      { pickupAllowed: false, dropOffAllowed: true },
      { pickupAllowed: true, dropOffAllowed: true },
    ]);
  });

  it('accepts a byte-order mark, CRLF, quotes, and extra columns in any order', async () => {
    const lines = [
      '\uFEFFstop_sequence,x_note,stop_id,departure_time,arrival_time,trip_id\r',
      '1,"a, b",A,08:00:00,08:00:00,T\r',
      '\r',
      '2,,"C", 08:20:00 ,08:20:00,T\r',
    ];
    expect(await listCalls({ 'stop_times.txt': lines })).toEqual(['A 08:00', 'C 08:20']);
  });
});

describe('frequencies', () => {
  it('departs at each headway before end_time, and not at the times of the template', async () => {
    const calls = await listCalls({ 'frequencies.txt': [FREQUENCIES_HEADER, 'T,06:00:00,07:00:00,1800,1'] });
    expect(calls).toEqual(['A 06:00', 'B ~06:10', 'C 06:20', 'A 06:30', 'B ~06:40', 'C 06:50']);
  });

  it('marks every time as estimated without exact_times', async () => {
    const calls = await listCalls({ 'frequencies.txt': [FREQUENCIES_HEADER, 'T,06:00:00,06:10:00,1800,'] });
    expect(calls).toEqual(['A ~06:00', 'B ~06:10', 'C ~06:20']);
  });

  it('aligns start_time with the departure from the first stop', async () => {
    const calls = await listCalls({
      'stop_times.txt': [STOP_TIMES_HEADER, 'T,07:55:00,08:00:00,A,1', 'T,08:20:00,08:20:00,C,2'],
      'frequencies.txt': [FREQUENCIES_HEADER, 'T,00:00:00,00:10:00,1800,1'],
    });
    expect(calls).toEqual(['A 00:00', 'C 00:20']);
  });
});

describe('directions', () => {
  const stops = [
    ...DEFAULT_FEED['stops.txt'],
    'a,Alfa,38.4701,-28.44',
    'c,Charlie,38.4701,-28.40',
    'N,North,38.50,-28.44',
  ];

  it.each([
    ['a short turn', '', 'BC', 0],
    ['the reverse trip', '', 'CBA', 1],
    ['the reverse trip through the opposite stops', '', 'ca', 1],
    ['a branch from the start', '', 'AN', 0],
    ['a branch to the start', '', 'NA', 1],
    ['the reverse of a trip in direction 1', '1', 'CA', 0],
  ])('infers the direction of %s', async (_, mainDirection, stopIds, expectedDirection) => {
    const { trips } = await readFeed({
      'stops.txt': stops,
      'trips.txt': ['route_id,service_id,trip_id,direction_id', `R,S,T,${mainDirection}`, 'R,S,U,'],
      'stop_times.txt': [STOP_TIMES_HEADER, ...createTripRows('T', 'ABC'), ...createTripRows('U', stopIds)],
    });
    expect(trips.map((trip) => trip.directionId)).toEqual([Number(mainDirection), expectedDirection]);
  });
});

describe('headsigns', () => {
  it.each([
    ['trip_headsign', 'MADALENA', 'Lajes', 'Madalena'],
    ['the first stop_headsign', '', 'Lajes', 'Lajes'],
    ['the last stop', '', '', 'Charlie'],
  ])('uses %s', async (_, tripHeadsign, stopHeadsign, expectedHeadsign) => {
    const { dataset } = await importFeed({
      'trips.txt': ['route_id,service_id,trip_id,trip_headsign', `R,S,T,${tripHeadsign}`],
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},stop_headsign`,
        `T,8:00:00,,A,1,${stopHeadsign}`,
        'T,8:20:00,,C,2',
      ],
    });
    expect(dataset?.trips[0].headsign).toBe(expectedHeadsign);
  });
});

it('drops and reports a duplicate trip and an unserved stop', async () => {
  const { dataset, notes } = await importFeed({
    'trips.txt': [...DEFAULT_FEED['trips.txt'], 'R,S,U'],
    'stop_times.txt': [STOP_TIMES_HEADER, ...createTripRows('T', 'AC'), ...createTripRows('U', 'AC')],
  });
  expect([dataset?.trips.length, dataset?.stops.length]).toEqual([1, 2]);
  expect(notes).toEqual([
    expect.stringMatching(/^trips.txt:3: .*duplicate/),
    expect.stringMatching(/^stops.txt:3: /),
  ]);
});

it('infers the weekdays of a service whose calendar.txt row has none', async () => {
  const { dataset } = await importFeed({
    'calendar.txt': [CALENDAR_HEADER, 'S,0,0,0,0,0,0,0,20270104,20270228'],
    'calendar_dates.txt': ['service_id,date,exception_type', 'S,20270105,1', 'S,20270112,1', 'S,20270119,1'],
  });
  expect(dataset?.services).toMatchObject([{ operatingWeekdays: [2], exceptions: [] }]);
});
