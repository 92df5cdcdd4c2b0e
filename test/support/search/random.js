/**
 * @typedef {object} Random
 * @property {(min: number, max: number) => number} between Uniform in `[min, max)`.
 * @property {(probability: number) => boolean} chance
 * @property {() => number} normal Standard normal.
 * @property {<T>(values: T[]) => T} pick
 * @property {<T>(values: T[]) => T} pickSkewed Prefers the first values.
 * @property {<T>(values: T[], probability: number) => T[]} subset
 */

/**
 * A reproducible generator (the public-domain mulberry32).
 * @param {number} seed An integer.
 * @returns {Random}
 */
export function createRandom(seed) {
  let state = seed;
  function getNext() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    between: (min, max) => min + getNext() * (max - min),
    chance: (probability) => getNext() < probability,
    normal: () => Math.sqrt(-2 * Math.log(1 - getNext())) * Math.cos(2 * Math.PI * getNext()),
    pick: (values) => values[Math.floor(getNext() * values.length)],
    pickSkewed: (values) => values[Math.floor(getNext() ** 2 * values.length)],
    subset: (values, probability) => values.filter(() => getNext() < probability),
  };
}
