// The Park-Miller generator. Math.random takes no seed, and the region must be the same on every run.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export interface Random {
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: Item[]): Item;
}

export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}
