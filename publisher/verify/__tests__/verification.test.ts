import { join } from 'node:path';

import {
  BASE_FILES,
  buildSheets,
  buildSource,
  createIslandSheet,
  createTable,
  listMessages,
  TABLE_FILE,
  writeSheets,
} from '../../__tests__/sheetFixture';
import { readSheets } from '../../sheets/readSheets';
import { Diagnostics } from '../../source/diagnostics';
import { verifySource } from '../verifySource';

const OFF_ISLAND_STOPS = BASE_FILES['stops.csv'].replace('38.48,-28.3', '38.48,28.3');

describe('errors', () => {
  it('reports the problems of every file in one run', async () => {
    const { errors } = await buildSheets({
      'island.csv': createIslandSheet({ 'valid to': '2026-12-31' }),
      'stops.csv': `${OFF_ISLAND_STOPS}\nAlfa,38.441,-28.3`,
      'routes.csv': 'line,name,colour\n1,Coast,blue',
      [TABLE_FILE]: createTable('Days,Tue', 'alfa,07:30', 'Bravo,07:20', 'São Carlos,08:00'),
    });
    expect(errors).toEqual([
      'routes.csv:2: error: "colour" must be six hexadecimal digits, such as #1D3E8C: "blue"',
      'stops.csv:5: error: Duplicate stop id: "alfa"',
      'stops.csv:4: error: The stop is over 1000 m off Pico: "São Carlos at 38.48, 28.3"',
      'tables/1.csv:5: error: Time runs backwards: "07:20 after 07:30 in trip 1-0-0730"',
      'island.csv:6: error: The validity window is empty: it ends before it starts: "2027-01-01 to 2026-12-31"',
    ]);
  });

  it('reports broken references of a trip', async () => {
    const diagnostics = new Diagnostics();
    const source = (await readSheets({ path: writeSheets(), diagnostics }))!;
    verifySource({ ...source, stops: source.stops.slice(1), routes: [], calendars: [] }, 'pico', diagnostics);
    expect(listMessages(diagnostics, 'error')).toEqual([
      'tables/1.csv:3: error: Unknown route: "1"',
      'tables/1.csv:3: error: Unknown service: "1234567+hol"',
      'tables/1.csv:4: error: Unknown stop: "alfa"',
    ]);
  });

  it('accepts any position on an island that it does not know', async () => {
    const { dataset } = await buildSource(writeSheets({ 'stops.csv': OFF_ISLAND_STOPS }), {
      islandId: 'madeira',
    });
    expect(dataset?.island).toMatchObject({ id: 'madeira', name: 'madeira' });
  });

  it('refuses an island id that is not a path segment', async () => {
    const { errors } = await buildSource(writeSheets(), { islandId: '../pico' });
    expect(errors).toEqual([expect.stringMatching(/island id must be.*"\.\.\/pico"$/)]);
  });

  it('refuses a window in which no trip runs', async () => {
    const { errors } = await buildSheets({
      'island.csv': createIslandSheet({ 'valid to': '2027-01-02' }),
      [TABLE_FILE]: createTable('Days,Tue', 'Alfa,07:30', 'Bravo,08:00'),
    });
    expect(errors).toEqual([expect.stringContaining('no trip runs in it: "2027-01-01 to 2027-01-02"')]);
  });

  it('names a source path that does not exist', async () => {
    const { errors } = await buildSource(join(writeSheets(), 'absent'));
    expect(errors).toEqual([expect.stringMatching(/absent: error: ENOENT/)]);
  });

  it('counts each day type toward the stop time limit', async () => {
    const startTimes = Array.from(
      { length: 400 },
      (_, index) => `${Math.floor(index / 60)}h${String(index % 60).padStart(2, '0')}`,
    );
    const blankRows = Array.from({ length: 498 }, (_, index) => (index % 2 === 0 ? 'Bravo' : 'Alfa'));
    const table = createTable(
      `Days${',Daily'.repeat(400)}`,
      `Alfa,${startTimes.join()}`,
      ...blankRows,
      `Bravo${',23:00'.repeat(400)}`,
    );
    const { errors } = await buildSheets({ [TABLE_FILE]: table });
    expect(errors).toEqual([expect.stringContaining('exceeds the limit of 500000 stop times')]);
  });

  it('refuses a dataset past the size limit before building it', async () => {
    const { errors } = await buildSheets({
      'stops.csv': `id,name,lat,lon\n${'a'.repeat(500_000)},Alfa,38.44,-28.3\n,Bravo,38.45,-28.3`,
      [TABLE_FILE]: createTable(
        'Days,Daily',
        'Alfa,07:00',
        ...Array<string>(50).fill('Bravo\nAlfa'),
        'Bravo,20:00',
      ),
    });
    expect(errors).toEqual([expect.stringContaining('(64 MB)')]);
  });
});

