import { symlinkSync } from 'node:fs';
import { join } from 'node:path';

import type { Dataset } from '../../lib/timetable/datasetSchema';
import { Diagnostics } from '../source/diagnostics';
import { listSources, TIMETABLES_DIRECTORY } from '../sourceDirectories';
import { verifySampleFlag } from '../verify/verifySampleFlag';
import { buildSource, createTemporaryDirectory, describeTrips, listMessages } from './sheetFixture';

const TERM_TUESDAY = '2027-01-12';
const BREAK_TUESDAY = '2027-03-23';
const SUNDAY = '2027-01-17';
const DIA_DOS_ACORES = '2027-05-17';

async function buildIsland(islandId: string): Promise<Dataset> {
  const { dataset, errors } = await buildSource(join(TIMETABLES_DIRECTORY, islandId), { islandId });
  expect(errors).toEqual([]);
  return dataset!;
}

function findTrip(dataset: Dataset, date: string, firstCall: string): string | undefined {
  return describeTrips(dataset, date).find((calls) => calls.startsWith(firstCall));
}

it('holds only real timetables without errors', async () => {
  for (const { islandId } of await listSources(TIMETABLES_DIRECTORY)) {
    expect((await buildIsland(islandId)).provenance.isSample).toBe(false);
  }
});

describe('Pico', () => {
  let pico: Dataset;

  beforeAll(async () => {
    pico = await buildIsland('pico');
  });

  it('is official at Lajes only for a trip that ends there', () => {
    const trips = describeTrips(pico, TERM_TUESDAY);
    expect(trips).toContainEqual(expect.stringMatching(/^madalena 10:00, .*lajes-do-pico ~11:01,/));
    expect(trips).toContainEqual(expect.stringMatching(/^madalena 13:35, .*lajes-do-pico 14:24$/));
  });

  it('interpolates the misprinted time at Candelária', () => {
    expect(findTrip(pico, TERM_TUESDAY, 'ribeirinha 13:10')).toContain(
      'mirateca ~14:50, candelaria ~14:54, monte',
    );
  });

  it('runs the Sunday trips on a holiday', () => {
    expect(describeTrips(pico, DIA_DOS_ACORES)).toEqual(describeTrips(pico, SUNDAY));
  });
});

describe('Faial', () => {
  let faial: Dataset;

  beforeAll(async () => {
    faial = await buildIsland('faial');
  });

  it.each([SUNDAY, DIA_DOS_ACORES])('runs nothing on %s', (date) => {
    expect(describeTrips(faial, date)).toEqual([]);
  });

  it('estimates the Horta call of a trip from the hospital', () => {
    expect(findTrip(faial, TERM_TUESDAY, 'hospital-da-horta')).toMatch(/^\S+ 15:20, avenida-marina ~15:2\d,/);
  });

  it('runs the no-term trip from the hospital in a school break', () => {
    expect(findTrip(faial, BREAK_TUESDAY, 'hospital-da-horta')).toMatch(/^\S+ 16:00, .*ribeira-funda 17:00$/);
  });

  it('closes the line 4 loop at Horta', () => {
    expect(findTrip(faial, TERM_TUESDAY, 'avenida-marina 07:10')).toMatch(
      /facho.*facho.*avenida-marina 08:00$/,
    );
  });
});

describe('the sample flag', () => {
  async function verifyFlag(sourcePath: string, isSample: boolean): Promise<string[]> {
    const provenance = {
      source: 's',
      credit: 'c',
      operatorContact: {},
      validToSetBy: 'operator' as const,
      isSample,
    };
    const diagnostics = new Diagnostics();
    await verifySampleFlag(
      sourcePath,
      { operatorName: 'o', provenance, location: { file: 'island.csv' } },
      diagnostics,
    );
    return listMessages(diagnostics, 'error');
  }

  it('refuses a sample in timetables/', async () => {
    expect(await verifyFlag(join(TIMETABLES_DIRECTORY, 'pico'), true)).toEqual([
      expect.stringContaining('A sample cannot be published from timetables/'),
    ]);
  });

  it('refuses a source in dev/ as real, even through a link', async () => {
    const linkPath = join(createTemporaryDirectory(), 'terceira');
    symlinkSync(join(TIMETABLES_DIRECTORY, '../dev/timetables/terceira'), linkPath);
    expect(await verifyFlag(linkPath, false)).toEqual([
      expect.stringContaining('A source in dev/ is a sample'),
    ]);
  });
});
