import { groupBy } from '../collections';
import type { SourceStop } from '../source/sourceModel';
import { toKey } from './cellValues';

/** Returns the stop with exactly this id, or else every stop whose name or id matches in any letter case. */
export type FindStops = (reference: string) => SourceStop[];

export function createStopLookup(stops: SourceStop[]): FindStops {
  const stopsById = groupBy(stops, (stop) => stop.id);
  const stopsByIdKey = groupBy(stops, (stop) => toKey(stop.id));
  const stopsByNameKey = groupBy(stops, (stop) => toKey(stop.name));
  return (reference) => {
    const key = toKey(reference);
    const matches = [...(stopsByNameKey.get(key) ?? []), ...(stopsByIdKey.get(key) ?? [])];
    return stopsById.get(reference)?.slice(0, 1) ?? [...new Set(matches)];
  };
}
