import {
  buildSheets,
  buildValidSheets,
  createIslandSheet,
  createTable,
  describeTrips,
  TABLE_FILE,
  type SourceFiles,
} from '../../__tests__/sheetFixture';
import { listServiceDates } from '../../../lib/timetable/calendar';

const HOLIDAY_TUESDAY = '2027-02-16';
const TERM = { 'periods.csv': 'name,from,to\nterm,2027-01-01,2027-02-17\nterm,2027-02-19,2027-03-31' };

function buildWithDays(days: string, files: SourceFiles = {}) {
  return buildValidSheets({
    [TABLE_FILE]: createTable(`Days,"${days}"`, 'Alfa,07:30', 'Bravo,08:00'),
    ...files,
  });
}

/** Lists the days of the month on which the trip runs, from Monday 15 to Sunday 21 February. */
async function listActiveDays(days: string, files: SourceFiles = {}): Promise<number[]> {
  const dataset = await buildWithDays(days, files);
  return listServiceDates('2027-02-15', '2027-02-21')
    .filter((date) => describeTrips(dataset, date).length > 0)
    .map((date) => Number(date.slice(-2)));
}

describe('days', () => {
  it.each([
    ['Mon-Fri', [15, 17, 18, 19]],
    ['monday – FRIDAY', [15, 17, 18, 19]],
    ['Wed, Thu', [17, 18]],
    ['Sat-Mon', [15, 20, 21]],
    ['Sun+hol', [16, 21]],
    ['hol', [16]],
    ['Daily', [15, 16, 17, 18, 19, 20, 21]],
  ])('runs "%s" on %j when Tuesday is a holiday', async (days, expectedDays) => {
    expect(await listActiveDays(days)).toEqual(expectedDays);
  });

  it.each([
    ['Mon-Fri term', [15, 17, 19]],
    ['Mon-Fri no-term', [18]],
    ['Mon-Fri no term', [18]],
  ])('runs "%s" on %j when Thursday is a school break', async (days, expectedDays) => {
    expect(await listActiveDays(days, TERM)).toEqual(expectedDays);
  });

  it('runs a trip with two periods in both of them', async () => {
    const files = { 'periods.csv': 'name,from,to\nterm,2027-01-01,2027-02-15\nfair,2027-02-19,2027-02-20' };
    expect(await listActiveDays('Daily term+fair', files)).toEqual([15, 19, 20]);
  });

  it.each(['Mon Fri term', 'Mon-Fri term, Sat', 'term'])('refuses the ambiguous "%s"', async (days) => {
    const table = createTable(`Days,"${days}"`, 'Alfa,07:30', 'Bravo,08:00');
    const { errors } = await buildSheets({ ...TERM, [TABLE_FILE]: table });
    expect(errors).toEqual([expect.stringMatching(`:3: error: Expected days .*"${days}"$`)]);
  });

  it('runs nothing on a holiday without service', async () => {
    const files = { 'holidays.csv': `date,name,service\n${HOLIDAY_TUESDAY},Feriado,none` };
    expect(await listActiveDays('Daily', files)).not.toContain(16);
  });

  it('writes a Monday-to-Saturday trip once per day type', async () => {
    const { trips } = await buildWithDays('Mon-Sat');
    expect(trips.map((trip) => trip.id)).toEqual(['1:week', '1:sat']);
  });

  it('keeps a holiday trip on the Sunday service, with the name of the holiday', async () => {
    expect((await buildWithDays('Sun+hol')).services).toMatchObject([
      { dayType: 'sunday', exceptions: [{ date: HOLIDAY_TUESDAY, added: true, label: 'Feriado' }] },
    ]);
  });

  it('labels a holiday and not a school break', async () => {
    expect((await buildWithDays('Mon-Fri term', TERM)).services[0].exceptions).toEqual([
      { date: HOLIDAY_TUESDAY, added: false, label: 'Feriado' },
      { date: '2027-02-18', added: false },
    ]);
  });

  it('gives a no-term service the dates of its whole timetable period', async () => {
    const { services } = await buildWithDays('Mon-Fri no-term', TERM);
    expect(services).toMatchObject([{ startDate: '2027-01-01', endDate: '2027-03-31' }]);
  });
});

