import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_RESOLUTION = 2 ** 24;

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  /** Returns a value from 0 up to 1. */
  getFraction(): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getInteger = (minimum: number, maximum: number): number =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const getFraction = (): number => getInteger(0, FRACTION_RESOLUTION - 1) / FRACTION_RESOLUTION;
  return {
    getInteger,
    getFraction,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
