import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return unsafeUniformIntDistribution(min, max, generator);
  }

  return {
    getInteger,
    getBoolean: truePct => getInteger(1, 100) <= truePct,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
