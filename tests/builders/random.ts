export interface Random {
  /** Both ends are inclusive. */
  getInteger(min: number, max: number): number;
  isTrue(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator: the same `seed` gives the same values on every engine. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 0x100000000;
  }
  const getInteger = (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
