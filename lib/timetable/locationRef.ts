/** Identifies a stop or a place in an island's dataset. A stop stands for its whole same-name group. */
export interface LocationRef {
  islandId: string;
  type: 'stop' | 'place';
  id: string;
}

/** Serializes as `<islandId>:<type>:<id>`, for link parameters and list keys. */
export function formatLocationKey({ islandId, type, id }: LocationRef): string {
  return `${islandId}:${type}:${id}`;
}

/** The inverse of `formatLocationKey`. Returns null for a malformed `key`. */
export function parseLocationKey(key: string): LocationRef | null {
  const match = /^([^:]+):(stop|place):(.+)$/.exec(key);
  return match && { islandId: match[1], type: match[2] as LocationRef['type'], id: match[3] };
}

export function isSameLocation(first: LocationRef, second: LocationRef): boolean {
  return first.islandId === second.islandId && first.type === second.type && first.id === second.id;
}