describe('timetable periods', () => {
  it('switches tables on the first date of the next period', async () => {
    const dataset = await buildValidSheets({
      [TABLE_FILE]: createTable('Valid to,2027-02-28', 'Days,Daily', 'Alfa,07:30', 'Bravo,08:00'),
      'tables/1-march.csv': createTable('Valid from,01/03/2027', 'Days,Daily', 'Alfa,09:30', 'Bravo,10:00'),
    });
    expect(describeTrips(dataset, '2027-02-28')).toEqual(['alfa 07:30, bravo 08:00']);
    expect(describeTrips(dataset, '2027-03-01')).toEqual(['alfa 09:30, bravo 10:00']);
  });

  it('drops a table whose period is outside the validity window', async () => {
    const { dataset, warnings } = await buildSheets({
      'tables/old.csv': createTable('Valid to,2026-12-31', 'Days,Daily', 'Alfa,05:30', 'Bravo,06:00'),
    });
    expect(dataset?.trips).toHaveLength(3);
    expect(warnings).toEqual([expect.stringMatching(/^tables\/old.csv:4: .*never runs/)]);
  });
});

describe('calendar sheet errors', () => {
  it('reports a period that no trip uses, such as a misspelt row', async () => {
    const { errors } = await buildSheets({
      'periods.csv': 'name,from,to\nterm,2027-01-01,2027-01-31\ntrem,2027-03-01,2027-03-31',
      [TABLE_FILE]: createTable('Days,Tue term', 'Alfa,07:30', 'Bravo,08:00'),
    });
    expect(errors).toEqual([expect.stringMatching(/^periods.csv:3: .*"trem"$/)]);
  });

  it.each([
    ['periods.csv', 'name,from,to\nterm,2027-02-01,2027-01-01', /:2: .*"to" is before "from"/],
    ['periods.csv', 'name,from,to\nsat,2027-01-01,2027-02-01', /:2: .*not a weekday.*"sat"/],
    ['holidays.csv', 'date,name\n2027-02-16,A\n16/02/2027,B', /:3: .*Duplicate holiday date: "16\/02\/2027"/],
    ['holidays.csv', 'date,name\n02/16/2027,A', /:2: .*day-first.*"02\/16\/2027"/],
    ['holidays.csv', 'date,name\n01/02/27,A', /:2: .*four-digit year: "01\/02\/27"/],
    ['holidays.csv', 'date,name\n2027-02-29,A', /:2: .*"2027-02-29"/],
  ])('rejects %s with %j', async (file, content, expectedMessage) => {
    expect((await buildSheets({ [file]: content })).errors).toEqual([expect.stringMatching(expectedMessage)]);
  });

  it('warns when the window was extended and the holidays were not', async () => {
    const { warnings } = await buildSheets({ 'island.csv': createIslandSheet({ 'valid to': '2027-12-31' }) });
    expect(warnings).toEqual([expect.stringMatching(/^holidays.csv: .*last holiday.*"2027-02-16"$/)]);
  });

  it('warns about a period range outside the window, such as one with a mistyped year', async () => {
    const { warnings } = await buildSheets({
      'periods.csv': 'name,from,to\nterm,2027-01-01,2027-01-31\nterm,2026-03-01,2026-03-31',
      'tables/term.csv': createTable('Days,Tue term', 'Alfa,09:30', 'Bravo,10:00'),
    });
    expect(warnings).toEqual([expect.stringMatching(/^periods.csv:3: .*outside the validity window/)]);
  });

  it('warns when no holiday is listed', async () => {
    expect((await buildSheets({ 'holidays.csv': null })).warnings).toEqual([
      expect.stringContaining('No holiday'),
    ]);
  });
});
