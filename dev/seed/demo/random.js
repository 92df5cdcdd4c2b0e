import seedrandom from 'seedrandom';

/**
 * @typedef {object} Random
 * @property {(min: number, max: number) => number} getInteger Both bounds are inclusive.
 * @property {(probability: number) => boolean} getBoolean
 * @property {<T>(items: T[]) => T} pickItem
 * @property {<T>(items: T[], count: number) => T[]} pickItems Distinct items.
 */

/**
 * @param {string} seed
 * @returns {Random} A generator that repeats its sequence for the same `seed`.
 */
export function createRandom(seed) {
  const getFraction = seedrandom(seed);
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    pickItems: (items, count) =>
      items
        .map((item) => ({ item, sortKey: getFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
