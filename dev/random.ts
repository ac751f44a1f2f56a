import seedrandom from "seedrandom";

export interface Random {
  getNumber: (minimum: number, maximum: number) => number;
  /** Both bounds are inclusive. */
  getInteger: (minimum: number, maximum: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Creates a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  const getFraction = seedrandom(seed);
  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) throw new Error("items must not be empty");
      return item;
    },
  };
}
