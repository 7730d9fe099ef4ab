import fc from 'fast-check';

type JsonPath = string[];

function listEntries(value: unknown, path: JsonPath): { path: JsonPath; value: unknown }[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listEntries(child, [...path, key]),
  ]);
}

/** Generates copies of `original` with one value deleted, or replaced by a random one or another of its own. */
export function mutateJson(original: object): fc.Arbitrary<unknown> {
  const entry = fc.constantFrom(...listEntries(original, []));
  const replacement = fc.oneof(
    fc.constant(undefined),
    fc.jsonValue({ maxDepth: 1 }),
    entry.map(({ value }) => value),
  );
  return fc.tuple(entry, replacement).map(([{ path }, value]) => {
    const copy = JSON.parse(JSON.stringify(original));
    const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
    parent[path[path.length - 1]] = value;
    return JSON.parse(JSON.stringify(copy));
  });
}
