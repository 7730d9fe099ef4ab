import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { validateDataset } from '../../lib/timetable/datasetValidation';
import { readManifest } from '../output/outputDirectory';
import { publishSources } from '../publishSources';
import { formatPublicationReport } from '../report';
import {
  BASE_FILES,
  createIslandSheet,
  createTable,
  createTemporaryDirectory,
  TABLE_FILE,
  TODAY,
  writeSheets,
  type SourceFiles,
} from './sheetFixture';

const LATER_TABLE = { [TABLE_FILE]: createTable('Days,Tue', 'Alfa,09:00', 'Bravo,09:30') };
const SAMPLE = { 'island.csv': createIslandSheet({ sample: 'yes' }) };

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = createTemporaryDirectory();
});

async function publishIslands(filesByIslandId: Record<string, SourceFiles>, today = TODAY) {
  const sources = Object.entries(filesByIslandId).map(([islandId, files]) => ({
    islandId,
    sourcePath: writeSheets(files),
  }));
  const result = await publishSources({ sources, outputDirectory, today });
  return { isPublished: result.isPublished, report: formatPublicationReport(result) };
}

function readOutputFiles(): Record<string, string> {
  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.includes('.'),
  );
  return Object.fromEntries(paths.map((path) => [path, readFileSync(join(outputDirectory, path), 'utf8')]));
}

async function listIslandIds(): Promise<string[]> {
  return (await readManifest(outputDirectory)).islands.map((entry) => entry.id);
}

describe('output', () => {
  it('writes a valid dataset that matches its manifest entry, and no other file', async () => {
    await publishIslands({ pico: {} });

    const [entry] = (await readManifest(outputDirectory)).islands;
    const bytes = readFileSync(join(outputDirectory, entry.url));
    const { island } = await validateDataset(JSON.parse(bytes.toString()));
    expect(entry).toMatchObject({
      url: `pico/${island.datasetVersion}.json`,
      checksum: createHash('sha256').update(bytes).digest('hex'),
      byteLength: bytes.length,
      stopCount: 3,
      routeCount: 1,
      isSample: false,
    });
    expect(Object.keys(readOutputFiles()).sort()).toEqual(['manifest.json', entry.url]);
  });

  it('gives the same bytes for the same input, on any date and from any path', async () => {
    await publishIslands({ pico: {} });
    const expectedFiles = readOutputFiles();
    outputDirectory = createTemporaryDirectory();
    await publishIslands({ pico: {} }, '2027-03-30');
    expect(readOutputFiles()).toEqual(expectedFiles);
  });

  it('keeps the file of the previous version', async () => {
    await publishIslands({ pico: {} });
    const [previousEntry] = (await readManifest(outputDirectory)).islands;
    await publishIslands({ pico: LATER_TABLE });

    const [entry] = (await readManifest(outputDirectory)).islands;
    expect(entry.datasetVersion).not.toBe(previousEntry.datasetVersion);
    expect(existsSync(join(outputDirectory, previousEntry.url))).toBe(true);
  });

  it('keeps the other islands', async () => {
    await publishIslands({ pico: {} });
    await publishIslands({ madeira: {} });
    expect(await listIslandIds()).toEqual(['madeira', 'pico']);
  });

  it('keeps the islands of concurrent publications', async () => {
    await Promise.all(['a', 'b', 'c'].map((islandId) => publishIslands({ [islandId]: {} })));
    expect(await listIslandIds()).toEqual(['a', 'b', 'c']);
  });

  it('changes nothing when one of the sources has an error', async () => {
    await publishIslands({ pico: {} });
    const expectedFiles = readOutputFiles();
    const { isPublished } = await publishIslands({ pico: LATER_TABLE, madeira: { 'stops.csv': null } });
    expect(isPublished).toBe(false);
    expect(readOutputFiles()).toEqual(expectedFiles);
  });

  it('leaves the manifest unchanged when a dataset file cannot be written', async () => {
    await publishIslands({ pico: {} });
    writeFileSync(join(outputDirectory, 'madeira'), '');
    const { report } = await publishIslands({ madeira: {} });
    expect(report).toMatch(/EEXIST[^]*Nothing was published/);
    expect(await listIslandIds()).toEqual(['pico']);
  });

  it('does not overwrite a damaged manifest', async () => {
    writeFileSync(join(outputDirectory, 'manifest.json'), '{"islands":');
    const { report } = await publishIslands({ pico: {} });
    expect(report).toContain('The manifest is damaged');
    expect(readOutputFiles()).toEqual({ 'manifest.json': '{"islands":' });
  });
});

