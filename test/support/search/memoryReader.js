const OPERATORS = {
  '==': (value, operand) => value === operand,
  '>=': (value, operand) => value !== null && value >= operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '<': (value, operand) => value !== null && value < operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

/**
 * @param {import('@podmoga/domain').Listing} listing
 * @param {import('@podmoga/domain').ListingQuery['conditions']} conditions
 * @returns {boolean}
 */
export function matchesConditions(listing, conditions) {
  return conditions.every(([field, operator, operand]) =>
    OPERATORS[operator](listing[field], operand),
  );
}

/**
 * @param {import('@podmoga/domain').Listing[]} listings
 * @param {import('@podmoga/domain').ListingQuery} query
 * @returns {import('@podmoga/domain').Listing[]} What Firestore returns for `query`.
 */
export function runQueryInMemory(listings, { conditions, order, cursor, limit }) {
  function compareListings(first, second) {
    const [field, direction] = order.find(([name]) => first[name] !== second[name]) ?? [];
    if (!field) return 0;
    return first[field] > second[field] === (direction === 'asc') ? 1 : -1;
  }
  const last = cursor && Object.fromEntries(order.map(([field], index) => [field, cursor[index]]));
  return listings
    .filter((listing) => matchesConditions(listing, conditions))
    .filter((listing) => !last || compareListings(listing, last) > 0)
    .sort(compareListings)
    .slice(0, limit);
}

/**
 * Stands in for Firestore where a test runs thousands of searches.
 * @param {import('@podmoga/domain').Listing[]} listings
 * @returns {{readListings: import('@podmoga/domain').ListingReader, queries: object[]}} `queries`
 *   records each query with its billed `readCount`.
 */
export function createMemoryReader(listings) {
  const queries = [];
  async function readListings(query) {
    const results = runQueryInMemory(listings, query);
    queries.push({ ...query, readCount: Math.max(1, results.length) });
    return results;
  }
  return { readListings, queries };
}
