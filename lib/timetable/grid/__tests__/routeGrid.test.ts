import { buildTimetable, FRIDAY, SATURDAY, TUESDAY } from '../../../../tests/builders/datasetBuilder';
import { formatServiceTime, parseClockTime } from '../../clockTime';
import type { Timetable } from '../../timetable';
import {
  buildRouteGrid,
  findNextColumnIndex,
  listRunningColumnIndexes,
  type GridQuery,
  type RouteGrid,
} from '../routeGrid';

function buildGrid(timetable: Timetable, query: Partial<GridQuery> = {}): RouteGrid {
  return buildRouteGrid(timetable, {
    routeId: '1',
    directionId: 0,
    dayType: 'weekday',
    date: TUESDAY,
    ...query,
  });
}

function formatRows({ stops, columns }: RouteGrid): string[] {
  return stops.map(({ name }, rowIndex) => {
    const cells = columns.map(({ times }) =>
      times[rowIndex] ? formatServiceTime(times[rowIndex].minutes) : '-',
    );
    return [name, ...cells].join(' ');
  });
}

describe('buildRouteGrid', () => {
  it('has only the trips of the route, direction and day type', () => {
    const timetable = buildTimetable({
      trips: [
        { calls: ['A 09:00', 'B 09:10'] },
        { calls: ['A 08:00', 'B 08:10'] },
        { calls: ['A 10:00', 'B 10:10'], serviceId: 'saturday' },
        { calls: ['B 11:00', 'A 11:10'], directionId: 1 },
        { calls: ['A 12:00', 'B 12:10'], routeId: '2' },
      ],
    });
    expect(formatRows(buildGrid(timetable))).toEqual(['A 08:00 09:00', 'B 08:10 09:10']);
    expect(formatRows(buildGrid(timetable, { dayType: 'saturday' }))).toEqual(['A 10:00', 'B 10:10']);
    expect(buildGrid(timetable, { dayType: 'sunday' }).columns).toEqual([]);
  });

  it('has a row for each visit of a loop', () => {
    const calls = ['A 08:00', 'B 08:10', 'C 08:20', 'B 08:30', 'D 08:40'];
    expect(formatRows(buildGrid(buildTimetable({ trips: [{ calls }] })))).toEqual(calls);
  });

  it('orders a trip that starts midway by its time at the shared stops', () => {
    const timetable = buildTimetable({
      trips: [{ calls: ['A 08:00', 'B 08:40', 'C 09:00'] }, { calls: ['B 08:10', 'C 08:30'] }],
    });
    expect(formatRows(buildGrid(timetable))).toEqual(['A - 08:00', 'B 08:10 08:40', 'C 08:30 09:00']);
  });

  it('puts same-name stops on one row', () => {
    const timetable = buildTimetable({
      stops: [
        { id: 'bay-1', name: 'Terminal', eastMeters: 0 },
        { id: 'bay-2', name: 'Terminal', eastMeters: 20 },
      ],
      trips: [{ calls: ['bay-1 08:00', 'B 08:10'] }, { calls: ['bay-2 09:00', 'B 09:10'] }],
    });
    expect(formatRows(buildGrid(timetable))).toEqual(['Terminal 08:00 09:00', 'B 08:10 09:10']);
  });

  it('shows the arrival at a trip’s last stop', () => {
    const calls = ['A 08:00', { stopId: 'B', arrival: '08:10', departure: '08:15' }];
    expect(formatRows(buildGrid(buildTimetable({ trips: [{ calls }] })))).toEqual(['A 08:00', 'B 08:10']);
  });

  it('merges equal trips whose services together cover every weekday', () => {
    const calls = ['A 08:00', 'B 08:10'];
    const timetable = buildTimetable({
      services: [
        { id: 'early', operatingWeekdays: [1, 2] },
        { id: 'late', operatingWeekdays: [3, 4, 5] },
      ],
      trips: [
        { calls, serviceId: 'early' },
        { calls, serviceId: 'late' },
      ],
    });
    expect(buildGrid(timetable)).toMatchObject({ columns: [{ footnote: null }], footnotes: [] });
  });

  it('gives limited trips one marker per distinct note', () => {
    const timetable = buildTimetable({
      services: [
        { id: 'friday', operatingWeekdays: [5] },
        { id: 'monday', operatingWeekdays: [1] },
      ],
      trips: ['friday', 'weekday', 'monday', 'friday'].map((serviceId, index) => ({
        serviceId,
        calls: [`A 1${index}:00`, `B 1${index}:10`],
      })),
    });
    const { columns, footnotes } = buildGrid(timetable);
    expect(columns.map(({ footnote }) => footnote?.marker)).toEqual(['A', undefined, 'B', 'A']);
    expect(footnotes.map(({ note }) => note.weekdays)).toEqual([[5], [1]]);
  });

  it('is unchanged by holidays, and keeps Sunday service on the Sunday tab', () => {
    const holiday = { date: TUESDAY, label: 'Holiday' };
    const timetable = buildTimetable({
      services: [
        {
          id: 'weekday',
          exceptions: [
            { date: '2027-01-01', added: false, label: 'Ano Novo' },
            { ...holiday, added: false },
          ],
        },
        { id: 'sunday', exceptions: [{ ...holiday, added: true }] },
      ],
      trips: [{ calls: ['A 08:00', 'B 08:10'] }, { calls: ['A 09:00', 'B 09:10'], serviceId: 'sunday' }],
    });
    const grids = (['weekday', 'sunday'] as const).map((dayType) =>
      buildGrid(timetable, { dayType, date: '2027-01-01' }),
    );
    expect(grids.map(formatRows)).toEqual([
      ['A 08:00', 'B 08:10'],
      ['A 09:00', 'B 09:10'],
    ]);
    expect(grids.flatMap(({ footnotes }) => footnotes)).toEqual([]);
  });
});

