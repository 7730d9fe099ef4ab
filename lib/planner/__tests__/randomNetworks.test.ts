import { createPlaceRef, createStopRef, FRIDAY, SATURDAY } from '../../../tests/builders/datasetBuilder';
import { createRandom } from '../../../tests/builders/random';
import { buildRandomDataset } from '../../../tests/builders/randomDataset';
import { createTimetable } from '../../timetable/timetable';
import {
  findDayTrips,
  findItinerary,
  findReturnItineraries,
  listDayItineraries,
  listDaySummaries,
  PLAN_MODES,
  planDayTrip,
  planTrip,
  type DayTripQuery,
  type PlanQuery,
} from '..';
import {
  compareLatestFirst,
  locatePair,
  planExhaustively,
  searchExhaustively,
  summarizeItinerary,
} from './bruteForce';

/** Set PLANNER_SEED_COUNT for a longer run. */
const SEED_COUNT = Number(process.env.PLANNER_SEED_COUNT ?? 100);

function createScenario(seed: number) {
  const random = createRandom(seed);
  const dataset = buildRandomDataset(random);
  const refs = [
    ...dataset.stops.map(({ id }) => createStopRef(id)),
    ...dataset.places.map(({ id }) => createPlaceRef(id)),
  ];
  const query: PlanQuery = {
    origin: random.pickItem(refs),
    destination: random.pickItem(refs),
    date: random.pickItem([FRIDAY, FRIDAY, FRIDAY, SATURDAY]),
    timeMinutes:
      (Number(random.pickItem(dataset.stopTimes).departure.slice(0, 2)) % 24) * 60 + random.getInteger(0, 59),
    mode: 'departAfter',
  };
  const dayTripQuery: DayTripQuery = {
    origin: query.origin,
    date: query.date,
    departAfterMinutes: random.pickItem([0, Math.max(0, query.timeMinutes - 120)]),
    backByMinutes: random.pickItem([null, query.timeMinutes + 120]),
  };
  return { seed, dataset, timetable: createTimetable(dataset), query, dayTripQuery };
}

/** Each assertion includes the seed, so that a failure names its network. */
function forEachScenario(check: (scenario: ReturnType<typeof createScenario>) => void): void {
  for (let seed = 1; seed <= SEED_COUNT; seed++) check(createScenario(seed));
}

describe('on seeded random networks', () => {
  it.each(PLAN_MODES)('planTrip equals the exhaustive search in %s mode', (mode) => {
    forEachScenario(({ seed, dataset, timetable, query }) => {
      const itineraries = planTrip(timetable, { ...query, mode }).itineraries.map(summarizeItinerary);
      expect([seed, itineraries]).toEqual([seed, planExhaustively(dataset, { ...query, mode })]);
    });
  });

  it('the day list and its count equal the exhaustive search', () => {
    forEachScenario(({ seed, dataset, timetable, query }) => {
      const expected = searchExhaustively(dataset, query, { minDepartureMinutes: 0 });
      expect([seed, listDayItineraries(timetable, query).map(summarizeItinerary)]).toEqual([seed, expected]);
      expect([seed, listDaySummaries(timetable, query, 1)[0].itineraryCount]).toEqual([
        seed,
        expected.length,
      ]);
    });
  });

  it('the last return is the latest departure of the reverse pair', () => {
    forEachScenario(({ seed, dataset, timetable, query }) => {
      const reverseQuery = { ...query, origin: query.destination, destination: query.origin };
      const expected = searchExhaustively(dataset, reverseQuery, { minDepartureMinutes: 0 });
      const lastReturn = findReturnItineraries(timetable, query).map(summarizeItinerary).pop();
      expect([seed, lastReturn]).toEqual([seed, expected.sort(compareLatestFirst)[0]]);
    });
  });

  it('findItinerary rebuilds every planned itinerary', () => {
    forEachScenario(({ seed, timetable, query }) => {
      const itineraries = PLAN_MODES.flatMap((mode) => planTrip(timetable, { ...query, mode }).itineraries);
      expect([seed, itineraries.map(({ id }) => findItinerary(timetable, query, id))]).toEqual([
        seed,
        itineraries,
      ]);
    });
  });

  it('each leg starts where and when the one before it ends', () => {
    forEachScenario(({ seed, timetable, query }) => {
      for (const { legs } of listDayItineraries(timetable, query)) {
        const ends = legs.slice(0, -1).map((leg) => [leg.toStopId, leg.arrivalMinutes]);
        const starts = legs.slice(1).map((leg) => [leg.fromStopId, leg.departureMinutes]);
        expect([seed, starts]).toEqual([seed, ends]);
      }
    });
  });

  it('no bus but the last is left at the destination stop', () => {
    forEachScenario(({ seed, timetable, query }) => {
      const itineraries = PLAN_MODES.flatMap((mode) => planTrip(timetable, { ...query, mode }).itineraries);
      const stopIds = itineraries.flatMap(({ legs }) =>
        legs.flatMap((leg) => (leg.type === 'bus' ? [leg.toStopId] : [])).slice(0, -1),
      );
      expect([seed, stopIds.includes(query.destination.id)]).toEqual([seed, false]);
    });
  });

  it('the day trips equal an exhaustive search of each pair', () => {
    forEachScenario(({ seed, dataset, timetable, dayTripQuery }) => {
      const { origin, date, departAfterMinutes, backByMinutes } = dayTripQuery;
      const expected = dataset.places.flatMap(({ id }) => {
        const destination = createPlaceRef(id);
        const { walk, hasSharedStop } = locatePair(dataset, { origin, destination });
        if (walk || hasSharedStop) return [];
        const outwardLimits = { minDepartureMinutes: departAfterMinutes };
        const [outward] = searchExhaustively(dataset, { origin, destination, date }, outwardLimits);
        const returnQuery = { origin: destination, destination: origin, date };
        const returnLimits = { minDepartureMinutes: 0, maxArrivalMinutes: backByMinutes ?? Infinity };
        const [back] = searchExhaustively(dataset, returnQuery, returnLimits).sort(compareLatestFirst);
        if (!outward || !back || back.departureMinutes - outward.arrivalMinutes < 60) return [];
        return [
          [id, outward.departureMinutes, outward.arrivalMinutes, back.departureMinutes, back.arrivalMinutes],
        ];
      });

      const dayTrips = findDayTrips(timetable, dayTripQuery).map((dayTrip) => [
        dayTrip.place.id,
        dayTrip.outwardDeparture.minutes,
        dayTrip.outwardArrival.minutes,
        dayTrip.returnDeparture.minutes,
        dayTrip.returnArrival.minutes,
      ]);
      expect([seed, dayTrips.sort()]).toEqual([seed, expected]);
    });
  });

  it('planDayTrip gives the times of the day-trip list', () => {
    forEachScenario(({ seed, timetable, dayTripQuery }) => {
      for (const dayTrip of findDayTrips(timetable, dayTripQuery)) {
        expect([seed, planDayTrip(timetable, dayTripQuery, createPlaceRef(dayTrip.place.id))]).toMatchObject([
          seed,
          {
            outwardItinerary: {
              departureMinutes: dayTrip.outwardDeparture.minutes,
              arrivalMinutes: dayTrip.outwardArrival.minutes,
            },
            returnItinerary: {
              departureMinutes: dayTrip.returnDeparture.minutes,
              arrivalMinutes: dayTrip.returnArrival.minutes,
            },
            stayMinutes: dayTrip.stayMinutes,
          },
        ]);
      }
    });
  });
});