describe('warnings', () => {
  it('has none for a sound timetable', async () => {
    expect((await buildSheets()).warnings).toEqual([]);
  });

  it('warns once about an impossible speed between two stops', async () => {
    const table = createTable('Days,Daily,Daily', 'Alfa,07:30,08:30', 'São Carlos,07:31,08:31');
    const { warnings } = await buildSheets({ [TABLE_FILE]: table });
    expect(warnings).toEqual([
      expect.stringMatching(/:5: .*Impossible speed.*4448 m in 60 s.*Alfa to São Carlos/),
    ]);
  });

  it('warns about a mistyped hour that keeps the times in order', async () => {
    const table = createTable('Days,Daily', 'Alfa,07:30', 'Bravo,', 'São Carlos,18:10');
    const { warnings } = await buildSheets({ [TABLE_FILE]: table });
    expect(warnings).toEqual([expect.stringMatching(/:6: .*Implausible speed.*18:10, Alfa to São Carlos/)]);
  });

  it('warns when a new timetable period runs beside an old one that has no end', async () => {
    const table = createTable('Valid from,2027-03-01', 'Days,Daily', 'Alfa,07:30', 'São Carlos,08:15');
    const { warnings } = await buildSheets({ 'tables/march.csv': table });
    expect(warnings).toEqual([
      expect.stringMatching(/^tables\/march.csv:4: .*start together.*\(tables\/1.csv\), first on 2027-03-01/),
    ]);
  });

  it('warns about an island id that the app does not show', async () => {
    const { warnings } = await buildSource(writeSheets(), { islandId: 'Pico' });
    expect(warnings).toEqual([expect.stringMatching(/shows only the ids .*pico.*: "Pico"$/)]);
  });

  it.each([
    ['2027-03-16', []],
    ['2027-03-17', ['island.csv:6: warning: The validity window ends soon: "2027-03-31"']],
    ['2027-04-01', ['island.csv:6: warning: The validity window has expired: "2027-03-31"']],
  ])('on %s gives %j', async (today, expectedWarnings) => {
    expect((await buildSource(writeSheets(), { today })).warnings).toEqual(expectedWarnings);
  });

  it('lists the weekdays and the dates without service', async () => {
    const table = createTable(
      'Valid to,2027-03-28',
      'Days,Mon-Sat',
      'Alfa,07:30',
      'Bravo,',
      'São Carlos,08:10',
    );
    const { warnings, notes } = await buildSheets({ [TABLE_FILE]: table });
    expect(warnings).toEqual([
      'island.csv: warning: No service on any: "Sunday"',
      'island.csv: warning: No service on: "2027-03-29 to 2027-03-31"',
    ]);
    expect(notes).toEqual(['island.csv: note: No service on a holiday: "2027-02-16 Feriado"']);
  });
});

describe('corrections', () => {
  it('drops and reports an exact duplicate trip', async () => {
    const table = createTable('Days,Daily,Daily', 'Alfa,07:30,7h30', 'Bravo,,', 'São Carlos,08:10,8h10');
    const { dataset, notes } = await buildSheets({ [TABLE_FILE]: table });
    expect(dataset?.trips).toHaveLength(3);
    expect(notes).toEqual([expect.stringContaining('exact duplicate of an earlier trip: "1-0-0730.2"')]);
  });

  it('drops an unserved stop, also from its place', async () => {
    const { dataset, notes } = await buildSheets({
      'places.csv': 'name,kind,lat,lon,stops\nVila,town,38.46,-28.3,Bravo|São Carlos',
      [TABLE_FILE]: createTable('Days,Daily', 'Alfa,07:30', 'Bravo,08:00'),
    });
    expect(dataset?.places[0].stopIds).toEqual(['bravo']);
    expect(notes).toEqual([
      'stops.csv:4: note: Dropped a stop that no trip serves: "sao-carlos (São Carlos)"',
    ]);
  });
});