describe('timetable periods', () => {
  const timetable = buildTimetable({
    services: [
      { id: 'old', endDate: FRIDAY },
      { id: 'new', startDate: '2027-01-18' },
    ],
    trips: [
      { calls: ['A 08:00', 'B 08:10'], serviceId: 'old' },
      { calls: ['A 08:30', 'B 08:40'], serviceId: 'new' },
    ],
  });

  it('shows the current period and the start of the next', () => {
    const grid = buildGrid(timetable);
    expect(formatRows(grid)).toEqual(['A 08:00', 'B 08:10']);
    expect(grid).toMatchObject({ footnotes: [], nextPeriodStartDate: '2027-01-18' });
  });

  it('shows the next period once the current one has no date left', () => {
    const grid = buildGrid(timetable, { date: SATURDAY });
    expect(formatRows(grid)).toEqual(['A 08:30', 'B 08:40']);
    expect(grid).toMatchObject({ footnotes: [], nextPeriodStartDate: null });
  });

  it('keeps a week of single-date services in one grid', () => {
    const dates = ['2027-01-12', '2027-01-13', '2027-01-19'];
    const datedTimetable = buildTimetable({
      services: dates.map((date) => ({ id: date, startDate: date, endDate: date })),
      trips: dates.map((date, index) => ({ serviceId: date, calls: [`A 1${index}:00`, `B 1${index}:10`] })),
    });
    expect(formatRows(buildGrid(datedTimetable))[0]).toBe('A 10:00 11:00');
  });

  it('keeps the Saturday grid after the window’s last Saturday', () => {
    const endingTimetable = buildTimetable({
      island: { validTo: FRIDAY },
      trips: [{ calls: ['A 08:00', 'B 08:10'], serviceId: 'saturday' }],
    });
    expect(buildGrid(endingTimetable, { dayType: 'saturday' })).toMatchObject({
      columns: [{}],
      footnotes: [],
    });
  });

  it('omits a trip whose last date has passed', () => {
    const seasonalTimetable = buildTimetable({
      services: [{ id: 'ended', endDate: '2027-01-08' }],
      trips: [{ calls: ['A 07:00', 'B 07:10'], serviceId: 'ended' }, { calls: ['A 08:00', 'B 08:10'] }],
    });
    expect(formatRows(buildGrid(seasonalTimetable))).toEqual(['A 08:00', 'B 08:10']);
  });
});

describe('listRunningColumnIndexes', () => {
  const timetable = buildTimetable({ trips: [{ calls: ['A 08:00', 'B 08:10', 'C 08:20'] }] });

  it.each([
    ['no trip at its departure', '08:00', []],
    ['a trip between its first and last stop', '08:05', [0]],
    ['no trip at its arrival', '08:20', []],
  ])('lists %s', (_, time, expectedIndexes) => {
    const now = { date: TUESDAY, minutes: parseClockTime(time) };
    expect(listRunningColumnIndexes(timetable, buildGrid(timetable, { date: TUESDAY }), now)).toEqual(
      expectedIndexes,
    );
  });
});

describe('findNextColumnIndex', () => {
  const timetable = buildTimetable({
    services: [{ id: 'friday', operatingWeekdays: [5] }],
    trips: [
      { calls: ['A 08:00', 'B 08:10'] },
      { calls: ['A 09:00', 'B 09:10'], serviceId: 'friday' },
      { calls: ['A 10:00', 'B 10:10'] },
      { calls: ['A 24:20', 'B 24:30'], serviceId: 'friday' },
    ],
  });

  it.each([
    ['a trip at the current minute', TUESDAY, '08:00', 0],
    ['the next trip that runs today', TUESDAY, '08:01', 2],
    ['nothing after the last trip', TUESDAY, '10:01', null],
    ['last night’s trip after midnight', SATURDAY, '00:05', 3],
    ['the morning trip, not the coming night’s', FRIDAY, '00:05', 0],
    ['nothing on another day type', SATURDAY, '07:00', null],
  ])('finds %s', (_, date, time, expectedIndex) => {
    const now = { date, minutes: parseClockTime(time) };
    expect(findNextColumnIndex(timetable, buildGrid(timetable, { date }), now)).toBe(expectedIndex);
  });
});
