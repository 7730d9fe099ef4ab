import type { Endpoint, StopLink } from './endpoints';
import { MAX_MINUTES } from './limits';
import { findLatestRow, NO_ROW, type Network } from './network';

/** A call at which the first bus can be boarded, or the last bus left. */
export interface EndpointCall {
  call: number;
  link: StopLink;
  /** The rows of `call` up to this one can be used. */
  lastRow: number;
}

export interface EndpointCalls {
  all: EndpointCall[];
  /** Keyed by the pattern's first call. Boarding calls ascend, and alighting calls descend. */
  byPattern: Map<number, EndpointCall[]>;
}

/**
 * Visits the calls at the endpoint's stops along each pattern, in the direction of `step`. Drops a call once one
 * of a lower rank has been kept, or when `getLastRow` leaves it no row.
 */
function listEndpointCalls(
  network: Network,
  endpoint: Endpoint,
  callsByStop: number[][],
  step: 1 | -1,
  getLastRow: (candidate: EndpointCall, patternCalls: EndpointCall[]) => number,
): EndpointCalls {
  const candidates: EndpointCall[] = [];
  endpoint.linkByStopIndex.forEach((link) => {
    callsByStop[link.stopIndex].forEach((call) =>
      candidates.push({ call, link, lastRow: network.lastRows[call] }),
    );
  });
  candidates.sort((first, second) => (first.call - second.call) * step);

  const byPattern = new Map<number, EndpointCall[]>();
  const all = candidates.filter((candidate) => {
    const firstCall = network.firstCalls[candidate.call];
    const patternCalls = byPattern.get(firstCall);
    if (!patternCalls) {
      byPattern.set(firstCall, [candidate]);
      return true;
    }
    if (candidate.link.rank > patternCalls[patternCalls.length - 1].link.rank) return false;
    candidate.lastRow = getLastRow(candidate, patternCalls);
    if (candidate.lastRow < network.firstRows[candidate.call]) return false;
    patternCalls.push(candidate);
    return true;
  });
  return { all, byPattern };
}

/**
 * A bus is never boarded at a locality's outer stop after it has passed a more central one. Nor is it boarded
 * after an earlier call with less walking, which would make a duplicate, unless that call means leaving the
 * origin before `minDepartureMinutes`.
 */
export function listBoardingCalls(
  network: Network,
  origin: Endpoint,
  minDepartureMinutes: number,
): EndpointCalls {
  return listEndpointCalls(network, origin, network.pickupCalls, 1, ({ call, link, lastRow }, earlierCalls) =>
    earlierCalls.reduce((usableRow, earlier) => {
      if (earlier.link.walkMeters >= link.walkMeters) return usableRow;
      const missedMinutes = minDepartureMinutes + earlier.link.walkMinutes - 1;
      const missedRow = findLatestRow(network, network.departureMinutes, earlier.call, missedMinutes);
      const row = Math.min(usableRow, missedRow + call - earlier.call);
      const isInTime =
        row >= network.firstRows[call] &&
        network.departureMinutes[row] - link.walkMinutes >= minDepartureMinutes;
      return isInTime ? row : NO_ROW;
    }, lastRow),
  );
}

/** A bus is never left at a locality's outer stop while a more central one is still ahead. */
export function listAlightingCalls(network: Network, destination: Endpoint): EndpointCalls {
  return listEndpointCalls(network, destination, network.dropOffCalls, -1, ({ lastRow }) => lastRow);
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
