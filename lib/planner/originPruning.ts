import { CALL_DROP_OFF } from '../timetable/callTable';
import type { EndpointCalls } from './endpointCalls';
import { NO_ROW, type Network } from './network';
import { MAX_MINUTES, MAX_ROW, MIN_MINUTES, type RaptorState, type Round } from './raptor';
import type { Footpath } from './walking';

/** Lets `round` label `call` and the rest of its pattern. */
function enableCalls(network: Network, round: Round, call: number): void {
  if (round.latestRows[call] === NO_ROW) return;
  round.latestRows.fill(NO_ROW, call, network.firstCalls[call] + network.callCounts[call]);
}

/**
 * Restricts a new `state` to the calls and stops that the origin can reach with the buses that remain.
 * The others get a label that cannot be improved, so the scan skips them without a test of its own.
 */
export function pruneToOrigin({ network, rounds }: RaptorState, boardingCalls: EndpointCalls): void {
  const [, twoBusRound, threeBusRound] = rounds;
  const { latestArrivals, latestDepartures } = twoBusRound;
  twoBusRound.latestRows.fill(MAX_ROW);
  threeBusRound.latestRows.fill(MAX_ROW);
  latestArrivals.fill(MAX_MINUTES);
  latestDepartures.fill(MAX_MINUTES);

  const footpathsByStop = new Array<Footpath[] | null>(latestArrivals.length).fill(null);
  const isEnabled = ({ stopIndex }: Footpath) => latestArrivals[stopIndex] !== MAX_MINUTES;
  twoBusRound.getFootpaths = (stopIndex) =>
    (footpathsByStop[stopIndex] ??= network.getFootpaths(stopIndex).filter(isEnabled));

  function enableTransfers(alightingStopIndex: number): void {
    latestArrivals[alightingStopIndex] = MIN_MINUTES;
    const footpaths = network.getFootpaths(alightingStopIndex);
    for (let index = 0; index < footpaths.length; index++) {
      const { stopIndex } = footpaths[index];
      if (latestDepartures[stopIndex] === MIN_MINUTES) continue;
      latestDepartures[stopIndex] = MIN_MINUTES;
      network.pickupCalls[stopIndex].forEach((call) => enableCalls(network, twoBusRound, call));
    }
  }

  boardingCalls.byPattern.forEach(([{ call: boardingCall }], firstCall) => {
    enableCalls(network, twoBusRound, boardingCall);
    enableCalls(network, threeBusRound, boardingCall);
    const endCall = firstCall + network.callCounts[firstCall];
    for (let call = boardingCall + 1; call < endCall; call++) {
      const stopIndex = network.stopIndexes[call];
      if (latestArrivals[stopIndex] === MAX_MINUTES && network.flags[call] & CALL_DROP_OFF) {
        enableTransfers(stopIndex);
      }
    }
  });
}