describe('replacing a published version', () => {
  const FEBRUARY_ONWARDS = { 'island.csv': createIslandSheet({ 'valid from': '2027-02-01' }) };

  it.each<[string, SourceFiles]>([
    ['starts later', FEBRUARY_ONWARDS],
    ['has expired', { 'island.csv': createIslandSheet({ 'valid to': '2027-01-10' }) }],
    [
      'has only later tables',
      { [TABLE_FILE]: createTable('Valid from,2027-02-01', 'Days,Daily', 'Alfa,7h', 'Bravo,8h') },
    ],
  ])('refuses a version that %s while the published one is valid today', async (_name, files) => {
    await publishIslands({ pico: {} });
    const { isPublished, report } = await publishIslands({ pico: files });
    expect(isPublished).toBe(false);
    expect(report).toContain('include the current timetable period');
  });

  it('refuses only later tables on a day without buses too', async () => {
    const rows = ['Days,Mon-Fri', 'Alfa,07:00', 'Bravo,07:10'];
    await publishIslands({ pico: { [TABLE_FILE]: createTable(...rows) } });
    const laterTable = { [TABLE_FILE]: createTable('Valid from,2027-03-01', ...rows) };
    const { report } = await publishIslands({ pico: laterTable }, '2027-01-17');
    expect(report).toContain('include the current timetable period: "2027-01-18"');
  });

  it('refuses a gap between an ended table and a later one', async () => {
    const rows = ['Days,Daily', 'Alfa,07:00', 'Bravo,07:10'];
    await publishIslands({ pico: {} });
    const { report } = await publishIslands({
      pico: {
        [TABLE_FILE]: createTable('Valid to,2027-01-05', ...rows),
        'tables/later.csv': createTable('Valid from,2027-03-01', ...rows),
      },
    });
    expect(report).toContain(`include the current timetable period: "${TODAY}"`);
  });

  it('accepts a later start from its first date', async () => {
    await publishIslands({ pico: {} });
    expect((await publishIslands({ pico: FEBRUARY_ONWARDS }, '2027-02-01')).isPublished).toBe(true);
  });

  it('accepts a later start as the first publication', async () => {
    expect((await publishIslands({ pico: FEBRUARY_ONWARDS })).isPublished).toBe(true);
  });

  it('refuses to replace real times by a sample', async () => {
    await publishIslands({ pico: {} });
    expect((await publishIslands({ pico: SAMPLE })).report).toContain('error: A sample cannot replace');
  });

  it('warns when the manifest keeps an earlier sample', async () => {
    await publishIslands({ madeira: SAMPLE });
    expect((await publishIslands({ pico: {} })).report).toMatch(/warning: .*keeps a sample.*"madeira"/);
  });
});

describe('report', () => {
  it('summarises the dataset', async () => {
    const { report } = await publishIslands({ pico: {} });
    expect(report).toContain('Test Buses, valid 2027-01-01 to 2027-03-31');
    expect(report).toContain('1 routes, 3 stops, 0 places, 3 trips, 9 stop times');
  });

  it('says that equal content is unchanged', async () => {
    await publishIslands({ pico: {} });
    expect((await publishIslands({ pico: {} })).report).toContain('Unchanged');
  });

  it('lists no trip, stop or calendar when only the credit changed', async () => {
    await publishIslands({ pico: {} });
    const { report } = await publishIslands({
      pico: { 'island.csv': createIslandSheet({ credit: 'Other' }) },
    });
    expect(report).toMatch(/Replaces version \w+\n {2}Provenance changed\n\n/);
  });

  it('lists the trips whose dates changed, with the first such date', async () => {
    const buildFiles = (days: string) => ({
      'periods.csv': 'name,from,to\nterm,2027-01-01,2027-01-31',
      [TABLE_FILE]: createTable(`Days,${days}`, 'Alfa,07:00,08:00', 'Bravo,07:10,08:10'),
    });
    await publishIslands({ pico: buildFiles('Tue,Tue term') });
    expect((await publishIslands({ pico: buildFiles('Tue term,Tue') })).report).toContain(
      'Trips with other dates (2): line 1, weekday 07:00 from Alfa, first on 2027-02-02;',
    );
  });

  it('lists no trip when only the window was extended', async () => {
    await publishIslands({ pico: {} });
    const { report } = await publishIslands({
      pico: { 'island.csv': createIslandSheet({ 'valid to': '2027-04-30' }) },
    });
    expect(report).toMatch(/Replaces version \w+\n {2}Validity: .*\n\n/);
  });

  it('says how far a stop moved', async () => {
    await publishIslands({ pico: {} });
    const { report } = await publishIslands({
      pico: { 'stops.csv': BASE_FILES['stops.csv'].replace('38.45', '38.46') },
    });
    expect(report).toContain('Stops moved (1): Bravo by 1112 m');
  });

  it('lists what changed', async () => {
    await publishIslands({
      pico: {
        [TABLE_FILE]: createTable('Days,Tue,Tue', 'Alfa,07:00,08:00', 'Bravo,07:20,', 'São Carlos,-,08:40'),
      },
    });
    const { report } = await publishIslands({
      pico: {
        'island.csv': createIslandSheet({ 'valid to': '2027-04-30' }),
        [TABLE_FILE]: createTable('Days,Tue,Sat', 'Alfa,07:00,09:00', 'Bravo,07:25,09:20'),
      },
    });
    expect(report.split('\n').map((line) => line.trim())).toEqual(
      expect.arrayContaining([
        'Validity: 2027-01-01 to 2027-04-30 (was 2027-01-01 to 2027-03-31)',
        'Stops removed (1): São Carlos',
        'Trips added (1): line 1, saturday 09:00 from Alfa',
        'Trips removed (1): line 1, weekday 08:00 from Alfa',
        'Trips changed (1): line 1, weekday 07:00 from Alfa',
      ]),
    );
  });
});
