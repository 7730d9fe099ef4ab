import type { Stop } from './datasetSchema';
import { getDistanceMeters } from './geometry';
import { defineLazyIndex, type Timetable } from './timetable';

const MAX_GROUP_DISTANCE_METERS = 200;

/** Stops of one name, each within 200 m of another member. Users see them as one stop. */
export interface StopGroup {
  /** The member with the lowest index. Its id, name and position stand for the group. */
  stop: Stop;
  /** Ascending. */
  stopIndexes: number[];
}

const getStopGroupIndex = defineLazyIndex(({ stops }) => {
  const stopIndexesByName = new Map<string, number[]>();
  stops.forEach(({ name }, stopIndex) => {
    const stopIndexes = stopIndexesByName.get(name);
    if (stopIndexes) stopIndexes.push(stopIndex);
    else stopIndexesByName.set(name, [stopIndex]);
  });

  const groups: StopGroup[] = [];
  const groupByStopIndex = new Array<StopGroup | null>(stops.length).fill(null);
  stops.forEach((stop, firstStopIndex) => {
    if (groupByStopIndex[firstStopIndex]) return;
    const group = { stop, stopIndexes: [firstStopIndex] };
    groupByStopIndex[firstStopIndex] = group;
    // Breadth-first search: `group.stopIndexes` is also the queue.
    for (let queueIndex = 0; queueIndex < group.stopIndexes.length; queueIndex++) {
      const member = stops[group.stopIndexes[queueIndex]];
      for (const stopIndex of stopIndexesByName.get(stop.name)!) {
        if (groupByStopIndex[stopIndex]) continue;
        if (getDistanceMeters(member, stops[stopIndex]) > MAX_GROUP_DISTANCE_METERS) continue;
        groupByStopIndex[stopIndex] = group;
        group.stopIndexes.push(stopIndex);
      }
    }
    group.stopIndexes.sort((first, second) => first - second);
    groups.push(group);
  });
  return { groups, groupByStopIndex };
});

export function listStopGroups(timetable: Timetable): readonly StopGroup[] {
  return getStopGroupIndex(timetable).groups;
}

export function getStopGroup(timetable: Timetable, stopIndex: number): StopGroup {
  return getStopGroupIndex(timetable).groupByStopIndex[stopIndex]!;
}
