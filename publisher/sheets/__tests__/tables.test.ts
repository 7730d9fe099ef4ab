import {
  BASE_FILES,
  buildSheets,
  buildValidSheets,
  createTable,
  describeTrips,
  TABLE_FILE,
} from '../../__tests__/sheetFixture';

const TUESDAY = '2027-01-12';

async function readTrips(...rows: string[]): Promise<string[]> {
  return describeTrips(await buildValidSheets({ [TABLE_FILE]: createTable(...rows) }), TUESDAY);
}

async function readErrors(...rows: string[]): Promise<string[]> {
  return (await buildSheets({ [TABLE_FILE]: createTable(...rows) })).errors;
}

describe('table cells', () => {
  it('interpolates a blank by distance', async () => {
    expect(await readTrips('Days,Tue', 'Alfa,07:30', 'Bravo,', 'São Carlos,08:10')).toEqual([
      'alfa 07:30, bravo ~07:40, sao-carlos 08:10',
    ]);
  });

  it('rounds an interpolated time down', async () => {
    expect(await readTrips('Days,Tue', 'Alfa,07:30', 'Bravo,', 'São Carlos,07:37')).toEqual([
      'alfa 07:30, bravo ~07:31, sao-carlos 07:37',
    ]);
  });

  it('omits the call at a dash', async () => {
    expect(await readTrips('Days,Tue', 'Alfa,07:30', 'Bravo,–', 'São Carlos,08:10')).toEqual([
      'alfa 07:30, sao-carlos 08:10',
    ]);
  });

  it("marks a time at another trip's terminus as estimated", async () => {
    expect(
      await readTrips('Days,Tue,Tue', 'Alfa,07:30,-', 'Bravo,07:45,09:00', 'São Carlos,08:10,09:20'),
    ).toEqual(['alfa 07:30, bravo ~07:45, sao-carlos 08:10', 'bravo 09:00, sao-carlos 09:20']);
  });

  it('sets isTerminus only where a trip starts or ends', async () => {
    const { stops } = await buildValidSheets();
    expect(stops.map((stop) => stop.isTerminus)).toEqual([true, false, true]);
  });

  it("never publishes the maintainer's estimate as official", async () => {
    expect(await readTrips('Days,Tue', 'Alfa,07:30', 'Bravo,~07:45')).toEqual(['alfa 07:30, bravo ~07:45']);
  });

  it('keeps both visits of a loop', async () => {
    expect(
      await readTrips('Days,Tue', 'Alfa,07:00', 'Bravo,', 'São Carlos,', 'Bravo,', 'Alfa,07:40'),
    ).toEqual(['alfa 07:00, bravo ~07:05, sao-carlos ~07:20, bravo ~07:35, alfa 07:40']);
  });

  it('reads consecutive rows of one stop as its arrival and departure', async () => {
    const table = createTable('Days,Tue', 'Alfa,07:00', 'Bravo,07:10', 'Bravo,07:15', 'São Carlos,07:40');
    const { stopTimes } = await buildValidSheets({ [TABLE_FILE]: table });
    expect(stopTimes[1]).toMatchObject({ stopId: 'bravo', arrival: '07:10:00', departure: '07:15:00' });
  });

  it('continues a trip past midnight', async () => {
    expect(await readTrips('Days,Tue', 'Alfa,23:50', 'Bravo,00:05', 'São Carlos,00:30')).toEqual([
      'alfa 23:50, bravo ~24:05, sao-carlos 24:30',
    ]);
  });

  it.each(['', '-'])('takes the headsign "%s" from the last stop', async (headsign) => {
    const table = createTable(
      `Headsign,Centre,${headsign}`,
      'Days,Tue,Tue',
      'Alfa,07:00,08:00',
      'Bravo,07:10,08:10',
    );
    const { trips } = await buildValidSheets({ [TABLE_FILE]: table });
    expect(trips.map((trip) => trip.headsign)).toEqual(['Centre', 'Bravo']);
  });

  it('gives distinct ids to trips with the same start', async () => {
    const table = createTable('Days,Tue,Wed', 'Alfa,07:00,07:00', 'Bravo,07:10,07:12');
    const { trips } = await buildValidSheets({ [TABLE_FILE]: table });
    expect(trips.map((trip) => trip.id)).toEqual(['1:week', '2:week']);
  });

  it('numbers the trips by their start, with ids that sort as the numbers do', async () => {
    const hours = [19, 18, 17, 16, 15, 14, 13, 12, 11, 10];
    const createRow = (name: string, minutes: string) =>
      [name, ...hours.map((hour) => `${hour}:${minutes}`)].join();
    const table = createTable(`Days${',Tue'.repeat(10)}`, createRow('Alfa', '00'), createRow('Bravo', '10'));
    const { stopTimes } = await buildValidSheets({ [TABLE_FILE]: table });
    const findTripId = (time: string) => stopTimes.find(({ departure }) => departure === time)?.tripId;
    expect(['10:00:00', '19:00:00'].map(findTripId)).toEqual(['01:week', '10:week']);
  });
});

