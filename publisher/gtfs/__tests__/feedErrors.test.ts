import { CALENDAR_HEADER, DEFAULT_FEED, importFeed, STOP_TIMES_HEADER, type FeedLines } from './feedBuilder';

const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';

function appendRow(file: keyof typeof DEFAULT_FEED, row: string): FeedLines {
  return { [file]: [...DEFAULT_FEED[file], row] };
}

function replaceText(file: keyof typeof DEFAULT_FEED, text: string, replacement: string): FeedLines {
  return { [file]: DEFAULT_FEED[file].map((line) => line.replace(text, replacement)) };
}

describe('one fault gives one error, with its file, line and value', () => {
  it.each<[string, FeedLines, string, string]>([
    ['a malformed time', replaceText('stop_times.txt', 'T,08:00:00', 'T,8h00'), 'stop_times.txt:2', '8h00'],
    [
      'a time from 48:00',
      replaceText('stop_times.txt', '08:20:00,C', '48:00:00,C'),
      'stop_times.txt:4',
      '48:00:00',
    ],
    ['a repeated stop_sequence', replaceText('stop_times.txt', 'C,3', 'C,2'), 'stop_times.txt:4', '2'],
    ['an unknown trip', appendRow('stop_times.txt', 'X,09:00:00,09:00:00,A,1'), 'stop_times.txt:5', 'X'],
    ['an unknown stop', replaceText('stop_times.txt', ',B,', ',X,'), 'stop_times.txt:3', 'X'],
    ['a missing column', replaceText('stop_times.txt', 'stop_id', 'stop'), 'stop_times.txt:1', 'trip_id'],
    ['a duplicate column', replaceText('trips.txt', 'trip_id', 'trip_id,trip_id'), 'trips.txt:1', 'trip_id'],
    ['decimal commas', replaceText('stops.txt', '38.47,-28.43', '38,47,-28,43'), 'stops.txt:3', '-28'],
    ['a repeated trip_id', appendRow('trips.txt', 'R,S,T'), 'trips.txt:3', 'T'],
    ['an unknown service', appendRow('trips.txt', 'R,X,U'), 'trips.txt:3', 'X'],
    [
      'a latitude out of range',
      replaceText('stops.txt', 'Bravo,38.47', 'Bravo,138.47'),
      'stops.txt:3',
      '138.47',
    ],
    ['a stop without a position', replaceText('stops.txt', '38.47,-28.43', ','), 'stops.txt:3', 'B'],
    ['an overlong name', replaceText('stops.txt', 'Bravo', 'b'.repeat(501)), 'stops.txt:3', 'bbb'],
    ['a route without a name', replaceText('routes.txt', '1,Alfa - Charlie', ','), 'routes.txt:2', 'R'],
    ['a date that does not exist', replaceText('calendar.txt', '0228', '0229'), 'calendar.txt:2', '20270229'],
    [
      'a reversed date range',
      replaceText('calendar.txt', '20270228', '20260228'),
      'calendar.txt:2',
      '2027-01-04',
    ],
    [
      'a date that is added and removed',
      { 'calendar_dates.txt': ['service_id,date,exception_type', 'S,20270105,1', 'S,20270105,2'] },
      'calendar_dates.txt:3',
      'S 2027-01-05',
    ],
    [
      'an unknown parent station',
      {
        'stops.txt': [
          'stop_id,stop_name,stop_lat,stop_lon,parent_station',
          ...DEFAULT_FEED['stops.txt'].slice(1),
          'D,Delta,38.47,-28.3,X',
        ],
      },
      'stops.txt:5',
      'X',
    ],
    [
      'an unknown shape',
      {
        'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,S,T,X'],
        'shapes.txt': ['shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence'],
      },
      'trips.txt:2',
      'X',
    ],
    [
      'a zero headway',
      { 'frequencies.txt': [FREQUENCIES_HEADER, 'T,8:00:00,9:00:00,0'] },
      'frequencies.txt:2',
      '0',
    ],
    [
      'an empty interval',
      { 'frequencies.txt': [FREQUENCIES_HEADER, 'T,9:00:00,9:00:00,60'] },
      'frequencies.txt:2',
      '09:00:00',
    ],
    [
      'overlapping intervals',
      { 'frequencies.txt': [FREQUENCIES_HEADER, 'T,8:30:00,10:00:00,600', 'T,8:00:00,9:00:00,600'] },
      'frequencies.txt:2',
      '08:30:00',
    ],
  ])('%s', async (_, overrides, location, value) => {
    const { dataset, errors } = await importFeed(overrides);
    expect(dataset).toBeNull();
    expect(errors).toEqual([expect.stringMatching(`^${location}: error: .*: "${value}`)]);
  });
});

