const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator. `seed` is an integer from 1 to 2 ** 31 - 2. */
export const createRandom = (seed: number) => {
  let state = seed;

  /** Both ends are inclusive. */
  const pickInteger = (min: number, max: number) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  };

  return {
    pickInteger,
    pickBoolean: (truePercentage = 50) => pickInteger(1, 100) <= truePercentage,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]) =>
      items[pickInteger(0, items.length - 1)],
    createList: <Item>(
      minLength: number,
      maxLength: number,
      createItem: (index: number) => Item,
    ) =>
      Array.from({length: pickInteger(minLength, maxLength)}, (_, index) =>
        createItem(index),
      ),
  };
};

export type Random = ReturnType<typeof createRandom>;
