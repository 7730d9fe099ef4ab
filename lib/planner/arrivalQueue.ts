import type { EndpointCall } from './endpointCalls';
import { findLatestRow, type Network } from './network';

/** A last bus, left at `row`. */
export interface Arrival {
  endpointCall: EndpointCall;
  row: number;
}

/**
 * Calls `visit` for each minute from `startMinutes` to `endMinutes` at which a bus, and the walk after it,
 * reaches the destination. Stops when `visit` returns false.
 */
export function forEachArrivalMinute(
  network: Network,
  alightingCalls: EndpointCall[],
  startMinutes: number,
  endMinutes: number,
  visit: (minutes: number, arrivals: Arrival[]) => boolean,
): void {
  // A bucket queue that holds only the next arrival of each call, because most searches end early.
  const arrivalsByMinute = new Map<number, Arrival[]>();
  function enqueueRunAfter(endpointCall: EndpointCall, previousRow: number): void {
    const row = previousRow + network.callCounts[endpointCall.call];
    if (row > network.lastRows[endpointCall.call]) return;
    const minutes = network.arrivalMinutes[row] + endpointCall.link.walkMinutes;
    const arrivals = arrivalsByMinute.get(minutes);
    if (arrivals) arrivals.push({ endpointCall, row });
    else arrivalsByMinute.set(minutes, [{ endpointCall, row }]);
  }

  for (const endpointCall of alightingCalls) {
    const { call, link } = endpointCall;
    enqueueRunAfter(
      endpointCall,
      findLatestRow(network, network.arrivalMinutes, call, startMinutes - link.walkMinutes - 1),
    );
  }
  const firstMinutes = Math.min(...arrivalsByMinute.keys());
  for (let minutes = firstMinutes; minutes <= endMinutes && arrivalsByMinute.size > 0; minutes++) {
    const arrivals = arrivalsByMinute.get(minutes);
    if (!arrivals) continue;
    if (!visit(minutes, arrivals)) return;
    arrivalsByMinute.delete(minutes);
    for (let index = 0; index < arrivals.length; index++) {
      enqueueRunAfter(arrivals[index].endpointCall, arrivals[index].row);
    }
  }
}