it('reports the faults of several files in one run', async () => {
  const { errors } = await importFeed({
    ...appendRow('stops.txt', 'D,Delta,north,-28.3'),
    ...appendRow('calendar.txt', 'W,yes,0,0,0,0,0,0,20270104,20270228'),
    ...replaceText('stop_times.txt', '08:20:00,08:20:00', '07:00:00,07:00:00'),
  });
  expect(errors.map((error) => error.split(': ')[0])).toEqual([
    'stops.txt:5',
    'calendar.txt:3',
    'stop_times.txt:4',
  ]);
});

it('reads on after a malformed file, without reporting references to it', async () => {
  const { errors } = await importFeed({
    ...replaceText('agency.txt', ',', ';'),
    ...replaceText('stops.txt', ',', ';'),
    ...replaceText('routes.txt', ',3', ',bus'),
  });
  expect(errors.map((error) => error.split(': ')[0])).toEqual([
    'agency.txt:1',
    'stops.txt:1',
    'routes.txt:2',
  ]);
});

it.each<[string, FeedLines, RegExp]>([
  ['an empty optional file', { 'calendar_dates.txt': [] }, /^calendar_dates.txt: .*empty/],
  ['a misnamed optional file', { 'Calendar_Dates.csv': [] }, /^Calendar_Dates.csv: .*"calendar_dates.txt"$/],
  ['a feed without an agency', { 'agency.txt': ['agency_name'] }, /^agency.txt: .*no agency/],
])('refuses %s', async (_, overrides, expectedMessage) => {
  expect((await importFeed(overrides)).errors).toEqual([expect.stringMatching(expectedMessage)]);
});

it('refuses a feed whose files have no rows', async () => {
  const { errors } = await importFeed({
    'calendar.txt': [CALENDAR_HEADER],
    'trips.txt': DEFAULT_FEED['trips.txt'].slice(0, 1),
    'stop_times.txt': [STOP_TIMES_HEADER],
  });
  expect(errors).toEqual([expect.stringContaining('no trip runs')]);
});

describe('warnings', () => {
  it.each<[string, FeedLines]>([
    ['route_type is not a bus', replaceText('routes.txt', ',3', ',4')],
    ['agency_timezone is not Atlantic/Azores', replaceText('agency.txt', 'Atlantic/Azores', 'Europe/Lisbon')],
    ['Omitted an invalid agency_url', replaceText('agency.txt', 'https://', 'ftp://')],
    ['the feed has no shapes.txt', { 'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,S,T,X'] }],
    [
      'removed from a service that is not in calendar.txt',
      { 'calendar_dates.txt': ['service_id,date,exception_type', 's,20270105,2'] },
    ],
    [
      'pickup_type 2',
      { 'stop_times.txt': [`${STOP_TIMES_HEADER},pickup_type`, 'T,8:00:00,,A,1,2', 'T,8:20:00,,C,2'] },
    ],
  ])('publishes with the warning "%s"', async (message, overrides) => {
    const { dataset, warnings } = await importFeed(overrides);
    expect(dataset).not.toBeNull();
    expect(warnings).toContainEqual(expect.stringContaining(message));
  });
});
