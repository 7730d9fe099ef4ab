import { normalizeName } from '../../lib/search/tokenize';
import { groupBy, indexById } from '../collections';
import type { SourceStop } from '../source/sourceModel';

/**
 * Returns the stop with exactly this id, or else every stop whose name or id matches in any letter case.
 * Returns null when an error in stops.csv, which has been reported, leaves the reference undecided.
 */
export type FindStops = (reference: string) => SourceStop[] | null;

/** `rejectedReferences` holds the names and ids of the stop rows that have an error. */
export function createStopLookup(stops: SourceStop[], rejectedReferences: string[] = []): FindStops {
  const stopsById = groupBy(stops, (stop) => stop.id);
  const stopsByIdKey = groupBy(stops, (stop) => normalizeName(stop.id));
  const stopsByNameKey = groupBy(stops, (stop) => normalizeName(stop.name));
  const rejectedKeys = new Set(rejectedReferences.map(normalizeName).filter((key) => key !== ''));
  return (reference) => {
    const key = normalizeName(reference);
    if (rejectedKeys.has(key)) return null;
    const matches = [...(stopsByNameKey.get(key) ?? []), ...(stopsByIdKey.get(key) ?? [])];
    return stopsById.get(reference)?.slice(0, 1) ?? [...indexById(matches).values()];
  };
}