describe('table errors', () => {
  it.each([
    ['a decimal time', ['Days,Tue', 'Alfa,7.30', 'Bravo,08:00'], /:4: error: Expected a time .*"7\.30"$/],
    ['a 60th minute', ['Days,Tue', 'Alfa,07:60', 'Bravo,08:00'], /:4: error: Expected a time .*"07:60"$/],
    [
      'a blank first call',
      ['Days,Tue', 'Alfa,', 'Bravo,08:00', 'São Carlos,08:30'],
      /:4: .*need a time.*alfa/,
    ],
    ['a blank last call', ['Days,Tue', 'Alfa,07:30', 'Bravo,08:00', 'São Carlos'], /:6: .*need a time/],
    ['a decreasing time', ['Days,Tue', 'Alfa,13:30', 'Bravo,01:45'], /:5: .*backwards: "01:45 after 13:30/],
    ['a time past 47:59', ['Days,Tue', 'Alfa,47:50', 'Bravo,48:00'], /:5: .*before 48:00/],
    [
      'an unknown stop',
      ['Days,Tue', 'Alfa,07:30', 'Bravo,', 'Delta,08:00'],
      /:6: .*not in stops.csv: "Delta"/,
    ],
    ['unknown days', ['Days,Weekends', 'Alfa,07:30', 'Bravo,08:00'], /:3: .*Expected days .*"Weekends"$/],
    [
      'an undefined period',
      ['Days,Tue term', 'Alfa,07:30', 'Bravo,08:00'],
      /:3: .*none defined.*"Tue term"$/,
    ],
    [
      'a column without days',
      ['Days,Tue', 'Alfa,07:30,09:00', 'Bravo,08:00,09:30'],
      /:4: .*Column C has no "Days"/,
    ],
    ['an unquoted day list', ['Days,Tue,Thu', 'Alfa,07:30', 'Bravo,08:00'], /:3: .*two times: "column C"/],
    [
      'a misspelt row',
      ['Valid form,2027-02-01', 'Days,Tue', 'Alfa,07:30', 'Bravo,08:00'],
      /:3: .*"Valid form"/,
    ],
    [
      'a start after midnight',
      ['Days,Tue,Tue', 'Alfa,23:00,00:20', 'Bravo,23:30,00:50'],
      /:4: .*Ambiguous.*"00:20"/,
    ],
    [
      'a field and its value in one cell',
      ['Valid to: 2027-02-01', 'Days,Tue', 'Alfa,07:30', 'Bravo,08:00'],
      /:3: .*"valid to" and its value need a cell each/,
    ],
    [
      'a date above the second trip',
      ['Valid to,,2027-02-01', 'Days,Tue,Tue', 'Alfa,07:30,08:30', 'Bravo,08:00,09:00'],
      /:3: .*applies to the whole table.*"2027-02-01"/,
    ],
    ['no days row', ['Alfa,07:30', 'Bravo,08:00'], /Expected a row that starts with "Days"/],
  ])('reports %s once', async (_name, rows, expectedMessage) => {
    expect(await readErrors(...rows)).toEqual([expect.stringMatching(expectedMessage)]);
  });

  it('asks for an id when two stops share a name', async () => {
    const { errors } = await buildSheets({
      'stops.csv': 'id,name,lat,lon\n,Alfa,38.44,-28.3\nb1,Bravo,38.45,-28.3\nb2,Bravo,38.451,-28.3',
      [TABLE_FILE]: createTable('Days,Tue', 'Alfa,07:30', 'Bravo,08:00'),
    });
    expect(errors).toEqual([
      'tables/1.csv:5: error: Several stops match; use one of the ids b1, b2: "Bravo"',
    ]);
  });

  it('reports a repeated stop row once', async () => {
    const { errors } = await buildSheets({ 'stops.csv': `${BASE_FILES['stops.csv']}\nBravo,38.45,-28.3` });
    expect(errors).toEqual(['stops.csv:5: error: Duplicate stop id: "bravo"']);
  });

  it('reports a line that routes.csv lacks', async () => {
    const { errors } = await buildSheets({ 'routes.csv': 'line,name\n2,Other' });
    expect(errors[0]).toBe('tables/1.csv:1: error: The line is not in routes.csv: "1"');
  });

  it('refuses a table past the cell limit', async () => {
    const errors = await readErrors(`Days${',Tue'.repeat(2000)}`, ...Array<string>(1000).fill('Alfa'));
    expect(errors).toEqual([expect.stringContaining('exceeds the limit of 2000000 cells')]);
  });

  it('refuses tables past the stop time limit', async () => {
    const repeatCell = (cell: string) => `,${cell}`.repeat(1001);
    const blankRows = Array.from({ length: 498 }, (_, index) => (index % 2 === 0 ? 'Bravo' : 'Alfa'));
    const errors = await readErrors(
      `Days${repeatCell('Tue')}`,
      `Alfa${repeatCell('07:00')}`,
      ...blankRows,
      `Bravo${repeatCell('09:00')}`,
    );
    expect(errors).toEqual([expect.stringContaining('exceeds the limit of 500000 stop times')]);
  });
});
