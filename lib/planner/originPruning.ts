import type { EndpointCall } from './endpointCalls';
import { findLatestRow, NO_ROW, type Network } from './network';
import {
  MAX_MINUTES,
  MAX_ROW,
  MIN_MINUTES,
  MIN_TRANSFER_MINUTES,
  type RaptorState,
  type Round,
} from './raptor';
import type { Footpath } from './walking';

// One forward pass over the patterns, without waiting times, gives each round its `OriginDistances`.
// What the origin cannot reach gets a label that cannot be improved, so the scan skips it at no cost.

const UNREACHABLE_MINUTES = MAX_MINUTES / 2;

/** The first bus is the one of `firstBusRound`, and it precedes the buses of `nextRound`. */
function measureFirstBus(
  network: Network,
  boardingCalls: EndpointCall[],
  firstBusRound: Round,
  nextRound: Round,
) {
  const { stopIndexes, firstCalls, callCounts, minElapsedMinutes } = network;
  const callMinutes = firstBusRound.distances.callMinutes.fill(UNREACHABLE_MINUTES);
  const arrivalMinutes = nextRound.distances.arrivalMinutes.fill(UNREACHABLE_MINUTES);
  const latestRows = firstBusRound.latestRows.fill(MAX_ROW);
  const reachedStopIndexes: number[] = [];

  for (const { call: boardingCall, link } of boardingCalls) {
    const endCall = firstCalls[boardingCall] + callCounts[boardingCall];
    const startMinutes = link.walkMinutes - minElapsedMinutes[boardingCall];
    latestRows.fill(NO_ROW, boardingCall, endCall);
    for (let call = boardingCall; call < endCall; call++) {
      const minutes = startMinutes + minElapsedMinutes[call];
      if (minutes < callMinutes[call]) callMinutes[call] = minutes;
      const stopIndex = stopIndexes[call];
      if (call === boardingCall || minutes >= arrivalMinutes[stopIndex]) continue;
      if (arrivalMinutes[stopIndex] === UNREACHABLE_MINUTES) reachedStopIndexes.push(stopIndex);
      arrivalMinutes[stopIndex] = minutes;
    }
  }
  return reachedStopIndexes;
}

/** Extends the first bus's arrivals at `reachedStopIndexes` by a transfer to a bus of `round`. */
function measureTransfers(network: Network, reachedStopIndexes: number[], round: Round): void {
  const { arrivalMinutes } = round.distances;
  const departureMinutes = round.distances.departureMinutes.fill(UNREACHABLE_MINUTES);
  const latestDepartures = round.latestDepartures.fill(MAX_MINUTES);
  reachedStopIndexes.forEach((alightingStopIndex) => {
    const readyMinutes = arrivalMinutes[alightingStopIndex] + MIN_TRANSFER_MINUTES;
    const footpaths = network.getFootpaths(alightingStopIndex);
    for (let index = footpaths.length - 1; index >= 0; index--) {
      const { stopIndex, walkMinutes } = footpaths[index];
      if (readyMinutes + walkMinutes >= departureMinutes[stopIndex]) continue;
      departureMinutes[stopIndex] = readyMinutes + walkMinutes;
      latestDepartures[stopIndex] = MIN_MINUTES;
    }
  });

  const footpathsByStop = new Array<Footpath[] | null>(arrivalMinutes.length).fill(null);
  const isReached = ({ stopIndex }: Footpath) => arrivalMinutes[stopIndex] !== UNREACHABLE_MINUTES;
  round.getFootpaths = (stopIndex) =>
    (footpathsByStop[stopIndex] ??= network.getFootpaths(stopIndex).filter(isReached));
}

/** The bus of `round` is either the first bus, as in `firstBusRound`, or the second. */
function measureSecondBus(network: Network, firstBusRound: Round, round: Round, nextRound: Round): void {
  const { stopIndexes, callCounts, minElapsedMinutes } = network;
  const { callMinutes, departureMinutes } = round.distances;
  const { latestRows } = round;
  const { arrivalMinutes } = nextRound.distances;
  callMinutes.set(firstBusRound.distances.callMinutes);
  latestRows.set(firstBusRound.latestRows);
  arrivalMinutes.set(round.distances.arrivalMinutes);

  for (let call = 0; call < stopIndexes.length;) {
    const endCall = call + callCounts[call];
    while (call < endCall && departureMinutes[stopIndexes[call]] === UNREACHABLE_MINUTES) call++;
    latestRows.fill(NO_ROW, call, endCall);
    for (let startMinutes = UNREACHABLE_MINUTES; call < endCall; call++) {
      const stopIndex = stopIndexes[call];
      const elapsedMinutes = minElapsedMinutes[call];
      let minutes = startMinutes + elapsedMinutes;
      if (minutes < arrivalMinutes[stopIndex]) arrivalMinutes[stopIndex] = minutes;
      if (departureMinutes[stopIndex] < minutes) {
        minutes = departureMinutes[stopIndex];
        startMinutes = minutes - elapsedMinutes;
      }
      if (minutes < callMinutes[call]) callMinutes[call] = minutes;
    }
  }
}

/** Restricts a new `state` to what the origin can reach, in time, with the buses that remain. */
export function pruneToOrigin({ network, rounds }: RaptorState, boardingCalls: EndpointCall[]): void {
  const [oneBusRound, twoBusRound, threeBusRound] = rounds;
  const reachedStopIndexes = measureFirstBus(network, boardingCalls, threeBusRound, twoBusRound);
  measureTransfers(network, reachedStopIndexes, twoBusRound);
  measureSecondBus(network, threeBusRound, twoBusRound, oneBusRound);
}

/** Rounds `departureBound` up to the minute before the origin's next departure, or `MAX_MINUTES` without one. */
export function tightenDepartureBound(
  network: Network,
  boardingCalls: EndpointCall[],
  departureBound: number,
): number {
  const { departureMinutes, callCounts } = network;
  return boardingCalls.reduce((bound, { call, link, lastRow }) => {
    const row =
      findLatestRow(network, departureMinutes, call, departureBound + link.walkMinutes) + callCounts[call];
    return row > lastRow ? bound : Math.min(bound, departureMinutes[row] - link.walkMinutes - 1);
  }, MAX_MINUTES);
}
