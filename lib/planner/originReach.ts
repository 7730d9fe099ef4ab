import { CALL_DROP_OFF } from '../timetable/callTable';
import type { EndpointCall } from './endpointCalls';
import { MAX_BUS_COUNT, MAX_MINUTES, MIN_TRANSFER_MINUTES } from './limits';
import type { Network } from './network';
import type { Footpath } from './walking';

type TransferWalk = Pick<Footpath, 'stopIndex' | 'walkMinutes'>;

/**
 * What the origin can reach with the bus of one round and the buses before it. The durations are lower bounds
 * on the minutes since leaving the origin, so a label is of use only that long after the departure bound.
 */
export interface Reach {
  /** By call: until the bus leaves it. */
  callDurations: Int16Array;
  /** By stop: until the bus can be boarded after a transfer. */
  boardingDurations: Int16Array;
  /** By stop: until the bus arrives. */
  alightingDurations: Int16Array;
  /** By call: 1 where the first bus can be boarded. */
  isOriginCall: Uint8Array;
  /** By stop: the calls at which the bus can be left. */
  dropOffCalls: number[][];
  /** Returns the walks to a boarding stop, from the stops where a preceding bus can be left. */
  getTransferWalks(boardingStopIndex: number): readonly TransferWalk[];
}

const UNREACHABLE_MINUTES = MAX_MINUTES / 2;

function createUnreachableDurations(length: number): Int16Array {
  return new Int16Array(length).fill(UNREACHABLE_MINUTES);
}

/** Rules nothing out. */
export function createFullReach(network: Network): Reach {
  const callCount = network.stopIndexes.length;
  const stopDurations = new Int16Array(network.dropOffCalls.length);
  return {
    callDurations: new Int16Array(callCount),
    boardingDurations: stopDurations,
    alightingDurations: stopDurations,
    isOriginCall: new Uint8Array(callCount),
    dropOffCalls: network.dropOffCalls,
    getTransferWalks: network.getFootpaths,
  };
}

/** Rides each pattern on from `boardingCalls`. `dropOffCalls` has entries only for the stops that it reaches. */
function measureFirstBus(network: Network, boardingCalls: EndpointCall[]) {
  const { stopIndexes, flags, firstCalls, callCounts, minElapsedMinutes } = network;
  const stopCount = network.dropOffCalls.length;
  const callDurations = createUnreachableDurations(stopIndexes.length);
  const alightingDurations = createUnreachableDurations(stopCount);
  const dropOffCalls = new Array<number[]>(stopCount);

  for (const { call: boardingCall, link } of boardingCalls) {
    const endCall = firstCalls[boardingCall] + callCounts[boardingCall];
    const startDuration = link.walkMinutes - minElapsedMinutes[boardingCall];
    if (link.walkMinutes >= callDurations[boardingCall]) continue;
    callDurations[boardingCall] = link.walkMinutes;
    for (let call = boardingCall + 1; call < endCall; call++) {
      const duration = startDuration + minElapsedMinutes[call];
      const isFirstVisit = callDurations[call] === UNREACHABLE_MINUTES;
      callDurations[call] = duration;
      if (!(flags[call] & CALL_DROP_OFF)) continue;
      const stopIndex = stopIndexes[call];
      if (isFirstVisit) (dropOffCalls[stopIndex] ??= []).push(call);
      if (duration < alightingDurations[stopIndex]) alightingDurations[stopIndex] = duration;
    }
  }
  return { callDurations, alightingDurations, dropOffCalls };
}

/** Walks on from each stop where `firstBus` can be left. Only a boarding stop that it reaches has walks. */
function measureFirstTransfer(network: Network, firstBus: Reach) {
  const stopCount = network.dropOffCalls.length;
  const boardingDurations = createUnreachableDurations(stopCount);
  const walksByBoardingStop = new Array<TransferWalk[]>(stopCount);
  firstBus.dropOffCalls.forEach((_, alightingStopIndex) => {
    const readyDuration = firstBus.alightingDurations[alightingStopIndex] + MIN_TRANSFER_MINUTES;
    const footpaths = network.getFootpaths(alightingStopIndex);
    for (let index = footpaths.length - 1; index >= 0; index--) {
      const { stopIndex, walkMinutes } = footpaths[index];
      (walksByBoardingStop[stopIndex] ??= []).push({ stopIndex: alightingStopIndex, walkMinutes });
      const duration = readyDuration + walkMinutes;
      if (duration < boardingDurations[stopIndex]) boardingDurations[stopIndex] = duration;
    }
  });
  return { boardingDurations, getTransferWalks: (stopIndex: number) => walksByBoardingStop[stopIndex] };
}

/** Adds to `firstBus` a ride on each pattern from the stops that `boardingDurations` reaches. */
function measureSecondBus(network: Network, firstBus: Reach, boardingDurations: Int16Array) {
  const { stopIndexes, callCounts, minElapsedMinutes } = network;
  const callDurations = firstBus.callDurations.slice();
  const alightingDurations = firstBus.alightingDurations.slice();

  for (let call = 0; call < stopIndexes.length;) {
    const endCall = call + callCounts[call];
    while (call < endCall && boardingDurations[stopIndexes[call]] === UNREACHABLE_MINUTES) call++;
    for (let startDuration = UNREACHABLE_MINUTES; call < endCall; call++) {
      const stopIndex = stopIndexes[call];
      const elapsedMinutes = minElapsedMinutes[call];
      let duration = startDuration + elapsedMinutes;
      if (duration < alightingDurations[stopIndex]) alightingDurations[stopIndex] = duration;
      if (boardingDurations[stopIndex] < duration) {
        duration = boardingDurations[stopIndex];
        startDuration = duration - elapsedMinutes;
      }
      if (duration < callDurations[call]) callDurations[call] = duration;
    }
  }
  return { callDurations, alightingDurations };
}

/**
 * Returns a `Reach` for each round, from one forward pass that ignores waiting times. The search runs backward,
 * so the first bus is in the last round. Measuring a third bus costs more than it saves.
 */
export function measureOriginReaches(network: Network, boardingCalls: EndpointCall[]): Reach[] {
  const anyBus = createFullReach(network);
  for (const { call } of boardingCalls) anyBus.isOriginCall[call] = 1;
  const firstBus = { ...anyBus, ...measureFirstBus(network, boardingCalls) };
  const transfer = measureFirstTransfer(network, firstBus);
  const secondBus = {
    ...anyBus,
    ...transfer,
    ...measureSecondBus(network, firstBus, transfer.boardingDurations),
  };
  return [...new Array<Reach>(MAX_BUS_COUNT - 2).fill(anyBus), secondBus, firstBus];
}
