const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** From 0 up to, but not including, `limit`. */
  readonly drawInteger: (limit: number) => number;
  readonly drawBoolean: (probability: number) => boolean;
  readonly drawItem: <Item>(items: readonly Item[]) => Item;
  readonly drawUuid: () => string;
}

/** The MINSTD generator, which gives the same sequence for a `seed` in every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function drawInteger(limit: number): number {
    return Math.floor(drawFraction() * limit);
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]): Item => {
      const item = items[drawInteger(items.length)];
      if (item === undefined) throw new Error("Cannot draw an item: items.length=0");
      return item;
    },
    drawUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => drawInteger(16).toString(16)),
  };
}
