import type { SourceCall } from '../../source/sourceModel';
import { buildStopTimes } from '../stopTimes';

const EIGHT_O_CLOCK = 8 * 3600;

function createCall(fields: Partial<SourceCall>): SourceCall {
  const flags = { isApproximate: false, pickupAllowed: true, dropOffAllowed: true };
  return { stopId: 's', arrivalSeconds: null, departureSeconds: null, line: 1, ...flags, ...fields };
}

function buildCalls(calls: Partial<SourceCall>[], latitudeStep = 0.01) {
  const positions = calls.map((_, index) => ({ lat: 38 + index * latitudeStep, lon: -28 }));
  return buildStopTimes('t', calls.map(createCall), positions);
}

it('rounds seconds down', () => {
  const stopTimes = buildCalls([
    { departureSeconds: EIGHT_O_CLOCK + 59 },
    { arrivalSeconds: EIGHT_O_CLOCK + 119 },
  ]);
  expect(stopTimes.map((stopTime) => stopTime.departure)).toEqual(['08:00:00', '08:01:00']);
});

it('interpolates from the previous departure to the next arrival', () => {
  const stopTimes = buildCalls([
    { arrivalSeconds: EIGHT_O_CLOCK - 3600, departureSeconds: EIGHT_O_CLOCK },
    {},
    { arrivalSeconds: EIGHT_O_CLOCK + 600, departureSeconds: EIGHT_O_CLOCK + 1800 },
  ]);
  expect(stopTimes[1]).toMatchObject({ departure: '08:05:00', timeSource: 'estimated' });
});

it('interpolates between stops at one position', () => {
  const stopTimes = buildCalls(
    [{ departureSeconds: EIGHT_O_CLOCK }, {}, { arrivalSeconds: EIGHT_O_CLOCK + 600 }],
    0,
  );
  expect(stopTimes[1].departure).toBe('08:00:00');
});

it('writes optional fields only when they differ from their defaults', () => {
  const stopTimes = buildCalls([
    { arrivalSeconds: EIGHT_O_CLOCK, departureSeconds: EIGHT_O_CLOCK + 30 },
    { arrivalSeconds: EIGHT_O_CLOCK + 600, pickupAllowed: false },
  ]);
  expect(JSON.parse(JSON.stringify(stopTimes))).toStrictEqual([
    { tripId: 't', stopId: 's', sequence: 1, departure: '08:00:00', timeSource: 'official' },
    {
      tripId: 't',
      stopId: 's',
      sequence: 2,
      departure: '08:10:00',
      timeSource: 'official',
      pickupAllowed: false,
    },
  ]);
});
