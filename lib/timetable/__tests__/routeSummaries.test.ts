import { buildTimetable, TUESDAY } from '../../../tests/builders/datasetBuilder';
import { listRouteSummaries } from '../routeSummaries';

const calls = ['A 08:00', 'B 08:10'];

describe('listRouteSummaries', () => {
  it('orders routes naturally', () => {
    const trips = ['N10', '10', '2A', 'N2', '2'].map((routeId) => ({ routeId, calls }));
    const names = listRouteSummaries(buildTimetable({ trips })).map(({ route }) => route.shortName);
    expect(names).toEqual(['2', '2A', '10', 'N2', 'N10']);
  });

  it('omits a route without trips', () => {
    expect(
      listRouteSummaries(buildTimetable({ routes: [{ id: 'unused' }], trips: [{ calls }] })),
    ).toHaveLength(1);
  });

  it('takes the end points of each direction from its longest trip', () => {
    const timetable = buildTimetable({
      trips: [
        { calls },
        { calls: ['A 09:00', 'B 09:10', 'C 09:20'] },
        { calls: ['B 10:00', 'A 10:10'], directionId: 1 },
      ],
    });
    expect(listRouteSummaries(timetable)[0].directions).toMatchObject([
      { directionId: 0, originName: 'A', destinationName: 'C', headsign: 'C' },
      { directionId: 1, originName: 'B', destinationName: 'A', headsign: 'A' },
    ]);
  });

  it('has one direction for a one-way line', () => {
    expect(
      listRouteSummaries(buildTimetable({ trips: [{ calls, directionId: 1 }] }))[0].directions,
    ).toHaveLength(1);
  });

  it('lists the weekdays of all services, including those given only as dates', () => {
    const timetable = buildTimetable({
      services: [{ id: 'dated', operatingWeekdays: [], exceptions: [{ date: TUESDAY, added: true }] }],
      trips: [
        { calls, serviceId: 'dated' },
        { calls, serviceId: 'saturday' },
      ],
    });
    expect(listRouteSummaries(timetable)[0].weekdays).toEqual([2, 6]);
  });

  it('does not count the weekday of a holiday with Sunday service', () => {
    const timetable = buildTimetable({
      services: [{ id: 'sunday', exceptions: [{ date: TUESDAY, added: true }] }],
      trips: [{ calls, serviceId: 'sunday' }],
    });
    expect(listRouteSummaries(timetable)[0].weekdays).toEqual([7]);
  });
});
