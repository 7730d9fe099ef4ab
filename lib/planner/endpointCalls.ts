import type { Endpoint, StopLink } from './endpoints';
import type { Network } from './network';

/** A call at which the first bus can be boarded, or the last bus left. */
export interface EndpointCall {
  call: number;
  link: StopLink;
}

export interface EndpointCalls {
  all: EndpointCall[];
  /** Keyed by the pattern's first call. Boarding calls ascend, and alighting calls descend. */
  byPattern: Map<number, EndpointCall[]>;
}

/** Walks each pattern in the direction of `step`, and drops a call once one of a lower rank has been passed. */
function listEndpointCalls(
  network: Network,
  endpoint: Endpoint,
  callsByStop: number[][],
  step: 1 | -1,
): EndpointCalls {
  const candidates: EndpointCall[] = [];
  endpoint.linkByStopIndex.forEach((link) => {
    callsByStop[link.stopIndex].forEach((call) => candidates.push({ call, link }));
  });
  candidates.sort((first, second) => (first.call - second.call) * step);

  const byPattern = new Map<number, EndpointCall[]>();
  const all = candidates.filter((candidate) => {
    const firstCall = network.firstCalls[candidate.call];
    const patternCalls = byPattern.get(firstCall);
    if (!patternCalls) byPattern.set(firstCall, [candidate]);
    else if (candidate.link.rank > patternCalls[patternCalls.length - 1].link.rank) return false;
    else patternCalls.push(candidate);
    return true;
  });
  return { all, byPattern };
}

/** A bus is never boarded at a locality's outer stop after it has passed a more central one. */
export function listBoardingCalls(network: Network, origin: Endpoint): EndpointCalls {
  return listEndpointCalls(network, origin, network.pickupCalls, 1);
}

/** A bus is never left at a locality's outer stop while a more central one is still ahead. */
export function listAlightingCalls(network: Network, destination: Endpoint): EndpointCalls {
  return listEndpointCalls(network, destination, network.dropOffCalls, -1);
}

/**
 * True when the run of `row` can also be boarded at an earlier call with less walking, leaving the origin at
 * `minDepartureMinutes` or later. Every itinerary that boards at `row` is then a duplicate of that one.
 */
export function hasShorterWalkToRun(
  network: Network,
  boardingCalls: EndpointCalls,
  { call, link }: EndpointCall,
  row: number,
  minDepartureMinutes: number,
): boolean {
  const patternCalls = boardingCalls.byPattern.get(network.firstCalls[call])!;
  for (let index = 0; patternCalls[index].call < call; index++) {
    const earlier = patternCalls[index];
    if (earlier.link.walkMeters >= link.walkMeters) continue;
    const departureMinutes = network.departureMinutes[row - call + earlier.call] - earlier.link.walkMinutes;
    if (departureMinutes >= minDepartureMinutes) return true;
  }
  return false;
}
